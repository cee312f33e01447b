import type { RelockMs } from '@/store/reducers/session/record';

import { useState } from 'react';

import { useRuntime } from '@/runtime/context';
import { useAppSelector } from '@/store/hooks';
import { selectSessionRecord } from '@/store/reducers/session';

import { reportingFailure } from './reportingFailure';
import { useEnrolment } from './useEnrolment';

type Change = () => Promise<void>;

/** Anything that weakens the lock needs a fresh biometric check, or else the password. */
export function useLockSettings() {
  const { lock } = useRuntime().session;
  const record = useAppSelector(selectSessionRecord);
  const { enrol, enrolling } = useEnrolment();
  const [checking, setChecking] = useState(false);
  const [waiting, setWaiting] = useState<{ change: Change }>();
  const on = record.biometrics === 'on';

  const apply = (change: Change) => reportingFailure('Not changed', change());

  async function applyOnceConfirmed(change: Change) {
    setChecking(true);
    const outcome = await lock.confirmWithBiometrics();
    if (outcome === 'released') {
      await apply(change);
    } else if (outcome !== 'cancelled') {
      setWaiting({ change });
    }
    setChecking(false);
  }

  const make = (change: Change, { weakens }: { weakens: boolean }) =>
    void (weakens ? applyOnceConfirmed(change) : apply(change));

  return {
    busy: checking || enrolling,
    checkBeforeUnset: record.checkBeforeUnset,
    on,
    passwordCheck: waiting && {
      cancel: () => setWaiting(undefined),
      async confirm(password: string) {
        await lock.confirmWithPassword(password);
        setWaiting(undefined);
        await apply(waiting.change);
      },
    },
    relockMs: record.relockMs,
    setCheckBeforeUnset: (checkBeforeUnset: boolean) =>
      make(() => lock.change({ checkBeforeUnset }), {
        weakens: !checkBeforeUnset,
      }),
    setOn: (wanted: boolean) =>
      void (wanted ? enrol() : applyOnceConfirmed(lock.turnOff)),
    setRelockMs: (relockMs: RelockMs) =>
      make(() => lock.change({ relockMs }), {
        weakens: relockMs > record.relockMs,
      }),
  };
}
