import type { PanelEvent } from '@remote-alarm/protocol';

import {
  closeSync,
  existsSync,
  fdatasyncSync,
  fsyncSync,
  openSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { dirname } from 'node:path';
import { panelEventSchema } from '@remote-alarm/protocol';
import { z } from 'zod';

const FORMAT = 1;
/** The file is rewritten once it has grown by this much and to twice its size. */
const COMPACT_AFTER_BYTES = 1024 * 1024;

const headerSchema = z.object({ outboxFormat: z.int() });
const entrySchema = z.object({
  checkpoint: z.unknown().optional(),
  dropped: z.int().optional(),
  events: z.array(panelEventSchema).optional(),
  removed: z.array(z.string()).optional(),
});

/** One line of the file, which takes effect whole or not at all. */
export type JournalEntry = z.infer<typeof entrySchema>;

const toLine = (value: unknown) => Buffer.from(`${JSON.stringify(value)}\n`);

function parseLine<Value>(schema: z.ZodType<Value>, line: string) {
  try {
    return schema.parse(JSON.parse(line));
  } catch {
    return undefined;
  }
}

/** The file's entries, with `undefined` for each line that is torn or damaged. */
export function readJournal(file: string) {
  if (!existsSync(file)) {
    return undefined;
  }
  const [first, ...lines] = readFileSync(file, 'utf8')
    .split('\n')
    .filter(Boolean);
  const format =
    first === undefined ? FORMAT : parseLine(headerSchema, first)?.outboxFormat;
  if (format !== FORMAT) {
    throw new Error(
      format === undefined
        ? `${file} is not an outbox. Move it away to start with an empty one`
        : `${file} was written by a newer version (format ${format}). Upgrade the bridge`,
    );
  }
  return lines.map((line) => parseLine(entrySchema, line));
}

function syncFolder(folder: string) {
  // Windows cannot open a folder, and journals a rename by itself.
  if (process.platform !== 'win32') {
    const descriptor = openSync(folder, 'r');
    try {
      fsyncSync(descriptor);
    } finally {
      closeSync(descriptor);
    }
  }
}

/** A file of JSON lines that is appended to, and now and then replaced whole. */
export class Journal {
  private appendedBytes = 0;
  private descriptor: number | undefined;
  private rewrittenBytes = 0;

  constructor(private readonly file: string) {}

  /** Appends `entry`, or writes `whole()` in the file's place if that is due. */
  write(
    entry: JournalEntry,
    whole: () => JournalEntry & { events: PanelEvent[] },
    { durable }: { durable: boolean },
  ) {
    try {
      if (this.descriptor === undefined || this.isBloated()) {
        this.rewrite(whole());
        return;
      }
      const line = toLine(entry);
      writeFileSync(this.descriptor, line);
      this.appendedBytes += line.length;
      if (durable) {
        fdatasyncSync(this.descriptor);
      }
    } catch (error) {
      // The file may now end in half a line, so nothing more is appended to it.
      this.close();
      throw error;
    }
  }

  close() {
    const { descriptor } = this;
    this.descriptor = undefined;
    if (descriptor !== undefined) {
      closeSync(descriptor);
    }
  }

  private isBloated() {
    return (
      this.appendedBytes > Math.max(COMPACT_AFTER_BYTES, this.rewrittenBytes)
    );
  }

  private rewrite({
    events,
    ...rest
  }: JournalEntry & { events: PanelEvent[] }) {
    // A line an event, so that a damaged sector costs few of them.
    const content = Buffer.concat(
      [
        { outboxFormat: FORMAT },
        ...events.map((event) => ({ events: [event] })),
        rest,
      ].map(toLine),
    );
    const draft = `${this.file}.new`;
    this.close();
    try {
      writeFileSync(draft, content, { flush: true, mode: 0o600 });
      renameSync(draft, this.file);
    } finally {
      rmSync(draft, { force: true });
    }
    syncFolder(dirname(this.file));
    this.descriptor = openSync(this.file, 'a');
    this.rewrittenBytes = content.length;
    this.appendedBytes = 0;
  }
}
