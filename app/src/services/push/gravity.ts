import type { Severity } from '@remote-alarm/protocol';

import { severitySchema } from '@remote-alarm/protocol';

/** Higher for a graver alert. */
export const gravityOf = (severity: Severity) =>
  severitySchema.options.indexOf(severity);
