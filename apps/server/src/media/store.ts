import { createHmac, randomUUID } from 'node:crypto';
import { copyFile, mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { isSameSecret } from '../secrets';

const KEY_PATTERN = /^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/;
const PUBLIC_PREFIX = 'public/';
const SIGNATURE_WINDOW_SECONDS = 12 * 3600;

export function isMediaKey(key: string): boolean {
  return KEY_PATTERN.test(key);
}

/**
 * Files by key, such as `videos/abc/1.mp4`. A key under `public/` is served to anyone and cached for good,
 * so changed content needs a new key. Any other is served only on a signed URL.
 */
export class MediaStore {
  constructor(
    readonly folder: string,
    private readonly signingSecret: string,
    private readonly now: () => Date,
  ) {}

  path(key: string): string {
    if (!isMediaKey(key)) throw new Error(`"${key}" is not a media key.`);
    return join(this.folder, key);
  }

  /** A signed URL lasts 12 to 24 hours, and stays the same for 12 so that devices can cache it. */
  url(key: string): string {
    if (key.startsWith(PUBLIC_PREFIX)) return `/media/${key}`;
    const window = Math.floor(this.now().getTime() / 1000 / SIGNATURE_WINDOW_SECONDS);
    const expires = (window + 2) * SIGNATURE_WINDOW_SECONDS;
    return `/media/${key}?expires=${expires}&signature=${this.sign(key, expires)}`;
  }

  mayServe(key: string, expires = 0, signature = ''): boolean {
    if (key.startsWith(PUBLIC_PREFIX)) return true;
    return expires * 1000 > this.now().getTime() && isSameSecret(signature, this.sign(key, expires));
  }

  copyIn(key: string, file: string): Promise<void> {
    return this.place(key, (aside) => copyFile(file, aside));
  }

  write(key: string, content: Uint8Array): Promise<void> {
    return this.place(key, (aside) => writeFile(aside, content));
  }

  /** Removes a file, or all files under a prefix. */
  remove(key: string): Promise<void> {
    return rm(this.path(key), { recursive: true, force: true });
  }

  private async place(key: string, fill: (aside: string) => Promise<void>): Promise<void> {
    const path = this.path(key);
    const aside = join(dirname(path), `.${randomUUID()}`);
    await mkdir(dirname(path), { recursive: true });
    try {
      await fill(aside);
      await rename(aside, path);
    } finally {
      await rm(aside, { force: true });
    }
  }

  private sign(key: string, expires: number): string {
    return createHmac('sha256', this.signingSecret).update(`${key}\n${expires}`).digest('base64url');
  }
}
