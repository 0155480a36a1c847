import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Card} from '@components/atoms/Card';
import {Divider} from '@components/atoms/Divider';
import {GAP, GUTTER} from '@constants/metrics';
import {useFormatter} from '@context/FormatterContext';
import {useOpenEntries} from '@hooks/useOpenEntries';
import type {RankingItem} from '@ledger/rankings';
import type {Venue} from '@ledger/types';
import {formatScopeLabel} from '@utils/scopeLabel';
import {RankingRow} from './RankingRow';

export function RankingList({
  items,
  venues,
}: {
  items: readonly RankingItem[];
  venues: readonly Venue[];
}) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const openEntries = useOpenEntries();
  const largestMagnitude = Math.max(1, ...items.map(item => Math.abs(item.total.profit)));

  return (
    <Card style={styles.card}>
      <ScrollView testID="ranking-list">
        {items.map((item, index) => (
          <Fragment key={item.key}>
            {index > 0 && <Divider inset={48} />}
            <RankingRow
              item={item}
              rank={index + 1}
              label={formatScopeLabel(item.scope, venues, t, formatter)}
              barFraction={Math.abs(item.total.profit) / largestMagnitude}
              onPress={() => openEntries(item.scope)}
            />
          </Fragment>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexShrink: 1, marginHorizontal: GUTTER, marginBottom: GAP, overflow: 'hidden'},
});
