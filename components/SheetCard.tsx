import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_WIDTH } from '../constants/layout';
import { useBackPress } from '../hooks/useBackPress';
import { useIsWide } from '../hooks/useIsWide';
import { usePalette } from '../styles/theme';

export interface SheetFrameProps {
  children: ReactNode;
  onBack(): void;
}

/**
 * A card over a scrim: at the bottom of a phone, in the middle of a tablet. A tap beside it does
 * nothing, so that a slip of the thumb cannot drop a share or a typed name.
 */
export function SheetCard({ children, onBack }: SheetFrameProps) {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  useBackPress(onBack);
  return (
    <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
      />
      <View
        role="dialog"
        aria-modal
        onAccessibilityEscape={onBack}
        style={[
          styles.card,
          { backgroundColor: palette.raised },
          isWide ? styles.centred : [styles.docked, { paddingBottom: bottom }],
        ]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 'auto', maxHeight: '90%', borderRadius: 24, overflow: 'hidden' },
  docked: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  centred: { marginBottom: 'auto', alignSelf: 'center', width: CARD_WIDTH },
});
