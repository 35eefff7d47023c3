import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ErrorBody } from '@english-podcast/core/wire/common';
import { type Command, Option } from 'commander';

interface EditorAccess {
  server: string;
  token: string;
}

const ACCESS_FILE = 'editor.json';

/** Lets editor commands on the server's own machine work with no options. */
export function saveEditorAccess(dataDir: string, access: EditorAccess): Promise<void> {
  return writeFile(join(dataDir, ACCESS_FILE), JSON.stringify(access), { mode: 0o600 });
}

export function dataDirOption(): Option {
  return new Option('--data-dir <dir>', "the server's data folder").env('DATA_DIR').default('data');
}

/** A command that talks to a running server. */
export function editorCommand(parent: Command, usage: string): Command {
  return parent
    .command(usage)
    .addOption(dataDirOption())
    .addOption(new Option('--server <url>', 'a server elsewhere; needs EDITOR_TOKEN').env('EDITOR_SERVER'));
}

async function findAccess(command: Command): Promise<EditorAccess> {
  const { dataDir, server } = command.opts<{ dataDir: string; server?: string }>();
  if (server) {
    if (!/^https?:\/\//.test(server)) throw new Error('--server must start with http:// or https://');
    if (!process.env.EDITOR_TOKEN) throw new Error('Set EDITOR_TOKEN to use --server.');
    return { server, token: process.env.EDITOR_TOKEN };
  }
  const saved = await readFile(join(dataDir, ACCESS_FILE), 'utf8').catch(() => {
    throw new Error(`No server has run in ${dataDir}. Start one, or pass --data-dir or --server.`);
  });
  return JSON.parse(saved) as EditorAccess;
}

function explainSilence(server: string, cause: NodeJS.ErrnoException | undefined): string {
  if (cause?.code === 'UND_ERR_HEADERS_TIMEOUT') {
    return 'The server has not finished after five minutes. It carries on: look at the result later.';
  }
  const fault = cause?.message.includes('redirect') ? 'redirects: give its final address' : 'does not answer';
  return `The server at ${server} ${fault}.`;
}

/** Sends JSON, or files as FormData. A refusal is thrown with the server's own message. */
export async function callEditorApi<Answer>(command: Command, method: string, path: string, body?: object) {
  const { server, token } = await findAccess(command);
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(`${server.replace(/\/$/, '')}${path}`, {
    method,
    // To be able to follow a redirect, fetch would keep a whole uploaded video in memory.
    redirect: 'error',
    window: null,
    headers: { authorization: `Bearer ${token}`, ...(isJson && { 'content-type': 'application/json' }) },
    body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
  }).catch(({ cause }: { cause?: NodeJS.ErrnoException }) => {
    throw new Error(explainSilence(server, cause));
  });
  const answer: unknown = await response.json().catch(() => undefined);
  if (!response.ok) {
    throw new Error(
      (answer as ErrorBody | undefined)?.error?.message ?? `The server answered ${response.status}.`,
    );
  }
  return answer as Answer;
}
