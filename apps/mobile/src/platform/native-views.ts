import type { Coordinates, Instant, Language } from '@logbook/domain';
import type { ComponentType } from 'react';
import type { RemoteImageSource } from './image-cache';
import type { ColorScheme } from './system-services';

/** A north-up map that fills its parent and draws a circle of `radiusM` around its centre. The app overlays the pin. */
export interface SiteMapProps {
  /** The camera moves when this differs from the last value passed to `onCenterChange`. */
  center: Coordinates;
  /** The camera zooms to fit the circle when this changes. `null` shows all of Slovakia without a circle. */
  radiusM: number | null;
  /** Called when a pan or zoom gesture of the user comes to rest. */
  onCenterChange: (center: Coordinates) => void;
  /** Called when the style or tiles cannot be loaded. */
  onLoadError: () => void;
}

/** The system picker for a Europe/Bratislava date or 24-hour time. It is open for as long as it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Instant;
  maximum?: Instant;
  language: Language;
  colorScheme: ColorScheme;
  /** An `inline` picker calls this at every change; a `dialog` calls it once, on confirmation. */
  onChange: (value: Instant) => void;
  /** Called when the user cancels a `dialog`. */
  onDismiss: () => void;
}

export type ImageSource = { filePath: string } | RemoteImageSource;

/** An image that fills its parent. Remote images are cached on disk by URL. */
export interface ImageProps {
  source: ImageSource;
  contentFit: 'cover' | 'contain';
  accessibilityLabel?: string;
  /** Called when `source` cannot be loaded. The image then stays blank. */
  onError?: () => void;
}

export interface NativeViews {
  SiteMap: ComponentType<SiteMapProps>;
  Image: ComponentType<ImageProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** `inline` is the iOS wheels, which the app places in a sheet. `dialog` is Android's own window. */
  dateTimePickerPresentation: 'inline' | 'dialog';
}
