import type {Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type TextInput, type TextInputProps} from 'react-native';
import {AppTextInput} from '@components/atoms/AppTextInput';
import {MEMO_FONT_FAMILY} from '@constants/typography';
import {MAX_MEMO_LENGTH} from '@ledger/limits';
import {countCodePoints} from '@ledger/text';
import {FieldCard} from './FieldCard';

interface MemoFieldProps extends Pick<TextInputProps, 'onSelectionChange'> {
  inputRef: Ref<TextInput>;
  memo: string;
  isTooLong: boolean;
  isFocused: boolean;
  onChange: (memo: string) => void;
  onFocusChange: (isFocused: boolean) => void;
}

export function MemoField(props: MemoFieldProps) {
  const {inputRef, memo, isTooLong, isFocused, onChange, onFocusChange, onSelectionChange} = props;
  const {t} = useTranslation();
  return (
    <FieldCard
      label={t('ledger.memo')}
      counter={`${countCodePoints(memo)}/${MAX_MEMO_LENGTH}`}
      error={isTooLong ? t('common.tooLong', {maxLength: MAX_MEMO_LENGTH}) : undefined}
      isFocused={isFocused}>
      <AppTextInput
        ref={inputRef}
        label={t('ledger.memo')}
        value={memo}
        placeholder={t('editor.memoPlaceholder')}
        multiline
        onChangeText={onChange}
        onSelectionChange={onSelectionChange}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        style={styles.input}
      />
    </FieldCard>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 54,
    maxHeight: 160,
    paddingTop: 4,
    fontFamily: MEMO_FONT_FAMILY,
    fontSize: 15,
    textAlignVertical: 'top',
  },
});
