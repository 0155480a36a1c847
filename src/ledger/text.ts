const FULL_WIDTH_ASCII_OFFSET = 0xfee0;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function isWithinLength(text: string, maxCodePointCount: number): boolean {
  return text.length <= maxCodePointCount || countCodePoints(text) <= maxCodePointCount;
}

/** Converts full-width ASCII without `normalize`, which crosses JNI on Android. */
export function convertToHalfWidth(text: string): string {
  return text.replace(/[！-～]/g, character =>
    String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_ASCII_OFFSET),
  );
}

/** Returns the form in which names are compared: NFKC, lower case, no spaces. */
export function normalizeName(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\s/g, '');
}

/** Orders by code unit. `localeCompare` crosses JNI on Android. */
export function compareText(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

/** Cuts `text` to `maxCodePointCount`, ending with an ellipsis where it was longer. */
export function truncateText(text: string, maxCodePointCount: number): string {
  return isWithinLength(text, maxCodePointCount)
    ? text
    : `${Array.from(text)
        .slice(0, maxCodePointCount - 1)
        .join('')}…`;
}
