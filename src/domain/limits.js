/** Counts of records that are not archived. */
export const MAX_DEBT_COUNT = 200;
export const MAX_BUCKET_COUNT = 200;

export const MAX_NAME_LENGTH = 60;

/** Applies to notes, skip reasons and private answers. */
export const MAX_NOTE_LENGTH = 2000;

/** Counts code points, since `text.length` counts most emoji twice. */
export function countCharacters(text) {
  return [...text].length;
}
