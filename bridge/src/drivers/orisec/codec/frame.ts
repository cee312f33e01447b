import { crcOf } from './crc';

/** A request for `count` items of a table, from item `start` (the first is 1). */
export interface Read {
  count: number;
  id: number;
  start: number;
}

/** In a request, data makes the block a command or a write. */
export interface Block extends Read {
  data: Buffer;
}

export const BLOCK_HEADER_BYTES = 8;
/** The length ahead of the blocks and the CRC behind them. */
export const FRAME_OVERHEAD_BYTES = 4;
const MAX_FRAME_BYTES = 4096;
const MAX_HELD_FRAGMENTS = 4;

export function uint16(...values: number[]): Buffer {
  const bytes = Buffer.alloc(values.length * 2);
  values.forEach((value, index) => bytes.writeUInt16LE(value, index * 2));
  return bytes;
}

export function encodeFrame(blocks: readonly (Block | Read)[]): Buffer {
  const body = Buffer.concat(
    blocks.flatMap((block) => {
      const data = 'data' in block ? block.data : Buffer.alloc(0);
      return [uint16(block.id, block.start, block.count, data.length), data];
    }),
  );
  const covered = Buffer.concat([
    uint16(body.length + FRAME_OVERHEAD_BYTES),
    body,
  ]);
  return Buffer.concat([covered, uint16(crcOf(covered))]);
}

/** The blocks of exactly one whole frame, or undefined for anything else. */
export function decodeFrame(frame: Buffer): Block[] | undefined {
  const end = frame.length - 2;
  if (
    frame.length < FRAME_OVERHEAD_BYTES + BLOCK_HEADER_BYTES ||
    frame.length > MAX_FRAME_BYTES ||
    frame.readUInt16LE(0) !== frame.length ||
    frame.readUInt16LE(end) !== crcOf(frame.subarray(0, end))
  ) {
    return undefined;
  }

  const blocks: Block[] = [];
  let at = 2;
  while (at + BLOCK_HEADER_BYTES <= end) {
    const dataAt = at + BLOCK_HEADER_BYTES;
    const next = dataAt + frame.readUInt16LE(at + 6);
    blocks.push({
      count: frame.readUInt16LE(at + 4),
      data: frame.subarray(dataAt, next),
      id: frame.readUInt16LE(at),
      start: frame.readUInt16LE(at + 2),
    });
    at = next;
  }
  return at === end ? blocks : undefined;
}

/**
 * Reads the datagrams of one reply. A reply may come as two frames, or as one frame cut
 * in two, and the network module mixes in datagrams of some other format.
 */
export function createAssembler(): (datagram: Buffer) => Block[] {
  let held: Buffer[] = [];

  return (datagram) => {
    const whole = decodeFrame(datagram);
    if (whole) {
      return whole;
    }
    for (const fragment of held) {
      const joined = decodeFrame(Buffer.concat([fragment, datagram]));
      if (joined) {
        held = [];
        return joined;
      }
    }
    held = [datagram, ...held].slice(0, MAX_HELD_FRAGMENTS);
    return [];
  };
}
