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

export function requireChange(change: object): void {
  const isEmpty = Object.values(change).every((value) => value === undefined);
  if (isEmpty) throw new Error('Give an option that says what to change: see --help.');
}
