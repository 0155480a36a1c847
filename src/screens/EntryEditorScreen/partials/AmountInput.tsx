import {useState, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type TextInput} from 'react-native';
import {AmountText} from '@components/atoms/AmountText';
import {AnnouncedText} from '@components/atoms/AnnouncedText';
import {AppText} from '@components/atoms/AppText';
import {AppTextInput} from '@components/atoms/AppTextInput';
import {AMOUNT_FONT_FAMILY} from '@constants/typography';
import {useFormatter} from '@context/FormatterContext';
import {createThemedStyles, useTheme} from '@context/ThemeContext';
import {useElementSize} from '@context/useElementSize';
import type {EntryFormErrors} from '@ledger/entryForm';
import {isCurrencyPrefix} from '@utils/numberFormat';
import {groupAmountInput, removeStaleSeparators} from '../mappers';

const MAX_FONT_SIZE = 28;
const MIN_FONT_SIZE = 14;
const CHARACTER_WIDTH_EM = 0.63;

interface AmountInputProps {
  inputRef: Ref<TextInput>;
  label: string;
  text: string;
  error: EntryFormErrors['bought'];
  isActive: boolean;
  onChange: (text: string) => void;
  onFocus: () => void;
}

/** Shrinks a long amount so that all of its digits stay visible. */
function calculateFontSize(text: string, inputWidth = Infinity): number {
  const fittingSize = inputWidth / (text.length * CHARACTER_WIDTH_EM);
  return Math.max(Math.min(fittingSize, MAX_FONT_SIZE), MIN_FONT_SIZE);
}

export function AmountInput(props: AmountInputProps) {
  const {inputRef, label, text, error, isActive, onChange, onFocus} = props;
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const {currencyLabel} = useFormatter();
  const {size, onLayout} = useElementSize();
  // An edit is echoed as typed until blur, because rewriting it would move the cursor on Android.
  const [edit, setEdit] = useState<{typedText: string; formText: string} | null>(null);
  const visibleText = edit?.formText === text ? edit.typedText : groupAmountInput(text);
  const hasInlineCurrency = currencyLabel.length === 1 && isCurrencyPrefix(currencyLabel);

  function changeText(typedText: string) {
    const formText =
      error === 'notNumber' ? typedText : removeStaleSeparators(visibleText, typedText);
    setEdit({typedText, formText});
    onChange(formText);
  }

  return (
    <View style={styles.field}>
      <AppText variant="overline" color={isActive ? 'accent' : 'onBrandMuted'} numberOfLines={1}>
        {hasInlineCurrency ? label : `${label} (${currencyLabel})`}
      </AppText>
      <View style={[styles.inputRow, isActive && styles.activeRow, error && styles.invalidRow]}>
        {hasInlineCurrency && (
          <AmountText variant="subheading" color="onBrandMuted">
            {currencyLabel}
          </AmountText>
        )}
        <AppTextInput
          ref={inputRef}
          label={label}
          value={visibleText}
          placeholder="0"
          placeholderTextColor={colors.onBrandMuted}
          keyboardType="number-pad"
          cursorColor={colors.accent}
          selectionColor={colors.onBrandMuted}
          allowFontScaling={false}
          onChangeText={changeText}
          onFocus={onFocus}
          onBlur={() => setEdit(null)}
          onLayout={onLayout}
          style={[styles.input, {fontSize: calculateFontSize(visibleText, size?.width)}]}
        />
      </View>
      {error && (
        <AnnouncedText color="lossOnBrand" style={styles.error}>
          {t(`ledger.amountErrors.${error}`)}
        </AnnouncedText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {flex: 1},
  inputRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    borderBottomWidth: 2,
    borderColor: colors.brandTrack,
  },
  activeRow: {borderColor: colors.accent},
  invalidRow: {borderColor: colors.lossOnBrand},
  input: {flex: 1, color: colors.onBrand, fontFamily: AMOUNT_FONT_FAMILY, fontWeight: '700'},
  error: {marginTop: 5},
}));
