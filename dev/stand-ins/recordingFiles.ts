import type { RecordingFiles } from '../../src/services/audio';

/* Recordings are entries of the browser's cache storage, which a reload keeps. */
const CACHE_NAME = 'tuki-cards-recordings';

export async function writeRecordingFile(fileName: string, blob: Blob): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(`/${fileName}`, new Response(blob));
}

export async function readRecordingFile(fileName: string): Promise<Blob> {
  const response = await caches.match(`/${fileName}`, { cacheName: CACHE_NAME });
  if (response === undefined) {
    throw new Error(`No recording has fileName "${fileName}"`);
  }
  return response.blob();
}

/** `fixtureFileNames` are listed, but hold no audio. */
export function createRecordingFiles(fixtureFileNames: string[]): RecordingFiles {
  return {
    async listFileNames() {
      const requests = await (await caches.open(CACHE_NAME)).keys();
      return [
        ...fixtureFileNames,
        ...requests.map(request => new URL(request.url).pathname.slice(1)),
      ];
    },
    async deleteFile(fileName) {
      await (await caches.open(CACHE_NAME)).delete(`/${fileName}`);
    },
  };
}
