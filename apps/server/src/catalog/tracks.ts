import type { SubtitleLine } from '@english-podcast/core/wire/subtitles';
import { and, eq, sql } from 'drizzle-orm';
import { type Database, queryRows } from '../db/database';
import { pickKeyWords } from '../level/keyWords';
import { nextVersion } from './editing';
import { packProfile } from './profile';
import { chineseSearchText, searchTextOf, titleTerms, transcriptTerms } from './search/terms';
import { videoLines, videoProfiles, type VideoRow, videos, videoTerms, videoTracks } from './tables';

/** Enough that a learner of any level finds some above it. */
const KEY_WORDS_KEPT = 40;

export interface LineTranslation {
  index: number;
  textEn: string;
  textZh: string;
}

/** Replaces a video's track and all that is derived from it. Call it inside a transaction. */
export async function writeTrack(db: Database, video: VideoRow, lines: SubtitleLine[]): Promise<void> {
  const videoId = video.id;
  for (const table of [videoLines, videoTracks, videoProfiles, videoTerms]) {
    await db.delete(table).where(eq(table.videoId, videoId));
  }
  const rows = lines.map((line) => ({
    video_id: videoId,
    index: line.index,
    start_ms: line.startMs,
    end_ms: line.endMs,
    text_en: line.textEn,
    text_zh: line.textZh || null,
    zh_by_machine: line.zhByMachine ?? false,
    search_text: searchTextOf(line),
  }));
  await db.execute(sql`
    insert into video_lines select * from json_populate_recordset(null::video_lines, ${JSON.stringify(rows)}::text::json)`);
  await db.insert(videoTracks).values({
    videoId,
    annotations: lines.map(({ tokens, words }) => ({ tokens, words })),
    keyWords: pickKeyWords(lines, { contentId: videoId, contentType: 'video' }, KEY_WORDS_KEPT),
  });
  await db.insert(videoProfiles).values({ videoId, profile: packProfile(lines) });
  await db.insert(videoTerms).values({
    videoId,
    pickedAt: video.curatedAt,
    inTitle: titleTerms(video),
    inTranscript: transcriptTerms(lines),
  });
}

type StoredLine = Pick<SubtitleLine, 'index' | 'startMs' | 'endMs' | 'textEn' | 'textZh' | 'zhByMachine'>;

export async function readTrack(db: Database, videoId: string): Promise<SubtitleLine[]> {
  // One statement, so that both halves are of the same revision.
  const [track] = await queryRows<{
    lines: StoredLine[] | null;
    annotations: typeof videoTracks.$inferSelect.annotations;
  }>(
    db,
    sql`select annotations, (
          select json_strip_nulls(json_agg(json_build_object(
            'index', index, 'startMs', start_ms, 'endMs', end_ms, 'textEn', text_en, 'textZh', text_zh,
            'zhByMachine', nullif(zh_by_machine, false)) order by index))
          from video_lines where video_id = ${videoId}
        ) as lines
        from video_tracks where video_id = ${videoId}`,
  );
  return (track?.lines ?? []).map((line) => {
    const { tokens = [], words = [] } = track?.annotations[line.index] ?? {};
    return { id: `${videoId}:${line.index}`, videoId, ...line, words, tokens };
  });
}

export async function readLine(db: Database, videoId: string, index: number) {
  const [line] = await db
    .select({ textEn: videoLines.textEn, textZh: videoLines.textZh, zhByMachine: videoLines.zhByMachine })
    .from(videoLines)
    .where(and(eq(videoLines.videoId, videoId), eq(videoLines.index, index)));
  return line;
}

/** Keeps machine-made Chinese. A line that has Chinese by now, or whose English was corrected, is left alone. */
export function storeTranslations(
  db: Database,
  videoId: string,
  translations: LineTranslation[],
): Promise<void> {
  const sent = translations.map((line) => ({ ...line, searchText: chineseSearchText(line.textZh) }));
  return db.transaction(async (transaction) => {
    await transaction.select({ id: videos.id }).from(videos).where(eq(videos.id, videoId)).for('update');
    const filled = await queryRows<{ textZh: string }>(
      transaction,
      sql`update video_lines line
          set text_zh = sent."textZh", zh_by_machine = true, search_text = line.search_text || sent."searchText"
          from json_to_recordset(${JSON.stringify(sent)}::text::json)
            as sent(index int, "textEn" text, "textZh" text, "searchText" text)
          where line.video_id = ${videoId} and line.index = sent.index
            and line.text_en = sent."textEn" and line.text_zh is null
          returning line.text_zh as "textZh"`,
    );
    if (filled.length === 0) return;
    const terms = transcriptTerms(filled.map(({ textZh }) => ({ textEn: '', textZh, tokens: [] })));
    await transaction
      .update(videoTerms)
      .set({ inTranscript: sql`array(select distinct unnest(in_transcript || ${sql.param(terms)}::int[]))` })
      .where(eq(videoTerms.videoId, videoId));
    await transaction
      .update(videos)
      .set({ zhByMachine: true, version: nextVersion })
      .where(eq(videos.id, videoId));
  });
}
