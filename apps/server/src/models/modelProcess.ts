import { type ChildProcess, fork } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Context } from '../context';
import type { ModelReply, ModelSource } from './serveModel';

const IDLE_EXIT_MS = 5 * 60_000;
const RETRY_LOADING_MS = 10 * 60_000;

/** The model could not be loaded, or its process died. Any other failure is about one request. */
export class ModelUnavailable extends Error {}

/**
 * Runs a model in a child process, one request at a time: a request holds a thread for seconds, and a
 * model's memory is only given back when its process ends.
 */
export class ModelProcess<Request extends object, Answer> {
  private child?: ChildProcess;
  private queue: Promise<unknown> = Promise.resolve();
  private idleTimer?: NodeJS.Timeout;
  private retryLoadingAt = 0;

  /** `entry` is the module that calls `serveModel`, with no extension. It is an entry of the bundle too. */
  constructor(
    private readonly context: Pick<Context, 'settings' | 'now' | 'log'>,
    private readonly purpose: string,
    private readonly entry: URL,
  ) {}

  ask(request: Request): Promise<Answer> {
    const turn = this.queue.then(() => this.run(request));
    this.queue = turn.catch(() => undefined);
    return turn;
  }

  stop(): void {
    clearTimeout(this.idleTimer);
    this.child?.kill();
    this.child = undefined;
  }

  private async run(request: Request): Promise<Answer> {
    const { now, log } = this.context;
    const noModel = new ModelUnavailable(`it has no ${this.purpose} model, and its log says why`);
    if (now().getTime() < this.retryLoadingAt) throw noModel;

    clearTimeout(this.idleTimer);
    const reply = await this.exchange((this.child ??= this.start()), request);
    this.idleTimer = setTimeout(() => this.stop(), IDLE_EXIT_MS).unref();
    if ('answer' in reply) return reply.answer;
    if (reply.isLoaded) throw new Error(reply.failure);

    log.warn(`The ${this.purpose} model could not be loaded: ${reply.failure}`);
    this.retryLoadingAt = now().getTime() + RETRY_LOADING_MS;
    this.stop();
    throw noModel;
  }

  private start(): ChildProcess {
    const { MODELS_DIR, DATA_DIR, HF_ENDPOINT } = this.context.settings;
    const source: ModelSource = { modelsDir: MODELS_DIR ?? join(DATA_DIR, 'models'), hubUrl: HF_ENDPOINT };
    const fromSource = import.meta.url.endsWith('.ts');
    const entry = new URL(`${this.entry.href}.${fromSource ? 'ts' : 'js'}`);
    const child = fork(entry, [source.modelsDir, source.hubUrl], {
      execArgv: fromSource ? ['--import', pathToFileURL(createRequire(entry).resolve('tsx')).href] : [],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    const forget = () => {
      if (this.child === child) this.child = undefined;
    };
    return child.on('exit', forget).on('error', forget);
  }

  private exchange(child: ChildProcess, request: Request): Promise<ModelReply<Answer>> {
    return new Promise((resolve, reject) => {
      const fail = () => reject(new ModelUnavailable(`its ${this.purpose} process stopped`));
      child.once('exit', fail).once('error', fail);
      child.once('message', (reply: ModelReply<Answer>) => {
        child.off('exit', fail).off('error', fail);
        resolve(reply);
      });
      child.send(request);
    });
  }
}
