/** Neighbouring calls mostly fall in the same second, and formatting is the costly part. */
function cachedBySecond(format: (date: Date) => string): (ms: number) => string {
  let lastSecond = NaN;
  let lastText = '';
  return (ms) => {
    const second = wholeSeconds(ms);
    if (second !== lastSecond) {
      lastText = format(new Date(second * 1000));
      lastSecond = second;
    }
    return lastText;
  };
}

export const wholeSeconds = (ms: number): number => Math.floor(ms / 1000);

/** As in `Sun, 06 Nov 1994 08:49:37 GMT`. */
export const httpDate = cachedBySecond((date) => date.toUTCString());

/** The same form with a cache of its own, as each response has the time now beside a file's. */
export const responseDate = cachedBySecond((date) => date.toUTCString());

/** As in `1994-11-06T08:49:37Z`. */
export const isoDate = cachedBySecond((date) => `${date.toISOString().slice(0, -5)}Z`);
