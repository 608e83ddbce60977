import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { containsPosition } from '../../src/modules/map/bbox.js';
import { blockUser } from '../support/blocks.js';
import { CENTER, CITY_BBOX, insertLostPets, insertReports } from '../support/reports.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';

const server = await startTestServer();
let owner, viewer;

beforeEach(async () => {
  owner = await createTestUser(server);
  viewer = await createTestUser(server);
});

/** Rows on a lattice that covers CITY_BBOX. */
function createLattice(count, overrides = {}) {
  return Array.from({ length: count }, (_, index) => ({
    lat: -34.99 + (index % 19) * 0.01,
    lng: -56.29 + (index % 29) * 0.01,
    ...overrides,
  }));
}

async function getMarkers(bbox = CITY_BBOX, path = '/reports') {
  const { pins, clusters } = (await viewer.get(path).query({ bbox }).expect(200)).body;
  return {
    pins,
    clusters,
    markerCount: pins.length + clusters.length,
    itemCount: clusters.reduce((sum, cluster) => sum + cluster.count, pins.length),
    clusteredEmergencyCount: clusters.reduce((sum, cluster) => sum + cluster.emergency_count, 0),
  };
}

describe('clusters', () => {
  it('returns 150 reports as pins', async () => {
    await insertReports(server, owner, createLattice(150));

    expect(await getMarkers()).toMatchObject({ clusters: [], itemCount: 150 });
  });

  it('counts a report once on each edge of a wide bbox and of its strips', async () => {
    const rows = [-60, -57, -54, -51].flatMap((lng) => Array(40).fill({ lng }));
    await insertReports(server, owner, rows);

    expect((await getMarkers('-60,-35,-51,-34')).itemCount).toBe(160);
  });

  it("joins the clusters on both sides of a cell's edge", async () => {
    const rows = [-56.1251, -56.1249].flatMap((lng) => Array(80).fill({ lng }));
    await insertReports(server, owner, rows);

    expect((await getMarkers()).clusters).toMatchObject([{ count: 160 }]);
  });

  it('returns 151 reports on one coordinate as one cluster there', async () => {
    await insertReports(server, owner, Array(151).fill({}));

    expect((await getMarkers()).clusters).toMatchObject([
      { count: 151, lat: expect.closeTo(CENTER.lat), lng: expect.closeTo(CENTER.lng) },
    ]);
  });

  it('clusters in a bbox without extent', async () => {
    await insertReports(server, owner, Array(151).fill({}));
    const { lat, lng } = CENTER;

    expect((await getMarkers([lng, lat, lng, lat].join())).itemCount).toBe(151);
  });

  it('returns a report that is alone in its cell as a pin', async () => {
    const [id] = await insertReports(server, owner, [
      { lat: -34.81, lng: -56.01 },
      ...Array(151).fill({}),
    ]);

    expect((await getMarkers()).pins).toMatchObject([{ id }]);
  });

  it('keeps 140 emergencies as pins by merging the other clusters', async () => {
    await insertReports(server, owner, [
      ...createLattice(500),
      ...createLattice(140, { is_emergency: true }),
    ]);

    const markers = await getMarkers();

    expect(markers).toMatchObject({ itemCount: 640, clusteredEmergencyCount: 0 });
    expect(markers.markerCount).toBeLessThanOrEqual(150);
  });

  it('counts emergencies in clusters when they alone exceed the limit', async () => {
    await insertReports(server, owner, [
      ...Array(10).fill({}),
      ...Array(151).fill({ is_emergency: true }),
    ]);

    expect((await getMarkers()).clusters).toMatchObject([{ count: 161, emergency_count: 151 }]);
  });

  it('keeps a cluster id and position while the viewport pans', async () => {
    await insertReports(server, owner, Array(151).fill({}));

    const before = await getMarkers('-56.3,-35,-56,-34.8');
    const after = await getMarkers('-56.25,-34.97,-55.95,-34.77');

    expect(after.clusters).toEqual(before.clusters);
  });

  it("does not count a blocked user's reports", async () => {
    await insertReports(server, viewer, createLattice(200));
    await insertReports(server, owner, createLattice(30));
    await blockUser(viewer, owner);

    expect((await getMarkers()).itemCount).toBe(200);
  });

  it('returns at most 50 markers for notices', async () => {
    await insertLostPets(server, owner, createLattice(51));

    const markers = await getMarkers(CITY_BBOX, '/lostpets');

    expect(markers.itemCount).toBe(51);
    expect(markers.markerCount).toBeLessThanOrEqual(50);
  });

  it('accounts for every match within the limit in generated viewports', async () => {
    const createCoordinateArbitrary = (limit) =>
      fc.oneof(
        {
          weight: 9,
          arbitrary: fc
            .integer({ min: -limit * 1000, max: limit * 1000 })
            .map((value) => value / 1000),
        },
        // Includes subnormal values and the limits.
        { weight: 1, arbitrary: fc.double({ min: -limit, max: limit, noNaN: true }) },
      );
    const [lat, lng] = [createCoordinateArbitrary(90), createCoordinateArbitrary(180)];
    const positions = fc.sample(fc.record({ lat, lng }), {
      seed: 1,
      numRuns: 1500,
      unbiased: true,
    });
    await insertReports(
      server,
      owner,
      positions.map((position, index) => ({ ...position, is_emergency: index % 4 === 0 })),
    );

    await fc.assert(
      fc.asyncProperty(lng, lng, lat, lat, async (west, east, firstLat, secondLat) => {
        const [south, north] = [Math.min(firstLat, secondLat), Math.max(firstLat, secondLat)];
        const matches = positions.filter((position) =>
          containsPosition({ west, south, east, north }, position),
        );

        const markers = await getMarkers([west, south, east, north].join());

        expect(markers.itemCount).toBe(matches.length);
        expect(markers.markerCount).toBeLessThanOrEqual(150);
      }),
      { seed: 2, numRuns: 150 },
    );
  });
});
