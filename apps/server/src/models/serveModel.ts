export interface ModelSource {
  /** Holds a folder for each model, named as on the hub. Missing files are downloaded into it. */
  modelsDir: string;
  hubUrl: string;
}

export type ModelReply<Answer> = { answer: Answer } | { failure: string; isLoaded: boolean };

/** The child's side of a `ModelProcess`. The model is loaded for the first request. */
export function serveModel<Model, Request, Answer>(
  load: (source: ModelSource, request: Request) => Promise<Model>,
  use: (model: Model, request: Request) => Promise<Answer>,
): void {
  const [modelsDir = '', hubUrl = ''] = process.argv.slice(2);
  let model: Model | undefined;

  async function reply(request: Request): Promise<ModelReply<Answer>> {
    try {
      model ??= await load({ modelsDir, hubUrl }, request);
      return { answer: await use(model, request) };
    } catch (error) {
      const [failure = ''] = (error instanceof Error ? error.message : String(error)).split('\n');
      return { failure, isLoaded: model !== undefined };
    }
  }

  process.on('message', (request: Request) => void reply(request).then((sent) => process.send?.(sent)));
  process.on('disconnect', () => process.exit());
}
