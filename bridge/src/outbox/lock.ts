import type { Server } from 'node:net';

import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

function addressFor(file: string) {
  const digest = createHash('sha256').update(file).digest('hex');
  const name = `remote-alarm-${digest.slice(0, 24)}`;
  if (process.platform === 'linux') {
    return `\0${name}`;
  }
  return join(process.platform === 'win32' ? '\\\\?\\pipe' : tmpdir(), name);
}

async function listen(address: string) {
  const server = createServer((socket) => socket.destroy()).unref();
  await once(server.listen(address), 'listening');
  return server;
}

async function isHeld(address: string) {
  const socket = connect(address);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/**
 * Holds a local socket named after the file, and resolves to its release. The system frees it
 * when the process dies, where a file with a process id would outlive a power cut.
 */
export async function lockFile(file: string): Promise<() => void> {
  const address = addressFor(file);
  let server: Server;
  try {
    server = await listen(address);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') {
      throw error;
    }
    if (process.platform === 'linux' || (await isHeld(address))) {
      throw new Error(`Another bridge is already using ${file}`);
    }
    rmSync(address);
    server = await listen(address);
  }
  return () => void server.close();
}
