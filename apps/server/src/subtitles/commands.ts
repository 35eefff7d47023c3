import type { Command } from 'commander';

export function addSubtitleCommands(program: Command): void {
  void program;
}
