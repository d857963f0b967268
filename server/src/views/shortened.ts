import { graphemeSegments } from 'unicode-segmenter/grapheme';

/** The start of a text, cut between characters as a reader counts them. */
export function shortened(text: string, length: number): string {
  if (text.length <= length) return text;
  let count = 0;
  for (const { index } of graphemeSegments(text)) {
    if (count++ === length) return `${text.slice(0, index).trimEnd()}…`;
  }
  return text;
}
