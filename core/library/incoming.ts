import { requireSpace } from '../freeSpace';
import { type Context, discard, tempLocation } from './context';
import type { IncomingFile, StagedFile } from './types';

/** A temp file for bytes that are still arriving. */
export async function receiveFile(context: Context, expectedSize: number): Promise<IncomingFile> {
  await requireSpace(context.files, context.tempFolder, expectedSize);
  const location = tempLocation(context);
  const writer = await context.files.openWrite(location);
  let size = 0;
  let staged: StagedFile | undefined;
  return {
    write(bytes) {
      context.survey.noteUse();
      size += bytes.length;
      return writer.write(bytes);
    },
    async finish() {
      return (staged = { location, size, sha256: await writer.finish() });
    },
    async discard() {
      if (!staged) await writer.abort();
      else if (context.admitted.has(staged)) return;
      await discard(context, location);
    },
  };
}
