import { KEYS } from '@remote-alarm/protocol';
import { describe, expect, it } from 'vitest';

import { crcOf } from '../crc';
import { decodeFrame, encodeFrame } from '../frame';
import { Id } from '../ids';
import { decodeLogin } from '../login';
import {
  armingCommand,
  FLAGS_READ,
  keyCommand,
  loginRequest,
  omitCommand,
  outputCommand,
  read,
} from '../requests';
import { decodeNumbers, decodeTexts, packReads } from '../tables';
import { bytes, reply } from './bytes';

const keyFrame = (key) => [keyCommand(key)];

// prettier-ignore
const WORKED_REQUESTS = [
  // Captured from a real panel's link
  ['key 0', keyFrame('0'), '0d 00 0a 00 01 00 01 00 01 00 30 b7 a5'],
  ['key 5', keyFrame('5'), '0d 00 0a 00 01 00 01 00 01 00 35 12 f5'],
  ['key tick', keyFrame('yes'), '0d 00 0a 00 01 00 01 00 01 00 59 38 58'],
  ['display and flags', [read(Id.display), read(Id.flags, 3, 40)], '14 00 09 00 01 00 01 00 00 00 50 28 03 00 28 00 00 00 8e 6c'],
  // Computed from the published layouts
  ['login', loginRequest('1234'), '28 00 01 00 01 00 01 00 04 00 31 32 33 34 02 00 01 00 01 00 00 00 03 00 01 00 01 00 00 00 14 00 01 00 01 00 00 00 a5 db'],
  ['full set', [armingCommand('full', [1])], '10 00 0b 00 01 00 01 00 04 00 00 01 00 00 44 a5'],
  ['part set 2', [armingCommand('B', [1])], '10 00 0b 00 01 00 01 00 04 00 02 01 00 00 d1 ad'],
  ['unset', [armingCommand('unset', [1, 2])], '10 00 0b 00 01 00 01 00 04 00 04 03 00 00 19 62'],
  ['reset', [armingCommand('reset', [1])], '10 00 0b 00 01 00 01 00 04 00 63 01 00 00 4b 3a'],
  ['second output on', [outputCommand(2, true)], '10 00 06 00 01 00 01 00 04 00 d1 07 01 02 b9 d1'],
  ['omit', [omitCommand(3, true)], '10 00 06 00 01 00 01 00 04 00 03 00 01 03 15 6c'],
  ['reinstate', [omitCommand(3, false)], '10 00 06 00 01 00 01 00 04 00 03 00 00 03 46 58'],
  ['poll', [FLAGS_READ, read(Id.zoneStatus, 1, 20)], '14 00 50 28 01 00 41 00 00 00 7e 27 01 00 14 00 00 00 e4 66'],
  ['newest log entry', [read(Id.log)], '0c 00 0c 00 01 00 01 00 00 00 77 1e'],
  ['display', [read(Id.display)], '0c 00 09 00 01 00 01 00 00 00 5a 00'],
];

describe('frames', () => {
  it("use the panel's own CRC", () => {
    expect(crcOf(Buffer.from('123456789'))).toBe(0x6e_b4);
  });

  it.each(WORKED_REQUESTS)(
    '%s is written and read byte for byte',
    (_, blocks, hex) => {
      expect(encodeFrame(blocks)).toEqual(bytes(hex));
      expect(decodeFrame(bytes(hex))).toEqual(
        blocks.map((block) => ({ data: bytes(''), ...block })),
      );
    },
  );

  it('read an acknowledgement, a wrong code and a table', () => {
    expect(decodeFrame(bytes('0c 00 0b 00 01 00 00 00 00 00 85 83'))).toEqual([
      { count: 0, data: bytes(''), id: Id.arming, start: 1 },
    ]);
    expect(
      decodeLogin(decodeFrame(bytes('0d 00 01 00 01 00 01 00 01 00 03 e6 1e'))),
    ).toEqual({
      accepted: false,
      error: 3,
    });
    const [zones] = decodeFrame(
      bytes('12 00 7e 27 01 00 03 00 06 00 00 00 40 00 01 00 04 dd'),
    );
    expect(decodeNumbers(zones)).toEqual([0, 0x40, 1]);
  });

  it('carry no key that might summon anybody', () => {
    const characters = KEYS.map(
      (key) => keyCommand(key)?.data.toString() ?? '',
    );
    expect(characters.join('')).toBe('0123456789udlrYN');
  });
});

describe('tables', () => {
  it('take the width of omit rules from the reply', () => {
    expect(decodeNumbers(reply(Id.omitRules, '08 09', 2))).toEqual([8, 9]);
    expect(decodeNumbers(reply(Id.omitRules, '08 00 09 00', 2))).toEqual([
      8, 9,
    ]);
  });

  it.each([
    ['', 0],
    ['', 2],
    ['01 00 00', 2],
    ['01 00', 2],
  ])('refuse zone words %j for a count of %i', (hex, count) => {
    expect(decodeNumbers(reply(Id.zoneStatus, hex, count))).toBeUndefined();
  });

  it('keep the place of an empty name', () => {
    expect(decodeTexts({ data: Buffer.from('Hall  \0\0Den\0') })).toEqual([
      'Hall',
      '',
      'Den',
    ]);
  });

  it('never ask for more in one reply than panels are known to send', () => {
    const zones = [1, 51, 101].map((start) => read(Id.zoneStatus, start, 50));
    expect(packReads([FLAGS_READ, ...zones])).toEqual([
      [FLAGS_READ, zones[0]],
      zones.slice(1),
    ]);
  });
});

describe('a login reply', () => {
  const accepted = reply(Id.login, '');

  it('tells the model, sizes and rights', () => {
    const blocks = [
      accepted,
      reply(Id.panelInfo, '09 0a 00 00 00 8c'),
      reply(Id.user, '00 00 07 00 00 00 02 00 05 00'),
      reply(Id.config, '5a 01 32 41 01 05 53 03 41 42 00 56 03 04 00 03'),
    ];
    expect(decodeLogin(blocks).greeting).toEqual({
      areaCount: 5,
      firmware: '9.10',
      model: 'CP40',
      outputCount: 4,
      partSetMask: 3,
      serial: 'AB',
      userAreaIds: [1, 3],
      zoneCount: 50,
    });
  });

  it('survives an error about id 20', () => {
    expect(
      decodeLogin([accepted, reply(Id.error, '05 00 14 00')]).accepted,
    ).toBe(true);
  });

  it.each(['03', '04', '03 00 01 00'])(
    'is a rejection if it holds error %s',
    (hex) => {
      expect(decodeLogin([reply(Id.error, hex)]).accepted).toBe(false);
      expect(decodeLogin([accepted, reply(Id.error, hex)]).accepted).toBe(
        false,
      );
    },
  );

  it('is no verdict without a word on the code', () => {
    expect(
      decodeLogin([reply(Id.panelInfo, '09 0a 00 00 00 8c')]),
    ).toBeUndefined();
  });
});
