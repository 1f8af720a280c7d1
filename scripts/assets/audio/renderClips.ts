import { chunk } from 'es-toolkit/array';
import { availableParallelism } from 'node:os';
import pMap, { pMapSkip } from 'p-map';
import type { ClipCache } from './clipCache';
import { renderBatch, type Clip, type ClipSource } from './rendering/renderBatch';

/** Festival takes longer to load a voice than to speak a line, so one process serves a batch. */
const BATCH_SIZE = 40;

/** Returns the clip of each source, rendering those that are not in `cache`. */
export async function renderClips(sources: ClipSource[], cache: ClipCache): Promise<Clip[]> {
  const options = { concurrency: availableParallelism() };
  const uncachedSources = await pMap(
    sources,
    async source => ((await cache.hasClip(source)) ? pMapSkip : source),
    options,
  );
  console.log(`Audio: ${sources.length} clips, ${uncachedSources.length} to render`);

  let renderedCount = 0;
  await pMap(
    chunk(uncachedSources, BATCH_SIZE),
    async batch => {
      await renderBatch(batch, cache.writeClip);
      renderedCount += batch.length;
      console.log(`Audio: rendered ${renderedCount} of ${uncachedSources.length}`);
    },
    options,
  );

  return pMap(
    sources,
    async source => ({ assetId: source.assetId, ...(await cache.readClip(source)) }),
    options,
  );
}
