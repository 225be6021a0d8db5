import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { join } from 'node:path';

import { temporaryFolder } from '../../testing/cli';
import { photo } from '../../testing/shares';
import { filesBelow, HOSTS, runClient, serve, writeTree } from './host';

const TREE = {
  'photo.png': photo(1),
  'twins/one.png': photo(1),
  'twins/deep/two.png': photo(1),
  'empty.txt': '',
  'twins/also empty': '',
  '.dotfile': 'hidden',
  '.config/twin.png': photo(1),
  '100% #1 a+b?.txt': 'signs',
  [`<b>&amp; "it's".txt`]: 'markup',
  '日本語 😀/café.txt': 'scripts',
  'cafe\u0301 decomposed.txt': 'as a Mac writes it',
  'big.bin': randomBytes(5_000_000),
};

function contentsOf(folder) {
  const read = (path) => fs.readFileSync(join(folder, path)).toString('base64');
  return Object.fromEntries(filesBelow(folder).map((path) => [path, read(path)]));
}

async function rcloneFor({ url, user, password }) {
  const env = {
    RCLONE_CONFIG: '/dev/null',
    RCLONE_WEBDAV_URL: url,
    RCLONE_WEBDAV_USER: user,
    RCLONE_WEBDAV_PASS: (await runClient('rclone', ['obscure', password])).output.trim(),
  };
  return async (...args) => {
    // Without retries, which would hide a failure.
    const flags = ['-v', '--retries=1', '--low-level-retries=1'];
    const result = await runClient('rclone', [...args, ...flags], { env });
    expect(result).toEqual({ status: 0, output: expect.not.stringContaining('ERROR') });
    return result.output;
  };
}

describe.each(HOSTS)('rclone on the %s host', (kind) => {
  it('copies, syncs twice, checks and moves a tree without losing a byte', async () => {
    const host = await serve({ kind });
    const rclone = await rcloneFor(host);
    const source = writeTree(temporaryFolder(), TREE);

    await rclone('copy', source, ':webdav:tree');
    await rclone('check', '--download', source, ':webdav:tree');
    // Of the three visible twins, two are aliases.
    expect(host.onDisk()).toHaveLength(Object.keys(TREE).length - 2);

    writeTree(source, { 'photo.png': photo(2, 20), 'new twin.bin': TREE['big.bin'] });
    fs.rmSync(join(source, 'twins/one.png'));
    await rclone('sync', source, ':webdav:tree');
    expect(await rclone('sync', source, ':webdav:tree')).toContain('nothing to transfer');
    await rclone('check', '--download', source, ':webdav:tree');

    const expected = contentsOf(source);
    const back = temporaryFolder();
    await rclone('move', source, ':webdav:moved');
    await rclone('purge', ':webdav:tree');
    await rclone('move', ':webdav:moved', ':webdav:renamed');
    await rclone('move', ':webdav:renamed', back);
    expect(contentsOf(back)).toEqual(expected);
    expect([filesBelow(source), host.onDisk()]).toEqual([[], []]);
  });

  it('check 9: reports success for a file that is already held, with no new file', async () => {
    const host = await serve({ kind, files: { 'Inbox/held.png': photo(1) } });
    const source = writeTree(temporaryFolder(), { 'again.png': photo(1) });
    expect(await (await rcloneFor(host))('copy', source, ':webdav:')).toContain('Copied (new)');
    expect(host.onDisk()).toEqual(['Inbox/held.png']);
  });
});
