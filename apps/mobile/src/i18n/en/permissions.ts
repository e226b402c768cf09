export const permissions = {
  openSettings: 'Open settings',
  openStep: 'Open <bold>Settings</bold>',
  location: {
    ios: {
      find: 'Tap <bold>Location</bold>',
      allow: 'Choose <bold>While Using the App</bold>',
    },
    android: {
      find: 'Tap <bold>Permissions › Location</bold>',
      allow: 'Choose <bold>Allow only while using the app</bold>',
    },
  },
  preciseLocation: {
    ios: {
      find: 'Tap <bold>Location</bold>',
      allow: 'Turn on <bold>Precise Location</bold>',
    },
    android: {
      find: 'Tap <bold>Permissions › Location</bold>',
      allow: 'Turn on <bold>Use precise location</bold>',
    },
  },
  microphone: {
    ios: {
      find: 'Turn on <bold>Microphone</bold>',
      allow: 'Turn on <bold>Speech Recognition</bold>',
    },
    android: {
      find: 'Tap <bold>Permissions › Microphone</bold>',
      allow: 'Choose <bold>Allow only while using the app</bold>',
    },
  },
  notifications: {
    ios: {
      find: 'Tap <bold>Notifications</bold>',
      allow: 'Turn on <bold>Allow Notifications</bold>',
    },
    android: {
      find: 'Tap <bold>Notifications</bold>',
      allow: 'Turn them <bold>on</bold>',
    },
  },
  camera: {
    ios: {
      find: 'Find <bold>Camera</bold>',
      allow: 'Turn it <bold>on</bold>',
    },
    android: {
      find: 'Tap <bold>Permissions › Camera</bold>',
      allow: 'Choose <bold>Allow only while using the app</bold>',
    },
  },
};
