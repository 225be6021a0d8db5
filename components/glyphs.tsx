// The share sheet's few icons, drawn with views: the iOS extension has no room for an icon font.
import { StyleSheet, View } from 'react-native';

interface Props {
  color: string;
}

export function FolderGlyph({ color }: Props) {
  return (
    <View>
      <View style={[styles.folderTab, { backgroundColor: color }]} />
      <View style={[styles.folderBody, { backgroundColor: color }]} />
    </View>
  );
}

export function ChevronGlyph({ color, isOpen }: Props & { isOpen: boolean }) {
  const transform = [{ rotate: isOpen ? '45deg' : '-45deg' }];
  return <View style={[styles.chevron, { borderColor: color, transform }]} />;
}

export function TickGlyph({ color }: Props) {
  return <View style={[styles.tick, { borderColor: color }]} />;
}

export function EqualsGlyph({ color }: Props) {
  return <View style={[styles.equals, { borderColor: color }]} />;
}

export function AlertGlyph({ color }: Props) {
  return <View style={[styles.alert, { borderColor: color }]} />;
}

const styles = StyleSheet.create({
  folderTab: { width: 10, height: 4, borderTopLeftRadius: 2, borderTopRightRadius: 3 },
  folderBody: { width: 22, height: 15, marginTop: -1, borderRadius: 2, borderTopLeftRadius: 0 },
  chevron: { width: 8, height: 8, borderRightWidth: 2, borderBottomWidth: 2 },
  tick: {
    width: 9,
    height: 17,
    marginTop: -4,
    borderRightWidth: 2.5,
    borderBottomWidth: 2.5,
    transform: [{ rotate: '45deg' }],
  },
  equals: { width: 16, height: 10, borderTopWidth: 2.5, borderBottomWidth: 2.5 },
  alert: { width: 3, height: 18, borderTopWidth: 12, borderBottomWidth: 3 },
});
