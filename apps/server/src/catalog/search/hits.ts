import type { TranscriptHit } from '@english-podcast/core/wire/catalog';
import { sql } from 'drizzle-orm';
import { type Database, queryRows } from '../../db/database';
import { annotate } from '../../dictionary/annotate';
import type { Search } from './query';
import { searchWordsOf } from './words';

type Marks = TranscriptHit['marksEn'];

interface FoundLine {
  videoId: string;
  startMs: number;
  endMs: number;
  textEn: string;
  textZh: string | null;
}

function sequenceMarks(text: string, sequences: string[][]): Marks {
  const words = searchWordsOf(text);
  return words.flatMap(({ start }, at): Marks => {
    const found = sequences.find((stems) => stems.every((stem, offset) => words[at + offset]?.stem === stem));
    const last = found && words[at + found.length - 1];
    return last ? [[start, last.end]] : [];
  });
}

function englishMarks({ textEn }: FoundLine, search: Search): Marks {
  const marks = sequenceMarks(textEn, search.sequences);
  if (marks.length > 0 || !search.lemma) return marks;
  return annotate(textEn)
    .filter(({ lemma, phrase }) => lemma === search.lemma || phrase === search.lemma)
    .map(({ start, text }) => [start, start + text.length]);
}

/** The best line of each of these videos that has one. */
export async function findHits(
  db: Database,
  search: Search,
  videoIds: string[],
  withChinese: boolean,
): Promise<Map<string, TranscriptHit>> {
  const held = sql.join(
    search.needles.map((needle) => sql`(strpos(search_text, ${needle}) > 0)::int`),
    sql` + `,
  );
  const lines = await queryRows<FoundLine>(
    db,
    sql`select line.* from unnest(${sql.param(videoIds)}::text[]) as wanted(id), lateral (
          select video_id as "videoId", start_ms as "startMs", end_ms as "endMs", text_en as "textEn", text_zh as "textZh"
          from video_lines where video_id = wanted.id and ${held} > 0
          order by ${search.isExact ? sql`index` : sql`${held} desc, index`} limit 1
        ) as line`,
  );
  return new Map(
    lines.map((line) => {
      const { videoId, startMs, endMs, textEn } = line;
      const textZh = (withChinese && line.textZh) || undefined;
      const marks = {
        marksEn: englishMarks(line, search),
        marksZh: sequenceMarks(textZh ?? '', search.sequences),
      };
      return [videoId, { startMs, endMs, textEn, textZh, ...marks }];
    }),
  );
}
