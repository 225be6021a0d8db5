import { useEffect, useState } from 'react';

import { Loading } from '../Placeholder';
import type { MediaProps } from './types';

/** Uses the browser's own viewer. That reports nothing back, so the file's header is checked first. */
export function PdfViewer({ uri, name, onError }: MediaProps) {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    fetch(uri, { headers: { Range: 'bytes=0-1023' } })
      .then((response) => response.text())
      .then((start) => (start.includes('%PDF-') ? setIsReady(true) : onError()), onError);
  }, [uri, onError]);

  if (!isReady) return <Loading />;
  return <iframe src={`${uri}#toolbar=0&view=FitH`} title={name} style={{ flex: 1, border: 0 }} />;
}
