import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useTranslation} from 'react-i18next';
import {createThemedStyles} from '@context/ThemeContext';
import {AppPressable} from '../atoms/AppPressable';
import {Icon} from '../atoms/Icon';

const BUTTON_SIZE = 56;
const BUTTON_MARGIN = 10;

/** The bottom padding that lets a list scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * BUTTON_MARGIN;

export function AddEntryButton({onPress}: {onPress: () => void}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <AppPressable aria-label={t('entries.add')} onPress={() => onPress()} style={styles.button}>
      <Icon icon={faPlus} color="onAccent" size={23} />
    </AppPressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    position: 'absolute',
    bottom: BUTTON_MARGIN,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: BUTTON_SIZE / 2,
    backgroundColor: colors.accent,
    boxShadow: `0 4px 12px ${colors.strongShadow}`,
  },
}));
