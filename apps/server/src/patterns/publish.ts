import type { Pattern, PatternDraft } from '@english-podcast/core/wire/patterns';
import type { Context } from '../context';
import { invalidField } from '../http/errors';
import { importRecording } from '../publishing/recordings';
import type { Submission } from '../publishing/submission';
import { recordClip } from '../speech/clip';
import { studioOf } from '../speech/studio';
import { WORD_VOICES } from '../speech/voices';
import { patternPhrases, savePatterns } from './library';
import { plainWords } from './usage';

const MAX_RECORDING_SECONDS = 30;

export async function publishPattern(
  context: Context,
  { content, files }: Submission<PatternDraft>,
): Promise<Pattern> {
  for (const [number, phrase] of await patternPhrases(context)) {
    if (number !== content.number && plainWords(phrase) === plainWords(content.phrase)) {
      throw invalidField('phrase', `is already pattern ${number}`);
    }
  }
  const upload = files.get('audio');
  const audio = upload
    ? await importRecording(context, 'audio', upload, MAX_RECORDING_SECONDS)
    : await recordClip(studioOf(context), content.spoken, WORD_VOICES.us);
  const [pattern] = await savePatterns(context, [{ draft: content, audio }]);
  return pattern!;
}
