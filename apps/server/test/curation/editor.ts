import { openAsBlob } from 'node:fs';
import { basename } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export async function until<Value>(
  read: () => Value | Promise<Value>,
  isReady: (value: Value) => unknown = Boolean,
) {
  for (const deadline = Date.now() + 100_000; ; await sleep(100)) {
    const value = await read();
    if (isReady(value)) return value;
    if (Date.now() > deadline) throw new Error(`Gave up waiting at ${JSON.stringify(value)}`);
  }
}

/** An editor's steps over the API, each waiting until the server has finished. */
export function editorSteps(editor) {
  const read = async (path: string) => (await editor.get(path)).body;
  const settled = (id: string) =>
    until(
      () => read(`/editor/candidates/${id}`),
      ({ status }) => status !== 'approved',
    );

  async function run(path: string) {
    const { body: started } = await editor.post(path);
    const { lines } = await until(
      () => read(`/editor/runs/${started.id}`),
      ({ state }) => state !== 'running',
    );
    await until(
      () => read('/editor/candidates?status=approved'),
      ({ items }) => items.length === 0,
    );
    return lines as string[];
  }

  return {
    settled,
    scan: () => run('/editor/scans'),
    checkRemoved: () => run('/editor/removal-checks'),
    /** Reasons by title. */
    async reasons(status: string) {
      const { items } = await read(`/editor/candidates?status=${status}`);
      return Object.fromEntries(items.map(({ title, reason }) => [title, reason]));
    },
    /** Resolves to the candidate, or to the error if the request was refused. */
    async add(body: object) {
      const answer = await editor.post('/editor/videos', body);
      return answer.status === 202 ? settled(answer.body.id) : answer.body.error;
    },
  };
}

export async function uploadForm(video: string, subtitles: string, fields = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries({ categoryId: 'science', ...fields })) form.set(name, value);
  form.set('subtitles', new Blob([subtitles]), 'talk.srt');
  form.set('video', await openAsBlob(video), basename(video));
  return form;
}
