import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInputProps} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {RADIUS} from '@constants/metrics';
import {useDismissOverlay} from '@context/OverlayContext';
import {createThemedStyles} from '@context/ThemeContext';
import {useWindowLayout} from '@context/useWindowLayout';
import {AnnouncedText} from '../../atoms/AnnouncedText';
import {AppTextInput} from '../../atoms/AppTextInput';
import {Dialog, type DialogProps} from './Dialog';

export interface TextPrompt
  extends Omit<DialogProps, 'buttons'>, Pick<TextInputProps, 'keyboardType' | 'placeholder'> {
  label: string;
  initialText: string;
  /** Returns the error message, or undefined when `text` is valid. */
  validateText: (text: string) => string | undefined;
}

export function TextPromptDialog(props: TextPrompt & {onSubmit: (text: string) => void}) {
  const {label, initialText, keyboardType, placeholder, validateText, onSubmit, ...dialogProps} =
    props;
  const {t} = useTranslation();
  const styles = useStyles();
  const dismiss = useDismissOverlay();
  const {isLandscape} = useWindowLayout();
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const [text, setText] = useState(initialText);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const error = validateText(text);
  const showsError = hasSubmitted && error !== undefined;

  function submitText() {
    setHasSubmitted(true);
    if (error === undefined) {
      onSubmit(text);
    }
  }

  return (
    <Dialog
      {...dialogProps}
      // In landscape only the title and the input fit above the keyboard.
      message={isLandscape && isKeyboardVisible ? undefined : dialogProps.message}
      buttons={[
        {label: t('common.cancel'), variant: 'secondary', onPress: dismiss},
        {label: t('common.save'), onPress: submitText},
      ]}>
      <AppTextInput
        label={label}
        value={text}
        placeholder={placeholder}
        keyboardType={keyboardType}
        autoFocus
        returnKeyType="done"
        inputAccessoryViewButtonLabel={t('common.save')}
        onChangeText={setText}
        onSubmitEditing={submitText}
        style={[styles.input, showsError && styles.invalidInput]}
      />
      {showsError && <AnnouncedText>{error}</AnnouncedText>}
    </Dialog>
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    minHeight: 50,
    paddingHorizontal: 14,
    borderWidth: 2,
    borderColor: colors.selected,
    borderRadius: RADIUS.button,
  },
  invalidInput: {borderColor: colors.danger},
}));
