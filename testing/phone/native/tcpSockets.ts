import net from 'node:net';

import { device, nativeEvents } from '../device';

const READ_BYTES = 16 * 1024;

const servers = new Map<number, net.Server>();
const clients = new Map<number, net.Socket>();
let nextClientId = 1_000_000_000;

const emit = (event: string, body: object) => nativeEvents.emit(event, body);

function sentenceFor({ code, message }: NodeJS.ErrnoException): string {
  if (code !== 'EADDRINUSE') return message;
  return device.os === 'ios'
    ? 'Address already in use'
    : 'bind failed: EADDRINUSE (Address already in use)';
}

function accept(serverId: number, socket: net.Socket) {
  const id = nextClientId++;
  clients.set(id, socket);
  const { localAddress, localPort, remoteAddress, remotePort } = socket;
  emit('connection', {
    id: serverId,
    info: { id, connection: { localAddress, localPort, remoteAddress, remotePort } },
  });
  socket.on('data', (bytes) => {
    for (let start = 0; start < bytes.length; start += READ_BYTES) {
      emit('data', { id, data: bytes.toString('base64', start, start + READ_BYTES) });
    }
  });
  // iOS has no half-close.
  socket.on('end', () => (device.os === 'ios' ? socket.destroy() : emit('end', { id })));
  socket.on('error', (error) => emit('error', { id, error: error.message }));
  socket.on('close', () => {
    clients.delete(id);
    emit('close', { id });
  });
}

const calls = {
  listen(id: number, { host, port }: { host: string; port: number }) {
    if (!host.startsWith('127.')) throw new Error(`Tests listen on loopback only, not on ${host}`);
    if (device.listenFailure) return emit('error', { id, error: device.listenFailure });
    const server = net.createServer({ allowHalfOpen: true }, (socket) => accept(id, socket));
    server.on('error', (error) => emit('error', { id, error: sentenceFor(error) }));
    server.listen(port, host, () => {
      servers.set(id, server);
      const localPort = (server.address() as net.AddressInfo).port;
      emit('listening', { id, connection: { localAddress: host, localPort, localFamily: 'IPv4' } });
    });
  },
  close(id: number) {
    const server = servers.get(id);
    if (!server && device.os === 'android') throw new Error(`No server socket with id ${id}`);
    if (!server) return emit('error', { id, error: `no client found with id ${id}` });
    servers.delete(id);
    server.close();
    emit('close', { id });
  },
  write(id: number, base64: string, msgId: number) {
    const socket = clients.get(id);
    if (base64 === '' && device.os === 'ios') return;
    socket?.write(
      base64,
      'base64',
      (error) => !error && !socket.destroyed && emit('written', { id, msgId }),
    );
  },
  // Android drops what is still queued.
  end: (id: number) =>
    device.os === 'ios' ? clients.get(id)?.destroySoon() : clients.get(id)?.destroy(),
  destroy: (id: number) => clients.get(id)?.destroy(),
  pause: (id: number) => clients.get(id)?.pause(),
  resume: (id: number) => clients.get(id)?.resume(),
  setNoDelay: (id: number, noDelay: boolean) => clients.get(id)?.setNoDelay(noDelay),
};

/** react-native-tcp-socket, as patched. Calls arrive later and in order, so reading outruns a pause. */
export const TcpSockets = Object.fromEntries(
  Object.entries(calls).map(([name, call]) => [
    name,
    (...args: unknown[]) => void setImmediate(call as () => void, ...(args as [])),
  ]),
);

/** The system takes the listeners away: Android reports an error, and iOS only a close. */
export function breakListeners() {
  for (const id of [...servers.keys()]) {
    if (device.os === 'ios') calls.close(id);
    else emit('error', { id, error: 'accept failed: EINVAL (Invalid argument)' });
  }
}
