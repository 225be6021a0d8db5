import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GUTTER } from '../constants/layout';
import { useIsWide } from '../hooks/useIsWide';

/** Two parts of a scrolling page: side by side where there is room, else one under the other. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const isWide = useIsWide();
  const column = isWide && styles.column;
  return (
    <ScrollView contentContainerStyle={[styles.page, isWide && styles.wide]}>
      <View style={column}>{first}</View>
      <View style={column}>{second}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingBottom: 24 },
  wide: { flexDirection: 'row', justifyContent: 'center', gap: GUTTER },
  column: { flex: 1, maxWidth: 560 },
});
