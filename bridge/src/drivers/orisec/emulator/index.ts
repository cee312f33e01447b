import type { StandInPanel } from '../../standIn';
import type { EmulatorOptions } from './emulator';

import { createSocket } from 'node:dgram';
import { once } from 'node:events';

import { OrisecEmulator } from './emulator';

// For tests and benchmarks only: nothing in the product imports this folder.

export { OrisecEmulator } from './emulator';
export { STANDING_CODE } from './quirks';

/** Serves an emulated panel over UDP, on a free loopback port. */
export async function serveOrisec(
  standIn: StandInPanel,
  options?: EmulatorOptions,
) {
  const emulator = new OrisecEmulator(standIn, options);
  const socket = createSocket('udp4');
  let open = true;
  socket.on('message', (datagram, { address, port }) =>
    emulator.receive(
      datagram,
      port,
      (reply) => open && socket.send(reply, port, address),
    ),
  );
  socket.bind(0, '127.0.0.1');
  await once(socket, 'listening');

  return {
    address: { host: '127.0.0.1', port: socket.address().port },
    async close() {
      open = false;
      emulator.stop();
      await once(socket.close(), 'close');
    },
    emulator,
  };
}
