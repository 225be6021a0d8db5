import { HttpError } from '../http/errors';

export interface Condition {
  isNegated: boolean;
  /** A lock token, or an entity tag with its quotes. */
  kind: 'token' | 'etag';
  value: string;
}

/** Holds when all its conditions do, for the tagged resource or else the request's own. */
export interface ConditionList {
  resource: string | null;
  conditions: Condition[];
}

const PIECE = /\s*(?:<([^>]*)>|\[([^\]]*)\]|([(),]|not))/iy;

/** RFC 4918 section 10.4. The header holds when any one list does. */
export function parseIfHeader(header: string | undefined): ConditionList[] {
  if (!header) return [];
  const malformed = () => new HttpError(400, 'The If header is malformed');
  const lists: ConditionList[] = [];
  let resource: string | null = null;
  let open: Condition[] | null = null;
  let isNegated = false;

  for (PIECE.lastIndex = 0; PIECE.lastIndex < header.length;) {
    const match = PIECE.exec(header);
    if (!match) throw malformed();
    const [, url, etag, mark] = match;
    const value = url ?? etag;
    if (!open) {
      if (mark === '(') open = [];
      else if (url !== undefined) resource = url;
      else if (mark !== ',') throw malformed();
    } else if (value !== undefined) {
      open.push({ isNegated, kind: url === undefined ? 'etag' : 'token', value: value.trim() });
      isNegated = false;
    } else if (mark === ')' && open.length > 0 && !isNegated) {
      lists.push({ resource, conditions: open });
      open = null;
    } else if (mark?.toLowerCase() === 'not') {
      isNegated = true;
    } else {
      throw malformed();
    }
  }
  if (open || lists.length === 0) throw malformed();
  return lists;
}

/** RFC 4918 section 10.4.8: the one token that never names a lock. */
export const NO_LOCK = 'DAV:no-lock';

export function lockTokenIn(lists: ConditionList[]): string | undefined {
  return lists
    .flatMap((list) => list.conditions)
    .find(({ kind, value, isNegated }) => kind === 'token' && !isNegated && value !== NO_LOCK)
    ?.value;
}
