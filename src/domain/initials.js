const LETTER_PATTERN = /[\p{L}\p{N}]\p{M}*/u;
// A flag, or a pictograph with its skin tone, variation selector and joined pictographs.
const EMOJI_PATTERN =
  /\p{Regional_Indicator}{2}|\p{Extended_Pictographic}(?:\p{Emoji_Modifier}|\uFE0F|\u200D\p{Extended_Pictographic})*/u;

/** Returns the first letter or digit of `name` in upper case, else its first emoji, else an empty string. */
export function getInitial(name) {
  const match = LETTER_PATTERN.exec(name.normalize()) ?? EMOJI_PATTERN.exec(name);
  return match ? match[0].toUpperCase() : '';
}
