import type { Settings } from '../settings';

const policy = (directives: Record<string, string>) =>
  Object.entries(directives)
    .map(([name, sources]) => `${name} ${sources}`)
    .join('; ');

/** A server can be reached under another name than the one that its links carry. */
const ownSources = ({ publicUrl }: Settings) => (publicUrl ? `'self' ${publicUrl}` : `'self'`);

/** For every reply. The policy leaves room for a share page's pictures and style, and no script. */
export const securityHeaders = (settings: Settings): Record<string, string> => ({
  'content-security-policy': policy({
    'default-src': `'none'`,
    'img-src': `${ownSources(settings)} data:`,
    'media-src': ownSources(settings),
    'font-src': `'self'`,
    'style-src': `'unsafe-inline'`,
    'frame-ancestors': `'none'`,
  }),
  'x-content-type-options': 'nosniff',
  'referrer-policy': 'no-referrer',
  ...(settings.publicUrl?.startsWith('https:') && {
    'strict-transport-security': 'max-age=31536000',
  }),
});

/** It never upgrades requests, because a phone reaches the demo over plain HTTP. */
export function webAppPolicy(settings: Settings): string {
  const ownOrLocal = `${ownSources(settings)} blob: data:`;
  return policy({
    'default-src': `'self'`,
    // The ticket scanner is WebAssembly.
    'script-src': `'self' 'wasm-unsafe-eval'`,
    // react-native-web writes its style sheet at run time.
    'style-src': `'self' 'unsafe-inline'`,
    'img-src': ownOrLocal,
    'media-src': ownOrLocal,
    'font-src': `'self' data:`,
    'connect-src': `${ownOrLocal} ${settings.crashReportOrigin ?? ''}`.trim(),
    'object-src': `'none'`,
    'base-uri': `'none'`,
    'form-action': `'self'`,
    'frame-ancestors': `'none'`,
  });
}
