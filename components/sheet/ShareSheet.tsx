import { type ComponentType, useEffect, useEffectEvent, useRef, useSyncExternalStore } from 'react';

import type { ShareSession } from '../../core/capture/types';
import { ActionButton, ButtonRow } from '../ActionButton';
import { FolderChooser } from '../folders/FolderChooser';
import { SheetCard, type SheetFrameProps } from '../SheetCard';
import { describeItems } from './describeItems';
import { planFolder } from './planFolder';
import { SheetVerdict } from './SheetVerdict';
import { SheetWork } from './SheetWork';

const CLOSE_AFTER_MS = 1500;

interface Props {
  session: ShareSession;
  /** Called once, after the session has closed. */
  onClosed(): void;
  Frame?: ComponentType<SheetFrameProps>;
}

/** One share, from receipt to verdict. The app and both share targets show this same sheet. */
export function ShareSheet({ session, onClosed, Frame = SheetCard }: Props) {
  const state = useSyncExternalStore(
    (listener) => session.subscribe(listener),
    () => session.getState(),
  );
  const isClosing = useRef(false);

  function close() {
    if (isClosing.current) return;
    isClosing.current = true;
    void session.close().then(onClosed);
  }

  const hasSucceeded = state.phase === 'finished' && state.failures.length === 0;
  const closeByItself = useEffectEvent(close);
  useEffect(() => {
    if (!hasSucceeded) return;
    const timer = setTimeout(() => closeByItself(), CLOSE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [hasSucceeded]);

  return (
    <Frame onBack={() => state.phase !== 'saving' && close()}>
      {state.phase === 'receiving' && (
        <>
          <SheetWork message="Receiving…" progress={state.progress} />
          <ButtonRow>
            <ActionButton label="Cancel" onPress={close} />
          </ButtonRow>
        </>
      )}
      {state.phase === 'choosing' && (
        <FolderChooser
          {...describeItems(state.counts)}
          folders={state.folders}
          initialFolder={state.defaultFolder}
          confirmLabel="Save"
          createFolder={planFolder}
          onConfirm={(folder) => session.save(folder)}
          onCancel={close}
        />
      )}
      {state.phase === 'saving' && <SheetWork message="Saving…" progress={state.progress} />}
      {state.phase === 'finished' && (
        <SheetVerdict verdict={state} onRetry={() => void session.retry()} onClose={close} />
      )}
    </Frame>
  );
}
