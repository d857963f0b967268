/** Mounted for as long as someone is signed in. */
export function EventsRuntime() {
  return null;
}
