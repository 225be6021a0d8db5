import type { DuplicatePolicy } from './types';

export interface Facts {
  policy: DuplicatePolicy;
  /** Another file in the library has this content now. */
  isDuplicate: boolean;
  /** Set for an upload, whose client expects to find the content at the very path it named. */
  target?: {
    holds: 'nothing' | 'placeholder' | 'same' | 'different';
    /** Empty, or a scratch name: stored as asked, whatever the policy. */
    isExempt: boolean;
    isEditorSave: boolean;
  };
}

export type Decision =
  /** Under the name asked for; a shared file takes a suffix if another has that name. */
  'save' | 'save-suffixed' | 'replace' | 'alias' | 'skip' | 'leave-unchanged';

/** The one rule for shares, imports and uploads. docs/duplicates.md has it as a table. */
export function decide({ policy, isDuplicate, target }: Facts): Decision {
  if (!target) {
    if (!isDuplicate) return 'save';
    return policy === 'skip' ? 'skip' : 'save-suffixed';
  }
  if (target.holds === 'different') return 'replace';
  if (target.holds === 'same') {
    if (policy === 'skip' || target.isExempt) return 'skip';
    return target.isEditorSave ? 'leave-unchanged' : 'save-suffixed';
  }
  if (isDuplicate && !target.isExempt) return policy === 'skip' ? 'alias' : 'save';
  return target.holds === 'placeholder' ? 'replace' : 'save';
}
