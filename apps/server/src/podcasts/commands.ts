import type { Command } from 'commander';

export function addPodcastCommands(program: Command): void {
  void program;
}
