export const profile = {
  title: 'Profile',
  app: 'App',
  appearance: 'Appearance',
  language: 'Language',
  options: {
    system: 'Same as phone',
    light: 'Light',
    dark: 'Dark',
    sk: 'Slovenčina',
    en: 'English',
  },
};
