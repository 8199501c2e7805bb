import { useQuery } from '@tanstack/react-query';
import { callApi } from '@/lib/client';

/** What the operator says of this server. Visitors read it too, so it is in no account's cache. */
export function useAbout(): {
  about?: Awaited<ReturnType<typeof callApi<'getAbout'>>>;
  error: Error | null;
  retry: () => void;
} {
  const { data, error, refetch } = useQuery({
    queryKey: ['about'],
    queryFn: () => callApi('getAbout', {}),
    networkMode: 'always',
    retry: false,
  });
  return { about: data, error, retry: () => void refetch() };
}
