import type { Block, Read } from './frame';

import { BLOCK_HEADER_BYTES, FRAME_OVERHEAD_BYTES } from './frame';
import { Id } from './ids';

/** An oversized reply produces silence. Real panels are known to send this much. */
const SAFE_REPLY_BYTES = 250;

/** How many names as long as the longest of these fit in one reply. */
export const namesThatFit = (names: readonly string[]) =>
  Math.floor(
    (SAFE_REPLY_BYTES - FRAME_OVERHEAD_BYTES - BLOCK_HEADER_BYTES) /
      Math.max(...names.map(({ length }) => length + 1)),
  );

/** The widths in bytes that each table of numbers is known in. */
const ITEM_WIDTHS: Record<number, readonly number[]> = {
  [Id.activations]: [2],
  [Id.flags]: [1],
  [Id.omitRules]: [1, 2],
  [Id.outputs]: [1],
  [Id.zoneAreas]: [1],
  [Id.zoneStatus]: [2],
  [Id.zoneTypes]: [1],
};
const widthsOf = (id: number) => ITEM_WIDTHS[id] ?? [1, 2];

/** The items of a table of numbers, or undefined when the data does not fit the count. */
export function decodeNumbers({
  count,
  data,
  id,
}: Block): number[] | undefined {
  const width = data.length / count;
  return widthsOf(id).includes(width)
    ? Array.from({ length: count }, (_, index) =>
        data.readUIntLE(index * width, width),
      )
    : undefined;
}

/** Empty entries keep their place. */
export const decodeTexts = ({ data }: Block): string[] =>
  data
    .toString('latin1')
    .replace(/\0$/, '')
    .split('\0')
    .map((text) => text.trim());

/** Bit 0 is item 1. */
export const maskOf = (numbers: readonly number[]) =>
  numbers.reduce((mask, number) => mask | (1 << (number - 1)), 0);

export const numbersIn = (mask: number): number[] =>
  Array.from({ length: 32 }, (_, bit) => bit + 1).filter(
    (number) => mask & maskOf([number]),
  );

/** Reads that cover the first `total` items of a table, `size` at a time. */
export const batches = (id: number, total: number, size: number): Read[] =>
  Array.from({ length: Math.ceil(total / size) }, (_, index) => ({
    count: Math.min(size, total - index * size),
    id,
    start: index * size + 1,
  }));

/** Groups reads of numbers, in order, into frames whose replies are small enough to be sent. */
export function packReads(reads: readonly Read[]): Read[][] {
  const frames: Read[][] = [];
  let room = 0;
  for (const wanted of reads) {
    const bytes =
      BLOCK_HEADER_BYTES + wanted.count * Math.max(...widthsOf(wanted.id));
    if (bytes > room) {
      frames.push([]);
      room = SAFE_REPLY_BYTES - FRAME_OVERHEAD_BYTES;
    }
    frames.at(-1)?.push(wanted);
    room -= bytes;
  }
  return frames;
}
