import { useEffect } from 'react';
import { AppRegistry } from 'react-native';

import { native } from '../../../modules/capture-native';
import ShareRoot from '../../../ShareRoot';
import { overlaySession, releaseOverlaySession } from './overlaySessions';

function OverlaySheet({ shareId }: { shareId: string }) {
  useEffect(() => () => void releaseOverlaySession(shareId), [shareId]);
  const close = () => void native.closeShare(shareId);
  return <ShareRoot session={overlaySession(shareId)} onClosed={close} presentation="overlay" />;
}

/** The root component of ShareActivity. */
export function registerOverlay(): void {
  AppRegistry.registerComponent('shareOverlay', () => OverlaySheet);
}
