import { z } from 'zod';

const list = z
  .string()
  .default('')
  .transform((text) => text.split(/[\s,]+/).filter(Boolean));

const commandArguments = z
  .string()
  .default('')
  .transform((text) => [...text.matchAll(/"([^"]*)"|\S+/g)].map(([bare, quoted]) => quoted ?? bare));

export const curationSettings = {
  YT_DLP_PATH: z.string().default('yt-dlp'),
  /** Extra arguments, such as `--cookies FILE`. Double quotes keep spaces. */
  YT_DLP_ARGS: commandArguments,
  FFMPEG_PATH: z.string().default('ffmpeg'),
  FFPROBE_PATH: z.string().default('ffprobe'),
  /** yt-dlp or ffmpeg is killed after printing nothing for this long. */
  TOOL_TIMEOUT_SECONDS: z.coerce.number().positive().default(180),
  PLATFORM_PROXY: z.url({ protocol: /^(https?|socks5h?)$/ }).optional(),
  /** `host:port` pairs on a private network that sources and videos may come from. */
  ALLOWED_PRIVATE_HOSTS: list,
  MEDIA_BUDGET_GB: z.coerce.number().positive().default(20),
  PICKS_PER_CATEGORY: z.coerce.number().int().min(1).max(20).default(2),
  MIN_VIDEO_SECONDS: z.coerce.number().min(0).default(120),
  MAX_VIDEO_SECONDS: z.coerce.number().positive().default(3600),
  CHAT_URL: z.url({ protocol: /^https?$/ }).optional(),
  CHAT_MODEL: z.string().default('default'),
  CHAT_API_KEY: z.string().optional(),
  /** A model's name on the hub or in MODELS_DIR, or `off`. The chat server is used instead when there is one. */
  TRANSLATION_MODEL: z.string().default('Xenova/opus-mt-en-zh'),
};
