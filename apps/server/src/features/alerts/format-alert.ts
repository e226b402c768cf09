import { type Language, truncateText } from '@logbook/domain';
import type { Alert } from '../../database/write-context';

const TEXTS: Record<Language, { newTask: string; photo: string }> = {
  sk: { newTask: 'Nová úloha', photo: 'Fotka' },
  en: { newTask: 'New task', photo: 'Photo' },
};

/** Keeps a message below the 4 KB that both push services accept. */
const MAX_PREVIEW_CODE_POINT_COUNT = 240;

export function formatAlert(
  { target, text }: Alert,
  { projectName, senderName }: { projectName: string; senderName: string },
  language: Language,
): { title: string; body: string } {
  const texts = TEXTS[language];
  return {
    title: target.kind === 'task' ? `${texts.newTask} · ${projectName}` : projectName,
    body: `${senderName}: ${truncateText(text, MAX_PREVIEW_CODE_POINT_COUNT) || texts.photo}`,
  };
}
