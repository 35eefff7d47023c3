import { spawn } from 'node:child_process';
import { basename } from 'node:path';
import { createInterface } from 'node:readline';
import { SupplyError } from './errors';

interface ToolOptions {
  silenceSeconds: number;
  signal?: AbortSignal;
  input?: Uint8Array;
  /** Takes the output line by line, instead of its being returned. */
  onLine?(line: string): void;
}

/** The program ran, and gave up. Its message is the program's last complaint. */
export class ToolFailure extends SupplyError {}

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;
const KEPT_COMPLAINT_LENGTH = 8000;
const DISK_FULL = /No space left on device|Disk quota exceeded/i;

/** Runs yt-dlp, ffmpeg or ffprobe with no shell. When it hangs, it is killed with all that it started. */
export function runTool(program: string, args: string[], options: ToolOptions): Promise<Buffer> {
  const { silenceSeconds, signal, input, onLine } = options;
  const name = basename(program);
  return new Promise((resolve, reject) => {
    signal?.throwIfAborted();
    const hasGroups = process.platform !== 'win32';
    const child = spawn(program, args, { detached: hasGroups });
    // A program that stops reading has failed, and its exit says why.
    child.stdin.on('error', () => undefined).end(input);
    const output: Buffer[] = [];
    let outputBytes = 0;
    let complaints = '';
    let stopReason: unknown;

    function kill(reason: unknown): void {
      stopReason ??= reason;
      try {
        if (child.pid) process.kill(hasGroups ? -child.pid : child.pid, 'SIGKILL');
      } catch {
        // It ended by itself in the meantime.
      }
    }
    const hung = new SupplyError(`${name} was stopped after ${silenceSeconds} s without progress`);
    const watchdog = setTimeout(() => kill(hung), silenceSeconds * 1000);
    const abort = () => kill(signal?.reason);
    signal?.addEventListener('abort', abort);

    child.stdout.on('data', (chunk: Buffer) => {
      watchdog.refresh();
      if (onLine) return;
      output.push(chunk);
      outputBytes += chunk.length;
      if (outputBytes > MAX_OUTPUT_BYTES) kill(new SupplyError(`${name} printed far more than expected`));
    });
    if (onLine) createInterface(child.stdout).on('line', onLine);
    child.stderr.setEncoding('utf8').on('data', (chunk: string) => {
      complaints = (complaints + chunk).slice(-KEPT_COMPLAINT_LENGTH);
    });
    child.on('error', (error: NodeJS.ErrnoException) => {
      stopReason ??= new SupplyError(
        `${name} ${error.code === 'ENOENT' ? 'is not installed' : 'cannot be run'}`,
      );
    });
    child.on('close', (exitCode) => {
      clearTimeout(watchdog);
      signal?.removeEventListener('abort', abort);
      if (stopReason) reject(stopReason);
      else if (exitCode === 0) resolve(Buffer.concat(output));
      else if (DISK_FULL.test(complaints)) reject(new SupplyError("The server's disk is full"));
      else reject(new ToolFailure(lastComplaint(complaints) ?? `${name} failed`));
    });
  });
}

function lastComplaint(complaints: string): string | undefined {
  const lines = complaints.split('\n').filter((line) => line.trim() !== '');
  const line = lines.findLast((candidate) => candidate.startsWith('ERROR:')) ?? lines.at(-1);
  return line
    ?.replace(/^ERROR: (\[[^\]]*\] )?/, '')
    .replace(/ \(caused by .*/, '')
    .slice(0, 400);
}
