import type { Severity } from '@remote-alarm/protocol';

export const SEVERITY_NAMES: Record<Severity, string> = {
  alarm: 'Alarm',
  info: 'Activity',
  warning: 'Warning',
};
