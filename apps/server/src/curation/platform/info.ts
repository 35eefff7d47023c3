import { z } from 'zod';

const text = z
  .string()
  .transform((value) => value.replace(/\p{Cc}/gu, ' ').slice(0, 2000))
  .nullish()
  .catch(undefined);
const number = z.number().nullish().catch(undefined);
const tracks = z
  .record(z.string(), z.array(z.object({ ext: text })))
  .nullish()
  .catch(undefined);

/** What yt-dlp says of a video. A channel's listing promises only `url`. */
export const videoInfoSchema = z.object({
  _type: text,
  id: text,
  url: text,
  webpage_url: text,
  ie_key: text,
  extractor_key: text,
  title: text,
  channel: text,
  uploader: text,
  duration: number,
  timestamp: number,
  upload_date: text,
  language: text,
  license: text,
  live_status: text,
  media_type: text,
  availability: text,
  age_limit: number,
  subtitles: tracks,
  automatic_captions: tracks,
});
export type VideoInfo = z.infer<typeof videoInfoSchema>;

export const listingSchema = videoInfoSchema.extend({
  entries: z.array(videoInfoSchema.nullable()).default([]),
});

export interface CaptionTrack {
  language: string;
  isAutomatic: boolean;
}

export const CAPTION_FORMATS = ['json3', 'vtt', 'srt', 'ass'];

export function captionTracks(
  info: VideoInfo,
): Record<'english' | 'automatic' | 'chinese', CaptionTrack | undefined> {
  const find = (isAutomatic: boolean, ...patterns: RegExp[]) => {
    const readable = Object.entries((isAutomatic ? info.automatic_captions : info.subtitles) ?? {})
      .filter(([, formats]) => formats.some(({ ext }) => CAPTION_FORMATS.includes(ext ?? '')))
      .map(([language]) => language)
      .filter((language) => /^[\w-]+$/.test(language));
    const [language] = patterns.flatMap((pattern) => readable.filter((key) => pattern.test(key)));
    return language ? { language, isAutomatic } : undefined;
  };
  // Beside another language's recognised speech, a plain "en" is a machine translation of it.
  const hasOriginal = find(true, /-orig$/) !== undefined;
  return {
    english: find(false, /^en$/, /^en-(US|GB)$/i, /^en-/),
    automatic: hasOriginal ? find(true, /^en(-\w+)?-orig$/) : find(true, /^en$/),
    chinese: find(false, /^zh-(Hans|CN|SG)/i, /^zh$/, /^zh-/),
  };
}

export function isSpokenInEnglish(info: VideoInfo): boolean {
  if (info.language) return /^en/i.test(info.language);
  const recognised = Object.keys(info.automatic_captions ?? {}).filter((key) => key.endsWith('-orig'));
  return recognised.length === 0 || recognised.some((key) => key.startsWith('en'));
}

export function channelOf(info: VideoInfo): string | undefined {
  return info.channel ?? info.uploader ?? undefined;
}

export function uploadedAt({ timestamp, upload_date }: VideoInfo): Date | undefined {
  const date = new Date(
    timestamp ? timestamp * 1000 : (upload_date?.replace(/^(....)(..)/, '$1-$2-') ?? NaN),
  );
  return Number.isNaN(date.getTime()) ? undefined : date;
}

/** The same for a listing's entry and for any address of that video. A bare file has only its address. */
export function videoKey(info: VideoInfo, url: string): string {
  const site = info.ie_key ?? info.extractor_key;
  return info.id && site && site !== 'Generic' ? `${site}:${info.id}` : url.replace(/#.*/, '');
}
