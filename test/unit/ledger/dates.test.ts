import {addMonths, buildMonthGrid, countDaysBetween, formatDateKey, isDateKey} from '@ledger/dates';

test.each(['1950-01-01', '2024-02-29', '2099-12-31'])('accepts the date %s', date => {
  expect(isDateKey(date)).toBe(true);
});

test.each(['1949-12-31', '2100-01-01', '2026-02-29', '2026-04-31', '2026-13-01', '2026-1-5', ''])(
  'rejects the date %j',
  date => {
    expect(isDateKey(date)).toBe(false);
  },
);

test.each(['2026-01-05T00:00:01', '2026-01-05T23:59:59'])(
  'takes the date of %s from local time',
  time => {
    expect(formatDateKey(new Date(time))).toBe('2026-01-05');
  },
);

test('adds months across a year boundary', () => {
  expect(addMonths('2026-01', -1)).toBe('2025-12');
});

test('counts whole days across a daylight saving change', () => {
  expect(countDaysBetween('2026-03-07', '2026-03-09')).toBe(2);
});

test.each([
  ['2026-02', 'sunday', 4],
  ['2026-02', 'monday', 5],
  ['2026-08', 'sunday', 6],
])('the grid of %s from %s has %i weeks', (month, weekStart, expectedWeekCount) => {
  expect(buildMonthGrid(month, weekStart)).toHaveLength(expectedWeekCount);
});

test('the grid puts the first day in its weekday column', () => {
  expect(buildMonthGrid('2026-12', 'monday')[0].slice(0, 3)).toEqual([
    null,
    '2026-12-01',
    '2026-12-02',
  ]);
});
