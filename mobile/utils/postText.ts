import { find } from 'linkifyjs';

const LETTER = /[A-Za-z\u00c0-\u02b8\u0370-\u1fff\u3040-\ud7af\ufb1d-\ufdff\ufe70-\ufefc]/;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufefc]/;

/** The first letter decides, as in the Unicode bidirectional algorithm. */
export const isRightToLeft = (text: string) => RIGHT_TO_LEFT.test(LETTER.exec(text)?.[0] ?? '');

/** Keeps a name in any script from reordering the words around it. */
export const isolate = (text: string) => (isRightToLeft(text) ? `\u2068${text}\u2069` : text);

export interface TextPart {
  text: string;
  url?: string;
}

/** Cuts text around its web links. No other scheme is ever a link. */
export function splitLinks(text: string): TextPart[] {
  if (!/\w\.\S\S/.test(text)) return [{ text }];
  const parts: TextPart[] = [];
  let from = 0;
  for (const { start, end, href } of find(text, 'url', { defaultProtocol: 'https' })) {
    if (!/^https?:\/\//i.test(href)) continue;
    parts.push({ text: text.slice(from, start) }, { text: text.slice(start, end), url: href });
    from = end;
  }
  return [...parts, { text: text.slice(from) }].filter((part) => part.text);
}

export const estimateLines = (text: string, charactersPerLine: number) =>
  text
    .split('\n')
    .reduce((sum, line) => sum + Math.max(1, Math.ceil(line.length / charactersPerLine)), 0);
