import { nameOf, ROOT } from '../../core/library/paths';

export function folderTitle(path: string): string {
  return path === ROOT ? 'Files' : nameOf(path);
}
