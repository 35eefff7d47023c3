import { once } from 'node:events';
import { copyFile, mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { packagePath } from '../../src/paths';
import { CAPTIONS, ffmpeg, makeRecording } from './recordings';

const OPEN_LICENCE = 'Creative Commons Attribution license (reuse allowed)';

type Answer = object | string | Buffer | ((response: ServerResponse) => void);

interface Upload {
  /** Fields of yt-dlp's info JSON. */
  info?: object;
  /** By language. */
  captions?: Record<string, string>;
  automatic?: string | null;
  /** A file to serve in place of the test pattern. */
  recording?: string;
}

export const status =
  (code: number, headers = {}) =>
  (response: ServerResponse) =>
    void response.writeHead(code, headers).end();
export const silence = () => {};

/** A video platform on loopback for the real yt-dlp. Like YouTube, it serves picture and sound apart. */
export async function startStandInPlatform() {
  const folder = await mkdtemp(join(tmpdir(), 'stand-in-'));
  const extractors = join(folder, 'plugins/stand-in/yt_dlp_plugins/extractor');
  await mkdir(extractors, { recursive: true });
  await copyFile(
    packagePath('apps/server/test/curation/standInExtractor.py'),
    join(extractors, 'stand_in.py'),
  );

  const answers = new Map<string, Answer>();
  const requests: string[] = [];
  const server = createServer(({ url = '' }, response) => {
    requests.push(url);
    const answer = answers.get(url) ?? status(404);
    if (typeof answer === 'function') return answer(response);
    response.end(typeof answer === 'string' || Buffer.isBuffer(answer) ? answer : JSON.stringify(answer));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  function serve(path: string, answer: Answer) {
    answers.set(path, answer);
    return `http://${host}${path}`;
  }

  async function split(recording: string) {
    const names = ['picture.mp4', 'sound.mka', 'cover.jpg'].map((name) => join(folder, name));
    const hasPicture = /\.mp4$/.test(recording);
    await ffmpeg('-i', recording, '-vn', '-c', 'copy', names[1]!);
    if (hasPicture)
      await ffmpeg('-i', recording, '-an', '-c', 'copy', names[0]!, '-frames:v', '1', names[2]!);
    const [picture, sound, cover] = await Promise.all(
      names.map((name, index) => (hasPicture || index === 1) && readFile(name)),
    );
    return { picture, sound, cover };
  }
  const testPattern = await split(await makeRecording(folder, 'pattern.mp4'));

  async function upload(
    id: string,
    { info, captions = { en: CAPTIONS.english }, automatic = CAPTIONS.automatic, recording }: Upload = {},
  ) {
    const { picture, sound, cover } = recording ? await split(recording) : testPattern;
    const track = (language: string, ext: string, text: string) => [
      { ext, url: serve(`/captions/${id}/${language}`, text) },
    ];
    return serve(`/watch/${id}`, {
      id,
      title: `Talk ${id}`,
      channel: 'Bee Channel',
      duration: 4,
      upload_date: '20270102',
      language: 'en',
      license: OPEN_LICENCE,
      thumbnail: cover ? serve(`/covers/${id}.jpg`, cover) : undefined,
      formats: [
        {
          format_id: 'sound',
          ext: 'm4a',
          vcodec: 'none',
          acodec: 'mp4a',
          url: serve(`/sound/${id}`, sound as Buffer),
        },
        picture && {
          format_id: 'picture',
          ext: 'mp4',
          vcodec: 'avc1',
          acodec: 'none',
          url: serve(`/picture/${id}`, picture),
        },
      ].filter(Boolean),
      subtitles: Object.fromEntries(
        Object.entries(captions).map(([language, text]) => [language, track(language, 'srt', text)]),
      ),
      automatic_captions: automatic ? { 'en-orig': track('en-orig', 'json3', automatic) } : {},
      ...info,
    });
  }

  /** Lists videos by id, or by an entry with more fields. */
  function channel(id: string, name: string, videos: (string | { id: string })[]) {
    const entries = videos
      .map((video) => (typeof video === 'string' ? { id: video } : video))
      .map((entry) => ({
        _type: 'url',
        ie_key: 'StandIn',
        url: `http://${host}/watch/${entry.id}`,
        ...entry,
      }));
    return serve(`/channel/${id}`, {
      _type: 'playlist',
      id,
      title: `${name} - Videos`,
      channel: name,
      entries,
    });
  }

  return {
    host,
    folder,
    requests,
    answers,
    serve,
    upload,
    channel,
    /** Settings for a server that can reach this platform and no other. */
    env: {
      YT_DLP_PATH: process.env.YT_DLP_PATH ?? 'yt-dlp',
      YT_DLP_ARGS: `--plugin-dirs "${join(folder, 'plugins')}" --use-extractors StandIn,generic --no-cache-dir`,
      ALLOWED_PRIVATE_HOSTS: host,
      MIN_VIDEO_SECONDS: '3',
      TRANSLATION_MODEL: 'off',
    },
    async stop() {
      server.close().closeAllConnections();
      await rm(folder, { recursive: true });
    },
  };
}
