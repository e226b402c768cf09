import { File, Paths } from 'expo-file-system';

/** Resolves a relative `filePath` of the `FileStore` against the current document directory. */
export function getDocumentFile(filePath: string): File {
  return new File(Paths.document, filePath);
}

/** Like `getDocumentFile`, and creates the missing parent directories. */
export function prepareDocumentFile(filePath: string): File {
  const file = getDocumentFile(filePath);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Converts the `file://` URI that Expo modules use to the absolute path that other libraries take. */
export function getAbsolutePath({ uri }: { uri: string }): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}
