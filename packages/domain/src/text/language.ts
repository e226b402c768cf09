export const LANGUAGES = ['sk', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

export const LOCALE_BY_LANGUAGE: Record<Language, string> = { sk: 'sk-SK', en: 'en-GB' };
