import { StyleSheet, View } from 'react-native';

import type { Entry } from '../../core/library/types';
import { usePalette } from '../../styles/theme';
import { ActionButton } from '../ActionButton';
import { BULK_ACTIONS, ENTRY_ACTIONS } from './entryActions';
import type { EntryHandlers } from './EntryRow';

interface Props extends Pick<EntryHandlers, 'onAction'> {
  selected: Entry[];
}

export function SelectionBar({ selected, onAction }: Props) {
  return (
    <View style={[styles.bar, { borderColor: usePalette().line }]}>
      {BULK_ACTIONS.map((action) => (
        <ActionButton
          key={action}
          {...ENTRY_ACTIONS[action]}
          disabled={selected.length === 0}
          onPress={() => onAction(action, selected)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    padding: 6,
    borderTopWidth: 1,
  },
});
