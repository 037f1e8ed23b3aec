import { QueryClient } from '@tanstack/react-query';

// In the `always` mode an offline request fails with a message, where it would otherwise wait unseen.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
    mutations: { networkMode: 'always' },
  },
});
