/** Gives the browser's text inputs the two behaviours of a phone's that the app relies on. */
export function emulateNativeTextInputs(): void {
  // react-native-web's TextInput lacks the imperative setSelection.
  Object.assign(HTMLTextAreaElement.prototype, {
    setSelection: HTMLTextAreaElement.prototype.setSelectionRange,
  });

  // On a phone, pressing a control leaves the focus in the text input.
  document.addEventListener('mousedown', event => {
    if (event.target instanceof Element && event.target.closest('button, [role=radio]')) {
      event.preventDefault();
    }
  });
}
