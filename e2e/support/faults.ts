const LOCAL = /^(blob:|data:|about:|(http|ws):\/\/(127\.0\.0\.1|localhost)[:/])/;

/** Chromium logs every refused or dropped request, and the app is meant to meet both. */
const HANDLED_BY_THE_APP = /^Failed to load resource: (net::ERR_|.* status of 4\d\d)/;

/** Reports whatever must never happen in a page: errors, missing files, calls to other machines. */
export function watchForFaults(context, report) {
  context.on('request', (request) => {
    if (!LOCAL.test(request.url())) report(`Request to another machine: ${request.url()}`);
  });
  context.on('response', (response) => {
    const isAppFile = new URL(response.url()).pathname.startsWith('/app/');
    if (isAppFile && response.status() === 404) report(`Missing file: ${response.url()}`);
  });
  context.on('console', (message) => {
    if (message.type() === 'error' && !HANDLED_BY_THE_APP.test(message.text())) {
      report(`Console error: ${message.text()} ${message.location().url}`);
    }
  });
  context.on('weberror', (error) => report(`Uncaught: ${error.error().stack ?? error.error()}`));
}
