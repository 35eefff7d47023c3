import type { Command } from 'commander';
import type { DroppedCue } from './draft';
import { readSubtitleFile } from './file';
import { formatClock } from './formats/clock';

interface PreviewOptions {
  zh?: string;
  timing?: string;
  json?: boolean;
}

export function addSubtitleCommands(program: Command): void {
  program
    .command('subtitles <file>')
    .description('preview the lines that a subtitle file would become; needs no server')
    .option('--zh <file>', 'a separate Chinese track')
    .option('--timing <file>', 'an automatic track to take word times from')
    .option('--json', 'print {lines, dropped}')
    .action(preview);
}

export function describeDropped({ startMs, reason, text }: DroppedCue): string {
  return `Dropped at ${formatClock(startMs)} (${reason}): ${text}`;
}

async function preview(file: string, options: PreviewOptions): Promise<void> {
  const { importSubtitles } = await import('./import');
  const { lines, dropped } = await importSubtitles({
    english: await readSubtitleFile(file),
    chinese: options.zh ? await readSubtitleFile(options.zh) : undefined,
    timing: options.timing ? await readSubtitleFile(options.timing) : undefined,
  });
  if (options.json) {
    const { buildTrack } = await import('./track');
    console.log(JSON.stringify({ lines: buildTrack('preview', lines), dropped }));
    return;
  }
  for (const { startMs, textEn, textZh } of lines) {
    console.log(`${formatClock(startMs)}  ${textEn}${textZh ? `\n${' '.repeat(14)}${textZh}` : ''}`);
  }
  for (const cue of dropped) console.log(describeDropped(cue));
  const translated = lines.filter((line) => line.textZh).length;
  const timed = lines.filter((line) => line.times).length;
  console.log(`${lines.length} lines, ${translated} with Chinese, ${timed} with word times.`);
}
