export const CREDITS = [
  {
    name: 'Inter',
    copyright: '© 2020 The Inter Project Authors',
    license: 'SIL Open Font License 1.1 · openfontlicense.org',
  },
  {
    name: 'IBM Plex Sans JP',
    copyright: '© 2017 IBM Corp.',
    license: 'SIL Open Font License 1.1 · openfontlicense.org',
  },
  {
    name: 'Font Awesome Free',
    copyright: '© Fonticons, Inc. · fontawesome.com',
    license: 'CC BY 4.0 · creativecommons.org/licenses/by/4.0',
  },
];

export const LIBRARY_NAMES = [
  'React Native',
  'React Navigation',
  'Reanimated',
  'Gesture Handler',
  'Keyboard Controller',
  'FlashList',
  'Gifted Charts',
  'Async Storage',
  'i18next',
  'Moment.js',
  'Zustand',
  'Valibot',
  'Papa Parse',
  'encoding.js',
];
