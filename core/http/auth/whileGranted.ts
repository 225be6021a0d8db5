import { HttpError } from '../errors';
import type { HttpRequest, HttpResponse, RequestHandler, ResponseStream } from '../types';
import type { Grant } from './authenticator';

function guard(stream: ResponseStream, grant: Grant): ResponseStream {
  return {
    length: stream.length,
    close: stream.close?.bind(stream),
    async read() {
      const piece = await stream.read();
      if (!grant.isValid()) throw new HttpError(403, 'The password has changed');
      return piece;
    },
  };
}

/** Runs a handler so that a new password also stops an upload or download that is under way. */
export async function whileGranted(
  grant: Grant,
  { method, target, headers, body }: HttpRequest,
  handle: RequestHandler,
): Promise<HttpResponse> {
  const response = await handle({ method, target, headers, body: guard(body, grant) });
  if (typeof response.body === 'object') response.body = guard(response.body, grant);
  return response;
}
