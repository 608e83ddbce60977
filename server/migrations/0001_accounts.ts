import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE EXTENSION IF NOT EXISTS postgis;

    CREATE TYPE user_role AS ENUM ('user', 'moderator');
    CREATE TYPE need_type AS ENUM ('health', 'food_water', 'adoption');
    CREATE TYPE language_code AS ENUM ('en', 'es', 'tr');
    CREATE DOMAIN latitude AS double precision CHECK (VALUE BETWEEN -90 AND 90);
    CREATE DOMAIN longitude AS double precision CHECK (VALUE BETWEEN -180 AND 180);

    CREATE TABLE users (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      email text NOT NULL UNIQUE,
      password_hash text NOT NULL,
      first_name text NOT NULL CHECK (char_length(first_name) BETWEEN 1 AND 50),
      last_name text NOT NULL CHECK (char_length(last_name) BETWEEN 1 AND 50),
      role user_role NOT NULL DEFAULT 'user',
      suspended boolean NOT NULL DEFAULT false,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX users_moderators ON users (id) WHERE role = 'moderator';
    CREATE INDEX users_suspended ON users (id) WHERE suspended;

    -- The previous refresh token stays valid until the current one is used.
    CREATE TABLE sessions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      token_hash text NOT NULL UNIQUE,
      previous_token_hash text UNIQUE,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON sessions (user_id);
    CREATE INDEX ON sessions (expires_at);

    CREATE TABLE password_reset_codes (
      user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
      code_hash text NOT NULL,
      attempt_count integer NOT NULL DEFAULT 0,
      expires_at timestamptz NOT NULL
    );

    -- Fixed-window counters. key is an HMAC of the limit's name and its subject.
    CREATE TABLE rate_limits (
      key text PRIMARY KEY,
      count integer NOT NULL,
      expires_at timestamptz NOT NULL
    );

    CREATE TABLE devices (
      id uuid PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      session_id uuid REFERENCES sessions ON DELETE CASCADE,
      push_token text NOT NULL UNIQUE,
      last_lat latitude,
      last_lng longitude,
      alerts_on boolean NOT NULL,
      lost_pet_alerts_on boolean NOT NULL DEFAULT false,
      alert_radius_meters integer NOT NULL DEFAULT 5000
        CHECK (alert_radius_meters IN (1000, 3000, 5000)),
      alert_need_types need_type[] NOT NULL DEFAULT '{health,food_water,adoption}',
      language language_code NOT NULL DEFAULT 'en',
      updated_at timestamptz NOT NULL,
      CHECK ((last_lat IS NULL) = (last_lng IS NULL)),
      CHECK (alerts_on OR last_lat IS NULL)
    );
    CREATE INDEX ON devices (user_id);
    CREATE INDEX ON devices (session_id);
    CREATE INDEX devices_alert_position ON devices
      USING gist (geography(ST_MakePoint(last_lng, last_lat))) WHERE alerts_on;

    CREATE TABLE blocks (
      blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      created_at timestamptz NOT NULL,
      PRIMARY KEY (blocker_id, blocked_id),
      CHECK (blocker_id <> blocked_id)
    );
    CREATE INDEX ON blocks (blocked_id);
  `.execute(database);
}
