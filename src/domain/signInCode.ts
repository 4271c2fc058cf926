export const SIGN_IN_CODE_LENGTH = 6;

const COMPLETE_CODE_PATTERN = /\d{3}\D?\d{3}/;

function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/**
 * Returns the code after the input changes from `previousCode` to `text`. A pasted code replaces
 * `previousCode`, and a digit typed after a complete code starts a new one.
 */
export function applySignInCodeInput(previousCode: string, text: string): string {
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const digits = extractDigits(insertedText.match(COMPLETE_CODE_PATTERN)?.[0] ?? text);
  if (digits.length <= SIGN_IN_CODE_LENGTH) {
    return digits;
  }
  return extractDigits(insertedText).slice(0, SIGN_IN_CODE_LENGTH);
}
