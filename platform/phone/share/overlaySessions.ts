import type { ShareSession } from '../../../core/capture/types';
import { AppError } from '../../../core/errors';
import { androidNative } from '../../../modules/capture-native';
import { guarded } from '../nativeErrors';
import { runningApp } from '../runningApp';
import { receiveAndroidShare } from './androidShare';
import { pendingSession } from './pendingSession';

const sessions = new Map<string, ShareSession>();

const open = guarded(async (shareId: string) => {
  const [share, { app }] = await Promise.all([receiveAndroidShare(shareId), runningApp()]);
  if (!share) throw new AppError('not-found', 'This share has already ended');
  return app.openShare(share);
});

/** An activity that Android recreates gets its session back, so the intent is captured once. */
export function overlaySession(shareId: string): ShareSession {
  const session = sessions.get(shareId) ?? pendingSession(() => open(shareId));
  sessions.set(shareId, session);
  return session;
}

/** For when the sheet leaves the screen: ends its session, unless the activity is coming back. */
export async function releaseOverlaySession(shareId: string): Promise<void> {
  if (await androidNative.describeIntent(shareId)) return;
  const session = sessions.get(shareId);
  sessions.delete(shareId);
  await session?.close();
}
