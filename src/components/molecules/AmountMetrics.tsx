import {useTranslation} from 'react-i18next';
import {useFormatter} from '@context/FormatterContext';
import type {Aggregate} from '@ledger/aggregate';
import {formatRate} from '@utils/numberFormat';
import {MetricRow} from './MetricRow';

export function AmountMetrics({total, isOnBrand}: {total: Aggregate; isOnBrand?: boolean}) {
  const {t} = useTranslation();
  const {formatMoney} = useFormatter();
  return (
    <MetricRow
      isOnBrand={isOnBrand}
      metrics={[
        {label: t('ledger.bought'), value: formatMoney(total.bought)},
        {label: t('ledger.payout'), value: formatMoney(total.payout)},
        {label: t('ledger.returnRate'), value: formatRate(total.returnRate)},
      ]}
    />
  );
}
