import * as Brightness from 'expo-brightness';
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { calendarEntry, toICalendar } from '@/utils/calendarEntry';
import { raiseBrightness } from './brightness';
import { addToCalendar } from './calendar';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));
jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

const settle = () => new Promise((resolve) => setTimeout(resolve));

test('brightness returns to what the user had, however fast a ticket is closed and reopened', async () => {
  let level = 0.3;
  Brightness.getBrightnessAsync.mockImplementation(async () => level);
  Brightness.setBrightnessAsync.mockImplementation(async (next) => (level = next));
  Brightness.restoreSystemBrightnessAsync.mockImplementation(async () => (level = 0.3));

  raiseBrightness()();
  const restore = raiseBrightness();
  await settle();
  expect(level).toBe(1);
  restore();
  await settle();
  expect(level).toBe(0.3);
  expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 2 : 0,
  );
});

const event = {
  title: 'Dusk; till, dawn',
  description: `${'夜'.repeat(40)}\nEND:VEVENT`,
  startsAt: '2027-03-06T06:00:00.000Z',
  endsAt: '2027-03-06T12:00:00.000Z',
  timeZone: 'America/Los_Angeles',
  venue: { name: 'Halo', address: '1 Example Street' },
  shareUrl: 'https://example.com/s/event/1',
};

test("the calendar's dialog opens filled in, and only iOS 16 and older ask first", async () => {
  const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue('17.2');
  expect(await addToCalendar(event)).toBe(true);
  expect(Calendar.requestCalendarPermissionsAsync).not.toHaveBeenCalled();
  expect(Calendar.createEventInCalendarAsync).toHaveBeenCalledWith({
    title: event.title,
    startDate: new Date(event.startsAt),
    endDate: new Date(event.endsAt),
    timeZone: 'America/Los_Angeles',
    location: 'Halo, 1 Example Street',
    notes: `${event.description}\n\n${event.shareUrl}`,
  });
  version.mockReturnValue('16.4');
  expect(await addToCalendar(event)).toBe(Platform.OS === 'android');
});

test("in a calendar file an organiser's text stays text, in lines of at most 75 bytes", () => {
  const file = toICalendar('1', calendarEntry(event), new Date(0));
  expect(file.split('\r\n').filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
  const lines = file.replaceAll('\r\n ', '').split('\r\n');
  expect(lines).toContain('SUMMARY:Dusk\\; till\\, dawn');
  expect(lines).toContain(`DESCRIPTION:${'夜'.repeat(40)}\\nEND:VEVENT\\n\\n${event.shareUrl}`);
});
