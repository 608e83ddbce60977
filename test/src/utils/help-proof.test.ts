import { offsetCoordinate } from '@/utils/geo';
import { checkAnimalLabels, checkLocationFix, isProofVerified } from '@/utils/help-proof';

const TARGET = { lat: -34.906, lng: -56.176 };
const NOW = Date.UTC(2027, 0, 10);

function checkFix(overrides) {
  const fix = { ...TARGET, accuracyMeters: 8, timestamp: NOW, isMocked: false, ...overrides };
  return checkLocationFix(fix, TARGET, NOW);
}

describe('checkAnimalLabels', () => {
  it.each([
    [0.59, 'no_animal'],
    [0.6, 'passed'],
  ])('at confidence %d returns %s', (confidence, result) => {
    expect(checkAnimalLabels([{ text: 'Cat', confidence }])).toEqual({ result });
  });

  it.each(['Animal', 'Dog', 'Bird', 'Pet', 'Shetland sheepdog', 'Pixie-bob', 'Duck', 'Horse'])(
    'accepts "%s"',
    (text) => {
      expect(checkAnimalLabels([{ text, confidence: 0.9 }]).result).toBe('passed');
    },
  );

  it.each(['Hot dog', 'Stuffed toy', 'Cathedral', 'Fur', 'Boxer', 'Insect', 'Butterfly', 'Larva'])(
    'refuses "%s"',
    (text) => {
      expect(checkAnimalLabels([{ text, confidence: 0.99 }]).result).toBe('no_animal');
    },
  );

  it('accepts an animal that is not the first label', () => {
    const labels = [
      { text: 'Wall', confidence: 0.9 },
      { text: 'Dog', confidence: 0.7 },
    ];
    expect(checkAnimalLabels(labels).result).toBe('passed');
  });

  it("does not apply another label's confidence to the animal", () => {
    const labels = [
      { text: 'Wall', confidence: 0.9 },
      { text: 'Dog', confidence: 0.5 },
    ];
    expect(checkAnimalLabels(labels).result).toBe('no_animal');
  });

  it('refuses an empty list', () => {
    expect(checkAnimalLabels([]).result).toBe('no_animal');
  });
});

describe('checkLocationFix', () => {
  it.each([
    [149, 'passed'],
    [151, 'too_far'],
  ])('at %d m returns %s', (meters, result) => {
    expect(checkFix(offsetCoordinate(TARGET, meters, 0))).toEqual({
      result,
      distanceMeters: expect.closeTo(meters, 1),
    });
  });

  it.each([
    [119, 'passed'],
    [121, 'stale'],
  ])('at an age of %d s returns %s', (seconds, result) => {
    expect(checkFix({ timestamp: NOW - seconds * 1000 }).result).toBe(result);
  });

  it.each([
    [150, 'passed'],
    [151, 'inaccurate'],
    [null, 'inaccurate'],
  ])('at an accuracy of %s m returns %s', (accuracyMeters, result) => {
    expect(checkFix({ accuracyMeters }).result).toBe(result);
  });

  it('refuses a mocked fix', () => {
    expect(checkFix({ isMocked: true }).result).toBe('mocked');
  });
});

describe('isProofVerified', () => {
  it.each([
    ['passed', 'passed', true],
    ['no_animal', 'passed', false],
    ['passed', 'too_far', false],
  ])('with animal %s and location %s returns %s', (animal, location, expected) => {
    const proof = { animal: { result: animal }, location: { result: location } };
    expect(isProofVerified(proof)).toBe(expected);
  });
});
