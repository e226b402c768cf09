export const profile = {
  title: 'Profil',
  app: 'Aplikácia',
  appearance: 'Vzhľad',
  language: 'Jazyk',
  options: {
    system: 'Podľa telefónu',
    light: 'Svetlý',
    dark: 'Tmavý',
    sk: 'Slovenčina',
    en: 'English',
  },
};
