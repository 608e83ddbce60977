import { offsetCoordinate } from '@/utils/geo';
import { DEMO_POSITION } from '../../dev/fakes/fake-device';
import type { TestApi } from './test-api';

/** Metres north and east of `DEMO_POSITION`. */
const GROUP_OFFSETS = [
  [60, -380],
  [-40, -160],
  [-220, 80],
  [-60, 300],
  [160, 400],
  [200, -150],
] as const;
/** Below the hourly limit of notices per user. */
const GROUP_SIZE = 9;

/** Creates 54 notices in six groups, which exceeds the 50 that the server returns as pins. */
export async function createClusteredLostPets(api: TestApi): Promise<void> {
  for (const [northMeters, eastMeters] of GROUP_OFFSETS) {
    const owner = await api.createUser();
    const positions = Array.from({ length: GROUP_SIZE }, (_, index) =>
      offsetCoordinate(DEMO_POSITION, northMeters + index * 5, eastMeters),
    );
    await Promise.all(
      positions.map((position) =>
        owner.createLostPet({ ...position, photos: ['cat-tabby-closeup'] }),
      ),
    );
  }
}
