import { readablePath } from '../http/target';
import type { RequestHead } from '../http/types';
import type { ClockPort } from '../ports';
import type { LoggedRequest } from './types';

const KEPT_REQUESTS = 50;
const PUBLISH_EVERY_MS = 250;
// Strangers choose this text too.
const MAX_METHOD_LENGTH = 16;
const MAX_PATH_LENGTH = 512;

export interface RequestLog {
  add(request: RequestHead, status: number): void;
  /** Publishes what is still held back, and leaves no timer. */
  flush(): void;
}

/** Publishes a lone request at once, and a burst a few times a second. */
export function createRequestLog(
  clock: ClockPort,
  publish: (newestFirst: LoggedRequest[]) => void,
): RequestLog {
  const requests: LoggedRequest[] = [];
  let lastId = 0;
  let publishedId = 0;
  let cancelPause: (() => void) | null = null;

  function flush() {
    cancelPause?.();
    cancelPause = null;
    if (publishedId === lastId) return;
    publishedId = lastId;
    publish([...requests]);
  }

  function publishAndPause() {
    const hasNews = publishedId !== lastId;
    flush();
    if (hasNews) cancelPause = clock.after(PUBLISH_EVERY_MS, publishAndPause);
  }

  return {
    add({ method, target }, status) {
      lastId += 1;
      requests.unshift({
        id: lastId,
        method: method.slice(0, MAX_METHOD_LENGTH),
        path: readablePath(target).slice(0, MAX_PATH_LENGTH),
        atMs: clock.now(),
        status,
      });
      if (requests.length > KEPT_REQUESTS) requests.pop();
      if (!cancelPause) publishAndPause();
    },
    flush,
  };
}
