import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AmountText} from '@components/atoms/AmountText';
import {AppText} from '@components/atoms/AppText';
import {ProfitText} from '@components/atoms/ProfitText';
import {calculateProfit, calculateReturnRate} from '@ledger/aggregate';
import {formatRate} from '@utils/numberFormat';

/** An amount is undefined while its field is invalid. */
export function LiveProfit({bought, payout}: {bought?: number; payout?: number}) {
  const {t} = useTranslation();
  return (
    <View accessible style={styles.row}>
      <AppText variant="caption" color="onBrandMuted" style={styles.label}>
        {t('ledger.profit')}
      </AppText>
      {bought !== undefined && payout !== undefined && (
        <>
          {bought > 0 && (
            <AmountText variant="caption" color="onBrandMuted">
              {formatRate(calculateReturnRate({bought, payout}))}
            </AmountText>
          )}
          <ProfitText profit={calculateProfit({bought, payout})} variant="heading" isOnBrand />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
    minHeight: 27,
  },
  label: {flexGrow: 1},
});
