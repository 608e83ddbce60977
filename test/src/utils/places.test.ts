import { createPlace } from '../../../dev/fake-api';
import { limitPlacesPerKind } from '@/utils/places';

it('keeps a distant shelter when the vets exceed the limit', () => {
  const vets = [createPlace(100), createPlace(200), createPlace(300)];
  const shelter = createPlace(9000, { kind: 'shelter' });

  expect(limitPlacesPerKind([...vets, shelter], 2)).toEqual([vets[0], vets[1], shelter]);
});
