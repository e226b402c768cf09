import type { ReactElement } from 'react';
import { usePlatform } from '../../../platform/platform-context';
import { Square } from '../../../ui/layout/Box';
import { ShapeLayer } from '../ShapeLayer';
import type { PhotoDraft } from './photo-draft-table';

/** A square preview of an unsaved photo with its annotation. */
export function PhotoDraftThumbnail({ draft, size }: { draft: PhotoDraft; size: number }): ReactElement {
  const { Image } = usePlatform().views;
  return (
    <Square size={size} fill="surfaceMuted" radius="field" style={{ overflow: 'hidden' }}>
      <Image source={{ filePath: draft.filePath }} contentFit="cover" />
      <ShapeLayer shapes={draft.shapes} size={draft} contentFit="cover" />
    </Square>
  );
}
