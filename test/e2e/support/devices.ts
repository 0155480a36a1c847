/** `insets` is top, right, bottom, left. The layout test covers the constrained devices. */
export const DEVICES = [
  {name: 'small', viewport: {width: 320, height: 568}, insets: '20,0,0,0', isConstrained: true},
  {name: 'phone', viewport: {width: 390, height: 844}, insets: '47,0,34,0'},
  {
    name: 'landscape',
    viewport: {width: 844, height: 390},
    insets: '0,47,21,47',
    isConstrained: true,
  },
  {
    name: 'large-text',
    viewport: {width: 390, height: 844},
    insets: '47,0,34,0',
    fontScale: '1.3',
    isConstrained: true,
  },
  {name: 'tablet', viewport: {width: 820, height: 1180}, insets: '24,0,20,0'},
];

export const LOCALES = {en: 'en-US', ja: 'ja-JP'};
