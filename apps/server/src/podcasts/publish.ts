import type { PodcastDraft } from '@english-podcast/core/wire/podcasts';
import type { Context } from '../context';
import { invalidField } from '../http/errors';
import { patternPhrases } from '../patterns/library';
import { importRecording } from '../publishing/recordings';
import type { Submission } from '../publishing/submission';
import { mp3DurationMs } from '../speech/mp3';
import { studioOf } from '../speech/studio';
import { replaceEpisode } from './library';
import { recordPasses, type Language, type PassRecording } from './recording';
import type { EpisodeRow } from './tables';

const MAX_RECORDING_SECONDS = 600;

export const AUDIO_FIELDS: Record<Language, string> = { en: 'audioEn', zh: 'audioZh' };

export async function publishEpisode(
  context: Context,
  submission: Submission<PodcastDraft>,
): Promise<EpisodeRow> {
  const { date, title, titleZh, patterns, lines } = submission.content;
  const known = await patternPhrases(context);
  const unknown = patterns.findIndex((number) => !known.has(number));
  if (unknown >= 0) throw invalidField(`patterns.${unknown}`, `there is no pattern ${patterns[unknown]}`);

  const script = { title, titleZh, patterns, lines };
  const synthetic = submission.files.size === 0;
  const recordings = synthetic
    ? await recordPasses(studioOf(context), script)
    : { en: await importPass(context, submission, 'en'), zh: await importPass(context, submission, 'zh') };
  return replaceEpisode(context, { date, script, recordings, synthetic });
}

async function importPass(
  context: Context,
  { content, files }: Submission<PodcastDraft>,
  language: Language,
): Promise<PassRecording> {
  const field = AUDIO_FIELDS[language];
  const upload = files.get(field);
  if (!upload) throw invalidField(field, 'is missing: record both languages or neither');
  const times = content.times?.[language];
  if (times?.length !== content.lines.length) {
    throw invalidField(
      `times.${language}`,
      `needs a start and an end for each of the ${content.lines.length} lines`,
    );
  }

  const audio = await importRecording(context, field, upload, MAX_RECORDING_SECONDS);
  const durationMs = mp3DurationMs(audio.length);
  times.forEach(([startMs, endMs], index) => {
    const path = `times.${language}.${index}`;
    if (startMs >= endMs) throw invalidField(path, 'must end after it starts');
    if (startMs < (times[index - 1]?.[1] ?? 0)) throw invalidField(path, 'starts before the line above ends');
    if (endMs > durationMs)
      throw invalidField(path, `ends after the recording, which lasts ${durationMs} ms`);
  });
  return { audio, times };
}
