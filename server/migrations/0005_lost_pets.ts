import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TYPE lost_pet_status AS ENUM ('active', 'closed', 'hidden');

    CREATE TABLE lost_pets (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      client_uuid uuid NOT NULL,
      name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 50),
      species text NOT NULL CHECK (char_length(species) BETWEEN 1 AND 50),
      description text NOT NULL CHECK (char_length(description) BETWEEN 10 AND 500),
      contact_note text NOT NULL CHECK (char_length(contact_note) BETWEEN 1 AND 300),
      lat latitude NOT NULL,
      lng longitude NOT NULL,
      status lost_pet_status NOT NULL DEFAULT 'active',
      status_before_hidden lost_pet_status,
      was_found boolean,
      observed_at timestamptz NOT NULL,
      created_at timestamptz NOT NULL,
      edited_at timestamptz,
      closed_at timestamptz,
      hidden_at timestamptz,
      CHECK (status <> 'closed' OR closed_at IS NOT NULL),
      CHECK ((status = 'hidden') = (hidden_at IS NOT NULL AND status_before_hidden IS NOT NULL))
    );
    CREATE INDEX ON lost_pets (owner_id, created_at);
    CREATE INDEX lost_pets_pins ON lost_pets USING gist (point(lng, lat))
      INCLUDE (id, owner_id, lat, lng, status) WHERE status = 'active';
    CREATE INDEX ON lost_pets (closed_at) WHERE status = 'closed';
    CREATE INDEX ON lost_pets (hidden_at) WHERE status = 'hidden';

    CREATE TABLE sightings (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      lost_pet_id uuid NOT NULL REFERENCES lost_pets ON DELETE CASCADE,
      reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      lat latitude NOT NULL,
      lng longitude NOT NULL,
      note text NOT NULL CHECK (char_length(note) BETWEEN 1 AND 300),
      status content_status NOT NULL DEFAULT 'visible',
      hidden_at timestamptz,
      observed_at timestamptz NOT NULL,
      created_at timestamptz NOT NULL,
      CHECK ((status = 'hidden') = (hidden_at IS NOT NULL))
    );
    CREATE INDEX ON sightings (lost_pet_id, observed_at, id);
    CREATE INDEX ON sightings (reporter_id);
    CREATE INDEX ON sightings (hidden_at) WHERE status = 'hidden';
  `.execute(database);
}
