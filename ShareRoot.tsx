import { SafeAreaView } from 'react-native-safe-area-context';

import { FontScaling } from './components/Label';
import { ShareSheet } from './components/sheet/ShareSheet';
import { SheetCard, type SheetFrameProps } from './components/SheetCard';
import { ThemeProvider } from './components/ThemeProvider';
import type { ShareSession } from './core/capture/types';
import { common } from './styles/common';
import { usePalette } from './styles/theme';

interface Props {
  session: ShareSession;
  onClosed(): void;
  /** `extension` fills the sheet that iOS provides; `overlay` is a card over the sharing app. */
  presentation: 'extension' | 'overlay';
}

function ExtensionFrame({ children }: SheetFrameProps) {
  const backgroundColor = usePalette().raised;
  return (
    <SafeAreaView style={[common.fill, { backgroundColor }]}>
      <FontScaling value={false}>{children}</FontScaling>
    </SafeAreaView>
  );
}

/** The share sheet on its own. All that it imports must fit in the iOS extension's memory. */
export default function ShareRoot({ presentation, ...sheet }: Props) {
  return (
    <ThemeProvider>
      <ShareSheet {...sheet} Frame={presentation === 'extension' ? ExtensionFrame : SheetCard} />
    </ThemeProvider>
  );
}
