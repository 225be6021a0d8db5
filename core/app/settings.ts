import { DEFAULT_SHEET_SETTINGS } from '../capture/snapshot';
import { AppError } from '../errors';
import { VISIBLE_PATH } from '../library/paths';
import type { KeyValuePort, RandomPort } from '../ports';
import { decodeRecord, encodeRecord } from '../records';
import { portProblem } from './settingsRules';
import type { Settings } from './types';

export const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_SHEET_SETTINGS,
  storageRoot: 'local',
  serverPort: 8080,
  serverUser: 'user',
  sortKey: 'name',
  sortAsc: true,
};

const KEY = 'settings';
const PASSWORD_LENGTH = 16;
// 32 characters, so each is equally likely, and none that is easily misread from a phone's screen.
const PASSWORD_ALPHABET = 'abcdefghijkmnpqrstuvwxyz23456789';

function oneOf(...allowed: unknown[]) {
  return (value: unknown) => (allowed.includes(value) ? null : `Choose ${allowed.join(' or ')}`);
}

const PROBLEMS: Record<keyof Settings, (value: unknown) => string | null> = {
  silentMode: oneOf(true, false),
  defaultFolderPath: (value) =>
    typeof value === 'string' && VISIBLE_PATH.test(value) ? null : 'Choose a visible folder',
  duplicatePolicy: oneOf('skip', 'rename'),
  storageRoot: oneOf('local', 'icloud'),
  serverPort: (value) => portProblem(typeof value === 'number' ? value : NaN),
  serverUser: (value) =>
    typeof value === 'string' && /^[\w.-]{1,64}$/.test(value) ? null : 'Use letters and digits',
  sortKey: oneOf('name', 'date', 'size'),
  sortAsc: oneOf(true, false),
};

function problemOf([key, value]: [string, unknown]): string | null {
  return Object.hasOwn(PROBLEMS, key)
    ? PROBLEMS[key as keyof Settings](value)
    : `No setting ${key}`;
}

export function requireValid(changes: Partial<Settings>): void {
  for (const change of Object.entries(changes)) {
    const problem = problemOf(change);
    if (problem) throw new AppError('invalid-input', problem);
  }
}

/** A damaged setting takes its default, and the others stay. */
export async function loadSettings(
  keyValue: KeyValuePort,
  onDamage: () => void,
): Promise<Settings> {
  const text = (await keyValue.read(KEY)).get(KEY);
  if (text === undefined) return DEFAULT_SETTINGS;
  const stored = decodeRecord(text, (data): data is object => typeof data === 'object' && !!data);
  const entries = Object.entries(stored ?? {});
  const valid = entries.filter((entry) => problemOf(entry) === null);
  const settings = { ...DEFAULT_SETTINGS, ...Object.fromEntries(valid) };
  if (!stored || valid.length < entries.length) {
    onDamage();
    await saveSettings(keyValue, settings).catch(() => undefined);
  }
  return settings;
}

export function saveSettings(keyValue: KeyValuePort, settings: Settings): Promise<void> {
  return keyValue.write(new Map([[KEY, encodeRecord(settings)]]));
}

export function newPassword(random: RandomPort): string {
  const pick = (byte: number) => PASSWORD_ALPHABET[byte % PASSWORD_ALPHABET.length];
  return Array.from(random.bytes(PASSWORD_LENGTH), pick).join('');
}
