import type {ColorToken} from '@constants/colors';

type ProfitColors = Readonly<Record<'text' | 'tint' | 'bar' | 'onBrand', ColorToken>>;

const PROFIT: ProfitColors = {
  text: 'profit',
  tint: 'profitTint',
  bar: 'profitBar',
  onBrand: 'profitOnBrand',
};
const LOSS: ProfitColors = {text: 'loss', tint: 'lossTint', bar: 'lossBar', onBrand: 'lossOnBrand'};
const DRAW: ProfitColors = {text: 'textMuted', tint: 'track', bar: 'textMuted', onBrand: 'onBrand'};

export function getProfitColors(profit: number): ProfitColors {
  if (profit === 0) {
    return DRAW;
  }
  return profit > 0 ? PROFIT : LOSS;
}
