import { type ComponentProps, createContext, use } from 'react';
import { Text } from 'react-native-paper';

import { usePalette } from '../styles/theme';

/** False in the iOS share extension, where text that follows the system's size does not draw. */
export const FontScaling = createContext(true);

interface Props extends ComponentProps<typeof Text> {
  tone?: 'text' | 'quietText' | 'brandText' | 'success' | 'error' | 'outline';
}

/** Text in one of the palette's tones. */
export function Label({ tone = 'text', variant = 'bodyMedium', style, ...rest }: Props) {
  const color = usePalette()[tone];
  return (
    <Text
      {...rest}
      variant={variant}
      allowFontScaling={use(FontScaling)}
      style={[{ color }, style]}
    />
  );
}
