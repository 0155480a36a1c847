import {TEXT_VARIANTS} from '@constants/typography';
import {estimateFigureWidth} from '@utils/textWidth';
import {FIGURE_COLUMNS, type FigureColumn, type TotalsItem} from './mappers';

export const ROW_PADDING = 12;

// Widths are in em.
const COLUMN_GAP = 0.55;
const PERIOD_WIDTH = 5.9;
const HEADER_WIDTHS: Record<FigureColumn, number> = {
  bought: 3.4,
  payout: 3.4,
  profit: 4.9,
  returnRate: 3.2,
};

/** The relative width of each column. */
export type ColumnWidths = Readonly<Record<FigureColumn | 'period', number>>;

/** Returns null when the figures of `items` do not fit on one line of `tableWidth`. */
export function calculateColumnWidths(
  items: readonly TotalsItem[],
  tableWidth: number,
  fontScale: number,
): ColumnWidths | null {
  const widths = {period: PERIOD_WIDTH, ...HEADER_WIDTHS};
  FIGURE_COLUMNS.forEach(column => {
    items.forEach(item => {
      widths[column] = Math.max(widths[column], estimateFigureWidth(item.figures[column]));
    });
    widths[column] += COLUMN_GAP;
  });

  const requiredWidth = Object.values(widths).reduce((sum, width) => sum + width);
  const availableWidth =
    (tableWidth - 2 * ROW_PADDING) / (TEXT_VARIANTS.caption.fontSize * fontScale);
  if (requiredWidth > availableWidth) {
    return null;
  }
  // The period column takes extra spare width, because it can hold a venue name.
  return {...widths, period: widths.period + (availableWidth - requiredWidth) / 4};
}
