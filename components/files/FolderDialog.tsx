import { StyleSheet } from 'react-native';

import { typedNameProblem } from '../../core/library/names';
import type { Entry } from '../../core/library/types';
import { useHost } from '../../stores/connection';
import { DialogFrame, NoteDialog } from '../dialogs';
import { NewFolderForm } from '../folders/NewFolderForm';
import { PromptForm } from '../PromptForm';
import { DeleteDialog } from './DeleteDialog';
import { InfoPanel } from './InfoPanel';

export type DialogRequest =
  | { kind: 'newFolder'; parent: string }
  | { kind: 'rename' | 'info'; entry: Entry }
  | { kind: 'delete'; entries: Entry[] };

/** Whichever dialog the folder screen has open. */
export function FolderDialog({ request, onClose }: { request: DialogRequest; onClose(): void }) {
  const { api } = useHost();
  switch (request.kind) {
    case 'newFolder':
      return (
        <DialogFrame isForm onClose={onClose}>
          <NewFolderForm
            parent={request.parent}
            onSubmit={(name) => api.createFolder(request.parent, name).then(onClose)}
            onCancel={onClose}
          />
        </DialogFrame>
      );
    case 'rename':
      return (
        <DialogFrame isForm onClose={onClose}>
          <PromptForm
            title="Rename"
            label="Name"
            confirmLabel="Rename"
            initialText={request.entry.name}
            problemOf={typedNameProblem}
            onSubmit={async (name) => {
              if (name !== request.entry.name) await api.rename(request.entry.path, name);
              onClose();
            }}
            onCancel={onClose}
          />
        </DialogFrame>
      );
    case 'info':
      return (
        <NoteDialog title={request.entry.name} onClose={onClose}>
          <InfoPanel path={request.entry.path} style={styles.info} />
        </NoteDialog>
      );
    case 'delete':
      return <DeleteDialog entries={request.entries} onClose={onClose} />;
  }
}

const styles = StyleSheet.create({ info: { paddingHorizontal: 24 } });
