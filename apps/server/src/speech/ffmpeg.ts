import { runTool, ToolFailure } from '../curation/tool';
import { ApiError } from '../http/errors';

const SILENCE_SECONDS = 120;

/** Resolves to what ffmpeg wrote on its standard output. A `ToolFailure` means that it refused the input. */
export function runFfmpeg(program: string, args: string[], input?: Uint8Array): Promise<Buffer> {
  return runTool(program, ['-v', 'error', ...args], { silenceSeconds: SILENCE_SECONDS, input }).catch(
    (error: Error) => {
      if (error instanceof ToolFailure) throw error;
      throw new ApiError(503, 'ffmpeg_unavailable', `The server cannot make audio: ${error.message}.`);
    },
  );
}
