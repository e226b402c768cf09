import type { GalleryOptions, ImagePicker, PickedImage } from '../../src/platform/image-picker';
import type { FakeFileStore, FileBytes } from './fake-file-store';

/** Reads `fileName` from the repository's `dev/demo-photos`. */
export type DemoImageReader = (fileName: string) => Promise<FileBytes>;

const LOGO_FILE_NAME = 'company-logo.png';
const LOGO_SIZE_PX = 512;
const PHOTO_NAMES = ['building', 'wall', 'rebar', 'excavator', 'window', 'pallets', 'mixer'];
const PHOTO_SIZE_PX = 1600;
const MAX_SELECTION_COUNT = 3;

/** Returns the demo logo for `png`, and the demo photos in rotation for `jpeg`. */
export class FakeImagePicker implements ImagePicker {
  /** The result of a camera behind which Android killed the app. */
  pendingImages: PickedImage[] = [];
  private photoIndex = 0;

  constructor(
    private readonly files: FakeFileStore,
    private readonly readDemoImage: DemoImageReader,
  ) {}

  async pickImages({ format, selectionLimit }: GalleryOptions): Promise<PickedImage[]> {
    if (format === 'png') return [await this.storeImage(LOGO_FILE_NAME, LOGO_SIZE_PX)];
    return Promise.all(Array.from({ length: Math.min(selectionLimit, MAX_SELECTION_COUNT) }, () => this.takePhoto()));
  }

  takePhoto(): Promise<PickedImage> {
    const fileName = `${PHOTO_NAMES[this.photoIndex]}.jpg`;
    this.photoIndex = (this.photoIndex + 1) % PHOTO_NAMES.length;
    return this.storeImage(fileName, PHOTO_SIZE_PX);
  }

  recoverPendingImages(): Promise<PickedImage[]> {
    return Promise.resolve(this.pendingImages.splice(0));
  }

  private async storeImage(fileName: string, sizePx: number): Promise<PickedImage> {
    const filePath = `images/${crypto.randomUUID()}-${fileName}`;
    await this.files.writeFile(filePath, await this.readDemoImage(fileName));
    return { filePath, widthPx: sizePx, heightPx: sizePx };
  }
}
