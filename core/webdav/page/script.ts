import { FILE_NAME_HEADER } from '../methods/post';

/** Runs in the visitor's browser. Names reach the page through textContent only. */
export const SCRIPT = `
const picker = document.getElementById('picker');
const uploads = document.getElementById('uploads');
let queue = Promise.resolve();
let waiting = 0;

function request(method, prepare, body) {
  return new Promise((resolve) => {
    const xhr = new XMLHttpRequest();
    xhr.open(method, document.body.dataset.folder);
    xhr.onloadend = () => resolve(xhr);
    prepare(xhr);
    xhr.send(body);
  });
}

function addRow(name) {
  const row = uploads.appendChild(document.createElement('li'));
  row.appendChild(document.createElement('bdi')).textContent = name;
  const status = row.appendChild(document.createElement('small'));
  return (text, kind = '') => {
    status.textContent = text;
    status.className = kind;
    return row;
  };
}

function verdictOf(xhr, file) {
  if (xhr.status === 0) {
    return ['Not uploaded. Check that the server is still running, then try again.', 'failed'];
  }
  if (xhr.status >= 300) return [xhr.responseText || 'Not uploaded', 'failed'];
  const { outcome, name, path } = JSON.parse(xhr.responseText);
  if (outcome === 'skipped') return ['Skipped – already saved at ' + path];
  return [name === file.name ? 'Saved' : 'Saved as ' + name, 'saved'];
}

async function upload(file, show) {
  const row = show('Uploading…');
  const bar = row.appendChild(document.createElement('progress'));
  bar.setAttribute('aria-label', file.name);
  row.scrollIntoView({ block: 'nearest' });
  const prepare = (xhr) => {
    xhr.setRequestHeader('${FILE_NAME_HEADER}', encodeURIComponent(file.name));
    xhr.upload.onprogress = ({ loaded, total }) => (bar.value = total ? loaded / total : 1);
  };
  try {
    show(...verdictOf(await request('POST', prepare, file), file));
  } catch (error) {
    show('Not uploaded: ' + error.message, 'failed');
  }
  bar.remove();
  if (--waiting === 0) await refreshList();
}

async function refreshList() {
  const { response } = await request('GET', (xhr) => (xhr.responseType = 'document'));
  const list = response && response.getElementById('files');
  if (list) document.getElementById('files').replaceWith(list);
}

function enqueue(file) {
  const show = addRow(file.name);
  show('Waiting');
  waiting += 1;
  queue = queue.then(() => upload(file, show));
}

document.getElementById('upload').onclick = () => picker.click();
picker.onchange = () => {
  [...picker.files].forEach(enqueue);
  picker.value = '';
};
addEventListener('dragover', (event) => {
  if (!event.dataTransfer.types.includes('Files')) return;
  event.preventDefault();
  document.body.classList.add('dropping');
});
addEventListener('dragleave', () => document.body.classList.remove('dropping'));
addEventListener('drop', (event) => {
  event.preventDefault();
  document.body.classList.remove('dropping');
  for (const item of event.dataTransfer.items) {
    if (item.kind !== 'file') continue;
    const entry = item.webkitGetAsEntry();
    if (!entry || !entry.isDirectory) enqueue(item.getAsFile());
    else addRow(entry.name)('This is a folder. Open it and drop its files.', 'failed');
  }
});
addEventListener('beforeunload', (event) => waiting > 0 && event.preventDefault());
`;
