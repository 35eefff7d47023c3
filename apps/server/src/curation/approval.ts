import { mkdir, rename } from 'node:fs/promises';
import { parse } from 'node:path';
import type { z } from 'zod';
import type { Context } from '../context';
import { ApiError, invalidField } from '../http/errors';
import { importSubtitles } from '../subtitles/import';
import { candidateId, moveCandidate } from './candidates';
import { Ffmpeg } from './ffmpeg';
import { ingestJob } from './ingestJob';
import { channelOf, videoKey } from './platform/info';
import { Platform } from './platform/ytDlp';
import { type additionSchema, candidateStatusSchema, type EditorChoices } from './schemas';
import { uploadKey, uploadsKey } from './storage';
import { uploadedSubtitles, type Uploads } from './submission';
import { type Candidate, candidates, type UploadField } from './tables';

/** An editor may overrule any verdict, unless the video is already in or on its way. */
export const OPEN_TO_EDITOR = candidateStatusSchema.exclude(['approved', 'published']).options;

/** Adds a video by its address or from an uploaded file, and queues its ingest. */
export async function addVideo(
  context: Context,
  { url, ...choices }: z.infer<typeof additionSchema>,
  uploads: Uploads,
) {
  if (url && uploads.video) throw invalidField('url', 'give an address or a video file, not both');
  const found = url ? await fromPlatform(context, url) : fromFile(uploads);
  await checkUploads(context, uploads);
  const [candidate] = await context.db
    .insert(candidates)
    .values({
      ...found,
      id: candidateId(found.videoKey),
      categoryId: choices.categoryId,
      status: 'waiting',
      reason: 'Added by an editor',
      judgedAt: context.now(),
    })
    .onConflictDoUpdate({ target: candidates.id, set: { url: found.url } })
    .returning();
  return startIngest(context, candidate as Candidate, choices, uploads);
}

export async function approve(
  context: Context,
  candidate: Candidate,
  choices: EditorChoices,
  uploads: Uploads,
) {
  if (uploads.video) throw invalidField('video', 'an approved video is fetched from its address');
  if (!candidate.url)
    throw new ApiError(409, 'no_file', 'The file is no longer on the server: add it again.');
  await checkUploads(context, uploads);
  return startIngest(context, candidate, choices, uploads);
}

async function fromPlatform({ settings }: Context, url: string) {
  const { info } = await new Platform(settings).describe(url);
  return {
    url,
    videoKey: videoKey(info, url),
    title: info.title ?? url,
    channel: channelOf(info),
    licence: info.license,
  };
}

function fromFile({ video, subtitles }: Uploads) {
  if (!video) throw invalidField('url', 'give an address, or send a video file');
  if (!subtitles) throw invalidField('subtitles', 'a video file needs its subtitles');
  return { url: null, videoKey: `file:${video.sha256}`, title: parse(video.name).name.slice(0, 300) };
}

/** A bad file is refused while the editor is still there to fix it. */
async function checkUploads({ settings }: Context, uploads: Uploads): Promise<void> {
  if (uploads.thumbnail && !(await new Ffmpeg(settings).isPicture(uploads.thumbnail.path))) {
    throw invalidField('thumbnail', 'must be a JPEG, PNG or WebP picture');
  }
  const english = await uploadedSubtitles(uploads.subtitles);
  if (!english) return;
  await importSubtitles({
    english,
    chinese: await uploadedSubtitles(uploads.zh),
    timing: await uploadedSubtitles(uploads.timing),
  });
}

async function startIngest(context: Context, candidate: Candidate, choices: EditorChoices, uploads: Uploads) {
  const { id } = candidate;
  const alreadyIn = new ApiError(409, 'already_added', `This video has already been added, as ${id}.`);
  if (!OPEN_TO_EDITOR.some((status) => status === candidate.status)) throw alreadyIn;

  const names: Candidate['uploads'] = {};
  await mkdir(context.media.path(uploadsKey(id)), { recursive: true });
  for (const [field, { name, path }] of Object.entries(uploads)) {
    await rename(path, context.media.path(uploadKey(id, field as UploadField)));
    names[field as UploadField] = name;
  }
  const approved = await moveCandidate(context.db, id, OPEN_TO_EDITOR, {
    status: 'approved',
    reason: 'Chosen by an editor',
    categoryId: choices.categoryId ?? candidate.categoryId,
    choices: { ...candidate.choices, publishAt: undefined, ...choices },
    uploads: names,
    progress: null,
    pickedAt: candidate.pickedAt ?? context.now(),
  });
  if (!approved) throw alreadyIn;
  await context.jobs.send(ingestJob.name, { id });
  return approved;
}
