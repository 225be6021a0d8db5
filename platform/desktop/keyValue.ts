import fs from 'node:fs';

import type { KeyValuePort } from '../../core/ports';
import { translating } from './systemErrors';

const ENDING = '.json';

/** One file for each key, replaced by a rename. */
export function createDesktopKeyValue(folder: string): KeyValuePort {
  return {
    read: translating((prefix) => {
      const names = fs
        .readdirSync(folder)
        .filter((name) => name.startsWith(prefix) && name.endsWith(ENDING));
      return new Map(
        names.map((name) => [
          name.slice(0, -ENDING.length),
          fs.readFileSync(`${folder}/${name}`, 'utf8'),
        ]),
      );
    }),
    write: translating((changes) => {
      for (const [key, value] of changes) {
        const path = `${folder}/${key}${ENDING}`;
        if (value === null) {
          fs.rmSync(path, { force: true });
        } else {
          fs.writeFileSync(`${path}.new`, value);
          fs.renameSync(`${path}.new`, path);
        }
      }
    }),
  };
}
