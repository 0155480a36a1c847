import fc from 'fast-check';
import {calculateChartScale, listTicks} from '@ledger/chartScale';
import {downsampleSeries} from '@ledger/chartSeries';
import {formatSign, formatTick} from '@utils/numberFormat';

test.each([
  ['one point', [1500], {min: 0, max: 1500, step: 500}],
  ['all zeros', [0, 0], {min: 0, max: 1000, step: 500}],
  ['only losses', [-300, -4500], {min: -5000, max: 0, step: 1000}],
  ['a small win beside a large loss', [100, -30_000], {min: -30_000, max: 10_000, step: 10_000}],
])('the bar scale of %s has round steps', (_name, values, expectedScale) => {
  expect(calculateChartScale(values, 'bar', 5)).toEqual(expectedScale);
});

test('a line far from zero is scaled to its own range', () => {
  expect(calculateChartScale([1_000_200, 1_003_900], 'line', 5)).toEqual({
    min: 1_000_000,
    max: 1_004_000,
    step: 1000,
  });
});

describe('for any values', () => {
  function checkScales(assertScale) {
    const valuesArbitrary = fc.array(fc.integer(), {minLength: 1});
    fc.assert(
      fc.property(valuesArbitrary, fc.constantFrom('bar', 'line'), (values, kind) => {
        assertScale(calculateChartScale(values, kind, 6), values);
      }),
      {seed: 1},
    );
  }

  test('the scale holds every value', () => {
    checkScales(({min, max}, values) => {
      expect(values.filter(value => value < min || value > max)).toEqual([]);
    });
  });

  test.each(['en', 'ja'])('no two axis labels are the same in %s', language => {
    checkScales(scale => {
      const labels = listTicks(scale).map(
        tick => formatSign(tick) + formatTick(tick, scale.step, language),
      );
      expect([...new Set(labels)]).toEqual(labels);
    });
  });
});

describe('a downsampled series', () => {
  const spikes = {0: 7, 1234: 9000, 1235: -8000, 3000: 500, 3649: 3};
  const points = Array.from({length: 3650}, (_point, index) => ({
    key: String(index).padStart(4, '0'),
    value: spikes[index] ?? 0,
  }));

  test('has the requested length', () => {
    expect(downsampleSeries(points, 150)).toHaveLength(150);
  });

  test('keeps its ends, peaks and troughs in order', () => {
    const values = downsampleSeries(points, 150).map(point => point.value);

    expect(values.filter(value => value !== 0)).toEqual([7, 9000, -8000, 500, 3]);
  });
});
