import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AmountText} from '@components/atoms/AmountText';
import {AppPressable} from '@components/atoms/AppPressable';
import {AppText} from '@components/atoms/AppText';
import {IconTile} from '@components/atoms/IconTile';
import {Meter} from '@components/atoms/Meter';
import {ProfitText} from '@components/atoms/ProfitText';
import {RADIUS} from '@constants/metrics';
import {RACE_TYPE_ICONS} from '@constants/raceTypeIcons';
import {useFormatter} from '@context/FormatterContext';
import {createThemedStyles} from '@context/ThemeContext';
import {useWindowLayout} from '@context/useWindowLayout';
import {isDateKey} from '@ledger/dates';
import type {RankingItem} from '@ledger/rankings';
import {describeAmounts, joinPhrases} from '@utils/descriptions';
import {formatRate} from '@utils/numberFormat';
import {getProfitColors} from '@utils/profitColors';

const HIGHLIGHTED_RANK_COUNT = 3;

interface RankingRowProps {
  item: RankingItem;
  rank: number;
  label: string;
  barFraction: number;
  onPress: () => void;
}

export function RankingRow({
  item: {key, total, raceType},
  rank,
  label,
  barFraction,
  onPress,
}: RankingRowProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const {isCompact} = useWindowLayout();
  const isHighlighted = rank <= HIGHLIGHTED_RANK_COUNT;
  // A truncated venue name is still recognisable, but a truncated date is not.
  const maxTitleLineCount = raceType ? 1 : 2;
  const [title, countLabel] = isDateKey(key)
    ? [
        formatter.formatDateLabel(key, 'plain', true),
        t('ledger.entryCount', {count: total.entryCount}),
      ]
    : [label, t('ledger.dayCount', {count: total.days})];

  return (
    <AppPressable
      aria-label={joinPhrases([
        t('rankings.rank', {rank}),
        label,
        describeAmounts(total, t, formatter),
        countLabel,
      ])}
      onPress={onPress}
      style={styles.row}>
      <View style={[styles.rank, isHighlighted && styles.highlightedRank]}>
        <AmountText variant="captionStrong" color={isHighlighted ? 'onSelected' : 'textMuted'}>
          {String(rank)}
        </AmountText>
      </View>
      {raceType && <IconTile icon={RACE_TYPE_ICONS[raceType]} tone={raceType} />}
      <View style={styles.fill}>
        <View style={styles.line}>
          <AppText variant="bodyStrong" numberOfLines={maxTitleLineCount} style={styles.fill}>
            {title}{' '}
            {!isCompact && (
              <AppText variant="caption" color="textMuted">
                {countLabel}
              </AppText>
            )}
          </AppText>
          <ProfitText profit={total.profit} isInRow />
        </View>
        <View style={styles.line}>
          <View style={styles.fill}>
            <Meter fraction={barFraction} color={getProfitColors(total.profit).bar} />
          </View>
          <AmountText variant="caption" color="textMuted" style={styles.returnRate}>
            {formatRate(total.returnRate)}
          </AmountText>
        </View>
      </View>
    </AppPressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  rank: {alignItems: 'center', justifyContent: 'center', minWidth: 24, minHeight: 24},
  highlightedRank: {borderRadius: RADIUS.pill, backgroundColor: colors.selected},
  fill: {flex: 1},
  line: {flexDirection: 'row', alignItems: 'center', gap: 8},
  returnRate: {minWidth: 68, textAlign: 'right'},
}));
