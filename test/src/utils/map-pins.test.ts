import { createLostPet, createReport, toPin } from '../../../dev/fake-api';
import { DEMO_POSITION } from '../../../dev/fakes';
import { createBoundingBox, offsetCoordinate } from '@/utils/geo';
import { applyPinEvent, getPinVariant, sharesSpot } from '@/utils/map-pins';

const QUERY = { bounds: createBoundingBox(DEMO_POSITION, 1000), filter: 'health' };
const PIN = toPin(createReport());
const MARKERS = { pins: [PIN], clusters: [] };

const applyUpsert = (markers, pin) =>
  applyPinEvent(markers, { event: 'pin_upserted', data: pin }, QUERY);

describe('getPinVariant', () => {
  it.each([
    ['food_water', createReport({ need: 'food_water' })],
    ['emergency', createReport({ is_emergency: true })],
    ['helped', createReport({ is_emergency: true, status: 'helped' })],
    ['lost_pet', createLostPet()],
  ])('returns %s', (expectedVariant, item) => {
    expect(getPinVariant(toPin(item))).toBe(expectedVariant);
  });
});

describe('sharesSpot', () => {
  it.each([
    [0, true],
    [10, false],
  ])('for another pin %d m away returns %s', (distanceMeters, expected) => {
    const otherPin = toPin(createReport(offsetCoordinate(DEMO_POSITION, distanceMeters)));
    expect(sharesSpot(PIN, [PIN, otherPin])).toBe(expected);
  });
});

describe('applyPinEvent', () => {
  it('appends a new pin', () => {
    const newPin = toPin(createReport());
    expect(applyUpsert(MARKERS, newPin).pins).toEqual([PIN, newPin]);
  });

  it('replaces a known pin', () => {
    const helpedPin = { ...PIN, status: 'helped' };
    expect(applyUpsert(MARKERS, helpedPin).pins).toEqual([helpedPin]);
  });

  it('removes a pin that no longer matches the filter', () => {
    expect(applyUpsert(MARKERS, { ...PIN, need: 'adoption' }).pins).toEqual([]);
  });

  it('removes a pin that moved out of the bounds', () => {
    expect(applyUpsert(MARKERS, { ...PIN, lat: 0 }).pins).toEqual([]);
  });

  it('removes a pin on pin_removed', () => {
    expect(applyPinEvent(MARKERS, { event: 'pin_removed', data: PIN }, QUERY).pins).toEqual([]);
  });

  it('returns null while clusters are shown', () => {
    const cluster = { id: '1:1', ...DEMO_POSITION, count: 200, emergency_count: 0 };
    expect(applyUpsert({ pins: [], clusters: [cluster] }, PIN)).toBeNull();
  });
});
