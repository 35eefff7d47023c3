import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { captionTracks, uploadedAt, videoInfoSchema, videoKey } from '../../src/curation/platform/info';
import { reasonToDrop } from '../../src/curation/rules';
import { readSettings } from '../../src/settings';

test("a real YouTube video's description passes the filters, with only automatic captions", () => {
  const json = readFileSync(join(process.env.TEST_DATA_DIR!, 'meta/ytdlp-info-2023.json'), 'utf8');
  const info = videoInfoSchema.parse(JSON.parse(json));
  expect(reasonToDrop(info, readSettings({}))).toBeUndefined();
  expect(captionTracks(info)).toEqual({ automatic: { language: 'en-orig', isAutomatic: true } });
  expect([videoKey(info, ''), uploadedAt(info)]).toEqual(['Youtube:JjQDik3yNhA', new Date('2022-08-05')]);
});
