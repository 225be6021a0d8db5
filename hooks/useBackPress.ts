import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes Android's back button, or a browser's Escape key, for as long as `isEnabled` holds. */
export function useBackPress(onPress: () => void, isEnabled = true): void {
  const press = useEffectEvent(onPress);
  useEffect(() => {
    if (!isEnabled) return;
    if (Platform.OS === 'web') {
      const onKey = ({ key }: KeyboardEvent) => key === 'Escape' && press();
      document.addEventListener('keyup', onKey);
      return () => document.removeEventListener('keyup', onKey);
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      press();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
