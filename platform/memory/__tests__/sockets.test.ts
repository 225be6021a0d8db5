import { describeSocketsContract } from '../../../testing/socketsContract';
import { createMemorySockets } from '../sockets';

describeSocketsContract('memory', createMemorySockets, async (port, sockets) =>
  sockets.connect(port),
);
