const INVITE_CODE_LENGTH = 8;

/** Spaces, dashes, the minus sign and invisible formatting characters. */
const SEPARATOR_PATTERN = /[\s\u00ad\u200b-\u2015\u202a-\u202e\u2060-\u2069\u2212-]/g;
const CODE_PATTERN = /^\W*([A-Z\d]{8})\W*$/i;
const LINK_PATTERN = /\/join\/([A-Z\d]{8})\b/i;
/** Case-sensitive, so that the words after "code" in a sentence do not match. */
const MESSAGE_PATTERN = /[Cc]ode(?: is)?:?\s+([A-Z\d]{4}[\s-]?[A-Z\d]{4})\b/;

function removeSeparators(text: string): string {
  return text.replace(SEPARATOR_PATTERN, '');
}

/** Returns the code in `text`, which is a typed code, an invite link or an invite message. */
export function parseInviteCode(text: string): string | null {
  const match =
    text.match(LINK_PATTERN) ??
    text.match(MESSAGE_PATTERN) ??
    removeSeparators(text).match(CODE_PATTERN);
  return match?.[1] === undefined ? null : removeSeparators(match[1]).toUpperCase();
}

/** Returns whether typing more characters can make `text` a code. */
export function isPartialInviteCode(text: string): boolean {
  return removeSeparators(text).length < INVITE_CODE_LENGTH;
}
