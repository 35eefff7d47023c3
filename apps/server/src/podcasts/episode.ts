import type { PodcastEpisode } from '@english-podcast/core/wire/podcasts';
import type { Context } from '../context';
import { annotate } from '../dictionary/annotate';
import { pickKeyWords } from '../level/keyWords';
import { releasedPatterns } from '../patterns/library';
import { audioKey, layOutPasses, type Tier } from './passes';
import type { Language } from './recording';
import type { EpisodeRow } from './tables';

/** The app keeps up to five: those above the learner's level that the book lacks. */
const KEY_WORD_CANDIDATES = 15;

function transcript({ script, passes }: EpisodeRow, language: Language) {
  return script.lines.map((line, index) => {
    const [startMs, endMs] = passes[language].times[index]!;
    return { speaker: line.speaker, text: line[language], startMs, endMs };
  });
}

function keyWords(row: EpisodeRow) {
  const lines = transcript(row, 'en').map(({ text, startMs, endMs }, index) => {
    const textZh = row.script.lines[index]!.zh;
    return { textEn: text, textZh, tokens: annotate(text, textZh), startMs, endMs };
  });
  return pickKeyWords(lines, { contentId: row.id, contentType: 'podcast' }, KEY_WORD_CANDIDATES);
}

export async function presentEpisode(context: Context, row: EpisodeRow, tier: Tier): Promise<PodcastEpisode> {
  const { id, date, script } = row;
  const passes = layOutPasses(tier, row.passes);
  return {
    id,
    date,
    title: script.title,
    titleZh: script.titleZh,
    audioEnUrl: context.media.url(audioKey(id, 'en')),
    audioZhUrl: context.media.url(audioKey(id, 'zh')),
    transcriptEn: script.lines.map((line) => line.en).join('\n'),
    transcriptZh: script.lines.map((line) => line.zh).join('\n'),
    lines: { en: transcript(row, 'en'), zh: transcript(row, 'zh') },
    audioUrl: context.media.url(audioKey(id, tier)),
    durationMs: passes.at(-1)!.endMs,
    passes,
    patterns: await releasedPatterns(context, script.patterns),
    keyWords: keyWords(row),
    syntheticVoices: row.synthetic,
  };
}
