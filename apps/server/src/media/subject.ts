import { z } from 'zod';
import { ApiError } from '../http/errors';
import type { Subject } from '../subject';
import { isMediaKey } from './store';

export const media: Subject = {
  routes(app, context) {
    app.get(
      '/media/*',
      {
        config: { access: 'public' },
        compress: false,
        schema: {
          summary: 'A media file, with Range. Outside public/ it needs the signature that the API gave.',
          params: z.object({ '*': z.string() }),
          querystring: z.object({ expires: z.coerce.number().optional(), signature: z.string().optional() }),
        },
      },
      (request, reply) => {
        const key = request.params['*'];
        if (!isMediaKey(key)) throw new ApiError(404, 'not_found', 'There is no such file.');
        const { expires, signature } = request.query;
        if (!context.media.mayServe(key, expires, signature)) {
          throw new ApiError(403, 'bad_signature', 'This media address is not signed, or has expired.');
        }
        // An uploaded drawing must not run scripts when it is opened as a page.
        reply.header('content-security-policy', "sandbox; default-src 'none'; media-src 'self'");
        return reply.sendFile(key, context.media.folder, { maxAge: expires ? '12h' : '1y', immutable: true });
      },
    );
  },
};
