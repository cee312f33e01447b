import type { FogWiring } from '@remote-alarm/bridge';

import { readFile } from 'node:fs/promises';
import { FOG_OUTPUT_FIELDS } from '@remote-alarm/bridge';
import {
  MAX_FOG_UNITS,
  MAX_OUTPUTS,
  MAX_ZONES,
  nameSchema,
} from '@remote-alarm/protocol';
import { parse } from 'yaml';
import { z } from 'zod';

const VERSION = 1;
const MAX_FILE_BYTES = 64 * 1024;

/** Values are read as text, so that 010 is ten and a unit may be called 1 or No. */
function numberUpTo(max: number) {
  const message = `must be a whole number from 1 to ${max}`;
  return z
    .string({ error: ({ input }) => (input ? message : 'is missing') })
    .trim()
    .min(1, 'is missing')
    .regex(/^\d+(?:\.0+)?$/, message)
    .transform(Number)
    .pipe(z.int(message).min(1, message).max(max, message));
}

const blankAsAbsent = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess(
    (value) =>
      ['', '~', 'null'].includes(value as string)
        ? undefined
        : (value ?? undefined),
    schema.optional(),
  );

/** Strict, because a misspelt `faultZone` would let a faulty unit be fired. */
const settingsOf = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.strictObject(shape, {
    error: (issue) =>
      `${issue.code === 'unrecognized_keys' ? `has no setting called ${JSON.stringify(issue.keys[0])}; it takes` : 'must hold the settings'} ${Object.keys(shape).join(', ')}`,
  });

const zone = blankAsAbsent(numberUpTo(MAX_ZONES));
const unitSchema = settingsOf({
  canisterLowZone: zone,
  canisterMissingZone: zone,
  enableOutput: blankAsAbsent(numberUpTo(MAX_OUTPUTS)),
  faultZone: zone,
  fireOutput: numberUpTo(MAX_OUTPUTS),
  heatingZone: zone,
  name: z.string('is missing').trim().min(1, 'is missing').pipe(nameSchema),
});

const fileSchema = settingsOf({
  // Required: a file emptied by accident would turn each fire output into a plain switch.
  fogUnits: z
    .array(
      unitSchema,
      'must be a list, with a dash before each unit, or [] for none',
    )
    .max(MAX_FOG_UNITS, `may hold at most ${MAX_FOG_UNITS} units`),
  version: blankAsAbsent(
    z.literal(
      [`${VERSION}`, `${VERSION}.0`],
      `must be ${VERSION}; a higher one needs a newer remote-alarm`,
    ),
  ),
});

function placeOf([first, index, field]: readonly PropertyKey[]): string {
  if (typeof index !== 'number') {
    return String(first ?? 'the file');
  }
  return `${field ? `${String(field)} of ` : ''}fog unit ${index + 1}`;
}

function parseFogUnits(bytes: Buffer): FogWiring[] {
  if (bytes.length > MAX_FILE_BYTES) {
    throw new Error('it is too large to be a settings file');
  }
  // Text copied from a web page brings no-break spaces.
  const text = bytes
    .toString()
    .replaceAll(/\r\n?/g, '\n')
    .replaceAll('\u00A0', ' ');
  if (/[\0\uFFFD]/.test(text)) {
    throw new Error('it is not UTF-8 text. Save it again as UTF-8');
  }
  // The parser's own words for these name no cause.
  const stray = text
    .split('\n')
    .findIndex((line) => /^\s*(?:```|\/\/)/.test(line));
  if (stray >= 0) {
    throw new Error(
      `line ${stray + 1} is not a setting. Remove it, or start it with # to make it a comment`,
    );
  }
  const { data, error } = fileSchema.safeParse(
    parse(text, { logLevel: 'error', schema: 'failsafe' }) ?? {},
  );
  if (!data) {
    // A misspelt key also makes a missing one, and the misspelling is the cause.
    const issue =
      error.issues.find(({ code }) => code === 'unrecognized_keys') ??
      error.issues[0];
    throw new Error(`${placeOf(issue?.path ?? [])} ${issue?.message}`);
  }

  const units = data.fogUnits;
  const outputs = units.flatMap((unit) =>
    FOG_OUTPUT_FIELDS.flatMap((field) => unit[field] ?? []),
  );
  const shared = outputs.find(
    (output, index) => outputs.indexOf(output) < index,
  );
  if (shared) {
    throw new Error(`output ${shared} is given twice`);
  }
  return units.map((unit, index) => ({ ...unit, id: `fog-${index + 1}` }));
}

/** Reads YAML, and so JSON too. */
export async function readFogUnits(file: string): Promise<FogWiring[]> {
  try {
    return parseFogUnits(await readFile(file));
  } catch (error) {
    const [cause = ''] = (error as Error).message.split('\n');
    throw new Error(
      `Cannot use the settings in ${file}: ${cause.replace(/:$/, '')}`,
    );
  }
}
