import { networkInterfaces } from 'node:os';
import type { AddressInfo } from 'node:net';
import type { Settings } from '../core/settings';

const lanAddresses = () =>
  Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);

/** What a server prints once it is ready. Scripts read the address from the first line. */
export function announcement(
  { address, port }: AddressInfo,
  { mode, demo, webRoot }: Settings,
): string {
  const isEverywhere = address === '0.0.0.0' || address === '::';
  const host = isEverywhere ? '127.0.0.1' : address.includes(':') ? `[${address}]` : address;
  const origin = `http://${host}:${port}`;
  const lines = [
    `Nightlife (${mode}) is listening on ${origin}`,
    '',
    webRoot ? `  Open ${origin}/app/` : '  The web app is not built: run "npm run build".',
  ];
  if (demo && isEverywhere) {
    lines.push(...lanAddresses().map((lan) => `  On a phone: http://${lan}:${port}/app/`));
  }
  if (demo) {
    lines.push(
      '',
      `  Sign up with any number, or sign in as a fictional account. The code is ${demo.code}.`,
      ...demo.accounts.map(({ role, name, mobile }) => `    ${role.padEnd(10)}${mobile}  ${name}`),
    );
  }
  return `${lines.join('\n')}\n`;
}
