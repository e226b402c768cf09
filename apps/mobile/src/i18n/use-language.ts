import type { Language } from '@logbook/domain';
import { useTranslation } from 'react-i18next';

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'en' ? 'en' : 'sk';
}
