import { useEffect } from 'react';

import { useOpenAlert } from '@/hooks/alerts/useOpenAlert';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectDelivery, tappedAlertOpened } from '@/store/reducers/inbox';

import AlertsIntro from './AlertsIntro';

/** Mounted only while unlocked, so an alert tapped before then waits for the unlock. */
export default function AlertOpener() {
  const dispatch = useAppDispatch();
  const openAlert = useOpenAlert();
  const tapped = useAppSelector((state) => selectDelivery(state).tapped);

  useEffect(() => {
    if (tapped) {
      dispatch(tappedAlertOpened());
      openAlert(tapped);
    }
  }, [dispatch, openAlert, tapped]);

  return <AlertsIntro />;
}
