import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TYPE point_reason AS ENUM ('report', 'note', 'verified_help', 'approved_help');
    CREATE TYPE badge_code AS ENUM ('first_report', 'ten_helps', 'five_emergencies');

    -- item_id has no foreign key: points outlive the report, note or claim that earned them.
    CREATE TABLE point_events (
      item_id uuid PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      reason point_reason NOT NULL,
      points integer NOT NULL CHECK (points > 0),
      is_emergency boolean NOT NULL DEFAULT false,
      is_reversed boolean NOT NULL DEFAULT false,
      -- The month of created_at in the leaderboard's time zone, such as '2027-01'.
      month text NOT NULL,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON point_events (user_id, created_at);

    CREATE TABLE badges (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      code badge_code NOT NULL,
      earned_at timestamptz NOT NULL,
      PRIMARY KEY (user_id, code)
    );

    -- Sums of point_events. period is 'all' or a month. is_ranked is false during a suspension.
    CREATE TABLE point_totals (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      period text COLLATE "C" NOT NULL,
      points integer NOT NULL CHECK (points > 0),
      reached_at timestamptz NOT NULL,
      is_ranked boolean NOT NULL DEFAULT true,
      PRIMARY KEY (user_id, period)
    );
    CREATE INDEX point_totals_ranking ON point_totals (period, points DESC, reached_at, user_id)
      WHERE is_ranked;

    CREATE FUNCTION update_is_ranked() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE point_totals SET is_ranked = NOT NEW.suspended WHERE user_id = NEW.id;
      RETURN NULL;
    END $$;

    CREATE TRIGGER users_update_is_ranked AFTER UPDATE OF suspended ON users
      FOR EACH ROW EXECUTE FUNCTION update_is_ranked();

    -- Histograms of the ranked totals: by score, and by score and UTC day of reached_at.
    -- A rank is a sum over them instead of a count of every user ahead.
    CREATE TABLE score_counts (
      period text COLLATE "C" NOT NULL,
      points integer NOT NULL,
      user_count integer NOT NULL,
      PRIMARY KEY (period, points)
    );

    CREATE TABLE score_day_counts (
      period text COLLATE "C" NOT NULL,
      points integer NOT NULL,
      day timestamptz NOT NULL,
      user_count integer NOT NULL,
      PRIMARY KEY (period, points, day)
    );

    CREATE FUNCTION add_to_score_counts(total point_totals, delta integer) RETURNS void
    LANGUAGE sql AS $$
      INSERT INTO score_counts VALUES (total.period, total.points, delta)
      ON CONFLICT (period, points) DO UPDATE SET user_count = score_counts.user_count + delta;

      INSERT INTO score_day_counts
      VALUES (total.period, total.points, date_trunc('day', total.reached_at, 'UTC'), delta)
      ON CONFLICT (period, points, day)
      DO UPDATE SET user_count = score_day_counts.user_count + delta;
    $$;

    -- Many users share a histogram row. The trigger is deferred and takes one lock, so those rows
    -- are locked only during commit and two transactions cannot deadlock on them.
    CREATE FUNCTION update_score_counts() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      PERFORM pg_advisory_xact_lock(hashtext('score_counts'));
      IF OLD.is_ranked THEN PERFORM add_to_score_counts(OLD, -1); END IF;
      IF NEW.is_ranked THEN PERFORM add_to_score_counts(NEW, 1); END IF;
      RETURN NULL;
    END $$;

    CREATE CONSTRAINT TRIGGER point_totals_update_score_counts
      AFTER INSERT OR UPDATE OR DELETE ON point_totals DEFERRABLE INITIALLY DEFERRED
      FOR EACH ROW EXECUTE FUNCTION update_score_counts();
  `.execute(database);
}
