import type { Cancel } from '@remote-alarm/protocol';
import type { Exclusively } from '@/utils/oneAtATime';

export interface ThisDevice {
  /** Guards what is stored against every copy of the app that shares it. */
  createMutex(): Exclusively;
  /** What the list of signed-in devices calls this one. */
  name(): string;
  /** In a browser: news that the sign-in record, which all tabs share, has been written. */
  otherTabs?: { hear(listener: () => void): Cancel; tell(): void };
  /** The relay that served the app. Undefined where the user has to name one. */
  ownRelay?: string;
  /** Counts through sleep, which React Native's monotonic clock does on neither platform. */
  uptimeMs(): number;
}
