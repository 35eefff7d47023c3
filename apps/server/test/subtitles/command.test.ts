import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { subtitleLineSchema } from '@english-podcast/core/wire/subtitles';
import { afterAll, expect, test } from 'vitest';
import { runProgram } from '../support/program';
import { srt } from './files';

const folder = mkdtempSync(join(tmpdir(), 'subtitles-'));
afterAll(() => rmSync(folder, { recursive: true }));

test('the preview prints whole lines as JSON', async () => {
  writeFileSync(join(folder, 'en.srt'), srt([0, 900, 'She chose well.']));
  writeFileSync(join(folder, 'zh.srt'), srt([0, 900, '她选得好。']));
  const { stdout } = await runProgram([
    'subtitles',
    join(folder, 'en.srt'),
    '--zh',
    join(folder, 'zh.srt'),
    '--json',
  ]);
  const line = subtitleLineSchema.parse(JSON.parse(stdout).lines[0]);
  expect(line).toMatchObject({ index: 0, textZh: '她选得好。', words: [] });
  expect(line.tokens[1].lemma).toBe('choose');
});

test('a missing file fails with one line', async () => {
  const path = join(folder, 'missing.srt');
  const { exitCode, stderr } = await runProgram(['subtitles', path, '--json']);
  expect([exitCode, stderr]).toEqual([1, `Cannot read ${path}: there is no such file`]);
});
