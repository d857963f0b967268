/** Mounted for as long as someone is signed in. */
export function VenuesRuntime() {
  return null;
}
