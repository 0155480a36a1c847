import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppTextInput} from '@components/atoms/AppTextInput';
import {Icon} from '@components/atoms/Icon';
import {LinkButton} from '@components/atoms/LinkButton';
import {GAP, GUTTER, RADIUS} from '@constants/metrics';
import {createThemedStyles} from '@context/ThemeContext';

interface SearchBarProps {
  onChange: (query: string) => void;
  onCancel: () => void;
}

/** The input is uncontrolled, so a slow search never rewrites text during Japanese composition. */
export function SearchBar({onChange, onCancel}: SearchBarProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <Icon icon={faMagnifyingGlass} color="textMuted" size={16} />
        <AppTextInput
          label={t('entries.search')}
          placeholder={t('entries.searchPlaceholder')}
          autoFocus
          autoCapitalize="none"
          returnKeyType="search"
          onChangeText={onChange}
          style={styles.input}
        />
      </View>
      <LinkButton label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: GUTTER,
    paddingTop: 6,
    paddingBottom: GAP,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: RADIUS.button,
    backgroundColor: colors.track,
  },
  input: {flex: 1},
}));
