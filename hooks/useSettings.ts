import type { Settings } from '../core/app/types';
import { useAppState, useHost } from '../stores/connection';
import { attempt } from '../stores/feedback';

export function useSettings() {
  const { api } = useHost();
  return {
    settings: useAppState((state) => state.settings),
    change: (changes: Partial<Settings>) => attempt(api.updateSettings(changes)),
  };
}
