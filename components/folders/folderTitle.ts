import { nameOf, ROOT } from '../../core/library/paths';

export function folderTitle(path: string): string {
  return path === ROOT ? 'All files' : nameOf(path);
}
