import type { Toast } from '@/services/toast';

import { systemClock } from '@remote-alarm/protocol';
import { useCallback, useEffect, useRef } from 'react';
import FlashMessage from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';

import { toastStage } from '@/services/toast';

import ToastCard from './ToastCard';

function readingTimeMs({ kind, message = '', onPress, title }: Toast) {
  const least = kind === 'success' && !onPress ? 2200 : 4500;
  return Math.min(least + 40 * (title.length + message.length), 9000);
}

type Props = { toast: Toast };

/** Slides one toast in, and out again when it has been read. */
export default function ToastFlash({ toast }: Props) {
  const still = useReducedMotion();
  const flash = useRef<FlashMessage>(null);
  const card = useCallback(() => <ToastCard toast={toast} />, [toast]);

  useEffect(() => {
    flash.current?.showMessage({
      message: toast.title,
      // A slide that was under way still ends after this toast has been replaced.
      onHide: () => flash.current && toastStage.clear(),
    });
    // The library's own timer can outlive its component.
    return systemClock.after(readingTimeMs(toast), () =>
      flash.current?.hideMessage(),
    );
  }, [toast]);

  return (
    <FlashMessage
      animated={!still}
      autoHide={false}
      canRegisterAsDefault={false}
      MessageComponent={card}
      position="top"
      ref={flash}
    />
  );
}
