export const NAME_TAKEN = 'An item with this name already exists';

const MAX_NAME_BYTES = 255;
const CONTROL_CHARACTER = /[\u0000-\u001f\u007f]/;
const NOT_ASCII = /[^\u0000-\u007f]/;
// Beside what no name may hold: what Android and Windows refuse, line breaks, and the marks that
// turn text around to disguise an extension.
const UNSAFE = /[/:"*<>?\\|\u0000-\u001f\u007f-\u009f\u2028\u2029\u202a-\u202e\u2066-\u2069]/g;
const LONE_SURROGATE = /[\ud800-\udfff]/gu;
const EXTENSION = /(\.tar)?\.[^.\s()]{1,16}$/i;
// Three digits at most, so that the year in "Film (1999)" stays part of the name.
const SUFFIX = / \((\d{1,3})\)$/;

const encoder = new TextEncoder();

function byteLength(text: string): number {
  return NOT_ASCII.test(text) ? encoder.encode(text).length : text.length;
}

/** Equal for names that differ only in case or Unicode form. */
export function foldName(name: string): string {
  // Lower case alone leaves the two Greek sigmas apart.
  return NOT_ASCII.test(name)
    ? name.normalize('NFD').toLowerCase().replace(/ς/g, 'σ')
    : name.toLowerCase();
}

/** Why the library cannot hold this name, or null. Computers may store names with a leading dot. */
export function storedNameProblem(name: string): string | null {
  if (name === '') return 'Enter a name';
  if (name === '.' || name === '..') return 'A name cannot be "." or ".."';
  if (/[/:]/.test(name)) return 'A name cannot contain "/" or ":"';
  if (CONTROL_CHARACTER.test(name)) return 'A name cannot contain control characters';
  if (byteLength(name) > MAX_NAME_BYTES)
    return `A name can be at most ${MAX_NAME_BYTES} bytes long`;
  return null;
}

/** Why the user cannot give this name, or null. Callers trim it first. */
export function typedNameProblem(name: string): string | null {
  return storedNameProblem(name) ?? (name.startsWith('.') ? 'A name cannot start with "."' : null);
}

export function splitExtension(name: string): { stem: string; extension: string } {
  const start = EXTENSION.exec(name)?.index ?? 0;
  return start > 0
    ? { stem: name.slice(0, start), extension: name.slice(start) }
    : { stem: name, extension: '' };
}

/** Cuts the stem, on a character boundary, until the whole name fits. */
function fitName(stem: string, ending: string): string {
  if (byteLength(stem + ending) <= MAX_NAME_BYTES) return stem + ending;
  let room = MAX_NAME_BYTES - byteLength(ending);
  let kept = '';
  for (const character of stem) {
    room -= byteLength(character);
    if (room < 0) break;
    kept += character;
  }
  return kept + ending;
}

/** Makes any suggested name valid and visible. Null when nothing of it is left. */
export function repairName(suggested: string): string | null {
  const safe = suggested
    .replace(/[\t\r\n]+/g, ' ')
    .replace(UNSAFE, '_')
    .replace(LONE_SURROGATE, '_')
    .trim();
  let end = safe.length;
  // Windows cannot address a name that ends with a dot or a space.
  while (safe[end - 1] === '.' || safe[end - 1] === ' ') end -= 1;
  if (end === 0) return null;
  const { stem, extension } = splitExtension(safe.slice(0, end).replace(/^\.+/, '_'));
  return fitName(stem, extension);
}

/** The rule for " (2)", " (3)" and so on. It goes on from a suffix that the name already has. */
export function numberingOf(
  name: string,
  isFolder: boolean,
): { first: number; nameFor(number: number): string } {
  const { stem, extension } = isFolder ? { stem: name, extension: '' } : splitExtension(name);
  const suffix = SUFFIX.exec(stem);
  const base = suffix ? stem.slice(0, suffix.index) : stem;
  return {
    first: Math.max(2, Number(suffix?.[1] ?? 0) + 1),
    nameFor: (number) => fitName(base, ` (${number})${extension}`),
  };
}
