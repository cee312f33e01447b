import { useEffect, useId, useSyncExternalStore } from 'react';

import { drawerOf, toastStage } from '@/services/toast';

import ToastFlash from './ToastFlash';

type Props = {
  /** A site whose alarm this screen shows, so that a toast of it would add nothing. */
  showsAlarmAt?: string;
};

/** Takes toasts to the foot of a screen's content, clear of its title, state, footer and tabs. */
export default function ToastSlot({ showsAlarmAt }: Props) {
  const id = useId();
  const stage = useSyncExternalStore(toastStage.watch, toastStage.read);
  const toast = drawerOf(stage) === id ? stage.showing : undefined;
  const repeats = showsAlarmAt !== undefined && toast?.alarmAt === showsAlarmAt;

  useEffect(() => toastStage.addSlot(id), [id]);
  useEffect(() => {
    if (repeats) {
      toastStage.clear();
    }
  }, [repeats]);

  return (
    toast &&
    !repeats && <ToastFlash edge="bottom" key={toast.id} toast={toast} />
  );
}
