/** The server's address. The web build is served by the server that it talks to. */
export const apiUrl = (process.env.EXPO_PUBLIC_API_URL || window.location.origin).replace(
  /\/+$/,
  '',
);
