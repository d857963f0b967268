import * as Linking from 'expo-linking';

/** The newest link that opened the app, kept until someone is signed in to see it. */
let openingLink = Linking.getLinkingURL();

Linking.addEventListener('url', ({ url }) => (openingLink = url));

export const getOpeningLink = () => openingLink;

export function forgetOpeningLink(): void {
  openingLink = null;
}
