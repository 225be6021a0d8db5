import { utf8 } from '../http/bytes';
import type { HttpResponse } from '../http/types';
import type { ClockPort } from '../ports';

const BATCH_CHARACTERS = 128 * 1024;

interface Document<Item> {
  opening: string;
  items: readonly Item[];
  render(item: Item): string;
  closing: string;
}

/** A short document as one string; a long one in batches, with a turn for the interface between. */
export function streamText<Item>(
  { opening, items, render, closing }: Document<Item>,
  clock: ClockPort,
): HttpResponse['body'] {
  let next = 0;
  function batchAfter(start: string): string {
    let text = start;
    while (next < items.length && text.length < BATCH_CHARACTERS)
      text += render(items[next++] as Item);
    return next < items.length ? text : text + closing;
  }

  let first: string | null = batchAfter(opening);
  if (next === items.length) return first;
  return {
    length: null,
    async read() {
      if (next === items.length) return null;
      if (first === null) await clock.yieldTurn();
      const batch = first ?? batchAfter('');
      first = null;
      return utf8(batch);
    },
  };
}
