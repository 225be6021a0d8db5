import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';

import { launchChromium } from '../../scripts/chromium';
import { LOOPBACK } from '../../testing/httpClient';
import { photo } from '../../testing/shares';
import { serve } from './host';

let browser;
beforeAll(async () => void (browser = await launchChromium()));
afterAll(() => browser.close());

async function visit(files) {
  const host = await serve({ files });
  const httpCredentials = { username: host.user, password: host.password };
  const page = await (await browser.newContext({ httpCredentials })).newPage();
  const problems = [];
  page.on('pageerror', (error) => problems.push(error.message));
  page.on(
    'console',
    (message) => /Security Policy/.test(message.text()) && problems.push(message.text()),
  );
  page.on(
    'request',
    (request) => request.url().startsWith(host.url) || problems.push(request.url()),
  );
  await page.goto(host.url);

  async function choose(name, buffer) {
    const choosing = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Upload' }).click();
    await (await choosing).setFiles({ name, mimeType: 'application/octet-stream', buffer });
  }
  const row = (name) => page.locator('#files').getByRole('link', { name });
  const see = (text) => page.getByRole('list', { name: 'Uploads' }).getByText(text).waitFor();
  return { host, page, problems, choose, row, see };
}

it('check 8: browses, downloads identical bytes, and loads nothing from elsewhere', async () => {
  const name = `<b>é & "co" #1.png`;
  const { page, row, problems } = await visit({ [`Inbox/Trip 100%/${name}`]: photo(1) });
  await row('Inbox').click();
  await row('Trip 100%').click();
  const [download] = await Promise.all([page.waitForEvent('download'), row(name).click()]);
  expect(fs.readFileSync(await download.path())).toEqual(photo(1));

  await page.getByRole('navigation').getByRole('link', { name: 'Files' }).click();
  await row('Inbox').waitFor();
  expect(problems).toEqual([]);
});

it('uploads by button and by drop, and lists the files without a reload', async () => {
  const { host, page, choose, row, see, problems } = await visit({});
  const bytes = randomBytes(3_000_000);
  await choose('日本 #1.bin', bytes);
  await see('Saved');
  await row('日本 #1.bin').waitFor();
  expect(fs.readFileSync(join(host.root, '日本 #1.bin')).equals(bytes)).toBe(true);

  const dataTransfer = await page.evaluateHandle(() => {
    const transfer = new DataTransfer();
    for (const name of ['one', 'two']) transfer.items.add(new File([name], `${name}.txt`));
    return transfer;
  });
  await page.dispatchEvent('body', 'drop', { dataTransfer });
  await row('two.txt').waitFor();
  expect([host.onDisk(), problems]).toEqual([['one.txt', 'two.txt', '日本 #1.bin'], []]);
});

it('check 9: says "already saved" for a file that is held, with no new file', async () => {
  const { host, choose, see } = await visit({ 'Inbox/held.png': photo(1) });
  await choose('again.png', photo(1));
  await see('Skipped – already saved at /Inbox/held.png');
  expect(host.onDisk()).toEqual(['Inbox/held.png']);
});

it('keeps both when a different file has the same name', async () => {
  const { host, choose, see } = await visit({ 'a.png': photo(1) });
  await choose('a.png', photo(2));
  await see('Saved as a (2).png');
  expect(fs.readFileSync(join(host.root, 'a.png'))).toEqual(photo(1));
});

it('says so when the server has gone', async () => {
  const { host, choose, see, problems } = await visit({});
  await host.stop();
  await choose('a.png', photo(1));
  await see('Not uploaded. Check that the server is still running');
  expect(problems).toEqual([]);
});

it('runs no script from a stored HTML or SVG file', async () => {
  const script = '<script>document.documentElement.setAttribute("data-ran", "yes")</script>';
  const { host, page } = await visit({
    'a.html': `<html><body>${script}</body></html>`,
    'a.svg': `<svg xmlns="http://www.w3.org/2000/svg">${script}</svg>`,
  });
  for (const name of ['a.html', 'a.svg']) {
    await page.goto(host.url + name);
    const root = await page.evaluate(() => [
      origin,
      document.documentElement.hasAttribute('data-ran'),
    ]);
    expect(root).toEqual(['null', false]);
  }
});

it('gives another web page nothing, although the browser knows the password', async () => {
  const { host, page } = await visit({ 'a.png': photo(1), 'a.js': 'window.leaked = true' });
  const other = createServer((_, response) => response.end('<!doctype html><body>'));
  await once(other.listen(0, LOOPBACK), 'listening');
  await page.goto(`http://${LOOPBACK}:${other.address().port}/`).finally(() => other.close());

  const outcomes = await page.evaluate((url) => {
    const outcome = (attempt) =>
      attempt.then(
        () => 'worked',
        () => 'blocked',
      );
    const send = (path, init) => outcome(fetch(url + path, { credentials: 'include', ...init }));
    const embed = (tag, path) =>
      outcome(
        new Promise((onload, onerror) => {
          document.body.append(
            Object.assign(document.createElement(tag), { onload, onerror, src: url + path }),
          );
        }),
      );
    return Promise.all([
      send('', { method: 'POST', mode: 'no-cors', body: 'planted' }).then(() => 'sent'),
      send('', { method: 'POST', headers: { 'X-File-Name': 'b' }, body: 'planted' }),
      send('a.png', { method: 'DELETE' }),
      send('a.png', {}),
      embed('img', 'a.png'),
      embed('script', 'a.js'),
    ]);
  }, host.url);
  expect(outcomes).toEqual(['sent', ...Array(5).fill('blocked')]);
  expect(host.onDisk()).toEqual(['a.js', 'a.png']);
});
