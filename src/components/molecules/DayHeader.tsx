import {StyleSheet, View} from 'react-native';
import {GAP} from '@constants/metrics';
import {AppText} from '../atoms/AppText';
import {ProfitText} from '../atoms/ProfitText';

export function DayHeader({label, profit}: {label: string; profit?: number}) {
  return (
    <View accessible role="heading" style={styles.header}>
      <AppText variant="control">{label}</AppText>
      {profit !== undefined && <ProfitText profit={profit} variant="control" isInRow />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: GAP,
    paddingBottom: 6,
    paddingLeft: 4,
    paddingRight: 14,
  },
});
