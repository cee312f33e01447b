import { destination, pino, stdTimeFunctions } from 'pino';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM'];
/** `npm start` and `npx` pass Ctrl+C on, so one press can arrive twice. */
const ECHO_MS = 3000;

/** One JSON object a line, on standard error. */
export const createLog = (level: string) =>
  pino(
    { level, timestamp: stdTimeFunctions.isoTime },
    destination(process.stderr.fd),
  );

/**
 * Call before announcing readiness, or an early signal would kill the process outright.
 * A second one still does, if stopping takes long.
 */
export const stopRequested = () =>
  new Promise<undefined>((resolve) => {
    function onSignal() {
      resolve(undefined);
      setTimeout(
        () => STOP_SIGNALS.forEach((signal) => process.off(signal, onSignal)),
        ECHO_MS,
      ).unref();
    }
    STOP_SIGNALS.forEach((signal) => process.on(signal, onSignal));
  });
