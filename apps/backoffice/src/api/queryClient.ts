import { MutationCache, QueryClient } from '@tanstack/react-query';
import { getErrorResponse } from './getErrorResponse';

const MAX_RETRY_COUNT = 1;

/** Every mutation refreshes the page's data, even a failed one: only its response may be lost. */
export const queryClient: QueryClient = new QueryClient({
  mutationCache: new MutationCache({
    onSuccess: () => queryClient.invalidateQueries(),
    onError: () => void queryClient.invalidateQueries(),
  }),
  // With the default networkMode, a request made offline would wait instead of failing.
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && !getErrorResponse(error),
    },
    mutations: { networkMode: 'always' },
  },
});
