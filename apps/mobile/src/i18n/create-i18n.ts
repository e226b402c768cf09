// Hermes has no `Intl.PluralRules`. Forcing the polyfill makes tests and the preview use the same rules as a phone.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/sk.js';
import type { Language } from '@logbook/domain';
import { createInstance, type i18n, type PostProcessorModule } from 'i18next';
import * as en from './en';
import { formatSlovakTotal } from './format-slovak-total';
import * as sk from './sk';
import { applySlovakSpacing } from './slovak-spacing';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof sk };
  }
}

const slovakSpacing: PostProcessorModule = {
  type: 'postProcessor',
  name: 'slovakSpacing',
  process: applySlovakSpacing,
};

export function createI18n(language: Language): i18n {
  const instance = createInstance().use(slovakSpacing);
  void instance.init({
    lng: language,
    resources: { sk: { translation: sk }, en: { translation: en } },
    initAsync: false,
    interpolation: { escapeValue: false },
    postProcess: language === 'sk' && [slovakSpacing.name],
  });
  instance.services.formatter?.add('slovakTotal', formatSlovakTotal);
  return instance;
}
