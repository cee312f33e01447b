import { useEffect, useState } from 'react';

import { useRuntime } from '@/runtime/context';

/** True while `active` is, and for `ms` afterwards. */
export function useLingering(active: boolean, ms: number) {
  const { clock } = useRuntime();
  const [wasActive, setWasActive] = useState(active);

  useEffect(() => {
    if (active) {
      setWasActive(true);
      return undefined;
    }
    return clock.after(ms, () => setWasActive(false));
  }, [active, clock, ms]);

  return active || wasActive;
}
