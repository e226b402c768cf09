import { MAX_PHOTO_SIZE_PX } from '@logbook/domain';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import type { GalleryOptions, ImagePicker, PickedImage } from '../image-picker';
import { prepareDocumentFile } from './document-files';
import { parseExif } from './parse-exif';

type ImageFormat = GalleryOptions['format'];

const SAVE_OPTIONS = { jpeg: { format: SaveFormat.JPEG, compress: 0.8 }, png: { format: SaveFormat.PNG } };

/** Decoding applies the EXIF orientation, and encoding converts HEIC and drops the metadata. */
async function storeImage(sourceUri: string, format: ImageFormat): Promise<PickedImage> {
  const context = ImageManipulator.manipulate(sourceUri, { maxWidth: MAX_PHOTO_SIZE_PX, maxHeight: MAX_PHOTO_SIZE_PX });
  const bitmap = await context.renderAsync().finally(() => context.release());
  const { uri, width, height } = await bitmap.saveAsync(SAVE_OPTIONS[format]).finally(() => bitmap.release());

  const filePath = `images/${randomUUID()}.${format}`;
  await new File(uri).move(prepareDocumentFile(filePath));
  return { filePath, widthPx: width, heightPx: height };
}

/** Converts sequentially, so that one bitmap is in memory at a time. */
async function storeImages({ assets }: ImagePickerResult, format: ImageFormat): Promise<PickedImage[]> {
  const images: PickedImage[] = [];
  for (const asset of assets ?? []) {
    images.push({ ...(await storeImage(asset.uri, format)), ...parseExif(asset.exif ?? {}) });
  }
  return images;
}

export const imagePicker: ImagePicker = {
  async pickImages({ selectionLimit, format }) {
    const result = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: selectionLimit > 1,
      selectionLimit,
      exif: true,
    });
    return storeImages(result, format);
  },

  async takePhoto() {
    const [photo] = await storeImages(await launchCameraAsync({ mediaTypes: ['images'] }), 'jpeg');
    return photo ?? null;
  },

  async recoverPendingImages() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? storeImages(result, 'jpeg') : [];
  },
};
