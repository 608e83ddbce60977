import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- What happened, stored once however many users receive it.
    CREATE TABLE notification_events (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      type text NOT NULL,
      actor_id uuid REFERENCES users ON DELETE CASCADE,
      report_id uuid REFERENCES reports ON DELETE CASCADE,
      lost_pet_id uuid REFERENCES lost_pets ON DELETE CASCADE,
      moderation_case_id uuid REFERENCES moderation_cases ON DELETE CASCADE,
      note_id uuid REFERENCES notes ON DELETE CASCADE,
      sighting_id uuid REFERENCES sightings ON DELETE CASCADE,
      created_at timestamptz NOT NULL,
      CHECK (num_nonnulls(report_id, lost_pet_id, moderation_case_id) = 1)
    );
    CREATE INDEX ON notification_events (actor_id) WHERE actor_id IS NOT NULL;
    CREATE INDEX ON notification_events (report_id) WHERE report_id IS NOT NULL;
    CREATE INDEX ON notification_events (lost_pet_id) WHERE lost_pet_id IS NOT NULL;
    CREATE INDEX ON notification_events (moderation_case_id) WHERE moderation_case_id IS NOT NULL;
    CREATE INDEX ON notification_events (note_id) WHERE note_id IS NOT NULL;
    CREATE INDEX ON notification_events (sighting_id) WHERE sighting_id IS NOT NULL;
    CREATE INDEX ON notification_events (created_at);

    -- The inbox: one row per event and recipient.
    CREATE TABLE notifications (
      event_id uuid NOT NULL REFERENCES notification_events ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      -- A copy of the event's, so that one page of a large inbox is read without sorting it all.
      created_at timestamptz NOT NULL,
      read_at timestamptz,
      PRIMARY KEY (event_id, user_id)
    );
    CREATE INDEX ON notifications (user_id, created_at, event_id);
  `.execute(database);
}
