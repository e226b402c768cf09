export const permissions = {
  openSettings: 'Otvoriť nastavenia',
  openStep: 'Otvorte <bold>Nastavenia</bold>',
  location: {
    ios: {
      find: 'Ťuknite na položku <bold>Poloha</bold>',
      allow: 'Vyberte <bold>Pri používaní aplikácie</bold>',
    },
    android: {
      find: 'Ťuknite na <bold>Povolenia › Poloha</bold>',
      allow: 'Vyberte <bold>Povoliť iba pri používaní aplikácie</bold>',
    },
  },
  preciseLocation: {
    ios: {
      find: 'Ťuknite na položku <bold>Poloha</bold>',
      allow: 'Zapnite <bold>Presná poloha</bold>',
    },
    android: {
      find: 'Ťuknite na <bold>Povolenia › Poloha</bold>',
      allow: 'Zapnite <bold>Používať presnú polohu</bold>',
    },
  },
  microphone: {
    ios: {
      find: 'Zapnite <bold>Mikrofón</bold>',
      allow: 'Zapnite <bold>Rozpoznávanie reči</bold>',
    },
    android: {
      find: 'Ťuknite na <bold>Povolenia › Mikrofón</bold>',
      allow: 'Vyberte <bold>Povoliť iba pri používaní aplikácie</bold>',
    },
  },
  notifications: {
    ios: {
      find: 'Ťuknite na položku <bold>Hlásenia</bold>',
      allow: 'Zapnite <bold>Povoliť hlásenia</bold>',
    },
    android: {
      find: 'Ťuknite na <bold>Upozornenia</bold>',
      allow: '<bold>Zapnite</bold> ich',
    },
  },
  camera: {
    ios: {
      find: 'Nájdite položku <bold>Kamera</bold>',
      allow: '<bold>Zapnite</bold> ju',
    },
    android: {
      find: 'Ťuknite na <bold>Povolenia › Fotoaparát</bold>',
      allow: 'Vyberte <bold>Povoliť iba pri používaní aplikácie</bold>',
    },
  },
};
