import type { NightEvent } from '@nightlife/contract';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { calendarEntry } from '@/utils/calendarEntry';

/** The system's own dialog needs no permission, except before iOS 17. */
const needsPermission = () => Platform.OS === 'ios' && parseInt(String(Platform.Version), 10) < 17;

/** Opens the system's new-event dialog, filled in. False if calendar access is refused. */
export async function addToCalendar(event: NightEvent): Promise<boolean> {
  if (needsPermission() && !(await requestCalendarPermissionsAsync()).granted) return false;
  await createEventInCalendarAsync(calendarEntry(event));
  return true;
}
