import { type Coordinates, getInstantAtLocalTime, type Instant, isValidDay } from '@logbook/domain';
import type { PickedImage } from '../image-picker';

type ExifTags = Record<string, unknown>;

const DATE_TIME_PATTERN = /^(\d{4}:\d\d:\d\d) (([01]\d|2[0-3]):([0-5]\d):([0-5]\d))$/;
const UTC_OFFSET_PATTERN = /^[+-][01]\d:[0-5]\d$/;

/** A time without a UTC offset is read as Europe/Bratislava time. */
function parseCaptureTime(tags: ExifTags): Instant | undefined {
  const [, date = '', time, hours, minutes, seconds] = DATE_TIME_PATTERN.exec(String(tags.DateTimeOriginal)) ?? [];
  const day = date.replaceAll(':', '-');
  if (!isValidDay(day)) return undefined;

  const utcOffset = String(tags.OffsetTimeOriginal);
  if (UTC_OFFSET_PATTERN.test(utcOffset)) return new Date(`${day}T${time}${utcOffset}`).toISOString();
  const minuteStart = getInstantAtLocalTime(day, Number(hours) * 60 + Number(minutes));
  return new Date(Date.parse(minuteStart) + Number(seconds) * 1000).toISOString();
}

/** Android reports signed degrees, and iOS unsigned ones. Android's photo picker replaces a position with zeros. */
function parseCoordinate(degrees: unknown, isNegative: boolean, maximum: number): number | undefined {
  if (typeof degrees !== 'number' || !degrees || Math.abs(degrees) > maximum) return undefined;
  return isNegative ? -Math.abs(degrees) : degrees;
}

function parsePosition(tags: ExifTags): Coordinates | undefined {
  const lat = parseCoordinate(tags.GPSLatitude, tags.GPSLatitudeRef === 'S', 90);
  const lng = parseCoordinate(tags.GPSLongitude, tags.GPSLongitudeRef === 'W', 180);
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

export function parseExif(tags: ExifTags): Pick<PickedImage, 'takenAt' | 'position'> {
  return { takenAt: parseCaptureTime(tags), position: parsePosition(tags) };
}
