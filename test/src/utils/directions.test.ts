import { createDirectionsUrl } from '@/utils/directions';

const DESTINATION = { lat: -34.906, lng: -56.176 };

it.each([
  ['ios', 'https://maps.apple.com/?daddr=-34.906000,-56.176000'],
  ['android', 'https://www.google.com/maps/dir/?api=1&destination=-34.906000,-56.176000'],
])('opens the system maps app on %s', (platform, expectedUrl) => {
  expect(createDirectionsUrl(DESTINATION, platform)).toBe(expectedUrl);
});

it('writes a longitude near zero without an exponent', () => {
  expect(createDirectionsUrl({ lat: 51.5, lng: 1e-7 }, 'ios')).toMatch(/51\.500000,0\.000000$/);
});
