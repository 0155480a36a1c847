import {useEffect, useRef, type RefObject} from 'react';
import type {TextInput, TextInputSelectionChangeEvent} from 'react-native';

/**
 * Inserts text at the memo's cursor. The selection is tracked in a ref and set imperatively,
 * because a controlled selection breaks Japanese composition on iOS.
 */
export function useMemoInsertion(
  inputRef: RefObject<TextInput | null>,
  memo: string,
  onChange: (memo: string) => void,
) {
  const selection = useRef({start: memo.length, end: memo.length});
  const pendingCursorIndex = useRef<number | null>(null);

  // The cursor can move only after the input has received the new text.
  useEffect(() => {
    const cursorIndex = pendingCursorIndex.current;
    if (cursorIndex !== null) {
      pendingCursorIndex.current = null;
      inputRef.current?.setSelection(cursorIndex, cursorIndex);
    }
  });

  function trackSelection(event: TextInputSelectionChangeEvent) {
    selection.current = event.nativeEvent.selection;
  }

  function insertText(text: string) {
    const textBeforeCursor = memo.slice(0, selection.current.start) + text;
    onChange(textBeforeCursor + memo.slice(selection.current.end));
    selection.current = {start: textBeforeCursor.length, end: textBeforeCursor.length};
    pendingCursorIndex.current = textBeforeCursor.length;
  }

  return {trackSelection, insertText};
}
