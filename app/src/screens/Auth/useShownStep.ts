import type { Gate } from '@/store/reducers/session/gate';

import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppSelector } from '@/store/hooks';
import { selectBiometricsOn, selectGate } from '@/store/reducers/session';

export const FADE_OUT_MS = 120;

function stepOf({ phase }: Gate, biometricsOn: boolean) {
  switch (phase) {
    case 'locked':
    case 'prompting':
      // Without biometrics the keystore answers at once, so there is nothing to ask.
      return biometricsOn ? 'unlock' : undefined;
    case 'offering':
      return 'offer';
    case 'password':
    case 'signedOut':
      return 'password';
    default:
      return undefined;
  }
}

/** The step to draw. One that is leaving keeps its last words until it has faded out. */
export function useShownStep() {
  const gate = useAppSelector(selectGate);
  const step = stepOf(gate, useAppSelector(selectBiometricsOn));
  const still = useReducedMotion();
  const [last, setLast] = useState({ gate, step } as const);
  const leaving = !still && last.step !== undefined && last.step !== step;

  useEffect(() => {
    if (!leaving) {
      setLast({ gate, step });
      return undefined;
    }
    // Not the runtime's clock: this keeps pace with an animation.
    const timer = setTimeout(() => setLast({ gate, step }), FADE_OUT_MS);
    return () => clearTimeout(timer);
  }, [gate, leaving, step]);

  return { ...(leaving ? last : ({ gate, step } as const)), leaving };
}
