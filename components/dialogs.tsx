import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { CARD_WIDTH } from '../constants/layout';
import { useBackPress } from '../hooks/useBackPress';
import { useTask } from '../hooks/useTask';
import { common } from '../styles/common';
import { usePalette } from '../styles/theme';
import { ActionButton, ButtonRow } from './ActionButton';
import { Label } from './Label';

interface FrameProps {
  children: ReactNode;
  onClose(): void;
  /** A tap beside a form does not close it, so that typed text is not lost by a slip. */
  isForm?: boolean;
}

/** Shows while it is mounted, and stays above the keyboard. */
export function DialogFrame({ children, onClose, isForm }: FrameProps) {
  const backgroundColor = usePalette().raised;
  useBackPress(onClose);
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View role="dialog" style={common.fill}>
          <Modal
            visible
            dismissable={!isForm}
            dismissableBackButton
            onDismiss={onClose}
            overlayAccessibilityLabel="Dismiss"
            style={styles.around}
            contentContainerStyle={[styles.card, { backgroundColor }]}
          >
            {children}
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

export function DialogTitle({ children }: { children: string }) {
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
  around: { alignItems: 'center', paddingHorizontal: 24, paddingVertical: 8 },
  card: { width: '100%', maxWidth: CARD_WIDTH, maxHeight: '100%', borderRadius: 24 },
  title: { ...common.cardBody, marginBottom: 12 },
  body: { flexGrow: 0, paddingHorizontal: 24 },
});
