import {useEffect, type RefObject} from 'react';
import {Keyboard, Platform, type TextInput} from 'react-native';

/** Android's Back button hides the keyboard but leaves the input focused. */
export function useBlurOnKeyboardHide(inputRef: RefObject<TextInput | null>): void {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = Keyboard.addListener('keyboardDidHide', () => inputRef.current?.blur());
    return () => subscription.remove();
  }, [inputRef]);
}
