import type { NightEvent } from '@nightlife/contract';
import { now } from '@/services/clock';
import { calendarEntry, toICalendar } from '@/utils/calendarEntry';

export function addToCalendar(event: NightEvent): Promise<boolean> {
  const text = toICalendar(event.id, calendarEntry(event), now());
  const link = document.createElement('a');
  link.href = `data:text/calendar;charset=utf-8,${encodeURIComponent(text)}`;
  link.download = `${event.title}.ics`;
  link.click();
  return Promise.resolve(true);
}
