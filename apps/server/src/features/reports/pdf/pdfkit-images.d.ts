/** Declares `openImage`, which `@types/pdfkit` omits. An opened image is embedded once, however often it is drawn. */
declare namespace PDFKit {
  interface OpenedImage {
    width: number;
    height: number;
  }

  namespace Mixins {
    interface PDFImage {
      openImage(source: Buffer): OpenedImage;
      image(source: OpenedImage, x: number, y: number, options?: ImageOption): this;
    }
  }
}
