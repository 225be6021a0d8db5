import { openDav, urlOf } from '../../../testing/webdavHarness';

const open = () => openDav({ '/a': 'A', '/b': 'B', '/f/': '', '/f/c': 'C' });

describe('names', () => {
  it.each([
    'with space.txt',
    ' edges ',
    '100% #1 a+b?.txt',
    '%41%2F',
    `<b>&amp;"'.html`,
    'back\\slash',
    '日本語 😀.txt',
    'cafe\u0301',
    '.hidden',
    'dots...',
    '__proto__',
    'é'.repeat(127),
  ])('%s survives the round trip', async (name) => {
    const { put, list, read } = await openDav();
    expect(await put(urlOf(`/${name}`), 'content')).toBe(201);
    expect((await list('/'))[`/${name}`].displayname).toBe(name);
    expect(await read(urlOf(`/${name}`))).toBe('content');
  });

  it('match in any case, Unicode form and encoding', async () => {
    const { read, put, onDisk } = await openDav({ '/Café.txt': 'one' });
    expect(await read('/CAFE%CC%81.TXT')).toBe('one');
    expect(await read('http://phone:8080//Caf\xc3\xa9.txt')).toBe('one');
    expect(await put('/caf%c3%a9.txt', 'two')).toBe(204);
    expect(onDisk()).toEqual(['/Café.txt']);
  });

  it.each([
    ['/a%3Ab', '":"'],
    ['/f%2Fb', '"/"'],
    ['/line%0Abreak', 'control'],
    [`/${'x'.repeat(256)}`, '255 bytes'],
    ['/latin%E9', 'UTF-8'],
    ['/100%', 'percent-encoded'],
    ['/a#part', '%23'],
    ['relative', 'start with'],
  ])('%s is refused with the reason', async (path, reason) => {
    const { send, onDisk } = await open();
    const before = onDisk();
    for (const response of [
      await send('PUT', path, { body: 'new' }),
      await send('MKCOL', path),
      await send('MOVE', '/a', { headers: { destination: path } }),
    ]) {
      expect(response).toMatchObject({ status: 400, text: expect.stringContaining(reason) });
    }
    expect(onDisk()).toEqual(before);
  });

  it('that other programs left on disk do not spoil a listing', async () => {
    const { ports, root, list, read } = await openDav();
    const names = ['bell\x07', 'line\nbreak', 'half\ud83d', 'not\uffff', 'a:b', 'fine'];
    for (const name of names) ports.files.put(`${root}/${name}`, name);
    expect(Object.keys(await list('/'))).toHaveLength(names.length + 1);
    expect(await read('/bell%07')).toBe('bell\x07');
  });
});

describe('the root', () => {
  it.each([
    '/../secret',
    '/f/../../secret',
    '/%2e%2E/secret',
    '/..%2fsecret',
    '/f/..%5c..%5csecret',
    '/..',
    '../secret',
    'http://phone:8080/../secret',
    '/a%00',
  ])('cannot be left by %s', async (path) => {
    const { statusOf } = await open();
    for (const method of ['GET', 'PUT', 'DELETE', 'MKCOL', 'PROPFIND', 'LOCK', 'OPTIONS']) {
      expect(await statusOf(method, path)).toBe(403);
    }
    for (const method of ['MOVE', 'COPY']) {
      expect(await statusOf(method, '/a', { destination: path })).toBe(403);
    }
  });

  it('cannot be deleted, moved or replaced', async () => {
    const { statusOf, onDisk } = await open();
    expect(await statusOf('DELETE', '/')).toBe(403);
    expect(await statusOf('DELETE', '/./')).toBe(403);
    expect(await statusOf('MOVE', '/', { destination: '/g' })).toBe(403);
    expect(await statusOf('MOVE', '/f', { destination: 'http://phone:8080' })).toBe(403);
    expect(onDisk()).toEqual(['/a', '/b', '/f/c']);
  });
});

describe('changing the tree', () => {
  it.each([
    ['MOVE', '/a', { destination: 'http://user@PHONE:8080/f/a' }, 201, '/b /f/a /f/c'],
    ['MOVE', '/a', { destination: '/A' }, 201, '/A /b /f/c'],
    ['MOVE', '/a', { destination: '/b' }, 204, '/b /f/c'],
    ['MOVE', '/a', { destination: '/f/', overwrite: 'T' }, 204, '/b /f'],
    ['COPY', '/f/', { destination: '/g/' }, 201, '/a /b /f/c /g/c'],
    ['COPY', '/f/', { destination: '/g/', depth: 0 }, 201, '/a /b /f/c'],
    ['DELETE', '/f/', { depth: 'Infinity' }, 204, '/a /b'],
    ['DELETE', '/a', { depth: 0 }, 204, '/b /f/c'],
  ])('%s %s %j', async (method, path, headers, status, files) => {
    const { statusOf, onDisk } = await open();
    expect(await statusOf(method, path, headers)).toBe(status);
    expect(onDisk()).toEqual(files.split(' '));
  });

  it.each([
    ['MOVE', '/a', {}, 400],
    ['MOVE', '/a', { destination: '/b', overwrite: 'maybe' }, 400],
    ['COPY', '/f', { destination: '/g', depth: 1 }, 400],
    ['DELETE', '/f', { depth: 0 }, 400],
    ['MOVE', '/a', { destination: '/a' }, 403],
    ['COPY', '/a', { destination: '/A' }, 403],
    ['MOVE', '/f', { destination: '/f/inside' }, 403],
    ['MOVE', '/f/c', { destination: '/f' }, 403],
    ['MOVE', '/missing', { destination: '/b' }, 404],
    ['DELETE', '/missing', {}, 404],
    ['MKCOL', '/F', {}, 405],
    ['MKCOL', '/no/parent', {}, 409],
    ['COPY', '/a', { destination: '/no/parent' }, 409],
    ['MOVE', '/a', { destination: '/b', overwrite: 'F' }, 412],
    ['MOVE', '/a', { destination: 'http://elsewhere/b' }, 502],
  ])('%s %s %j is refused with %d', async (method, path, headers, status) => {
    const { statusOf, read } = await open();
    expect(await statusOf(method, path, headers)).toBe(status);
    expect(await Promise.all(['/a', '/b', '/f/c'].map(read))).toEqual(['A', 'B', 'C']);
  });

  it('MKCOL takes no body', async () => {
    expect(await (await open()).statusOf('MKCOL', '/g', {}, '<x/>')).toBe(415);
  });
});
