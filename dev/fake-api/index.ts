import { addAccountRoutes } from './account-routes';
import { addContentRoutes } from './content-routes';
import { FakeApi } from './fake-api';
import { addMapRoutes } from './map-routes';

export type { Failure, FakeApi, FakeRequest } from './fake-api';
export { createList, FakeProblem, findRecord } from './fake-state';
export { toPin } from './map-routes';
export * from './records';

/** Starts the stand-in for the API. A test adds the routes that it needs with `handle`. */
export async function startFakeApi(): Promise<FakeApi> {
  const api = new FakeApi();
  addAccountRoutes(api);
  addContentRoutes(api);
  addMapRoutes(api);
  await api.listen();
  return api;
}
export * from './community-records';
