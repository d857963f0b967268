/** The sign-in screens leave the address bar alone, so it still holds the link afterwards. */
export const getOpeningLink = (): string | null => window.location.href;

export function forgetOpeningLink(): void {
  window.history.replaceState(null, '', `${process.env.EXPO_BASE_URL}/`);
}
