import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Entry } from '../core/library/types';
import { endSelection, useSelection } from '../stores/selection';
import { useBackPress } from './useBackPress';

/** The selected entries that are still in the folder, or null outside multi-select. */
export function useFolderSelection(path: string, entries: Entry[]): Entry[] | null {
  const { folder, paths } = useSelection();
  const isSelecting = folder === path;

  useBackPress(endSelection, useIsFocused() && isSelecting);
  useEffect(() => (isSelecting ? endSelection : undefined), [isSelecting]);

  return isSelecting ? entries.filter((entry) => paths.has(entry.path)) : null;
}
