// react-native-modal calls InteractionManager, which React Native has deprecated.
const IGNORED_WARNING_PREFIX = 'InteractionManager has been deprecated';

const printWarning = console.warn;

console.warn = (...values: unknown[]) => {
  if (!String(values[0]).startsWith(IGNORED_WARNING_PREFIX)) {
    printWarning(...values);
  }
};
