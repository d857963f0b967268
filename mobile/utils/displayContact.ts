import type { ContactKind } from '@nightlife/contract';
import { formatMobile } from './phoneInput';

/** An address or number for the middle of a sentence, where a number must not break. */
export const displayContact = (kind: ContactKind, value: string) =>
  kind === 'mobile' ? formatMobile(value).replace(/ /g, '\u00a0') : value;
