/** Mounted for as long as someone is signed in. */
export function FeedRuntime() {
  return null;
}
