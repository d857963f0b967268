import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { startServerProcess } from '../../server/test/serverProcess';
import { watchForFaults } from './faults';
import { phoneOptions } from './phone';

export { expect };

/** Every test starts on a Friday at 20:00 in San Francisco. */
export const START = new Date('2027-03-06T04:00:00Z');

/** The app redraws times at least this often. */
const TICK_MS = 30_000;

export const test = base.extend({
  serverEnv: [{}, { option: true }],

  // One stand-in at a time, replaced when the tests move on to another file.
  servers: [
    async ({}, provide) => {
      let current;
      await provide(async (file, env) => {
        if (current?.file !== file) {
          await current?.stop();
          const variables = { LOG_LEVEL: 'error', CALLS_PER_MINUTE: '100000', ...env };
          current = {
            file,
            ...(await startServerProcess('stand-in', variables, process.stderr.fd)),
          };
        }
        return current;
      });
      await current?.stop();
    },
    { scope: 'worker' },
  ],

  world: async ({ servers, serverEnv, browser }, provide, { file }) => {
    const { url, connect } = await servers(file, serverEnv);
    const contexts = [];
    const faults = [];
    const allowed = [];
    let now = START;

    async function setClock(instant) {
      now = new Date(instant);
      await connect().setClock({ body: { now: now.toISOString() } });
      for (const { clock } of contexts.filter((context) => context.pages().length > 0)) {
        await clock.setSystemTime(now.getTime() - TICK_MS);
        await clock.fastForward(TICK_MS);
      }
    }

    /** Opens the app on a phone of its own, signed in as `account` unless that is null. */
    async function open(account, path = '', { prepare = undefined, ...options } = {}) {
      const context = await browser.newContext(
        phoneOptions(url, { token: account?.token, ...options }),
      );
      contexts.push(context);
      watchForFaults(context, (fault) => faults.push(fault));
      await context.clock.install({ time: now });
      const page = await context.newPage();
      await prepare?.(page);
      await page.goto(path || './');
      return page;
    }

    await setClock(START);
    await provide({
      url,
      connect,
      open,
      now: () => now,
      setClock,
      advanceClock: (milliseconds) => setClock(now.getTime() + milliseconds),
      allowFault: (pattern) => allowed.push(pattern),
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults.filter((fault) => !allowed.some((pattern) => pattern.test(fault)))).toEqual([]);
  },
});

/** Fails on whatever axe finds serious or critical on the page as it is now. */
export async function expectAccessible(page) {
  // Under a second modal, react-native-web takes the first one's role away but leaves its aria-modal.
  const axe = new AxeBuilder({ page }).setLegacyMode().exclude('[aria-modal]:not([role])');
  // Contrast measured in the middle of a fade is wrong, so a finding has to persist.
  await expect
    .poll(async () => {
      const { violations } = await axe.analyze();
      return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
        );
    })
    .toEqual([]);
}
