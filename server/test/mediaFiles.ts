import { readdir } from 'node:fs/promises';
import { expect, vi } from 'vitest';

export const requestFile = (server, url, headers = {}) =>
  server.app.inject({ url: new URL(url).pathname, headers });

export async function download(server, url) {
  const response = await requestFile(server, url);
  expect(response.statusCode).toBe(200);
  return response.rawPayload;
}

/** The upload once its conversion has ended, either way. */
export const settled = (account, { id }) =>
  vi.waitUntil(
    async () => {
      const upload = await account.api.getMedia({ params: { id } });
      return upload.status !== 'processing' && upload;
    },
    { timeout: 110_000, interval: 100 },
  );

/** Every file and folder in storage and in scratch. */
export async function filesOnDisk({ filesDir, scratchDir }) {
  const list = (folder) => readdir(folder, { recursive: true }).catch(() => []);
  return [...(await list(filesDir)), ...(await list(scratchDir))].sort();
}
