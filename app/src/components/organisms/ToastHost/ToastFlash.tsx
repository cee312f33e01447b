import type { ShownToast } from '@/services/toast';
import type { ToastEdge } from './ToastCard';

import { systemClock } from '@remote-alarm/protocol';
import { useCallback, useEffect, useRef } from 'react';
import FlashMessage from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';

import { toastStage } from '@/services/toast';

import ToastCard from './ToastCard';

type Props = { edge: ToastEdge; toast: ShownToast };

/** Slides one toast in, and out again when it has been read. */
export default function ToastFlash({ edge, toast }: Props) {
  const still = useReducedMotion();
  const flash = useRef<FlashMessage>(null);
  const card = useCallback(
    () => <ToastCard edge={edge} toast={toast} />,
    [edge, toast],
  );

  useEffect(() => {
    flash.current?.showMessage({
      message: toast.title,
      // A slide that was under way still ends after this toast has been replaced.
      onHide: () => flash.current && toastStage.clear(),
    });
    // The library's own timer can outlive its component.
    return systemClock.after(toast.endsAt - systemClock.monotonic(), () =>
      flash.current?.hideMessage(),
    );
  }, [toast]);

  return (
    <FlashMessage
      animated={!still}
      autoHide={false}
      canRegisterAsDefault={false}
      MessageComponent={card}
      position={edge === 'bottom' ? 'bottom' : 'top'}
      ref={flash}
    />
  );
}
