import { openBrowserAsync } from 'expo-web-browser';
import { ScrollView, StyleSheet } from 'react-native';

import { type Query, useLibraryQuery } from '../../hooks/useLibraryQuery';
import { attempt } from '../../stores/feedback';
import { ActionButton } from '../ActionButton';
import { Label } from '../Label';
import { Pending, Placeholder } from '../Placeholder';

const readLink: Query<{ url: string; canOpen: boolean }> = ({ api }, path) => api.readLink(path);

export function LinkViewer({ path }: { path: string }) {
  const query = useLibraryQuery(readLink, path);
  if (!query.data) return <Pending query={query} />;
  const { url, canOpen } = query.data;
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <Placeholder icon="link-variant" message={url}>
        {canOpen ? (
          <ActionButton
            label="Open"
            emphasis="main"
            onPress={() => attempt(openBrowserAsync(url))}
          />
        ) : (
          <Label tone="quietText">Only http and https links can be opened here.</Label>
        )}
      </Placeholder>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1 } });
