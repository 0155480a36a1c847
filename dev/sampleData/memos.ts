import type {RaceType} from '@ledger/types';
import {pickInteger, pickItem, type RandomSource} from './random';

const RUNNER_COUNTS: Record<RaceType, number> = {horse: 16, boat: 6, keirin: 9, auto: 8};
const SELECTION_COUNT = 3;
const EMPTY_MEMO_PROBABILITY = 0.3;

export function generateMemo(random: RandomSource, raceType: RaceType): string {
  if (random() < EMPTY_MEMO_PROBABILITY) {
    return '';
  }
  const runnerNumbers = new Set<number>();
  while (runnerNumbers.size < SELECTION_COUNT) {
    runnerNumbers.add(pickInteger(random, 1, RUNNER_COUNTS[raceType]));
  }
  const [first, second, third] = runnerNumbers;

  return pickItem(random, [
    `◎${first} ○${second} ▲${third}`,
    `${first}-${second}-${third}`,
    `${first}→${second}→${third}`,
    `◎${first} ○${second}`,
  ]);
}
