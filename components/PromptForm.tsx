import { type ComponentProps, use, useState } from 'react';
import { ScrollView, StyleSheet, Text } from 'react-native';
import { HelperText, TextInput } from 'react-native-paper';

import { useTask } from '../hooks/useTask';
import { common } from '../styles/common';
import { usePalette } from '../styles/theme';
import { ActionButton, ButtonRow } from './ActionButton';
import { FontScaling, Label } from './Label';

export interface PromptProps extends Pick<ComponentProps<typeof TextInput>, 'keyboardType'> {
  title: string;
  note?: string;
  label: string;
  confirmLabel: string;
  initialText?: string;
  /** Gets the trimmed text, as `onSubmit` does. */
  problemOf(text: string): string | null;
  /** A rejection shows beside the field. */
  onSubmit(text: string): Promise<unknown> | void;
  onCancel(): void;
}

/** Asks for one value. */
export function PromptForm(props: PromptProps) {
  const { title, note, label, confirmLabel, initialText = '', problemOf, onSubmit } = props;
  const allowFontScaling = use(FontScaling);
  const palette = usePalette();
  const [text, setText] = useState(initialText);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const task = useTask();

  const problem = problemOf(text.trim());
  // An empty field is no mistake until the user tries to go on.
  const error = (text !== '' || wasSubmitted ? problem : null) ?? task.error;

  function submit() {
    setWasSubmitted(true);
    if (problem === null) task.run(() => onSubmit(text.trim()));
  }

  return (
    <ScrollView style={common.snug} keyboardShouldPersistTaps="handled">
      <Label variant="titleLarge" role="heading" style={common.cardBody}>
        {title}
      </Label>
      {note && (
        <Label tone="quietText" numberOfLines={2} ellipsizeMode="head" style={styles.note}>
          {note}
        </Label>
      )}
      <TextInput
        mode="outlined"
        label={<Text allowFontScaling={allowFontScaling}>{label}</Text>}
        aria-label={label}
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          task.clearError();
        }}
        onSubmitEditing={submit}
        error={error !== null}
        keyboardType={props.keyboardType}
        allowFontScaling={allowFontScaling}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        submitBehavior="submit"
        returnKeyType="done"
        style={[styles.field, { backgroundColor: palette.raised }]}
      />
      <HelperText
        type="error"
        aria-live="polite"
        allowFontScaling={allowFontScaling}
        style={styles.error}
      >
        {error}
      </HelperText>
      <ButtonRow>
        <ActionButton label="Cancel" onPress={props.onCancel} />
        <ActionButton label={confirmLabel} emphasis="main" isBusy={task.isBusy} onPress={submit} />
      </ButtonRow>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  note: { marginHorizontal: 24, marginTop: 4 },
  field: { marginHorizontal: 24, marginTop: 16 },
  error: { marginHorizontal: 24, minHeight: 24, marginBottom: -12 },
});
