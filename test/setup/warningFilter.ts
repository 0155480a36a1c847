const IGNORED_WARNING_PREFIXES = [
  // react-native-modal calls InteractionManager.
  'InteractionManager has been deprecated',
  // react-native-modal-datetime-picker passes onChange.
  'DateTimePicker: `onChange` is deprecated',
];

const printWarning = console.warn;

console.warn = (...values: unknown[]) => {
  if (!IGNORED_WARNING_PREFIXES.some(prefix => String(values[0]).startsWith(prefix))) {
    printWarning(...values);
  }
};
