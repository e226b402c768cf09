import { ApiError, type Day, getLocalDay } from '@logbook/domain';
import type { WriteTiming } from '../database/write-context';

export function assertDayHasStarted({ recordedAt }: WriteTiming, day: Day): void {
  const recordingDay = getLocalDay(recordedAt);
  if (day > recordingDay) throw new ApiError('invalid_input', `"day" must not be after ${recordingDay}`);
}
