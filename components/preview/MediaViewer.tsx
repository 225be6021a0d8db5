import { useCallback, useState } from 'react';

import { nameOf } from '../../core/library/paths';
import { type Query, useLibraryQuery } from '../../hooks/useLibraryQuery';
import { Pending, Placeholder } from '../Placeholder';
import { ImageViewer } from './ImageViewer';
import { PdfViewer } from './PdfViewer';
import { VideoViewer } from './VideoViewer';

const MEDIA = {
  image: { Viewer: ImageViewer, noun: 'image' },
  video: { Viewer: VideoViewer, noun: 'video' },
  pdf: { Viewer: PdfViewer, noun: 'PDF' },
};

const locate: Query<string> = (host, path) => host.fileUri(path);

export function MediaViewer({ path, kind }: { path: string; kind: keyof typeof MEDIA }) {
  const query = useLibraryQuery(locate, path);
  const [hasFailed, setHasFailed] = useState(false);
  const fail = useCallback(() => setHasFailed(true), []);
  const { Viewer, noun } = MEDIA[kind];

  if (query.data === undefined) return <Pending query={query} />;
  if (hasFailed) {
    return (
      <Placeholder
        icon="file-alert-outline"
        message={`This ${noun} cannot be shown. It is damaged, or in a form that this device cannot open.`}
      />
    );
  }
  return <Viewer uri={query.data} name={nameOf(path)} onError={fail} />;
}
