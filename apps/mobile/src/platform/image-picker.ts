import type { Coordinates, Instant } from '@logbook/domain';

/** An upright image of at most 2048 px on its longer side, stored in the `FileStore`. */
export interface PickedImage {
  filePath: string;
  widthPx: number;
  heightPx: number;
  /** From the EXIF data of a gallery image, as is `position`. The stored file has neither. */
  takenAt?: Instant;
  position?: Coordinates;
}

export interface GalleryOptions {
  selectionLimit: number;
  /** `png` keeps the transparency of a logo. */
  format: 'jpeg' | 'png';
}

export interface ImagePicker {
  /** Opens the system photo picker, which needs no permission. Cancelling returns an empty array. */
  pickImages(options: GalleryOptions): Promise<PickedImage[]>;
  /** Opens the system camera and returns a JPEG, or `null` after cancelling. */
  takePhoto(): Promise<PickedImage | null>;
  /** Returns the JPEG result of a picker or camera during which Android destroyed the activity. */
  recoverPendingImages(): Promise<PickedImage[]>;
}
