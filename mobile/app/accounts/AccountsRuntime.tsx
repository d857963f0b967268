/** Mounted for as long as someone is signed in. */
export function AccountsRuntime() {
  return null;
}
