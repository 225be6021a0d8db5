import { StyleSheet, View } from 'react-native';

import type { ServerState } from '../../core/webdav/types';
import { common } from '../../styles/common';
import { usePalette } from '../../styles/theme';
import { Label } from '../Label';

const STATUSES = {
  stopped: { label: 'Stopped', tone: 'quietText' },
  starting: { label: 'Starting', tone: 'brandText' },
  running: { label: 'Running', tone: 'success' },
  error: { label: 'Error', tone: 'error' },
} as const;

export function StatusChip({ status }: Pick<ServerState, 'status'>) {
  const { label, tone } = STATUSES[status];
  const color = usePalette()[tone];
  return (
    <View role="status" aria-live="polite" style={[styles.chip, { borderColor: color }]}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <Label variant="labelLarge" tone={tone}>
        {label}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...common.row,
    gap: 8,
    marginEnd: 12,
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderWidth: 1,
    borderRadius: 8,
  },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
