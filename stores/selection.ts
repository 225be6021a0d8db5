import { create } from 'zustand';

interface Selection {
  /** The folder whose screen is selecting, or null. */
  folder: string | null;
  paths: ReadonlySet<string>;
}

export const useSelection = create<Selection>(() => ({ folder: null, paths: new Set() }));

export function select(folder: string, paths: string[]): void {
  useSelection.setState({ folder, paths: new Set(paths) });
}

export function toggleSelected(path: string): void {
  const paths = new Set(useSelection.getState().paths);
  if (!paths.delete(path)) paths.add(path);
  useSelection.setState({ paths });
}

export function endSelection(): void {
  useSelection.setState(useSelection.getInitialState());
}
