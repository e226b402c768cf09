import { formatDay, type Language, type photoCommands, type PhotoEdit } from '@logbook/domain';
import { type ContentFormatters, joinContentParts } from '../../sync/command-content';

function formatPhotoContent({ day, caption, shapes = [] }: PhotoEdit, language: Language): string {
  const labelTexts = shapes.filter((shape) => shape.type === 'text').map((shape) => shape.text);
  return joinContentParts([caption, ...labelTexts, day && formatDay(day, 'weekdayDayMonth', language)]);
}

export const photoContentFormatters: ContentFormatters<typeof photoCommands> = {
  createPhoto: formatPhotoContent,
  updatePhoto: formatPhotoContent,
  deletePhoto: () => '',
  linkPhotos: () => '',
};
