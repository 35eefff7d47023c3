import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { analyzeFile } from '../../src/level/analyzeFile';
import { runProgram } from '../support/program';

const SUBRIP = '1\n00:00:01,000 --> 00:00:03,000\nShe chose 3 books.\n她选了三本书。\n';
const folder = mkdtempSync(join(tmpdir(), 'analyze-'));
afterAll(() => rmSync(folder, { recursive: true }));

function save(name: string, content: string | Buffer): string {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

test('analyze prints one JSON object for each file, in argument order', async () => {
  const files = [
    save('hard.txt', 'Epistemological scepticism undermines conventional jurisprudence.'),
    save('easy.srt', SUBRIP),
  ];
  const { stdout, exitCode } = await runProgram(['analyze', ...files, '--json']);
  const [hard, easy] = stdout.split('\n').map((line) => JSON.parse(line));
  expect([exitCode, hard.file, easy.file]).toEqual([0, ...files]);
  expect(hard.score).toBeGreaterThan(easy.score);
  expect(easy).toMatchObject({ level: 'A1', wordsPerMinute: 120 });
  expect(easy.tokens).toEqual([
    { text: 'She', lemma: 'she' },
    { text: 'chose', lemma: 'choose' },
    { text: 'books', lemma: 'book' },
  ]);
});

test('a missing file fails with one line that names it', async () => {
  const { stderr, exitCode } = await runProgram(['analyze', 'missing.txt', '--json']);
  expect([exitCode, stderr]).toEqual([1, 'Cannot read missing.txt: there is no such file']);
});

test('text reads the same however it was saved', async () => {
  const text = 'She doesn’t like the café.\nNobody does.';
  const { tokens, score } = await analyzeFile(save('plain.txt', text));
  const utf16 = Buffer.from(`\uFEFF${text.replace('\n', '\r\n')}`, 'utf16le');
  expect(await analyzeFile(save('WINDOWS.TXT', utf16))).toMatchObject({ tokens, score });
  expect(tokens.map((token) => token.text).slice(1, 5)).toEqual(['doesn’t', 'like', 'the', 'café']);
});

test('one curly apostrophe in a short UTF-8 file is not taken for another encoding', async () => {
  const { tokens } = await analyzeFile(
    save('curly.txt', 'Today’s news shows that he has lost his hope in the peace.'),
  );
  expect(tokens[0]).toEqual({ text: 'Today’s', lemma: 'today' });
});

test('subtitles saved as .txt are read as subtitles', async () => {
  expect((await analyzeFile(save('captions.txt', SUBRIP))).wordsPerMinute).toBe(120);
});

test.each([
  ['empty.txt', '', 'it holds no English words'],
  ['chinese.txt', '这是一段中文，里面没有英文单词。', 'it holds no English words'],
  ['binary.txt', Buffer.from([0x50, 0x4b, 3, 4, 0, 0, 0, 0x61, 0x62, 0x63, 0, 8]), 'it is not plain text'],
  ['huge.txt', 'word '.repeat(500_000), 'larger than the limit of 2 MB'],
  ['notes.doc', 'Just some notes.', 'it holds no subtitles'],
])('%s is refused with its cause', async (name, content, cause) => {
  await expect(analyzeFile(save(name, content))).rejects.toThrow(cause);
});
