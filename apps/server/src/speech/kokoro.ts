import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import type { ModelSource } from '../models/serveModel';
import { readModelFile } from './modelFiles';

const DURATIONS = '/encoder/Gather_output_0';
const SAMPLES_PER_FRAME = 600;
const STYLE_SIZE = 256;
const MAX_PHONEMES = 509;
const PADDING_ID = 0;
const SPACE = ' ';

/** Leaves cores free for the server's own work. */
const THREADS = 2;

export interface Rendering {
  samples: Float32Array;
  /** The sample at which each phoneme starts, then the one at which the last ends. */
  boundaries: number[];
}

export type SpeechModel = (phonemes: string, voice: string, speed: number) => Promise<Rendering>;

/** The model is run directly, because kokoro-js gives neither phoneme durations nor Mandarin. */
export async function loadKokoro(source: ModelSource): Promise<SpeechModel> {
  const { InferenceSession, Tensor } = await import('onnxruntime-node');
  const tokenizer = await readModelFile(source, 'tokenizer.json');
  const { vocab } = (JSON.parse(tokenizer.toString()) as { model: { vocab: Record<string, number> } }).model;
  const graph = withOutput(await readModelFile(source, 'onnx/model.onnx'), DURATIONS);
  const session = await InferenceSession.create(graph, {
    intraOpNumThreads: THREADS,
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });

  return async (phonemes, voice, speed) => {
    if (phonemes.length > MAX_PHONEMES) throw new Error('The line is too long to speak at once: split it');
    const ids = [PADDING_ID, ...[...phonemes].map((phoneme) => vocab[phoneme] ?? vocab[SPACE]!), PADDING_ID];
    const output = await session.run({
      input_ids: new Tensor('int64', BigInt64Array.from(ids, BigInt), [1, ids.length]),
      style: new Tensor('float32', await readStyle(voice, phonemes.length), [1, STYLE_SIZE]),
      speed: new Tensor('float32', [speed], [1]),
    });
    let position = 0;
    const ends = Array.from(output[DURATIONS]!.data as BigInt64Array, (frames) => {
      position += Number(frames) * SAMPLES_PER_FRAME;
      return position;
    });
    return { samples: output.waveform!.data as Float32Array, boundaries: ends.slice(0, -1) };
  };
}

/** A voice file holds one style vector for each length of input. */
async function readStyle(voice: string, phonemeCount: number): Promise<Float32Array> {
  const kokoroEntry = createRequire(import.meta.url).resolve('kokoro-js');
  const file = await readFile(join(dirname(kokoroEntry), '../voices', `${voice}.bin`));
  const styles = new Float32Array(file.buffer, file.byteOffset, file.length / Float32Array.BYTES_PER_ELEMENT);
  return styles.slice(phonemeCount * STYLE_SIZE, (phonemeCount + 1) * STYLE_SIZE);
}

/** Protobuf merges concatenated messages, so appending `graph { output { name } }` exposes an inner tensor. */
function withOutput(model: Buffer, tensorName: string): Buffer {
  const [GRAPH, OUTPUT, NAME] = [7, 12, 1];
  const field = (number: number, body: Buffer) =>
    Buffer.concat([Buffer.from([(number << 3) | 2, body.length]), body]);
  return Buffer.concat([model, field(GRAPH, field(OUTPUT, field(NAME, Buffer.from(tensorName))))]);
}
