import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TYPE flag_target_type AS ENUM ('report', 'note', 'lost_pet', 'sighting', 'user');
    CREATE TYPE flag_state AS ENUM ('open', 'actioned', 'dismissed');
    CREATE TYPE moderation_action_type AS ENUM ('hide', 'dismiss', 'suspend', 'restore', 'unsuspend');

    -- One row of the moderation queue: all flags on one target until a moderator resolves them.
    -- target_id has no foreign key, because a case outlives its target.
    CREATE TABLE moderation_cases (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      target_type flag_target_type NOT NULL,
      target_id uuid NOT NULL,
      author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      target_text text NOT NULL,
      state flag_state NOT NULL DEFAULT 'open',
      created_at timestamptz NOT NULL,
      due_at timestamptz NOT NULL,
      reminded_at timestamptz,
      resolved_at timestamptz,
      CHECK ((state = 'open') = (resolved_at IS NULL))
    );
    CREATE UNIQUE INDEX ON moderation_cases (target_id) WHERE state = 'open';
    CREATE INDEX ON moderation_cases (due_at, id) WHERE state = 'open';
    CREATE INDEX ON moderation_cases (resolved_at, id) WHERE state <> 'open';
    CREATE INDEX ON moderation_cases (author_id);

    CREATE TABLE abuse_flags (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      case_id uuid NOT NULL REFERENCES moderation_cases ON DELETE CASCADE,
      target_id uuid NOT NULL,
      flagger_id uuid REFERENCES users ON DELETE SET NULL,
      reason text NOT NULL CHECK (char_length(reason) BETWEEN 1 AND 300),
      comment text CHECK (char_length(comment) BETWEEN 1 AND 300),
      created_at timestamptz NOT NULL,
      UNIQUE (flagger_id, target_id)
    );
    CREATE INDEX ON abuse_flags (case_id);

    CREATE TABLE moderation_actions (
      id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
      case_id uuid NOT NULL REFERENCES moderation_cases ON DELETE CASCADE,
      moderator_id uuid REFERENCES users ON DELETE SET NULL,
      action moderation_action_type NOT NULL,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON moderation_actions (case_id);
    CREATE INDEX ON moderation_actions (moderator_id);
  `.execute(database);
}
