import { typedNameProblem } from '../../core/library/names';
import { PromptForm, type PromptProps } from '../PromptForm';

interface Props extends Pick<PromptProps, 'onSubmit' | 'onCancel'> {
  parent: string;
}

export function NewFolderForm({ parent, ...handlers }: Props) {
  return (
    <PromptForm
      {...handlers}
      title="New folder"
      note={`In ${parent}`}
      label="Name"
      confirmLabel="Create"
      problemOf={typedNameProblem}
    />
  );
}
