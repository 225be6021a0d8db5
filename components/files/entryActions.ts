export const ENTRY_ACTIONS = {
  rename: { label: 'Rename', icon: 'pencil-outline' },
  move: { label: 'Move', icon: 'folder-move-outline' },
  copy: { label: 'Copy', icon: 'content-copy' },
  delete: { label: 'Delete', icon: 'trash-can-outline' },
  share: { label: 'Share', icon: 'share-variant-outline' },
  info: { label: 'Info', icon: 'information-outline' },
};

export type EntryAction = keyof typeof ENTRY_ACTIONS;

export const FILE_ACTIONS = ['rename', 'move', 'copy', 'delete', 'share', 'info'] as const;
export const FOLDER_ACTIONS = FILE_ACTIONS.filter((action) => action !== 'share');
export const BULK_ACTIONS = ['move', 'copy', 'delete'] as const;
