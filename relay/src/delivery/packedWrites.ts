import type { Server, Socket } from 'socket.io';

type Connection = Socket['conn'];

/**
 * One report makes several pushes. Engine.IO would write each by a system call of its own,
 * which costs more than storing them did, so those that it flushes together share one.
 */
export function packWrites({ engine }: Server) {
  engine.on('flush', ({ request }: Connection) => request.socket.cork());
  engine.on('drain', ({ request }: Connection) => request.socket.uncork());
}
