import fs from 'node:fs';
import { join } from 'node:path';

import { openApp } from '../../../core/app/openApp';
import { temporaryFolder } from '../../../testing/cli';
import { openHome } from '../home';
import { createDesktopPorts, wifiAddressOf } from '../ports';

// A release wrote this home. Never change it: add another beside it for each new format.
it('opens a home of format 1 whole', async () => {
  const folder = temporaryFolder();
  fs.cpSync(join(__dirname, '../../../testing/fixtures/home-format-1'), folder, {
    recursive: true,
  });
  const ports = createDesktopPorts(openHome(folder), wifiAddressOf('127.0.0.1'));
  const app = await openApp(ports);
  await app.api.refresh();
  expect(app.getState()).toMatchObject({
    settings: {
      silentMode: true,
      defaultFolderPath: '/Notes',
      serverPort: 8443,
      sortKey: 'size',
      sortAsc: false,
    },
    serverPassword: 'fixturepassword2',
    notices: [],
  });
  expect(await app.api.describe('/again.txt')).toMatchObject({
    aliasOf: '/Notes/Shopping list.txt',
  });
  expect((await app.api.readText('/again.txt')).text).toBe('Shopping list');
  expect((await app.api.readText('/Later/waiting.txt')).text).toBe('Waiting to be filed');
  await app.close();

  const serving = await openApp(ports, { overrides: { serverPort: 0 } });
  await serving.api.startServer();
  const listing = await fetch(`${serving.getState().server.url}again.txt`, {
    method: 'PROPFIND',
    headers: { Authorization: `Basic ${btoa('user:fixturepassword2')}`, Depth: '0' },
  });
  expect(await listing.text()).toMatch(/colour[^>]*>orange</);
  await serving.close();
});
