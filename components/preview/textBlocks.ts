const BLOCK = /([^]{0,2000})(?:\n|$)|[^]{2000}/gu;

/** Cuts text at line ends where it can: one very tall text view draws nothing on a phone. */
export function textBlocks(text: string): string[] {
  return [...text.matchAll(BLOCK)]
    .filter(([whole]) => whole !== '')
    .map(([whole, lines]) => lines ?? whole);
}
