export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

/** Proves that this API, and not a captive portal, stored the file. */
export interface UploadReceipt {
  /** The API path to which the file was uploaded. */
  url: string;
}
