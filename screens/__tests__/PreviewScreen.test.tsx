import { act, screen, waitFor } from '@testing-library/react-native';

import { launch, openEntry, press, see } from '../../testing/interfaceApp';

const viewer = (name) => waitFor(() => screen.UNSAFE_getByType(name));

async function preview(name, content) {
  const running = await launch({ files: { [`/${name}`]: content } });
  await openEntry(name);
  return running;
}

test.each([
  ['a.HEIC', 'ImageView', 'image'],
  ['a.pdf', 'PdfView', 'PDF'],
])('%s goes to its viewer, whose failure becomes a plain message', async (name, view, noun) => {
  await preview(name, 'bytes');
  const { props } = await viewer(view);
  expect(props.source).toEqual({ uri: `file:///local/files/${name}` });
  act(() => props.onError());
  await see(new RegExp(`^This ${noun} cannot be shown`));
});

test('a video goes to the player', async () => {
  await preview('a.mov', 'bytes');
  expect((await viewer('VideoView')).props.player.source.uri).toBe('file:///local/files/a.mov');
});

test('text shows in any script, with Info on request', async () => {
  await preview('a.txt', 'こんにちは مرحبا 🎉');
  await see('こんにちは مرحبا 🎉');
  expect(screen.queryByText('SHA-256')).toBeNull();
  await press('Show info');
  await see('SHA-256');
});

test('a huge text shows its beginning, and says so', async () => {
  await preview('a.log', `first line\n${'more\n'.repeat(500_000)}`);
  await see('This file is long, so only its beginning is shown.');
  expect(screen.getByText(/^first line/)).toBeOnTheScreen();
});

test('a link that is not http or https cannot be opened', async () => {
  const url = 'javascript:alert(1)';
  await preview('a.webloc', `<plist><dict><key>URL</key><string>${url}</string></dict></plist>`);
  await see(url);
  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

test('another type shows Info and Share', async () => {
  const { host } = await preview('a.zip', 'bytes');
  await see('application/zip');
  await press('Share to another app');
  expect(host.shareFile).toHaveBeenCalledWith('/a.zip');
});

test.each(['a.txt', 'a.jpg', 'a.webloc'])('%s that has vanished gets a message', async (name) => {
  const { ports } = await launch({ files: { [`/${name}`]: 'bytes' } });
  const row = await see(name);
  await ports.files.remove(`/local/files/${name}`);
  await openEntry(row.props.children);
  await screen.findByRole('button', { name: 'Try again' });
  expect(screen.getAllByText(/no longer exists/)[0]).toBeOnTheScreen();
});
