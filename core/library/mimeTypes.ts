import mime from 'mime';

export const UNKNOWN_TYPE = 'application/octet-stream';
export const LINK_TYPE = 'application/x-webloc';

export function mimeTypeOf(name: string): string {
  const dot = name.lastIndexOf('.');
  if (dot < 0) return UNKNOWN_TYPE;
  const extension = name.slice(dot + 1).toLowerCase();
  return extension === 'webloc' ? LINK_TYPE : (mime.getType(extension) ?? UNKNOWN_TYPE);
}
