// Widths are in em. Figures are tabular, so their width follows from their characters.
const DIGIT_WIDTH = 0.66;
const SEPARATOR_WIDTH = 0.3;

function estimateCharacterWidth(character: string): number {
  if (/[,.\s]/.test(character)) {
    return SEPARATOR_WIDTH;
  }
  return /[%\u3001-\uFFEF]/.test(character) ? 1 : DIGIT_WIDTH;
}

/** Returns the approximate width, in em, of a formatted amount or rate. */
export function estimateFigureWidth(figure: string): number {
  return Array.from(figure).reduce(
    (width, character) => width + estimateCharacterWidth(character),
    0,
  );
}
