/** Checksums are stored in 256 groups by their first two digits, so one change rewrites little. */
export function groupOf(hexKey: string): string {
  return hexKey.slice(0, 2);
}

export const ALL_GROUPS = Array.from({ length: 256 }, (_, n) => n.toString(16).padStart(2, '0'));
