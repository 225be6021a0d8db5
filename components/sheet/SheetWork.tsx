import { ActivityIndicator } from 'react-native-paper';

import { BRAND } from '../../constants/palette';
import type { SheetProgress } from '../../core/capture/types';
import { Meter } from '../Meter';
import { SheetStatus } from './SheetStatus';

export function SheetWork({ message, progress }: { message: string; progress: SheetProgress }) {
  const { done, total, itemFraction } = progress;
  return (
    <SheetStatus
      symbol={<ActivityIndicator size={40} color={BRAND} />}
      message={message}
      note={total > 1 ? `${Math.min(done + 1, total)} of ${total}` : undefined}
    >
      {(total > 1 || itemFraction !== null) && (
        <Meter label={message} fraction={(done + (itemFraction ?? 0)) / total} />
      )}
    </SheetStatus>
  );
}
