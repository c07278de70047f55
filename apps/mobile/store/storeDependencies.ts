import { type ApiClient, createApiClient } from '../services/api/apiClient';
import type { Services } from '../services/device';
import { type AppStorage, createAppStorage } from '../services/storage';

/** The `extra` argument of thunks, listeners and `queryFn`. */
export interface StoreDependencies {
  services: Services;
  apiClient: ApiClient;
  storage: AppStorage;
}

export function createStoreDependencies(services: Services): StoreDependencies {
  return {
    services,
    apiClient: createApiClient(services.apiBaseUrl),
    storage: createAppStorage(services),
  };
}
