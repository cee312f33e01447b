import type { Severity } from '../alerts';
import type { EventType } from '../events';

export const alertsByDefault = (type: EventType) =>
  type !== 'zone' && type !== 'output';

export function severityOf(type: EventType): Severity {
  if (type === 'alarm' || type === 'tamper') {
    return 'alarm';
  }
  return type === 'fault' || type === 'power' ? 'warning' : 'info';
}
