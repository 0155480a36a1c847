import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GAP} from '@constants/metrics';
import {RACE_TYPE_ICONS} from '@constants/raceTypeIcons';
import {MEMO_FONT_FAMILY} from '@constants/typography';
import {useFormatter} from '@context/FormatterContext';
import {calculateProfit} from '@ledger/aggregate';
import type {Entry} from '@ledger/types';
import {describeAmounts, joinPhrases} from '@utils/descriptions';
import {formatNumber} from '@utils/numberFormat';
import {formatRaceDetails} from '@utils/raceDetails';
import {AmountText} from '../atoms/AmountText';
import {AppPressable} from '../atoms/AppPressable';
import {AppText} from '../atoms/AppText';
import {IconTile} from '../atoms/IconTile';
import {ProfitText} from '../atoms/ProfitText';

export interface EntryHandlers {
  onEdit: (entry: Entry) => void;
  onDelete: (entry: Entry) => void;
}

interface EntryRowProps extends EntryHandlers {
  entry: Entry;
  venueName: string;
}

export const EntryRow = memo(function EntryRow({
  entry,
  venueName,
  onEdit,
  onDelete,
}: EntryRowProps) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const raceDetails = formatRaceDetails(entry, formatter.language);
  const description = joinPhrases([
    venueName,
    t(`ledger.raceTypes.${entry.raceType}`),
    raceDetails,
    describeAmounts(entry, t, formatter),
    entry.memo,
  ]);

  return (
    <AppPressable
      aria-label={description}
      accessibilityActions={[{name: 'delete', label: t('common.delete')}]}
      onAccessibilityAction={() => onDelete(entry)}
      onLongPress={() => onDelete(entry)}
      onPress={() => onEdit(entry)}
      style={styles.row}>
      <IconTile icon={RACE_TYPE_ICONS[entry.raceType]} tone={entry.raceType} />
      <View style={styles.fill}>
        <View style={styles.line}>
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.fill}>
            {venueName}
            {raceDetails !== '' && (
              <AppText variant="caption" color="textMuted">{`  ${raceDetails}`}</AppText>
            )}
          </AppText>
          <ProfitText profit={calculateProfit(entry)} isInRow />
        </View>
        <View style={styles.line}>
          <AppText
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            style={[styles.fill, styles.memo]}>
            {entry.memo.replace(/\s+/g, ' ') || t(`ledger.raceTypes.${entry.raceType}`)}
          </AppText>
          <AmountText variant="caption" color="textMuted" style={styles.amountDetail}>
            {`${formatNumber(entry.bought)} → ${formatNumber(entry.payout)}`}
          </AmountText>
        </View>
      </View>
    </AppPressable>
  );
});

const styles = StyleSheet.create({
  row: {
    gap: GAP,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  fill: {flex: 1},
  line: {flexDirection: 'row', gap: 8},
  memo: {fontFamily: MEMO_FONT_FAMILY},
  amountDetail: {flexShrink: 1, textAlign: 'right'},
});
