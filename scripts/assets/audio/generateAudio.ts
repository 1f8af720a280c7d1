import { sumBy } from 'es-toolkit/math';
import { writeAudioFiles, writeAudioIndex, writeSoundCredits } from './audioOutput';
import { openClipCache } from './clipCache';
import { getCatalogSoundIds, getSoundSource, listNarrationSources } from './clipSources';
import { checkPraiseDurations } from './praise';
import { renderClips } from './renderClips';
import { readSounds } from './soundTable';
import { checkFestivalVoices, readToolVersions } from './tools';

/**
 * Regenerates assets/audio, its index and the sound credits. They are written only after every
 * clip has been rendered and checked.
 */
export async function generateAudio(): Promise<void> {
  const toolVersions = await readToolVersions();
  await checkFestivalVoices();

  const sounds = await readSounds(getCatalogSoundIds());
  const sources = [...sounds.map(getSoundSource), ...(await listNarrationSources())];
  const clips = await renderClips(sources, await openClipCache(toolVersions));
  checkPraiseDurations(clips);

  await writeAudioFiles(clips);
  await writeAudioIndex(clips);
  await writeSoundCredits(sounds);

  const studioCount = sources.filter(({ kind }) => kind === 'studio').length;
  const megabytes = sumBy(clips, ({ mp3 }) => mp3.length) / 1e6;
  console.log(
    `Audio: wrote ${clips.length} clips (${studioCount} from studio files), ${megabytes.toFixed(2)} MB`,
  );
}
