import type { ReactElement } from 'react';
import type { ImageProps } from '../../platform/native-views';
import { usePlatform } from '../../platform/platform-context';
import { Column } from '../layout/Box';

/** A square image with rounded corners. */
export function ImageTile({ size, ...imageProps }: ImageProps & { size: number }): ReactElement {
  const { Image } = usePlatform().views;
  return (
    <Column fill="surfaceMuted" radius="field" style={{ width: size, height: size, overflow: 'hidden' }}>
      <Image {...imageProps} />
    </Column>
  );
}
