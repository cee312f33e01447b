import type { DriverTools, PanelListener } from '../../panelDriver';
import type { Causes } from './events/causes';
import type { Memory } from './memory';
import type { Mirror } from './panel/mirror';
import type { Session } from './session/session';

/** What the pieces of one running driver share. */
export interface Parts extends DriverTools {
  causes: Causes;
  /** For work that nobody awaits: a failure is logged, and never ends the process. */
  inBackground(work: Promise<unknown>): void;
  memory: Memory;
  mirror: Mirror;
  record: PanelListener['record'];
  session: Session;
}
