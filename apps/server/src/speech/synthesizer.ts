import { fork, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Context } from '../context';
import { ApiError } from '../http/errors';
import type { SynthesisReply } from './synthesisProcess';
import type { Speak, SpeechRequest, Utterance } from './utterance';

const IDLE_EXIT_MS = 5 * 60_000;
const RETRY_MODEL_MS = 10 * 60_000;

export const speechUnavailable = (cause: string) =>
  new ApiError(503, 'speech_unavailable', `The server cannot speak: ${cause}.`);

/**
 * Runs the model in a child process, one line at a time: a line holds a thread for seconds, and the
 * model takes a gigabyte that is only given back when its process ends.
 */
class Synthesizer {
  private child?: ChildProcess;
  private queue: Promise<unknown> = Promise.resolve();
  private idleTimer?: NodeJS.Timeout;
  private retryModelAt = 0;

  constructor(private readonly context: Context) {}

  readonly speak: Speak = (request) => {
    const turn = this.queue.then(() => this.run(request));
    this.queue = turn.catch(() => undefined);
    return turn;
  };

  stop(): void {
    clearTimeout(this.idleTimer);
    this.child?.kill();
    this.child = undefined;
  }

  private async run(request: SpeechRequest): Promise<Utterance> {
    const { settings, now, log } = this.context;
    if (!settings.SPEECH) throw speechUnavailable('the setting SPEECH is off');
    const noModel = speechUnavailable('it has no speech model, and its log says why');
    if (now().getTime() < this.retryModelAt) throw noModel;

    clearTimeout(this.idleTimer);
    const reply = await ask((this.child ??= this.start()), request);
    this.idleTimer = setTimeout(() => this.stop(), IDLE_EXIT_MS).unref();
    if ('utterance' in reply) return reply.utterance;
    if (!reply.modelMissing) throw new ApiError(422, 'unspeakable', reply.failure);

    log.warn(`The speech model could not be loaded: ${reply.failure}`);
    this.retryModelAt = now().getTime() + RETRY_MODEL_MS;
    this.stop();
    throw noModel;
  }

  private start(): ChildProcess {
    const { MODELS_DIR, DATA_DIR, HF_ENDPOINT } = this.context.settings;
    const fromSource = import.meta.url.endsWith('.ts');
    const entry = new URL(`synthesisProcess.${fromSource ? 'ts' : 'js'}`, import.meta.url);
    const child = fork(entry, [MODELS_DIR ?? join(DATA_DIR, 'models'), HF_ENDPOINT], {
      execArgv: fromSource ? ['--import', pathToFileURL(createRequire(entry).resolve('tsx')).href] : [],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    const forget = () => {
      if (this.child === child) this.child = undefined;
    };
    return child.on('exit', forget).on('error', forget);
  }
}

function ask(child: ChildProcess, request: SpeechRequest): Promise<SynthesisReply> {
  return new Promise((resolve, reject) => {
    const fail = () => reject(speechUnavailable('its speech process stopped'));
    child.once('exit', fail).once('error', fail);
    child.once('message', (reply: SynthesisReply) => {
      child.off('exit', fail).off('error', fail);
      resolve(reply);
    });
    child.send(request);
  });
}

const synthesizers = new WeakMap<Context, Synthesizer>();

export function synthesizerOf(context: Context): Synthesizer {
  if (!synthesizers.has(context)) synthesizers.set(context, new Synthesizer(context));
  return synthesizers.get(context)!;
}
