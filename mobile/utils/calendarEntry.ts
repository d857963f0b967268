import type { NightEvent } from '@nightlife/contract';

export const calendarEntry = (event: NightEvent) => ({
  title: event.title,
  startDate: new Date(event.startsAt),
  endDate: new Date(event.endsAt),
  timeZone: event.timeZone,
  location: `${event.venue.name}, ${event.venue.address}`,
  notes: [event.description, event.shareUrl].filter(Boolean).join('\n\n'),
});

const stamp = (instant: Date) => instant.toISOString().replace(/[-:]|\.\d+/g, '');

const escaped = (text: string) => text.replace(/[\\;,]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');

const MAX_LINE_BYTES = 75;

/** Long lines go on after a line break and a space, and never split a character. */
function folded(line: string): string {
  const encoder = new TextEncoder();
  let text = '';
  let bytes = 0;
  for (const character of line) {
    const size = encoder.encode(character).length;
    if (bytes + size > MAX_LINE_BYTES) [text, bytes] = [`${text}\r\n `, 1];
    text += character;
    bytes += size;
  }
  return `${text}\r\n`;
}

/** An RFC 5545 file. The id stays the same, so adding an event again updates it. */
export const toICalendar = (id: string, entry: ReturnType<typeof calendarEntry>, now: Date) =>
  [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Nightlife//EN',
    'BEGIN:VEVENT',
    `UID:${id}`,
    `DTSTAMP:${stamp(now)}`,
    `DTSTART:${stamp(entry.startDate)}`,
    `DTEND:${stamp(entry.endDate)}`,
    `SUMMARY:${escaped(entry.title)}`,
    `LOCATION:${escaped(entry.location)}`,
    `DESCRIPTION:${escaped(entry.notes)}`,
    'END:VEVENT',
    'END:VCALENDAR',
  ]
    .map(folded)
    .join('');
