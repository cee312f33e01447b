import { useState } from 'react';

import { failureOf } from '@/data/failures';
import { deleteSite } from '@/data/services/sites';
import { useRuntime } from '@/runtime/context';
import { toast } from '@/services/toast';
import { siteRemoved } from '@/store/accountEvents';

/** Nothing is dropped from this device until the relay has let go of the site. */
export function useDeleteSite(siteId: string) {
  const { session, store } = useRuntime();
  const [deleting, setDeleting] = useState(false);

  async function remove() {
    setDeleting(true);
    const failure = await deleteSite(session.http, siteId).catch(failureOf);
    setDeleting(false);
    if (!failure || failure.error === 'notFound') {
      store.dispatch(siteRemoved({ siteId }));
    } else {
      const { message } = failure;
      toast({ kind: 'error', message, title: 'The site was not deleted' });
    }
  }

  return { deleting, remove };
}
