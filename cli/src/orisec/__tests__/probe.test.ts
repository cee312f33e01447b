import { StandInPanel } from '@remote-alarm/bridge';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { probeCommand } from '..';
import { serveOrisec } from '../../../../bridge/src/drivers/orisec/emulator';

async function panelToProbe(options = {}) {
  const standIn = new StandInPanel({ layout: 'home', userCode: '1234' });
  const { address, close, emulator } = await serveOrisec(standIn, options);
  onTestFinished(close);
  return { address: `${address.host}:${address.port}`, emulator, standIn };
}

async function probe(code, ...flags) {
  vi.stubEnv('REMOTE_ALARM_PANEL_CODE', code);
  const write = vi.spyOn(process.stdout, 'write').mockReturnValue(true);
  try {
    await probeCommand().parseAsync(flags, { from: 'user' });
    return write.mock.calls
      .map(([text]) => text)
      .join('')
      .replaceAll(/ +/g, ' ');
  } finally {
    write.mockRestore();
    vi.unstubAllEnvs();
  }
}

describe('remote-alarm probe', () => {
  it('prints what the panel has, and writes nothing but its login', async () => {
    const { address, emulator, standIn } = await panelToProbe({
      users: { 5555: [1] },
    });
    standIn.wall({ action: 'partSet', areaIds: [1], level: 'C' });
    standIn.setZone(5, 'open');

    expect((await probe('5555', '--address', address)).split('\n')).toEqual(
      expect.arrayContaining([
        'Model Orisec CP200',
        '1 House part set C',
        '5 Lounge window perimeter 1 yes open',
        '2 Garden lights off',
        'Part sets A, B, C',
        'Warning: This code cannot set Garage',
      ]),
    );
    const written = emulator.arrivals
      .flatMap(({ blocks }) => blocks)
      .filter(({ data }) => data.length > 0);
    expect(written.map(({ data }) => data.toString())).toEqual(['5555']);
  });

  it('says that the code is wrong, after one try', async () => {
    const { address, emulator } = await panelToProbe();
    await expect(probe('0000', '--address', address)).rejects.toThrow(
      'rejected the code',
    );
    expect(emulator.arrivals).toHaveLength(1);
  });

  it('says that nothing answers', async () => {
    const { address, emulator } = await panelToProbe();
    emulator.unplugged = true;
    await expect(probe('1234', '--address', address)).rejects.toThrow(
      `No answer from ${address}`,
    );
  });

  it('says that the address is missing or malformed', async () => {
    await expect(probe('1234')).rejects.toThrow('Give --address');
    await expect(probe('1234', '--address', '127.0.0.1:panel')).rejects.toThrow(
      'HOST:PORT',
    );
  });
});
