import type { ClockPort } from '../ports';
import { refusalOf } from './errors';
import { readHead, type ParsedHead } from './readHead';
import { RequestBody } from './RequestBody';
import type { RequestHandler, RequestHead } from './types';
import type { Wire } from './Wire';
import { writeResponse } from './writeResponse';

export interface Service {
  clock: ClockPort;
  handle: RequestHandler;
  onAnswer(request: RequestHead, status: number): void;
}

/** Answers one request, and tells whether another may follow. */
async function serveNext(wire: Wire, { clock, handle, onAnswer }: Service): Promise<boolean> {
  let head: ParsedHead | null = null;
  let body: RequestBody | undefined;
  let response;
  try {
    head = await readHead(wire);
    if (!head) return false;
    body = new RequestBody(wire, head);
    response = await handle({
      method: head.method,
      target: head.target,
      headers: head.headers,
      body,
    });
  } catch (error) {
    response = refusalOf(error);
  }
  if (head) onAnswer(head, response.status);

  const isLast = !head?.wantsKeepAlive || !body?.hasKnownEnd;
  await writeResponse(wire, response, {
    nowMs: clock.now(),
    isLast,
    isHeadOnly: head?.method === 'HEAD',
    isHttp10: head?.isHttp10,
  });
  try {
    await body?.skipRest();
  } catch {
    return false;
  }
  return !isLast && !wire.isClosed;
}

/** Answers a connection's requests one after another, pipelined or not. Never rejects. */
export async function serveRequests(wire: Wire, service: Service): Promise<void> {
  try {
    while (await serveNext(wire, service));
    wire.end();
  } catch {
    // Part of a response is out, so only a cut connection can tell the client that it failed.
    wire.destroy();
  }
}
