import { QueryClient } from '@tanstack/react-query';
import type { ApiError } from '@/lib/api-error';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // What was viewed stays readable offline. The saved copy is limited by size instead.
      gcTime: Infinity,
      retry: (failures, error) => error.isRetryable && failures < 2,
      retryDelay: 500,
    },
  },
});
