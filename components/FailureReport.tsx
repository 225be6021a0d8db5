import { nameOf } from '../core/library/paths';
import { dismissReport, useFeedback } from '../stores/feedback';
import { NoteDialog } from './dialogs';
import { FailureList } from './FailureList';

/** Lists what the last move, copy or delete could not do. */
export function FailureReport() {
  const report = useFeedback((feedback) => feedback.report);
  if (!report) return null;
  const failures = report.failures.map(({ path, reason }) => ({ name: nameOf(path), reason }));
  return (
    <NoteDialog title={report.title} onClose={dismissReport}>
      <FailureList failures={failures} />
    </NoteDialog>
  );
}
