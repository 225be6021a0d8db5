import { HttpError } from '../../http/errors';
import { percentDecode } from '../../http/target';
import { repairName } from '../../library/names';
import { existingEntry } from '../entries';
import type { MethodHandler } from '../exchange';
import { receiveFile } from '../receiveFile';

/** No form or plain request from another site can carry a header of ours. */
export const FILE_NAME_HEADER = 'x-file-name';

/**
 * The browser page's upload into a folder. It follows the rules of a share rather than of PUT:
 * nothing is ever replaced, and a different file of the same name gets " (2)".
 */
export const post: MethodHandler = async (exchange) => {
  const { request, library, policy } = exchange;
  const sentName = request.headers.get(FILE_NAME_HEADER);
  if (sentName === undefined) throw new HttpError(405, 'Use PUT to upload a file');
  const name = repairName(percentDecode(sentName) ?? '');
  if (name === null) throw new HttpError(400, 'The file needs a name, in percent-encoded UTF-8');
  const folder = await existingEntry(exchange);
  if (!folder.isFolder) throw new HttpError(405, 'Files can be added only to a folder');

  const { outcome, entry } = await receiveFile(exchange, (file) =>
    library.capture(file, { folder: folder.path, name, policy }),
  );
  return {
    status: outcome === 'skipped' ? 200 : 201,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ outcome, name: entry.name, path: entry.path }),
  };
};
