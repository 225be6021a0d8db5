import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { openApp } from '../../core/app/openApp';
import type { DuplicatePolicy } from '../../core/library/types';
import { createPhonePorts } from '../../platform/phone/ports';
import { installPhone } from './device';

async function serve() {
  const { values } = parseArgs({
    allowPositionals: true,
    options: {
      home: { type: 'string' },
      port: { type: 'string', default: '8080' },
      duplicates: { type: 'string', default: 'skip' },
    },
  });
  const home = resolve(values.home);
  const phone = installPhone('android', home);
  Object.assign(phone.folders, {
    library: `${home}/files`,
    work: `${home}/work`,
    shared: `${home}/shared`,
  });
  phone.ignoresCase = false;

  const app = await openApp(createPhonePorts(), {
    overrides: {
      serverPort: Number(values.port),
      duplicatePolicy: values.duplicates as DuplicatePolicy,
    },
    password: process.env.SHARE_CAPTURE_PASSWORD,
  });
  await app.api.startServer();
  const { server, settings, serverPassword } = app.getState();
  if (server.status !== 'running') throw new Error(server.reason);
  console.log(`WebDAV: ${server.url}\nUser: ${settings.serverUser}\nPassword: ${serverPassword}`);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => app.close().then(() => process.exit(0)));
  }
}

serve().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
