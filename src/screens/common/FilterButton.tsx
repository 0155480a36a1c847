import {faFilter} from '@fortawesome/free-solid-svg-icons/faFilter';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AmountText} from '@components/atoms/AmountText';
import {IconButton} from '@components/atoms/IconButton';
import {RADIUS} from '@constants/metrics';
import {createThemedStyles} from '@context/ThemeContext';
import {useFilterCommands} from '@hooks/useFilterCommands';
import {useFocusedLedger} from '@hooks/useFocusedLedger';
import {countFilterConditions} from '@ledger/filter';

export function FilterButton() {
  const {t} = useTranslation();
  const styles = useStyles();
  const {openFilterSheet} = useFilterCommands();
  const conditionCount = countFilterConditions(useFocusedLedger().ledger.filter);

  return (
    <View>
      <IconButton icon={faFilter} label={t('filter.title')} onPress={openFilterSheet} />
      {conditionCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <AmountText variant="label" color="onSelected" allowFontScaling={false}>
            {String(conditionCount)}
          </AmountText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    position: 'absolute',
    top: 4,
    right: 2,
    alignItems: 'center',
    minWidth: 17,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.selected,
    pointerEvents: 'none',
  },
}));
