import { setTimeout as sleep } from 'node:timers/promises';
import type { List } from '@english-podcast/core/wire/common';
import type { Command } from 'commander';
import { callEditorApi } from '../../cli/editorApi';
import { print } from '../../cli/terminal';

const POLL_MS = 400;

export function printTable(rows: string[][]): void {
  const widths = rows[0]?.map((_, column) => Math.max(...rows.map((row) => row[column]?.length ?? 0))) ?? [];
  for (const row of rows)
    print(
      row
        .map((cell, column) => cell.padEnd(widths[column] ?? 0))
        .join('  ')
        .trimEnd(),
    );
}

/** The first page of a list, which is all that a day's work needs. */
export async function firstPage<Item>(
  command: Command,
  path: string,
  query: Record<string, string | undefined>,
) {
  const given = Object.entries(query).filter((pair): pair is [string, string] => pair[1] !== undefined);
  const { items, nextCursor } = await callEditorApi<List<Item>>(
    command,
    'GET',
    `${path}?${new URLSearchParams(given)}`,
  );
  if (nextCursor) print(`Showing the newest ${items.length}.`);
  return items;
}

/** Asks again and again, until `show` says that the work is over. */
export async function follow<State>(
  command: Command,
  path: string,
  show: (state: State) => 'over' | 'going',
) {
  for (;;) {
    const state = await callEditorApi<State>(command, 'GET', path);
    if (show(state) === 'over') return state;
    await sleep(POLL_MS);
  }
}
