import { timingSafeEqual } from 'node:crypto';
import { sign, type Context } from '../../core/context';

type Signer = Pick<Context, 'secret'>;

/** 132 bits of the signature, which keeps the QR code coarse enough for a dim doorway. */
const SIGNATURE_LENGTH = 22;

/** The ticket's random id and its signature, so no code needs storing. */
export function ticketCode(signer: Signer, ticketId: string): string {
  const packed = Buffer.from(ticketId.replaceAll('-', ''), 'hex').toString('base64url');
  return `${packed}.${sign(signer, 'ticket', packed).slice(0, SIGNATURE_LENGTH)}`;
}

/** The id of the ticket that a scanned text names, if this server signed it. */
export function ticketIdIn(signer: Signer, scanned: string): string | undefined {
  const code = scanned.trim();
  const packed = /^([\w-]{22})\.[\w-]{22}$/.exec(code)?.[1];
  if (!packed) return undefined;
  const id = Buffer.from(packed, 'base64url').toString('hex');
  return timingSafeEqual(Buffer.from(code), Buffer.from(ticketCode(signer, id))) ? id : undefined;
}
