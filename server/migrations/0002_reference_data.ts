import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE places (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      kind text NOT NULL CHECK (kind IN ('vet', 'shelter')),
      name text NOT NULL CHECK (name <> ''),
      lat latitude NOT NULL,
      lng longitude NOT NULL,
      location geography(Point, 4326) NOT NULL
        GENERATED ALWAYS AS (ST_SetSRID(ST_MakePoint(lng, lat), 4326)::geography) STORED,
      phone text,
      address text,
      opening_hours text,
      -- "node/123", "way/123", "relation/123", or "123" when the source omits the element type.
      osm_id text UNIQUE,
      is_bundled boolean NOT NULL DEFAULT false
    );
    CREATE INDEX places_vet_location_index ON places USING gist (location) WHERE kind = 'vet';
    CREATE INDEX places_shelter_location_index ON places USING gist (location)
      WHERE kind = 'shelter';

    CREATE TABLE hotlines (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      name text NOT NULL CHECK (name <> ''),
      phone text NOT NULL CHECK (phone <> ''),
      lat latitude NOT NULL,
      lng longitude NOT NULL,
      radius_meters integer NOT NULL CHECK (radius_meters > 0),
      -- ST_DWithin cannot use an index when the distance varies by row, so lookups filter by this
      -- range first. One degree of latitude exceeds 111000 m, so the range contains the circle.
      lat_range numrange NOT NULL GENERATED ALWAYS AS (
        numrange(lat::numeric - radius_meters / 111000.0, lat::numeric + radius_meters / 111000.0)
      ) STORED,
      is_bundled boolean NOT NULL DEFAULT false,
      UNIQUE (name, lat, lng)
    );
    CREATE INDEX hotlines_lat_range_index ON hotlines USING gist (lat_range);

    CREATE TABLE cities (
      -- The GeoNames id.
      id integer PRIMARY KEY,
      name text NOT NULL,
      -- The words of name, in lowercase and without diacritics.
      search_words tsvector NOT NULL,
      country_code text NOT NULL,
      population integer NOT NULL,
      lat latitude NOT NULL,
      lng longitude NOT NULL,
      location geography(Point, 4326) NOT NULL
        GENERATED ALWAYS AS (ST_SetSRID(ST_MakePoint(lng, lat), 4326)::geography) STORED
    );
    CREATE INDEX cities_search_words_index ON cities USING gin (search_words);
    CREATE INDEX cities_location_index ON cities USING gist (location);
  `.execute(database);
}
