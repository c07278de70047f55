import type { FakeRoutePlugin } from '../dependencies';

/** The lists that the app reads at launch, of features that the fake does not implement. */
export const emptyListRoutes: FakeRoutePlugin = async (server) => {
  for (const url of ['/notifications', '/payments', '/vouchers']) {
    server.get(url, () => ({ items: [], nextCursor: null }));
  }
};
