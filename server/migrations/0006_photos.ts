import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- A row without a parent is an upload that has not been attached yet.
    CREATE TABLE photos (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      uploader_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      storage_key text NOT NULL UNIQUE,
      report_id uuid REFERENCES reports ON DELETE CASCADE,
      lost_pet_id uuid REFERENCES lost_pets ON DELETE CASCADE,
      sighting_id uuid REFERENCES sightings ON DELETE CASCADE,
      position integer CHECK (position BETWEEN 1 AND 3),
      created_at timestamptz NOT NULL,
      CHECK (num_nonnulls(report_id, lost_pet_id, sighting_id) = num_nonnulls(position))
    );
    CREATE UNIQUE INDEX ON photos (report_id, position) WHERE report_id IS NOT NULL;
    CREATE UNIQUE INDEX ON photos (lost_pet_id, position) WHERE lost_pet_id IS NOT NULL;
    CREATE UNIQUE INDEX ON photos (sighting_id, position) WHERE sighting_id IS NOT NULL;
    CREATE INDEX ON photos (uploader_id);
    CREATE INDEX photos_unattached ON photos (created_at) WHERE position IS NULL;

    -- Files to remove from the media store. The trigger also covers cascaded deletes.
    CREATE TABLE media_deletions (storage_key text PRIMARY KEY);

    CREATE FUNCTION queue_media_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      INSERT INTO media_deletions VALUES (OLD.storage_key) ON CONFLICT DO NOTHING;
      RETURN NULL;
    END $$;

    CREATE TRIGGER photos_queue_media_deletion AFTER DELETE ON photos
      FOR EACH ROW EXECUTE FUNCTION queue_media_deletion();
  `.execute(database);
}
