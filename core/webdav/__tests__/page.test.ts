import { openDav } from '../../../testing/webdavHarness';

const namesOn = (html) => [...html.matchAll(/<bdi>(.*?)<\/bdi>/g)].map(([, name]) => name);

async function upload({ send }, name, body, folder = '/') {
  const headers = { 'X-File-Name': encodeURIComponent(name), Origin: 'http://phone:8080' };
  const { status, text } = await send('POST', folder, { headers, body });
  return status < 300 ? JSON.parse(text) : status;
}

describe('the folder page', () => {
  it('lists folders first, numbers in order, and nothing hidden', async () => {
    const { read } = await openDav({ '/a10': '1', '/A2': '2', '/z/': '', '/.DS_Store': '3' });
    expect(namesOn(await read('/'))).toEqual(['z', 'A2', 'a10']);
  });

  it('keeps names as text', async () => {
    const name = `"'><img src=x onerror=alert(1)>`;
    const { read } = await openDav({ [`/${name}/`]: '', [`/${name}/${name}`]: 'x' });
    const html = await read(`/${encodeURIComponent(name)}`);
    expect(html).not.toContain('<img');
    expect(namesOn(html)).toEqual(['&quot;&#39;&gt;&lt;img src=x onerror=alert(1)&gt;']);
  });
});

describe("the page's upload", () => {
  it('never replaces a different file of the same name', async () => {
    const dav = await openDav({ '/a.txt': 'old' });
    expect(await upload(dav, 'A.txt', 'new')).toMatchObject({
      outcome: 'saved',
      name: 'A (2).txt',
    });
    expect(await dav.read('/a.txt')).toBe('old');
  });

  it('says where a duplicate is already saved, and leaves nothing', async () => {
    const dav = await openDav({ '/a.txt': 'same', '/f/': '' });
    expect(await upload(dav, 'b.txt', 'same', '/f/')).toMatchObject({
      outcome: 'skipped',
      path: '/a.txt',
    });
    expect([dav.onDisk(), dav.tempFiles()]).toEqual([['/a.txt'], []]);
  });

  it('follows the Rename policy', async () => {
    const dav = await openDav({ '/a.txt': 'same' }, 'rename');
    expect(await upload(dav, 'a.txt', 'same')).toMatchObject({ name: 'a (2).txt' });
  });

  it('repairs a name, and steps around a folder that has it', async () => {
    const dav = await openDav({ '/f/': '' });
    await upload(dav, '../10:30 é.png', 'one');
    await upload(dav, 'f', 'two');
    expect(dav.onDisk()).toEqual(['/__10_30 é.png', '/f (2)']);
  });

  it('is refused without a name, a folder or the space', async () => {
    const dav = await openDav({ '/a.txt': 'old' });
    expect(await dav.statusOf('POST', '/', {}, 'as a form would send it')).toBe(405);
    expect(await upload(dav, '', 'x')).toBe(400);
    expect(await upload(dav, 'b', 'x', '/a.txt')).toBe(405);
    expect(await upload(dav, 'b', 'x', '/missing/')).toBe(404);
    dav.ports.files.capacity = 10;
    expect(await upload(dav, 'b', 'more than fits')).toBe(507);
    expect(dav.onDisk()).toEqual(['/a.txt']);
  });
});

describe('other web pages', () => {
  it.each(['http://other', 'http://phone:9090', 'https://phone:8080', 'null'])(
    'get 403 from %s',
    async (origin) => {
      const { statusOf, read } = await openDav({ '/a': 'kept' });
      for (const method of ['OPTIONS', 'GET', 'POST', 'PUT', 'DELETE']) {
        expect(await statusOf(method, '/a', { origin })).toBe(403);
      }
      expect(await read('/a')).toBe('kept');
    },
  );

  it.each(['/', '/a.jpg', '/missing'])('cannot embed %s', async (path) => {
    expect((await (await openDav({ '/a.jpg': 'x' })).send('GET', path)).headers).toMatchObject({
      'cross-origin-resource-policy': 'same-origin',
      'x-frame-options': 'DENY',
    });
  });
});

it.each(['a.html', 'a.svg', 'a.xhtml', 'a.xml', 'no-type'])(
  'sandboxes a stored %s',
  async (name) => {
    const { send } = await openDav({ [`/${name}`]: '<script>alert(1)</script>' });
    expect((await send('GET', `/${name}`)).headers).toMatchObject({
      'content-security-policy': expect.stringMatching(/^sandbox;/),
      'x-content-type-options': 'nosniff',
    });
  },
);
