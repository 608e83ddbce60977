import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TYPE report_status AS ENUM ('open', 'helped', 'closed', 'withdrawn', 'hidden');

    -- Outlives the created item, so that a late retry cannot create it again.
    CREATE TABLE processed_requests (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      client_uuid uuid NOT NULL,
      item_id uuid NOT NULL,
      PRIMARY KEY (user_id, client_uuid)
    );

    CREATE TABLE reports (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      client_uuid uuid NOT NULL,
      need need_type NOT NULL,
      description text NOT NULL CHECK (char_length(description) BETWEEN 10 AND 500),
      is_emergency boolean NOT NULL,
      -- True once the report has been an emergency; only the first change alerts again.
      was_emergency boolean NOT NULL DEFAULT false,
      lat latitude NOT NULL,
      lng longitude NOT NULL,
      status report_status NOT NULL DEFAULT 'open',
      status_before_hidden report_status,
      observed_at timestamptz NOT NULL,
      created_at timestamptz NOT NULL,
      last_activity_at timestamptz NOT NULL,
      edited_at timestamptz,
      helped_at timestamptz,
      closed_at timestamptz,
      hidden_at timestamptz,
      CHECK (status <> 'helped' OR helped_at IS NOT NULL),
      CHECK (status NOT IN ('closed', 'withdrawn') OR closed_at IS NOT NULL),
      CHECK ((status = 'hidden') = (hidden_at IS NOT NULL AND status_before_hidden IS NOT NULL))
    );
    CREATE INDEX ON reports (owner_id, created_at);
    CREATE INDEX reports_pins ON reports USING gist (point(lng, lat))
      INCLUDE (id, owner_id, lat, lng, need, is_emergency, status, helped_at, last_activity_at)
      WHERE status IN ('open', 'helped');
    -- Clusters read many rows, which a B-tree returns in less than half the time of GiST.
    CREATE INDEX reports_clusters ON reports (lng)
      INCLUDE (lat, last_activity_at, owner_id, need, status, is_emergency, helped_at)
      WHERE status IN ('open', 'helped');
    CREATE INDEX ON reports (helped_at) WHERE status = 'helped';
    CREATE INDEX ON reports (last_activity_at) WHERE status = 'open' AND NOT is_emergency;
    CREATE INDEX ON reports (closed_at) WHERE status IN ('closed', 'withdrawn');
    CREATE INDEX ON reports (hidden_at) WHERE status = 'hidden';
  `.execute(database);
}
