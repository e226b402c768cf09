import type { Shift } from '../attendance/shift';
import type { Member } from '../members/member';
import type { Photo } from '../photos/photo';
import { type DaySignature, isRevisionSigned, type SignedContent } from './day-signature';
import { calculateDaySummary, type DayAttendance, type DaySummary } from './day-summary';
import type { LogEntry } from './log-entry';
import { getRevisionTime, listEntryVersions } from './log-revision';
import { listActualReadings, type Weather } from './weather';

/** The current records of one project and day, each list oldest first. */
interface DayRecords<Entry, DayPhoto, Signature> {
  entries: Entry[];
  /** Includes the signed photos that another phone has moved to a different day. */
  photos: DayPhoto[];
  signatures: Signature[];
  shifts: Shift[];
  members: Member[];
}

/** Everything that the first signature of a day does not cover. */
export interface Addenda<Entry = LogEntry, DayPhoto = Photo> {
  /** Later entries, and each later revision of a signed entry, oldest first. */
  entries: Entry[];
  photos: DayPhoto[];
  /** The current attendance, when it differs from the signed one. */
  attendance: DayAttendance | null;
  /** The actual weather, when the signer saw none. */
  weatherReadings: Weather[];
}

/** On a signed day, `entries`, `photos` and `summary` are exactly what the first signer saw. */
export interface DayContent<Entry = LogEntry, DayPhoto = Photo, Signature = DaySignature> {
  entries: Entry[];
  photos: DayPhoto[];
  summary: DaySummary;
  /** In the order of receipt. */
  signatures: Signature[];
  addenda: Addenda<Entry, DayPhoto>;
}

/** Ignores names, roles and trades, whose change is no event of the day. */
function getAttendanceKey({ firstInAt, lastOutAt, crew }: DayAttendance): string {
  const memberKeys = crew.map(({ uid, workedMin, exclusionReason }) => `${uid} ${workedMin} ${exclusionReason}`);
  return [firstInAt, lastOutAt, ...memberKeys.sort()].join();
}

function splitVersions<Entry extends LogEntry>(
  entry: Entry,
  signature: DaySignature,
): { signedVersion?: Entry; laterVersions: Entry[] } {
  const versions = listEntryVersions(entry);
  const signedIndex = versions.findLastIndex((version) => isRevisionSigned(version, signature));
  if (signedIndex === -1) return { laterVersions: [entry] };
  return { signedVersion: versions[signedIndex], laterVersions: versions.slice(signedIndex + 1) };
}

/**
 * Separates the signed content of a day from its addenda, for the app and the reports. The signature that the server
 * received first decides, so that one which syncs later never changes a report that was already handed over.
 */
export function resolveDayContent<Entry extends LogEntry, DayPhoto extends Photo, Signature extends DaySignature>(
  records: DayRecords<Entry, DayPhoto, Signature>,
): DayContent<Entry, DayPhoto, Signature> {
  const { entries, photos, shifts, members } = records;
  const signatures = [...records.signatures].sort((left, right) => left.receiptIndex - right.receiptIndex);
  const currentSummary = calculateDaySummary(entries, shifts, members);
  const [signature] = signatures;
  if (!signature) {
    const addenda = { entries: [], photos: [], attendance: null, weatherReadings: [] };
    return { entries, photos, summary: currentSummary, signatures, addenda };
  }

  const { summary, photoIds } = signature;
  const splitEntries = entries.map((entry) => splitVersions(entry, signature));
  const hasSignedWeather = listActualReadings(summary.weatherReadings).length > 0;
  return {
    entries: splitEntries.flatMap(({ signedVersion }) => (signedVersion ? [signedVersion] : [])),
    photos: photos.filter((photo) => photoIds.includes(photo.id)),
    summary,
    signatures,
    addenda: {
      entries: splitEntries
        .flatMap(({ laterVersions }) => laterVersions)
        .sort((left, right) => Date.parse(getRevisionTime(left)) - Date.parse(getRevisionTime(right))),
      photos: photos.filter((photo) => !photoIds.includes(photo.id)),
      attendance: getAttendanceKey(currentSummary) === getAttendanceKey(summary) ? null : currentSummary,
      weatherReadings: hasSignedWeather ? [] : listActualReadings(currentSummary.weatherReadings),
    },
  };
}

/** Returns what a person signs when they see `content`, its addenda included. */
export function getContentToSign({ entries, photos, summary, addenda }: DayContent): SignedContent {
  return {
    revisionIds: [...entries, ...addenda.entries].map((entry) => entry.revisionId),
    photoIds: [...photos, ...addenda.photos].map((photo) => photo.id),
    summary,
  };
}
