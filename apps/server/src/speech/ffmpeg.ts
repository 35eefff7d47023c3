import { execa, ExecaError } from 'execa';
import { ApiError } from '../http/errors';

const TIMEOUT_MS = 120_000;

/** Resolves to what ffmpeg wrote on its standard output. */
export async function runFfmpeg(program: string, args: string[], input?: Uint8Array): Promise<Buffer> {
  try {
    const { stdout } = await execa(program, ['-v', 'error', ...args], {
      input: input ?? '',
      encoding: 'buffer',
      stripFinalNewline: false,
      timeout: TIMEOUT_MS,
    });
    return Buffer.from(stdout);
  } catch (error) {
    if (!(error instanceof ExecaError) || error.code !== 'ENOENT') throw error;
    throw new ApiError(
      503,
      'ffmpeg_missing',
      'The server needs ffmpeg to make audio, and cannot find it: set FFMPEG_PATH.',
    );
  }
}
