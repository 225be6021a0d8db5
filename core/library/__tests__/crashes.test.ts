import { createMemoryPorts } from '../../../platform/memory/ports';
import { withFault } from '../../../testing/faults';
import { openTestLibrary, readAll, upload } from '../../../testing/library';

const BEFORE = { '/x/a': 'one', '/y/b': 'one', '/y/c': 'one', '/y/d': 'two', '/empty': '' };
const replace = { onConflict: 'replace' };
const without = (...paths) =>
  Object.fromEntries(Object.entries(BEFORE).filter(([path]) => !paths.includes(path)));

async function readEverything(library, folder = '/') {
  const contents = {};
  for (const { path, isFolder } of await library.list(folder)) {
    Object.assign(
      contents,
      isFolder ? await readEverything(library, path) : { [path]: await readAll(library, path) },
    );
  }
  return contents;
}

// /y/b and /y/c are aliases of /x/a. Each row lists the states that may be seen, the final one last.
const OPERATIONS = [
  [
    'overwrite of the original',
    (library) => upload(library, '/x/a', 'new'),
    [{ ...BEFORE, '/x/a': 'new' }],
  ],
  [
    'overwrite of an alias',
    (library) => upload(library, '/y/b', 'new'),
    [{ ...BEFORE, '/y/b': 'new' }],
  ],
  ['duplicate upload', (library) => upload(library, '/e', 'two'), [{ ...BEFORE, '/e': 'two' }]],
  ['delete of the original', (library) => library.remove('/x'), [without('/x/a')]],
  ['delete of aliases', (library) => library.remove('/y'), [without('/y/b', '/y/c', '/y/d')]],
  [
    'move of a folder of aliases',
    (library) => library.move('/y', '/z'),
    [{ ...without('/y/b', '/y/c', '/y/d'), '/z/b': 'one', '/z/c': 'one', '/z/d': 'two' }],
  ],
  [
    'move onto the original',
    (library) => library.move('/y/d', '/x/a', replace),
    [{ ...without('/y/d'), '/x/a': 'two' }],
  ],
  [
    'move onto an alias',
    (library) => library.move('/y/d', '/y/b', replace),
    [{ ...without('/y/d'), '/y/b': 'two' }],
  ],
  [
    'move of an alias',
    (library) => library.move('/y/b', '/e'),
    [
      { ...BEFORE, '/e': 'one' },
      { ...without('/y/b'), '/e': 'one' },
    ],
  ],
  [
    'copy of a folder',
    (library) => library.copy('/y', '/z'),
    [{ ...BEFORE, '/z/b': 'one', '/z/c': 'one', '/z/d': 'two' }],
  ],
];

describe.each([
  ['kill', true],
  ['kill', false],
  ['fail', false],
])('a %s at each storage call (clones possible: %s)', (fault, canClone) => {
  it.each(OPERATIONS)('leaves a %s done or not done', async (_, operate, states) => {
    for (let at = 1; ; at += 1) {
      const ports = createMemoryPorts();
      ports.files.canClone = canClone;
      const { library: first } = await openTestLibrary(ports);
      await first.createFolder('/x');
      await first.createFolder('/y');
      for (const [path, content] of Object.entries(BEFORE)) await upload(first, path, content);
      await first.close();

      const faulty = withFault(ports, at, fault);
      let isAcknowledged = false;
      const work = openTestLibrary(faulty.ports).then(async ({ library }) => {
        await operate(library);
        isAcknowledged = true;
      });
      await faulty.survive(work.catch(() => {}));

      const { library, notices } = await openTestLibrary(ports);
      expect(isAcknowledged ? states.slice(-1) : [BEFORE, ...states]).toContainEqual(
        await readEverything(library),
      );
      expect(notices.filter((notice) => !notice.includes('folder is no longer there'))).toEqual([]);
      expect(ports.files.paths('/local/work/temp')).toEqual([]);
      if (!faulty.hasStruck()) return expect(isAcknowledged).toBe(true);
    }
  });
});
