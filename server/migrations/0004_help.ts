import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TYPE content_status AS ENUM ('visible', 'hidden');
    CREATE TYPE claim_method AS ENUM ('photo_verified', 'owner_request');
    CREATE TYPE claim_state AS ENUM ('pending', 'approved', 'rejected', 'cancelled', 'expired');

    CREATE TABLE notes (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
      author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      body text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 300),
      status content_status NOT NULL DEFAULT 'visible',
      hidden_at timestamptz,
      created_at timestamptz NOT NULL,
      CHECK ((status = 'hidden') = (hidden_at IS NOT NULL))
    );
    CREATE INDEX ON notes (report_id, created_at, id);
    CREATE INDEX ON notes (author_id);
    CREATE INDEX ON notes (hidden_at) WHERE status = 'hidden';

    CREATE TABLE help_claims (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
      helper_id uuid REFERENCES users ON DELETE SET NULL,
      method claim_method NOT NULL,
      state claim_state NOT NULL,
      created_at timestamptz NOT NULL,
      UNIQUE (report_id, helper_id)
    );
    CREATE UNIQUE INDEX help_claims_one_winner ON help_claims (report_id) WHERE state = 'approved';
    CREATE INDEX ON help_claims (helper_id);
    CREATE INDEX ON help_claims (created_at) WHERE state = 'pending';

    CREATE TABLE report_mutes (
      report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      PRIMARY KEY (report_id, user_id)
    );
    CREATE INDEX ON report_mutes (user_id);

    -- expires_at is NULL after cancellation or expiry. The row stays, so that the reporter is
    -- notified only once per responder.
    CREATE TABLE responders (
      report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      expires_at timestamptz,
      PRIMARY KEY (report_id, user_id)
    );
    CREATE INDEX ON responders (user_id);
    CREATE INDEX ON responders (expires_at) WHERE expires_at IS NOT NULL;
  `.execute(database);
}
