import { once } from 'node:events';
import { Option } from 'commander';
import { destination, pino, stdTimeFunctions } from 'pino';

export const logLevelOption = () =>
  new Option('--log-level <level>', 'least severe log line to write')
    .choices(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info');

/** One JSON object a line, on standard error. */
export const createLog = (level: string) =>
  pino(
    { level, timestamp: stdTimeFunctions.isoTime },
    destination(process.stderr.fd),
  );

/** Call before announcing readiness, or an early signal would kill the process outright. */
export const stopRequested = () =>
  Promise.race(
    ['SIGINT', 'SIGTERM'].map((signal) => once(process, signal)),
  ).then(() => undefined);
