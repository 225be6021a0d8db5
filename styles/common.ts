import { StyleSheet } from 'react-native';

import { GUTTER } from '../constants/layout';

export const MONO_FONT = 'SpaceMono';

export const common = StyleSheet.create({
  fill: { flex: 1 },
  /** A scroll view that is no taller than its content. */
  snug: { flexGrow: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  centredText: { textAlign: 'center' },
  mono: { fontFamily: MONO_FONT, fontWeight: 'normal', letterSpacing: 0 },
  gutters: { paddingHorizontal: GUTTER },
  /** Inside a dialog or sheet. */
  cardBody: { paddingHorizontal: 24, paddingTop: 24, gap: 8 },
});
