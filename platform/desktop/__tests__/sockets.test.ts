import { describeSocketsContract } from '../../../testing/socketsContract';
import { createDesktopSockets } from '../sockets';

describeSocketsContract('desktop', createDesktopSockets);
