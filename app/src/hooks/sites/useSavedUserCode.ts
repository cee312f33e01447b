import { useEffect, useState } from 'react';

import { useRuntime } from '@/runtime/context';
import { toast } from '@/services/toast';

/** Whether this device holds a user code for the site. The code itself is never read. */
export function useSavedUserCode(siteId: string | undefined) {
  const { codes } = useRuntime().session;
  const [held, setHeld] = useState(false);

  useEffect(() => {
    if (siteId) {
      codes.hasUserCode(siteId).then(setHeld, () => setHeld(false));
    }
  }, [codes, siteId]);

  return {
    forget: () =>
      siteId &&
      codes.forgetUserCode(siteId).then(
        () => setHeld(false),
        () => toast({ kind: 'error', title: 'The code could not be removed' }),
      ),
    held,
  };
}
