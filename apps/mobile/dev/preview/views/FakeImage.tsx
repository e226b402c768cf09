import './views.css';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import type { ImageProps, ImageSource } from '../../../src/platform/native-views';
import type { FakeFileStore } from '../../fakes/fake-file-store';
import { FakeImageCache, getCachedImagePath } from '../../fakes/fake-image-cache';

const DOWNLOAD_TIMEOUT_MS = 30_000;

const objectUrlsByFilePath = new Map<string, string>();

function getFilePath(source: ImageSource): string {
  return 'url' in source ? getCachedImagePath(source.url) : source.filePath;
}

/** Downloads a remote image once into `files`, so that it stays available offline as on a phone. */
async function loadObjectUrl(source: ImageSource, files: FakeFileStore): Promise<string> {
  const filePath = getFilePath(source);
  if ('url' in source) await new FakeImageCache(files).prefetchImage(source, AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS));
  const objectUrl =
    objectUrlsByFilePath.get(filePath) ?? URL.createObjectURL(new Blob([await files.readFile(filePath)]));
  objectUrlsByFilePath.set(filePath, objectUrl);
  return objectUrl;
}

export function FakeImage({
  source,
  contentFit,
  accessibilityLabel,
  onError,
  files,
}: ImageProps & { files: FakeFileStore }): ReactElement {
  const filePath = getFilePath(source);
  const [objectUrl, setObjectUrl] = useState(objectUrlsByFilePath.get(filePath));
  const [isLoading, setIsLoading] = useState(true);
  const loadSource = useEffectEvent(() =>
    loadObjectUrl(source, files).catch(() => {
      onError?.();
      return undefined;
    }),
  );

  useEffect(() => {
    let isCurrent = true;
    void loadSource().then((loadedUrl) => {
      if (!isCurrent) return;
      setObjectUrl(loadedUrl);
      setIsLoading(false);
    });
    return () => {
      isCurrent = false;
    };
  }, [filePath]);

  return (
    <img
      className="fill-parent"
      src={objectUrl}
      alt={accessibilityLabel ?? ''}
      hidden={!objectUrl}
      data-loading={isLoading}
      draggable={false}
      style={{ objectFit: contentFit }}
    />
  );
}
