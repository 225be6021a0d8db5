import type { CaptureResult } from './types';

export function failed(itemIndex: number, error: string): CaptureResult {
  return { itemIndex, outcome: 'error', finalPath: null, error };
}

/** The sheet's one line about a whole share. */
export function verdictOf(results: CaptureResult[], folder: string): string {
  const count = (...outcomes: CaptureResult['outcome'][]) =>
    results.filter((result) => outcomes.includes(result.outcome)).length;
  const [saved, skipped, errors] = [count('saved', 'renamed'), count('skipped'), count('error')];
  if (results.length === 0) return 'Nothing was shared';
  if (saved === results.length) return `Saved to ${folder}`;
  if (skipped === results.length) return 'Skipped – already saved';

  const [reason, ...otherReasons] = new Set(results.map((result) => result.error));
  if (reason && otherReasons.length === 0) return reason;
  return [
    saved > 0 && `${saved} saved to ${folder}`,
    skipped > 0 && `${skipped} skipped`,
    errors > 0 && `${errors} failed`,
  ]
    .filter(Boolean)
    .join(', ');
}
