import { eq } from 'drizzle-orm';
import type { Database } from './database';
import { serverState } from './tables';

/** The value under a key, made and stored if it is missing. Call it inside `Connection.exclusively`. */
export async function remember(
  db: Database,
  key: string,
  make: () => string | Promise<string>,
): Promise<string> {
  const [stored] = await db.select().from(serverState).where(eq(serverState.key, key));
  if (stored) return stored.value;
  const value = await make();
  await db.insert(serverState).values({ key, value });
  return value;
}
