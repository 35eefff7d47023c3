import type { Command } from 'commander';

export function addLevelCommands(program: Command): void {
  program
    .command('analyze <files...>')
    .description('rate the level of subtitle or .txt files; needs no server')
    .option('--json', 'print {file, level, score, wordsPerMinute, tokens} on one line for each file')
    .action(analyze);
}

async function analyze(files: string[], options: { json?: boolean }): Promise<void> {
  const { analyzeFile } = await import('./analyzeFile');
  for (const file of files) {
    const analysis = await analyzeFile(file);
    const { level, score, wordsPerMinute, tokens } = analysis;
    const pace = wordsPerMinute === null ? '' : `, ${wordsPerMinute} a minute`;
    console.log(
      options.json
        ? JSON.stringify(analysis)
        : `${level}  ${score.toFixed(2)}  ${file} (${tokens.length} words${pace})`,
    );
  }
}
