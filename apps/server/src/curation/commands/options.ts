import { openAsBlob } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { CATEGORY_IDS } from '@english-podcast/core/catalog/categories';
import { type Command, InvalidArgumentError, Option } from 'commander';

export type Options = Record<string, string | undefined>;

export function categoryOption(): Option {
  return new Option('--category <id>', 'the topic').choices(CATEGORY_IDS);
}

/** A date or time with no offset is the editor's own. */
export function parseMoment(text: string): string {
  if (text === 'now') return new Date().toISOString();
  const [, date, time = '00:00'] = /^(\d{4}-\d\d-\d\d)(?:[T ](.+))?$/.exec(text) ?? [];
  const moment = new Date(`${date}T${time}`);
  const isRealDate =
    !Number.isNaN(moment.getTime()) && new Date(`${date}`).toISOString().startsWith(`${date}`);
  if (!isRealDate) throw new InvalidArgumentError('Write it as 2027-03-01, "2027-03-01 07:00" or now.');
  return moment.toISOString();
}

export function withTextOptions(command: Command): Command {
  return command
    .option('--title <text>', 'the English title')
    .option('--title-zh <text>', 'the Chinese title')
    .option('--reason <text>', 'one line on why it was picked')
    .option('--reason-zh <text>', 'the same in Chinese');
}

export function textFields({ category, title, titleZh, reason, reasonZh }: Options): Options {
  return { categoryId: category, title, titleZh, reason, reasonZh };
}

/** Fields and files that are undefined are left out. */
export async function formOf(fields: Options, files: Options): Promise<FormData> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) if (value !== undefined) form.set(name, value);
  for (const [name, path] of Object.entries(files)) {
    if (path === undefined) continue;
    const found = await stat(path).catch(() => undefined);
    if (!found?.isFile()) throw new Error(`Cannot read ${path}: there is no such file`);
    form.set(name, await openAsBlob(path), basename(path));
  }
  return form;
}
