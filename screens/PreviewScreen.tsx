import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../components/ActionButton';
import { ENTRY_ACTIONS } from '../components/files/entryActions';
import { InfoPanel } from '../components/files/InfoPanel';
import { IconAction } from '../components/IconAction';
import { Placeholder } from '../components/Placeholder';
import { LinkViewer } from '../components/preview/LinkViewer';
import { MediaViewer } from '../components/preview/MediaViewer';
import { TextViewer } from '../components/preview/TextViewer';
import { Screen } from '../components/Screen';
import { KIND_ICONS, kindOfFile } from '../constants/fileKinds';
import { GUTTER } from '../constants/layout';
import { nameOf } from '../core/library/paths';
import { useIsWide } from '../hooks/useIsWide';
import type { FilesParams, TabScreenProps } from '../navigation/types';
import { useHost } from '../stores/connection';
import { attempt } from '../stores/feedback';
import { common } from '../styles/common';
import { usePalette } from '../styles/theme';

export function PreviewScreen({ navigation, route }: TabScreenProps<FilesParams, 'Preview'>) {
  const { path } = route.params;
  const host = useHost();
  const backgroundColor = usePalette().panel;
  const isWide = useIsWide();
  const kind = kindOfFile(nameOf(path));
  const isMedia = kind === 'image' || kind === 'video' || kind === 'pdf';
  const hasPreview = isMedia || kind === 'text' || kind === 'link';
  // On a phone, the content gets the whole screen.
  const [isInfoShown, setIsInfoShown] = useState(isWide || !hasPreview);
  const share = () => attempt(host.shareFile(path));

  return (
    <Screen
      title={nameOf(path)}
      leading={<IconAction icon="arrow-left" label="Back" onPress={navigation.goBack} />}
      trailing={
        <>
          <IconAction {...ENTRY_ACTIONS.share} onPress={share} />
          <IconAction
            icon={isInfoShown ? 'information' : 'information-outline'}
            label={isInfoShown ? 'Hide info' : 'Show info'}
            onPress={() => setIsInfoShown(!isInfoShown)}
          />
        </>
      }
    >
      <View style={[common.fill, isWide && styles.columns]}>
        <View style={common.fill}>
          {isMedia ? (
            <MediaViewer path={path} kind={kind} />
          ) : kind === 'text' ? (
            <TextViewer path={path} />
          ) : kind === 'link' ? (
            <LinkViewer path={path} />
          ) : (
            <Placeholder icon={KIND_ICONS[kind]} message="This type of file has no preview.">
              <ActionButton label="Share to another app" emphasis="main" onPress={share} />
            </Placeholder>
          )}
        </View>
        {isInfoShown && (
          <View style={[isWide ? styles.beside : styles.below, { backgroundColor }]}>
            <InfoPanel path={path} style={styles.info} />
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  beside: { width: 300 },
  below: { maxHeight: '45%' },
  info: { padding: GUTTER },
});
