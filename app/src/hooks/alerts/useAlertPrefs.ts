import type { AlertPref } from '@remote-alarm/protocol';

import { useMutation, useQuery } from '@tanstack/react-query';

import { failureOf } from '@/data/failures';
import { getAlertPrefs, putAlertPrefs } from '@/data/services/notifications';
import { useReachability } from '@/hooks/connection/useReachability';
import { useRuntime } from '@/runtime/context';
import { alertPrefsKey } from '@/services/alerts/prefsKey';
import { toast } from '@/services/toast';
import { selectSites } from '@/store/reducers/sites';

/** One site's choice of alerts. A switch moves only once the relay has stored the change. */
export function useAlertPrefs(siteId: string) {
  const { queryClient, session, store } = useRuntime();
  const reachability = useReachability();
  const live = reachability === 'live';
  const { data, error, refetch } = useQuery({
    enabled: live,
    queryFn: ({ signal }) => getAlertPrefs(session.http, siteId, signal),
    queryKey: alertPrefsKey(siteId),
  });

  async function save(id: string, prefs: AlertPref[]) {
    const saved = await putAlertPrefs(session.http, id, prefs);
    const queryKey = alertPrefsKey(id);
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, saved);
  }

  const change = useMutation({
    mutationFn: (pref: AlertPref) => save(siteId, [pref]),
    onError: (problem) =>
      toast({
        kind: 'error',
        message: failureOf(problem).message,
        title: 'Not saved',
      }),
  });

  const copy = useMutation({
    async mutationFn(prefs: AlertPref[]) {
      const sites = selectSites(store.getState());
      const results = await Promise.allSettled(
        sites.map(({ id }) => save(id, prefs)),
      );
      return sites.filter((_, at) => results[at]?.status === 'rejected');
    },
    onSuccess: (failed) =>
      toast(
        failed.length === 0
          ? { kind: 'success', title: 'Applied to all sites' }
          : {
              kind: 'error',
              message: `Unchanged: ${failed.map(({ name }) => name).join(', ')}. Try again.`,
              title: 'Not applied to every site',
            },
      ),
  });

  return {
    applying: copy.isPending,
    applyToAll: copy.mutate,
    change: change.mutate,
    changing: change.isPending ? change.variables.eventType : undefined,
    error: error ? failureOf(error).message : undefined,
    live,
    offline: !live && reachability !== 'connecting',
    prefs: data,
    retry: refetch,
  };
}
