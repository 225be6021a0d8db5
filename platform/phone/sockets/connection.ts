import { NativeModules } from 'react-native';
import type TcpSocket from 'react-native-tcp-socket';

import type { Connection, ListenOptions } from '../../../core/ports';

// Enough to keep the radio busy while JavaScript prepares the next write.
const MAX_UNSENT_BYTES = 512 * 1024;

const nativeSockets = NativeModules.TcpSockets as Record<'pause' | 'resume', (id: number) => void>;

function joined(parts: Uint8Array[]): Uint8Array {
  if (parts.length === 1 && parts[0]) return parts[0];
  const bytes = new Uint8Array(parts.reduce((size, part) => size + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

export function adoptSocket(socket: TcpSocket.Socket, accept: ListenOptions['onConnection']): void {
  let state: 'open' | 'ending' | 'closing' | 'closed' = 'open';
  let isPaused = false;
  let unsentBytes = 0;
  let blockedWrites: (() => void)[] = [];

  const isLive = () => state === 'open' || state === 'ending';

  function releaseWrites() {
    blockedWrites.forEach((resolve) => resolve());
    blockedWrites = [];
  }

  function endIfFlushed() {
    if (state !== 'ending' || unsentBytes > 0) return;
    state = 'closing';
    socket.end();
  }

  // The library's own pause holds back reads already made, recodes them twice, and lets `end` overtake them.
  function setPaused(paused: boolean) {
    if (paused === isPaused || !isLive()) return;
    isPaused = paused;
    nativeSockets[paused ? 'pause' : 'resume'](socket._id);
  }

  const connection: Connection = {
    remoteAddress: socket.remoteAddress ?? '',
    async write(...parts) {
      const bytes = joined(parts);
      const size = bytes.length;
      // iOS never confirms an empty write.
      if (state !== 'open' || size === 0) return;
      unsentBytes += size;
      socket.write(bytes, undefined, () => {
        unsentBytes -= size;
        if (unsentBytes <= MAX_UNSENT_BYTES) releaseWrites();
        endIfFlushed();
      });
      if (unsentBytes > MAX_UNSENT_BYTES) await new Promise<void>((go) => blockedWrites.push(go));
    },
    pause: () => setPaused(true),
    resume: () => setPaused(false),
    end() {
      // On Android, ending the socket drops whatever is still queued.
      if (state === 'open') state = 'ending';
      endIfFlushed();
    },
    destroy() {
      if (state === 'closed') return;
      state = 'closing';
      socket.destroy();
    },
  };

  const events = accept(connection);

  function reportClosed() {
    if (state === 'closed') return;
    state = 'closed';
    // Write callbacks do not come after a close.
    releaseWrites();
    events.onClose();
  }

  socket.on('data', (bytes) => isLive() && events.onData(bytes as Uint8Array));
  socket.on('end', () => isLive() && events.onEnd());
  socket.on('error', reportClosed);
  socket.on('close', reportClosed);
}
