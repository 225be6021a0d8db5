import { useWindowDimensions } from 'react-native';

import { WIDE_WIDTH } from '../constants/layout';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_WIDTH;
}
