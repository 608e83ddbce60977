import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TYPE content_status AS ENUM ('visible', 'hidden');
    CREATE TYPE claim_method AS ENUM ('photo_verified', 'owner_request');
    CREATE TYPE claim_state AS ENUM ('pending', 'approved', 'rejected', 'cancelled', 'expired');
    CREATE TYPE point_reason AS ENUM ('report', 'note', 'verified_help', 'approved_help');
    CREATE TYPE badge_code AS ENUM ('first_report', 'ten_helps', 'five_emergencies');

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

    CREATE TABLE responders (
      report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      expires_at timestamptz NOT NULL,
      PRIMARY KEY (report_id, user_id)
    );
    CREATE INDEX ON responders (user_id);

    -- item_id has no foreign key: points outlive the report, note or claim that earned them.
    CREATE TABLE point_events (
      item_id uuid PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      reason point_reason NOT NULL,
      points integer NOT NULL CHECK (points > 0),
      is_emergency boolean NOT NULL DEFAULT false,
      is_reversed boolean NOT NULL DEFAULT false,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON point_events (user_id, created_at);

    -- Sums of point_events. period is 'all' or a month such as '2027-01'.
    CREATE TABLE point_totals (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      period text NOT NULL,
      points integer NOT NULL CHECK (points >= 0),
      reached_at timestamptz NOT NULL,
      PRIMARY KEY (user_id, period)
    );
    CREATE INDEX point_totals_ranking ON point_totals (period, points DESC, reached_at, user_id);

    CREATE TABLE badges (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      code badge_code NOT NULL,
      earned_at timestamptz NOT NULL,
      PRIMARY KEY (user_id, code)
    );
  `.execute(database);
}
