import { useIsFocused } from '@react-navigation/native';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import type { MediaProps } from './types';

export function VideoViewer({ uri, name, onError }: MediaProps) {
  const player = useVideoPlayer({ uri });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const isFocused = useIsFocused();

  useEffect(() => {
    if (status === 'error') onError();
  }, [status, onError]);
  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);

  return <VideoView player={player} aria-label={name} nativeControls style={styles.video} />;
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%', backgroundColor: 'black' },
});
