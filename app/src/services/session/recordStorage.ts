import type { SessionRecord } from '@/store/reducers/session/record';

import { FailureError } from '@/data/failures';
import {
  BLANK_RECORD,
  sessionRecordSchema,
} from '@/store/reducers/session/record';
import { readRow, writeRow } from '@/store/storedRow';

import { thisDevice } from './device';

const FORMAT = { key: 'session', schema: sessionRecordSchema, version: 1 };

export const NEWER_DATA = {
  error: 'newerData',
  message:
    'This device holds a sign-in from a newer version of the app. Update the app to carry on.',
};

const NOT_STORED = {
  error: 'notStored',
  message:
    'This device’s storage could not be used. Free some space or restart it, and try again.',
};

/** A missing or damaged record reads as a fresh install. */
export async function readRecord(): Promise<SessionRecord> {
  const { data, found } = await readRow(FORMAT);
  if (found === 'newer' || found === 'failure') {
    throw new FailureError(found === 'newer' ? NEWER_DATA : NOT_STORED);
  }
  return data ?? BLANK_RECORD;
}

export async function writeRecord(record: SessionRecord) {
  if (!(await writeRow(FORMAT, record))) {
    throw new FailureError(NOT_STORED);
  }
  thisDevice.otherTabs?.tell();
}

/** Puts a fault of the keystore in plain words. */
export const orNotStored = <Result>(work: Promise<Result>) =>
  work.catch(() => {
    throw new FailureError(NOT_STORED);
  });
