import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';

import { useTask } from '../hooks/useTask';
import { common } from '../styles/common';
import { ActionButton, ButtonRow } from './ActionButton';
import { Label } from './Label';
import { SheetCard } from './SheetCard';

interface FrameProps {
  children: ReactNode;
  onClose(): void;
  /** A tap beside a form does not close it, so that typed text is not lost by a slip. */
  isForm?: boolean;
}

/** Shows while it is mounted. */
export function DialogFrame({ children, onClose, isForm }: FrameProps) {
  return (
    <Portal>
      <SheetCard isDialog onBack={onClose} onTapOutside={isForm ? undefined : onClose}>
        {children}
      </SheetCard>
    </Portal>
  );
}

function DialogTitle({ children }: { children: string }) {
  return (
    <Label variant="titleLarge" role="heading" numberOfLines={3} style={styles.title}>
      {children}
    </Label>
  );
}

/** Something to read, and a Close button. */
export function NoteDialog({ title, children, onClose }: FrameProps & { title: string }) {
  return (
    <DialogFrame onClose={onClose}>
      <DialogTitle>{title}</DialogTitle>
      {children}
      <ButtonRow>
        <ActionButton label="Close" onPress={onClose} />
      </ButtonRow>
    </DialogFrame>
  );
}

interface ConfirmProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** The dialog closes when this resolves, and shows the reason when it rejects. */
  onConfirm(): Promise<void>;
  onClose(): void;
}

export function ConfirmDialog(props: ConfirmProps) {
  const { title, message, confirmLabel, onConfirm, onClose } = props;
  const task = useTask();
  return (
    <DialogFrame onClose={onClose}>
      <DialogTitle>{title}</DialogTitle>
      <ScrollView style={styles.body}>
        <Label tone="quietText">{message}</Label>
        {task.error && <Label tone="error">{task.error}</Label>}
      </ScrollView>
      <ButtonRow>
        <ActionButton label="Cancel" disabled={task.isBusy} onPress={onClose} />
        <ActionButton
          label={confirmLabel}
          emphasis={props.isDestructive ? 'danger' : 'main'}
          disabled={props.isDisabled}
          isBusy={task.isBusy}
          onPress={() => task.run(() => onConfirm().then(onClose))}
        />
      </ButtonRow>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  title: { ...common.cardBody, marginBottom: 12 },
  body: { flexGrow: 0, paddingHorizontal: 24 },
});
