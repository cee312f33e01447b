import { expect, it } from 'vitest';

import { Memory } from '../memory';
import format1 from './fixtures/format1.json';

it('opens the checkpoint of the first release whole', () => {
  const { driver, version, ...state } = format1;
  expect(new Memory(format1, async () => {}).state).toEqual(state);
});
