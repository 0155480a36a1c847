import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AmountText} from '@components/atoms/AmountText';
import {AppPressable} from '@components/atoms/AppPressable';
import {AppText} from '@components/atoms/AppText';
import {useFormatter} from '@context/FormatterContext';
import {useWindowLayout} from '@context/useWindowLayout';
import type {EntryScope} from '@ledger/entryScope';
import {describeAmounts, joinPhrases} from '@utils/descriptions';
import {getProfitColors} from '@utils/profitColors';
import {ROW_PADDING, type ColumnWidths} from '../columnLayout';
import {FIGURE_COLUMNS, getItemLabels, type TotalsItem} from '../mappers';

// Both layouts have this height, so a rotation that switches between them keeps the position.
const ROW_HEIGHT = 48;

function ColumnCells({item, columnWidths}: {item: TotalsItem; columnWidths: ColumnWidths}) {
  const {title, subtitle} = getItemLabels(item, useFormatter());
  const colors = {
    bought: 'text',
    payout: 'text',
    profit: getProfitColors(item.total.profit).text,
    returnRate: 'textMuted',
  } as const;

  return (
    <View style={styles.columns}>
      <View style={{flex: columnWidths.period}}>
        <AppText variant="captionStrong">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="label" color="textMuted" numberOfLines={1} style={styles.subtitle}>
            {subtitle}
          </AppText>
        )}
      </View>
      {FIGURE_COLUMNS.map(column => (
        <AmountText
          key={column}
          variant={column === 'profit' ? 'captionStrong' : 'caption'}
          color={colors[column]}
          style={[styles.figure, {flexGrow: columnWidths[column]}]}>
          {item.figures[column]}
        </AmountText>
      ))}
    </View>
  );
}

function TwoLineCells({item}: {item: TotalsItem}) {
  const {title, subtitle} = getItemLabels(item, useFormatter());
  const {figures, total} = item;
  return (
    <>
      <View style={styles.line}>
        <AppText variant="control">{title}</AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.fill}>
          {subtitle}
        </AppText>
        <AmountText variant="control" color={getProfitColors(total.profit).text}>
          {figures.profit}
        </AmountText>
      </View>
      <View style={styles.line}>
        <AmountText
          variant="caption"
          color="textMuted"
          style={styles.shrinking}>{`${figures.bought} → ${figures.payout}`}</AmountText>
        <AmountText variant="caption" color="textMuted">
          {figures.returnRate}
        </AmountText>
      </View>
    </>
  );
}

interface TotalsRowProps {
  item: TotalsItem;
  /** Null lays the row out on two lines. */
  columnWidths: ColumnWidths | null;
  onOpen: (scope: EntryScope) => void;
}

export const TotalsRow = memo(function TotalsRow({item, columnWidths, onOpen}: TotalsRowProps) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {fontScale} = useWindowLayout();
  const {total, venueName} = item;
  return (
    <AppPressable
      aria-label={joinPhrases([
        formatter.formatPeriodLabel(total.key),
        venueName,
        describeAmounts(total, t, formatter),
      ])}
      onPress={() => onOpen({kind: 'period', key: total.key})}
      style={[styles.row, {minHeight: Math.round(ROW_HEIGHT * Math.max(fontScale, 1))}]}>
      {columnWidths ? (
        <ColumnCells item={item} columnWidths={columnWidths} />
      ) : (
        <TwoLineCells item={item} />
      )}
    </AppPressable>
  );
});

const styles = StyleSheet.create({
  row: {justifyContent: 'center', paddingHorizontal: ROW_PADDING, paddingVertical: 5},
  columns: {flexDirection: 'row', alignItems: 'center'},
  subtitle: {fontWeight: '400'},
  figure: {flexBasis: 0, textAlign: 'right'},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 6,
  },
  fill: {flex: 1},
  shrinking: {flexShrink: 1},
});
