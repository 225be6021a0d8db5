import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { common } from '../../styles/common';
import { Label } from '../Label';

interface Props {
  symbol: ReactNode;
  message: string;
  note?: string;
  children?: ReactNode;
}

/** One layout for progress and verdict, so that the sheet does not jump between them. */
export function SheetStatus({ symbol, message, note, children }: Props) {
  return (
    <View style={styles.status}>
      <View style={styles.symbol}>{symbol}</View>
      <Label variant="titleLarge" role="alert" numberOfLines={4} style={common.centredText}>
        {message}
      </Label>
      {children}
      {note && (
        <Label tone="quietText" numberOfLines={3} style={common.centredText}>
          {note}
        </Label>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 28, gap: 10 },
  symbol: { height: 56, justifyContent: 'center' },
});
