import type { Lesson, LessonDraft } from '@english-podcast/core/wire/lessons';
import type { Context } from '../context';
import { invalidField } from '../http/errors';
import { importRecording } from '../publishing/recordings';
import type { Submission } from '../publishing/submission';
import { recordClip } from '../speech/clip';
import { studioOf, type Studio } from '../speech/studio';
import { nearestAccent, WORD_VOICES } from '../speech/voices';
import { saveLesson, type LessonMedia } from './library';

const MAX_RECORDING_SECONDS = 10;
const PICTURE_SIGNATURES = {
  png: /^\x89PNG/,
  jpg: /^\xff\xd8\xff/,
  webp: /^RIFF.{4}WEBP/s,
  svg: /<svg[\s>]/,
};

const audioFields = ({ words }: LessonDraft) => words.map((_, index) => `audio.${index}`);
export const lessonFileFields = (draft: LessonDraft) => ['illustration', ...audioFields(draft)];

export async function publishLesson(context: Context, submission: Submission<LessonDraft>): Promise<Lesson> {
  const { content, files } = submission;
  const illustration = readIllustration(files.get('illustration'));
  const synthetic = !audioFields(content).some((field) => files.has(field));
  const audio = synthetic
    ? await speakWords(studioOf(context), content)
    : await importWords(context, submission);
  return saveLesson(context, content, { illustration, audio, synthetic });
}

export async function speakWords(studio: Studio, { country, words }: LessonDraft): Promise<Buffer[]> {
  const audio = [];
  for (const { word, say } of words) {
    audio.push(await recordClip(studio, say ?? word, WORD_VOICES[nearestAccent(country)]));
  }
  return audio;
}

async function importWords(context: Context, { content, files }: Submission<LessonDraft>): Promise<Buffer[]> {
  const audio = [];
  for (const [index, field] of audioFields(content).entries()) {
    const upload = files.get(field);
    // A lesson names one accent, so it cannot mix recordings with the synthetic voice.
    if (!upload)
      throw invalidField(
        field,
        `"${content.words[index]?.word}" has no recording: record every word or none`,
      );
    audio.push(await importRecording(context, field, upload, MAX_RECORDING_SECONDS));
  }
  return audio;
}

function readIllustration(bytes: Buffer | undefined): LessonMedia['illustration'] {
  const opening = bytes?.toString('latin1', 0, 2000) ?? '';
  const [extension] =
    Object.entries(PICTURE_SIGNATURES).find(([, signature]) => signature.test(opening)) ?? [];
  if (!bytes || !extension) throw invalidField('illustration', 'needs an SVG, PNG, JPEG or WebP picture');
  return { bytes, extension };
}
