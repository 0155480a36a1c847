import {FlashList} from '@shopify/flash-list';
import {useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {Divider} from '@components/atoms/Divider';
import {GAP, GUTTER} from '@constants/metrics';
import {useElementSize} from '@context/useElementSize';
import {useWindowLayout} from '@context/useWindowLayout';
import {useOpenEntries} from '@hooks/useOpenEntries';
import {calculateColumnWidths, ROW_PADDING, type ColumnWidths} from '../columnLayout';
import {FIGURE_COLUMNS, type TotalsItem, type TotalsUnit} from '../mappers';
import {TotalsRow} from './TotalsRow';

const COLUMN_LABEL_KEYS = {
  bought: 'ledger.bought',
  payout: 'ledger.payout',
  profit: 'totals.profitColumn',
  returnRate: 'totals.returnRateColumn',
} as const;

function ColumnHeaders({unit, columnWidths}: {unit: TotalsUnit; columnWidths: ColumnWidths}) {
  const {t} = useTranslation();
  return (
    <View aria-hidden>
      <View style={styles.headers}>
        <AppText variant="label" color="textMuted" style={{flex: columnWidths.period}}>
          {t(`ledger.units.${unit}`)}
        </AppText>
        {FIGURE_COLUMNS.map(column => (
          <AppText
            key={column}
            variant="label"
            color="textMuted"
            style={[styles.figureHeader, {flex: columnWidths[column]}]}>
            {t(COLUMN_LABEL_KEYS[column])}
          </AppText>
        ))}
      </View>
      <Divider />
    </View>
  );
}

interface TotalsTableProps {
  unit: TotalsUnit;
  /** A new key scrolls the table to its top. */
  listKey: string;
  items: readonly TotalsItem[];
  onEndReached: () => void;
}

export function TotalsTable({unit, listKey, items, onEndReached}: TotalsTableProps) {
  const {fontScale} = useWindowLayout();
  const {size, onLayout} = useElementSize();
  const openEntries = useOpenEntries();
  const tableWidth = size?.width ?? 0;
  const columnWidths = useMemo(
    () => calculateColumnWidths(items, tableWidth, fontScale),
    [items, tableWidth, fontScale],
  );
  // ItemSeparatorComponent would make the last row shorter and skew FlashList's height estimate.
  const renderItem = useCallback(
    ({item}: {item: TotalsItem}) => (
      <>
        <TotalsRow item={item} columnWidths={columnWidths} onOpen={openEntries} />
        <Divider />
      </>
    ),
    [columnWidths, openEntries],
  );

  return (
    <Card
      testID="totals-table"
      onLayout={onLayout}
      style={[styles.card, !size && styles.unmeasured]}>
      {columnWidths && <ColumnHeaders unit={unit} columnWidths={columnWidths} />}
      <FlashList
        key={listKey}
        testID="totals-list"
        data={items}
        renderItem={renderItem}
        keyExtractor={item => item.key}
        maintainVisibleContentPosition={{disabled: true}}
        onEndReached={onEndReached}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, marginHorizontal: GUTTER, marginBottom: GAP, overflow: 'hidden'},
  unmeasured: {opacity: 0},
  headers: {flexDirection: 'row', paddingHorizontal: ROW_PADDING, paddingVertical: 11},
  figureHeader: {textAlign: 'right'},
});
