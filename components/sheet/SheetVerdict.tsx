import { StyleSheet, View } from 'react-native';

import { BRAND, ON_BRAND } from '../../constants/palette';
import type { SheetState } from '../../core/capture/types';
import { usePalette } from '../../styles/theme';
import { ActionButton, ButtonRow } from '../ActionButton';
import { FailureList } from '../FailureList';
import { AlertGlyph, EqualsGlyph, TickGlyph } from '../glyphs';
import { SheetStatus } from './SheetStatus';

interface Props {
  verdict: Extract<SheetState, { phase: 'finished' }>;
  onRetry(): void;
  onClose(): void;
}

export function SheetVerdict({ verdict, onRetry, onClose }: Props) {
  const palette = usePalette();
  const { message, results, failures, isProvisional } = verdict;
  const hasFailed = failures.length > 0;
  const hasSaved = results.some(({ outcome }) => outcome === 'saved' || outcome === 'renamed');
  const { Glyph, ground, ink } = hasFailed
    ? { Glyph: AlertGlyph, ground: palette.error, ink: palette.page }
    : hasSaved
      ? { Glyph: TickGlyph, ground: BRAND, ink: ON_BRAND }
      : { Glyph: EqualsGlyph, ground: palette.line, ink: palette.text };
  // The message is the reason itself when nothing else happened, and needs no list to repeat it.
  const isExplained = failures.length === 1 && failures[0]?.reason === message;

  const notes = [
    isExplained && failures[0]?.name,
    isProvisional && hasSaved && 'It shows in Files once you next open Share Capture.',
  ];
  return (
    <>
      <SheetStatus
        message={message}
        note={notes.find((note): note is string => Boolean(note))}
        symbol={
          <View style={[styles.disc, { backgroundColor: ground }]}>
            <View style={styles.glyph}>
              <Glyph color={ink} />
            </View>
          </View>
        }
      />
      {hasFailed && !isExplained && <FailureList failures={failures} />}
      {hasFailed && (
        <ButtonRow>
          <ActionButton label="Close" onPress={onClose} />
          <ActionButton label="Retry" emphasis="main" onPress={onRetry} />
        </ButtonRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  disc: { width: 56, height: 56, borderRadius: 28, alignItems: 'center', justifyContent: 'center' },
  glyph: { transform: [{ scale: 1.35 }] },
});
