import Pdf from 'react-native-pdf';

import { common } from '../../styles/common';
import { usePalette } from '../../styles/theme';
import type { MediaProps } from './types';

export function PdfViewer({ uri, onError }: MediaProps) {
  const backgroundColor = usePalette().line;
  return <Pdf source={{ uri }} onError={onError} style={[common.fill, { backgroundColor }]} />;
}
