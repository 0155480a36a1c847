import {formatCellProfit} from '@screens/CalendarScreen/mappers';
import {groupAmountInput, removeStaleSeparators} from '@screens/EntryEditorScreen/mappers';
import {formatCurrency, formatRate, formatTick} from '@utils/numberFormat';

test.each([
  [0, 'en', '0'],
  [-3000, 'en', '−3,000'],
  [99_999, 'en', '+99,999'],
  [123_456, 'en', '+123k'],
  [999_999, 'en', '+1M'],
  [1_234_567, 'en', '+1.2M'],
  [123_456, 'ja', '+12.3万'],
  [-12_345_678, 'ja', '−1235万'],
  [120_000_000, 'ja', '+1.2億'],
])('a calendar cell shows %i in %s as %s', (profit, language, expected) => {
  expect(formatCellProfit(profit, language)).toBe(expected);
});

test.each([
  [1500, 500, 'en', '1.5k'],
  [2_035_000, 5000, 'en', '2,035k'],
  [2_035_500, 500, 'en', '2,035.5k'],
  [20_350_000, 50_000, 'ja', '2,035万'],
])('the axis tick %i with step %i shows in %s as %s', (tick, step, language, expected) => {
  expect(formatTick(tick, step, language)).toBe(expected);
});

test.each([
  [null, '—'],
  [150, '150.0%'],
  [12_345.6, '12,345.6%'],
])('formats the rate %p as %s', (rate, expected) => {
  expect(formatRate(rate)).toBe(expected);
});

test.each([
  ['¥', '¥1,500'],
  ['HK$', 'HK$1,500'],
  ['円', '1,500円'],
  ['pt', '1,500\u00A0pt'],
])('formats the currency label %s as %s', (label, expected) => {
  expect(formatCurrency(1500, label)).toBe(expected);
});

test.each([
  ['¥３０００', '3,000'],
  ['1,5', '1,5'],
  ['100000000', '100000000'],
  ['', ''],
])('an amount field that was left with %j shows %j', (text, expected) => {
  expect(groupAmountInput(text)).toBe(expected);
});

test.each([
  ['3,000', '3,0000', '30000'],
  ['3,000', ',000', '000'],
  ['1,234,567', '1,2934,567', '12934567'],
  ['1,000', '1,000,000', '1,000,000'],
  ['1,000', '12,5', '12,5'],
])('an amount edited from %j to %j is read as %j', (previousText, text, expected) => {
  expect(removeStaleSeparators(previousText, text)).toBe(expected);
});
