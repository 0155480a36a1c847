import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {View} from 'react-native';
import {RADIUS} from '@constants/metrics';
import {createThemedStyles} from '@context/ThemeContext';
import {AppPressable} from '../../atoms/AppPressable';
import {AppText} from '../../atoms/AppText';
import {Icon} from '../../atoms/Icon';
import {Sheet} from './Sheet';

export interface Choice<Value> {
  title: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
}

export function ChoiceSheet<Value extends string>(
  props: Choice<Value> & {onSelect: (value: Value) => void},
) {
  const {title, values, selectedValue, getLabel, onSelect} = props;
  const styles = useStyles();
  return (
    <Sheet title={title}>
      <View role="radiogroup" aria-label={title}>
        {values.map(value => {
          const isSelected = value === selectedValue;
          return (
            <AppPressable
              key={value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(value)}
              style={[styles.option, isSelected && styles.selectedOption]}>
              <AppText
                variant={isSelected ? 'bodyStrong' : 'bodyMedium'}
                color={isSelected ? 'action' : 'text'}>
                {getLabel(value)}
              </AppText>
              {isSelected && <Icon icon={faCheck} color="action" size={17} />}
            </AppPressable>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 52,
    paddingHorizontal: 16,
    borderRadius: RADIUS.button,
  },
  selectedOption: {backgroundColor: colors.actionTint},
}));
