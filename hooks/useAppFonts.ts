import { SpaceMono_400Regular } from '@expo-google-fonts/space-mono/400Regular';
import Icons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';

import { MONO_FONT } from '../styles/common';

/** True once the bundled fonts have loaded, or have failed to: the app works without them. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({ [MONO_FONT]: SpaceMono_400Regular, ...Icons.font });
  return isLoaded || error !== null;
}
