import { tokenize } from '@english-podcast/core/text/tokens';
import { server } from './server';

export const VIDEO = {
  id: 'talk',
  categoryId: 'science',
  title: 'A short talk',
  titleZh: '短讲',
  reason: '',
  reasonZh: '',
  channel: 'A channel',
  durationSec: 600,
  thumbnailUrl: '/media/public/talk.jpg',
  publishedAt: '2027-01-01T00:00:00.000Z',
  curatedAt: '2027-01-01T00:00:00.000Z',
  level: 'B1',
  wordsPerMinute: 140,
  forMe: { knownPercent: 96, dueCount: 0, dueWords: [] },
};

/** Four words of one second each, named after their line: "first3 second3 third3 fourth3". */
function lineAt(index: number) {
  const textEn = ['first', 'second', 'third', 'fourth'].map((word) => word + index).join(' ');
  const startMs = index * 4000;
  const tokens = tokenize(textEn).map(({ text, start }) => ({ text, start, lemma: text }));
  const words = tokens.map((token, second) => ({
    ...token,
    startMs: startMs + second * 1000,
    endMs: startMs + (second + 1) * 1000,
  }));
  return {
    id: `talk:${index}`,
    videoId: VIDEO.id,
    index,
    startMs,
    endMs: startMs + 4000,
    textEn,
    textZh: '一句话',
    tokens,
    words,
  };
}

export function serveVideo(lineCount = 10) {
  const track = {
    lines: Array.from({ length: lineCount }, (_, index) => lineAt(index)),
    revision: 1,
    glossary: {},
  };
  Object.assign(server.routes, {
    'GET /videos': { items: [VIDEO], nextCursor: null },
    'GET /videos/talk': VIDEO,
    'GET /videos/talk/subtitles': track,
    'GET /videos/talk/playback': { url: '/media/talk.mp4' },
  });
  return track;
}
