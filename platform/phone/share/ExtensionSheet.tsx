import { useState } from 'react';

import { native } from '../../../modules/capture-native';
import ShareRoot from '../../../ShareRoot';
import { openExtensionSession } from './iosShare';
import { pendingSession } from './pendingSession';

export function ExtensionSheet({ shareId }: { shareId: string }) {
  const [session] = useState(() => pendingSession(() => openExtensionSession(shareId)));
  const close = () => void native.closeShare(shareId);
  return <ShareRoot session={session} onClosed={close} presentation="extension" />;
}
