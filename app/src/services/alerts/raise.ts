import type { Notification } from '@remote-alarm/protocol';
import type { Toast } from '@/services/toast';
import type { AlertsDeps } from './types';

import { haptics } from '@/services/haptics';
import { toast, toastStage } from '@/services/toast';
import { alertTapped } from '@/store/reducers/inbox';
import { selectIsUnlocked, selectUser } from '@/store/reducers/session';

import { SEVERITY_NAMES } from './severityNames';

const BANNER_KINDS = {
  alarm: 'error',
  info: 'info',
  warning: 'warning',
} as const;
const KINDS_BY_WEIGHT: Toast['kind'][] = [
  'info',
  'success',
  'warning',
  'error',
];

function showBanner(alert: Notification, onPress: () => void) {
  const kind = BANNER_KINDS[alert.severity];
  const showing = toastStage.read().showing?.kind ?? 'info';
  // Chatter must not push an alarm, or a command's outcome, off the screen.
  if (KINDS_BY_WEIGHT.indexOf(kind) >= KINDS_BY_WEIGHT.indexOf(showing)) {
    const alarmAt = alert.eventType === 'alarm' ? alert.siteId : undefined;
    toast({ alarmAt, kind, onPress, title: alert.title });
  }
  if (alert.severity !== 'info') {
    haptics[alert.severity === 'alarm' ? 'error' : 'warning']();
  }
}

/** A banner while the app is open and unlocked, and otherwise a system notification. */
export function raise({ store, system }: AlertsDeps, alert: Notification) {
  const state = store.getState();
  const { at, eventId, id, severity, siteId, title } = alert;
  const target = { eventId, id, siteId };

  if (!state.connection.foreground || !selectIsUnlocked(state)) {
    system
      .show({
        at,
        body: title,
        severity,
        target,
        title: SEVERITY_NAMES[severity],
      })
      // Without permission it is in the inbox all the same.
      .catch(() => undefined);
    return;
  }
  const isOwnDoing =
    severity === 'info' && title.includes(` ${selectUser(state)?.email} `);
  if (!isOwnDoing) {
    showBanner(alert, () => store.dispatch(alertTapped(target)));
  }
}
