import type { SiteEvent } from '@remote-alarm/protocol';
import type { Archive, ChunkNote, Tail } from '@/store/reducers/history';
import type { Allowance } from './allowance';
import type { HistoryDeps, SiteWork } from './types';

import { getEvents } from '@/data/services/events';

import { withinAllowance } from './allowance';
import { joinBySeq } from './bySeq';
import {
  bytesOf,
  chunkNumberOf,
  noteOf,
  readChunk,
  removeChunks,
  writeChunk,
} from './chunks';

export const EMPTY_ARCHIVE: Archive = { chunks: [], seq: 0 };

/** The storage failed, or holds a newer release's rows. Nothing more is tried for now. */
export class StorageRefusal extends Error {}

interface Job extends SiteWork {
  allowance: Allowance;
  archive: Archive;
  tail: Tail;
}

/** The events after the archive's, newest first, as far back as is worth storing. */
async function unsavedEvents(
  { session }: HistoryDeps,
  { allowance, archive, signal, siteId, tail }: Job,
) {
  if (tail.after <= archive.seq) {
    return tail.events.filter(({ seq }) => seq > archive.seq);
  }
  const events: SiteEvent[] = [];
  let bytes = 0;
  let cursor: string | undefined;
  do {
    const request = { after: archive.seq, cursor, signal };
    const page = await getEvents(session.http, siteId, request);
    events.push(...page.items);
    bytes += bytesOf(page.items);
    const wantsMore =
      bytes < allowance.bytes &&
      page.items.some(({ at }) => Date.parse(at) >= allowance.since);
    cursor = wantsMore ? (page.nextCursor ?? undefined) : undefined;
  } while (cursor);
  return events.filter(({ seq }) => seq <= tail.seq);
}

/** The chunks that `events` fall in, each as it is to be written. */
async function fillChunks(job: Job, events: SiteEvent[], joined: boolean) {
  const filled = new Map<number, SiteEvent[]>();
  let damaged = false;
  for (const number of new Set(events.map(({ seq }) => chunkNumberOf(seq)))) {
    const stored = await readChunk(job.siteId, number);
    if (stored.found === 'failure' || stored.found === 'newer') {
      throw new StorageRefusal();
    }
    const expected = job.archive.chunks.some((note) => note.number === number);
    damaged ||= joined && expected && stored.found !== 'data';
    const added = events.filter(({ seq }) => chunkNumberOf(seq) === number);
    filled.set(number, joinBySeq(joined ? stored.events : [], added));
  }
  return { damaged, filled };
}

/** Whether the archive holds all of the tail and no more than it may, so that storage can rest. */
export const isSettled = ({ allowance, archive, tail }: Job) =>
  archive.seq === tail.seq &&
  withinAllowance(archive.chunks, allowance).length === archive.chunks.length;

/** Stores a site's log up to the end of its tail, and drops what is past its allowance. */
export async function updateArchive(
  deps: HistoryDeps,
  job: Job,
): Promise<Archive> {
  const { allowance, archive, signal, siteId, tail } = job;
  const events = await unsavedEvents(deps, job);
  const oldestSeq = events.at(-1)?.seq ?? archive.seq + 1;
  // From 0 the log is being stored afresh; after a gap, the stored chunks are too old to keep.
  const joined = archive.seq > 0 && oldestSeq === archive.seq + 1;
  const { damaged, filled } = await fillChunks(job, events, joined);

  const untouched = archive.chunks.filter(({ number }) => !filled.has(number));
  const notes: ChunkNote[] = [
    ...[...filled].map(([number, chunk]) => noteOf(number, chunk)),
    ...(joined ? untouched : []),
  ];
  const chunks = withinAllowance(notes, allowance);
  const dropsChunks = !joined || chunks.length < notes.length;
  if (dropsChunks && !signal.aborted) {
    await removeChunks(siteId, chunks);
  }
  for (const { number } of chunks) {
    const chunk = filled.get(number);
    if (
      chunk &&
      (signal.aborted || !(await writeChunk(siteId, number, chunk)))
    ) {
      throw new StorageRefusal();
    }
  }
  return { asOf: tail.asOf, chunks, seq: damaged ? 0 : tail.seq };
}
