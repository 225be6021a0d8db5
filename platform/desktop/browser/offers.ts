import type { SharedText } from '../../../core/capture/types';

export interface OfferedFile {
  file: File;
  isFolder?: boolean;
}

/** What was dropped, pasted or picked: the browser's stand-in for the Share menu. */
export type Offer = OfferedFile | SharedText;

function offersIn(transfer: DataTransfer): Offer[] {
  const files = [...transfer.items].flatMap((item) => {
    const file = item.getAsFile();
    return file ? [{ file, isFolder: item.webkitGetAsEntry()?.isDirectory }] : [];
  });
  // A dragged file or link also comes as text, which only repeats it.
  if (files.length > 0) return files;
  const links = transfer
    .getData('text/uri-list')
    .split(/\r?\n/)
    .filter((line) => line !== '' && !line.startsWith('#'));
  if (links.length > 0) return links.map((text) => ({ kind: 'url', text }));
  const text = transfer.getData('text/plain');
  return text === '' ? [] : [{ kind: 'text', text }];
}

/** Reports drops and pastes on the page until `signal` aborts. */
export function listenForOffers(onOffers: (offers: Offer[]) => void, signal: AbortSignal): void {
  const take = (event: Event, transfer: DataTransfer | null) => {
    const isTyping = event.target instanceof HTMLInputElement && !transfer?.files.length;
    if (!transfer || isTyping) return;
    event.preventDefault();
    onOffers(offersIn(transfer));
  };
  // The page's own pictures and text are not something to share with it.
  window.addEventListener('dragstart', (event) => event.preventDefault(), { signal });
  window.addEventListener('dragover', (event) => event.preventDefault(), { signal });
  window.addEventListener('drop', (event) => take(event, event.dataTransfer), { signal });
  window.addEventListener('paste', (event) => take(event, event.clipboardData), { signal });
}

export function pickFiles(): Promise<Offer[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () =>
      resolve([...(input.files ?? [])].map((file) => ({ file })));
    input.click();
  });
}
