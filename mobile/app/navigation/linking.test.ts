import { shareKinds } from '@nightlife/contract';
import { linking } from './linking';

jest.mock('@/services/device/links', () => ({ getOpeningLink: jest.fn() }));
jest.mock('../events/TicketScreen', () => 'TicketScreen');

const routesFor = (path) => linking.getStateFromPath(path, linking.config)?.routes;

test.each(shareKinds)('a shared %s opens above Home by any form of its link', (kind) => {
  for (const path of [
    `/s/${kind}/42`,
    `s/${kind}/42?utm_source=chat`,
    `/app/${kind}/42`,
    `${kind}/42`,
  ]) {
    const [home, screen] = routesFor(path);
    expect(home.name).toBe('Tabs');
    expect(screen.params.id ?? screen.params.eventId).toBe('42');
  }
});

test('a path that merely begins like a mount point keeps its first letters', () => {
  expect(routesFor('scanner')[1].name).toBe('ScannerEvents');
});
