import { formatDay, type Language, type photoCommands, type PhotoEdit } from '@logbook/domain';
import type { ContentFormatters } from '../../sync/command-content';

function formatPhotoContent({ day, caption, shapes = [] }: PhotoEdit, language: Language): string {
  const labelTexts = shapes.filter((shape) => shape.type === 'text').map((shape) => shape.text);
  return [caption, ...labelTexts, day && formatDay(day, 'weekdayDayMonth', language)].filter(Boolean).join(' · ');
}

export const photoContentFormatters: ContentFormatters<typeof photoCommands> = {
  createPhoto: formatPhotoContent,
  updatePhoto: formatPhotoContent,
  deletePhoto: () => '',
  linkPhotos: () => '',
};
