import type { ZodType } from 'zod';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

export interface RowFormat<Data> {
  key: string;
  schema: ZodType<Data>;
  version: number;
}

export type RowReading<Data> =
  | { data: Data; found: 'data' }
  /** `failure`: the storage threw. `newer`: a later release of the app wrote it. */
  | { data?: undefined; found: 'damage' | 'failure' | 'newer' | 'nothing' };

const envelopeSchema = z.object({ data: z.unknown(), version: z.int() });

function decode<Data>(text: string, format: RowFormat<Data>): RowReading<Data> {
  try {
    const { data, version } = envelopeSchema.parse(JSON.parse(text));
    return version > format.version
      ? { found: 'newer' }
      : { data: format.schema.parse(data), found: 'data' };
  } catch {
    return { found: 'damage' };
  }
}

/** Reads one versioned row of the device's storage. Never rejects. */
export async function readRow<Data>(
  format: RowFormat<Data>,
): Promise<RowReading<Data>> {
  try {
    const text = await AsyncStorage.getItem(format.key);
    return text === null ? { found: 'nothing' } : decode(text, format);
  } catch {
    return { found: 'failure' };
  }
}

/** Resolves with whether it was stored. Read first, so that a newer row is left alone. */
export const writeRow = (
  { key, version }: { key: string; version: number },
  data: unknown,
) =>
  AsyncStorage.setItem(key, JSON.stringify({ data, version })).then(
    () => true,
    () => false,
  );

/** Removes every row whose key matches. Never rejects. */
export const removeRows = (matches: (key: string) => boolean) =>
  AsyncStorage.getAllKeys()
    .then((keys) => AsyncStorage.removeMany(keys.filter(matches)))
    .catch(() => undefined);
