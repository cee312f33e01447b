import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '@/runtime/context';

/** Reads a site's stored log when it is first `wanted`, and lets it go with the screen. */
export function useSavedLog(siteId: string, wanted: boolean) {
  const { history } = useRuntime();
  return useQuery({
    enabled: wanted,
    gcTime: 0,
    queryFn: () => history.readSaved(siteId),
    queryKey: ['savedLog', siteId],
    structuralSharing: false,
  });
}
