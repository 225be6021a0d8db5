import { once } from 'node:events';
import { get } from 'node:http';

import WebSocket from 'ws';

import { withBrowser } from './harness';

const { start } = withBrowser();

function urlOn({ app }, route, query = {}) {
  const url = new URL(app.url);
  url.pathname = route;
  Object.entries(query).forEach(([name, value]) => url.searchParams.set(name, value));
  return url;
}

async function statusOf(url, headers = {}) {
  const [response] = await once(get(url, { headers }), 'response');
  response.resume();
  return response.statusCode;
}

function socketStatus(url, origin) {
  const socket = new WebSocket(url, { origin });
  return new Promise((resolve) => {
    socket.on('open', () => resolve(101));
    socket.on('unexpected-response', (_, response) => resolve(response.statusCode));
    socket.on('error', () => undefined);
  }).finally(() => socket.terminate());
}

test('files and uploads need the token, this host and this origin', async () => {
  const user = await start({ files: { 'a.txt': 'a' } });
  const file = urlOn(user, '/file', { path: '/a.txt' });
  expect(file.hostname).toBe('127.0.0.1');
  expect(await statusOf(file)).toBe(200);

  expect(await statusOf(urlOn(user, '/file', { path: '/a.txt', token: '' }))).toBe(403);
  expect(await statusOf(urlOn(user, '/upload', { token: 'wrong' }))).toBe(403);
  expect(await statusOf(file, { Origin: 'http://other.test' })).toBe(403);
  expect(await statusOf(file, { Host: `other.test:${file.port}` })).toBe(403);
  expect(await statusOf(urlOn(user, '/upload', { ticket: 'never asked for' }))).toBe(404);
  expect(await statusOf(urlOn(user, '/file', { path: '/../outside' }))).toBe(403);
  expect(await statusOf(urlOn(user, '/file', { path: '/gone.txt' }))).toBe(404);
});

test('the socket needs the token and this origin, and garbage costs only that socket', async () => {
  const user = await start({ files: { 'a.txt': 'a' } });
  const url = urlOn(user, '/socket');
  expect(await socketStatus(url, url.origin)).toBe(101);
  expect(await socketStatus(url, 'http://other.test')).toBe(403);
  expect(await socketStatus(url, undefined)).toBe(403);
  expect(await socketStatus(urlOn(user, '/socket', { token: 'wrong' }), url.origin)).toBe(403);

  const socket = new WebSocket(url, { origin: url.origin });
  await once(socket, 'open');
  socket.send('not JSON');
  await once(socket, 'close');
  await user.open('a.txt');
  await user.see('a');
});

test('ranges of a file are served', async () => {
  const user = await start({ files: { 'a.mp4': '0123456789' } });
  const ask = (Range) => fetch(urlOn(user, '/file', { path: '/a.mp4' }), { headers: { Range } });
  const middle = await ask('bytes=2-4');
  expect([middle.status, middle.headers.get('content-range')]).toEqual([206, 'bytes 2-4/10']);
  expect(await middle.text()).toBe('234');
  expect(await (await ask('bytes=-3')).text()).toBe('789');
  expect((await ask('bytes=10-')).status).toBe(416);
});

test('a stored page or SVG runs no script', async () => {
  const script = '<script>window.hasRun = true</script>';
  const files = {
    'a.html': `<p>page</p>${script}`,
    'a.svg': `<svg xmlns="http://www.w3.org/2000/svg">${script}</svg>`,
  };
  const user = await start({ files });
  for (const name of Object.keys(files)) {
    await user.page.goto(String(urlOn(user, '/file', { path: `/${name}` })));
    expect(await user.page.locator('script').count()).toBe(1);
    expect(await user.page.evaluate(() => [window.hasRun, window.origin])).toEqual([
      undefined,
      'null',
    ]);
  }
});

test('a page without the token shows no files, and says what to do', async () => {
  const user = await start({ files: { 'a.txt': 'a' } });
  await user.page.goto(new URL(user.app.url).origin);
  await user.see(/^Could not connect.*open the address that it printed/);
  expect(await user.page.getByText('a.txt').count()).toBe(0);
});

test('the page asks only its own origin for anything, and shows a lost connection', async () => {
  const user = await start();
  await user.startServer();
  await user.app.stop();
  await user.see(/^The connection was lost/);
  await user.button('Retry').waitFor();
  expect(new Set(user.requests.map((url) => new URL(url).host))).toEqual(
    new Set([new URL(user.app.url).host]),
  );
});
