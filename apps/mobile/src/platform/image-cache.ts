export interface RemoteImageSource {
  url: string;
  headers: Record<string, string>;
}

/** The disk cache of `NativeViews.Image`. */
export interface ImageCache {
  /** Downloads `source` unless it is cached. Resolves to `false` after a failure, or as soon as `signal` aborts. */
  prefetchImage(source: RemoteImageSource, signal: AbortSignal): Promise<boolean>;
}
