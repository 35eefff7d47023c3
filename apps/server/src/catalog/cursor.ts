import { videoIdSchema } from '@english-podcast/core/wire/catalog';
import { z } from 'zod';
import { ApiError } from '../http/errors';

/** A video's place in a list. Lists run from the highest tier down, and from the newest pick within a tier. */
export interface Place {
  tier: number;
  pickedAt: number;
  id: string;
}

const LATEST_TIME = Date.UTC(9999, 0);
const cursorSchema = z.tuple([
  z.coerce.number().int().min(0).max(9),
  z.coerce.number().int().min(0).max(LATEST_TIME),
  videoIdSchema,
]);

export function writeCursor({ tier, pickedAt, id }: Place): string {
  return Buffer.from(`${tier} ${pickedAt} ${id}`).toString('base64url');
}

export function readCursor(cursor: string | undefined): Place | undefined {
  if (cursor === undefined) return undefined;
  const parsed = cursorSchema.safeParse(Buffer.from(cursor, 'base64url').toString().split(' '));
  if (!parsed.success) throw new ApiError(400, 'invalid_request', 'cursor: is not one that this server gave');
  const [tier, pickedAt, id] = parsed.data;
  return { tier, pickedAt, id };
}
