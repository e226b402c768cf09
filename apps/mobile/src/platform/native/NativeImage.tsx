import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ImageProps } from '../native-views';
import { getDocumentFile } from './document-files';

export function NativeImage({ source, contentFit, accessibilityLabel, onError }: ImageProps): ReactElement {
  const imageSource =
    'url' in source ? { uri: source.url, headers: source.headers } : { uri: getDocumentFile(source.filePath).uri };

  return (
    <Image
      source={{ ...imageSource, cacheKey: imageSource.uri }}
      recyclingKey={imageSource.uri}
      cachePolicy="memory-disk"
      contentFit={contentFit}
      accessible={accessibilityLabel !== undefined}
      accessibilityLabel={accessibilityLabel}
      style={StyleSheet.absoluteFill}
      onError={onError}
    />
  );
}
