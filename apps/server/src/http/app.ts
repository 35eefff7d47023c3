import { errorSchema, healthSchema } from '@english-podcast/core/wire/common';
import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import staticFiles from '@fastify/static';
import swagger from '@fastify/swagger';
import { sql } from 'drizzle-orm';
import Fastify, { type FastifyBaseLogger, type FastifyRequest } from 'fastify';
import { jsonSchemaTransform, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import packageJson from '../../../../package.json';
import type { Context } from '../context';
import type { Subject } from '../subject';
import { checkAccess, refuseOutsiders } from './access';
import { ApiError, sendFailure } from './errors';
import { defaultWebFolder, serveWebApp } from './webApp';

const COMPRESS_FROM_BYTES = 32 * 1024;
/** Above every route's own limit, so that it is the route that names what is too long. */
const MAX_PARAM_LENGTH = 2000;

function createFastify({ log, settings }: Context) {
  return Fastify({
    loggerInstance: log as FastifyBaseLogger,
    trustProxy: (_address, hop) => hop < settings.PROXY_HOPS,
    forceCloseConnections: true,
    frameworkErrors: sendFailure,
    routerOptions: { maxParamLength: MAX_PARAM_LENGTH },
  }).withTypeProvider<ZodTypeProvider>();
}
export type App = ReturnType<typeof createFastify>;

/** A parameter sent as `name=` counts as not sent. */
async function dropEmptyParameters(request: FastifyRequest): Promise<void> {
  request.query = Object.fromEntries(Object.entries(request.query ?? {}).filter(([, value]) => value !== ''));
}

function documentRoutes(app: App) {
  app.addHook('onRoute', (route) => {
    const access = route.config?.access;
    if (!access) throw new Error(`${route.url} does not say who may call it.`);
    const response = { ...(route.schema?.response as object), '4xx': errorSchema };
    route.schema = {
      ...route.schema,
      response,
      tags: [access],
      security: access === 'public' ? [] : [{ bearer: [] }],
    };
  });
  return app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'English Podcast Learning', version: packageJson.version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
}

export async function createApp(context: Context, subjects: Subject[], editorToken: string): Promise<App> {
  const { settings } = context;
  const app = createFastify(context);
  app.setValidatorCompiler(validatorCompiler);
  // Parsing drops every field that the response's schema does not name.
  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (data) =>
        JSON.stringify(schema.parse(data)),
  );
  app.setErrorHandler(sendFailure);
  app.setNotFoundHandler(() => {
    throw new ApiError(404, 'not_found', 'There is no such address.');
  });
  app.decorateRequest('learner');
  if (!settings.SMTP_URL && !settings.OPEN_LOCAL_MODE) app.addHook('onRequest', refuseOutsiders);
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('x-content-type-options', 'nosniff').header('x-server-time', context.now().getTime());
  });
  app.addHook('onRequest', checkAccess(context, editorToken));
  app.addHook('preValidation', dropEmptyParameters);

  await documentRoutes(app);
  await app.register(compress, {
    threshold: COMPRESS_FROM_BYTES,
    encodings: ['gzip'],
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });
  await app.register(multipart);
  await app.register(staticFiles, { serve: false, preCompressed: true });

  const open = { access: 'public' } as const;
  app.get('/openapi.json', { config: open, schema: { summary: 'This description' } }, async () =>
    app.swagger(),
  );
  app.get(
    '/health',
    {
      config: open,
      schema: { summary: 'Whether the server and its database answer', response: { 200: healthSchema } },
    },
    async () => {
      await context.db.execute(sql`select 1`);
      return { status: 'ok' as const, localMode: !settings.SMTP_URL };
    },
  );
  serveWebApp(app, settings.WEB_DIR ?? defaultWebFolder);
  for (const subject of subjects) subject.routes?.(app, context);
  return app;
}
