import { type Context, discard, tempLocation } from './context';
import type { IncomingFile } from './types';

/** A temp file for bytes that are still arriving. */
export async function receiveFile(context: Context): Promise<IncomingFile> {
  const location = tempLocation(context);
  const writer = await context.files.openWrite(location);
  let size = 0;
  let isFinished = false;
  return {
    write(bytes) {
      context.survey.noteUse();
      size += bytes.length;
      return writer.write(bytes);
    },
    async finish() {
      const sha256 = await writer.finish();
      isFinished = true;
      return { location, size, sha256 };
    },
    async discard() {
      if (!isFinished) await writer.abort();
      await discard(context, location);
    },
  };
}
