import type { Block, Read } from '../codec/frame';

import { Id } from '../codec/ids';
import { decodeNumbers } from '../codec/tables';
import { NoAnswer } from '../session/faults';
import { answers } from '../session/wire';

/** The numbers that answer a read. A short or misshapen table is no answer, never zeros. */
export function itemsOf(wanted: Read, blocks: readonly Block[]): number[] {
  const block = blocks.find((each) => answers(each, wanted));
  const items = block && decodeNumbers(block);
  const needed = wanted.id === Id.outputs ? wanted.count - 1 : wanted.count;
  if (!items || items.length < needed) {
    throw new NoAnswer();
  }
  return items.slice(0, wanted.count);
}
