import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppPressable} from '@components/atoms/AppPressable';
import {AppText} from '@components/atoms/AppText';
import {MEMO_FONT_FAMILY} from '@constants/typography';
import {createThemedStyles} from '@context/ThemeContext';
import {useWindowLayout} from '@context/useWindowLayout';

const SYMBOL_KEYS = ['◎', '○', '▲', '△', '×', '-', '→', '(', ')'];
const DIGIT_KEYS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '0'];

export function MemoKeyBar({onInsert}: {onInsert: (character: string) => void}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isLandscape} = useWindowLayout();
  const rows = isLandscape ? [[...SYMBOL_KEYS, ...DIGIT_KEYS]] : [SYMBOL_KEYS, DIGIT_KEYS];

  return (
    <View role="toolbar" style={styles.bar}>
      {rows.map((characters, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {characters.map(character => (
            <AppPressable
              key={character}
              aria-label={t('editor.insertCharacter', {character})}
              hitSlop={2}
              onPress={() => onInsert(character)}
              style={styles.key}>
              <AppText style={styles.keyLabel}>{character}</AppText>
            </AppPressable>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {gap: 4, padding: 6, backgroundColor: colors.track},
  row: {flexDirection: 'row', gap: 4},
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 40,
    borderRadius: 10,
    backgroundColor: colors.activeSegment,
  },
  keyLabel: {fontFamily: MEMO_FONT_FAMILY, fontSize: 18, lineHeight: 26},
}));
