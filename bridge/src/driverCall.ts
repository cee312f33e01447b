import type { DriverTools } from './panelDriver';

import { COMMAND_TIMEOUT_MS } from '@remote-alarm/protocol';

/** Where it was thrown, without the message, which might quote a code or a key. */
const framesOf = (error: unknown) =>
  error instanceof Error
    ? error.stack?.split('\n').filter((line) => /^\s+at /.test(line))
    : undefined;

/** The driver's answer, or `unknown` if it throws or never gives one. */
export function callDriver<Answer>(
  { clock, log }: DriverTools,
  call: () => Promise<Answer>,
  unknown: Answer,
): Promise<Answer> {
  return new Promise((resolve) => {
    const cancel = clock.after(COMMAND_TIMEOUT_MS, () => resolve(unknown));
    void (async () => {
      try {
        resolve(await call());
      } catch (error) {
        log.error({ frames: framesOf(error) }, 'The panel driver failed');
        resolve(unknown);
      } finally {
        cancel();
      }
    })();
  });
}
