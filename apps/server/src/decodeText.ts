import chardet from 'chardet';
import iconv from 'iconv-lite';

const SAMPLE_BYTES = 64 * 1024;

/** A user's file as text, with the encoding that it was taken to have. */
export function decodeText(bytes: Buffer): { text: string; encoding: string } {
  // chardet takes seconds over megabytes, and learns nothing from a file's ASCII opening.
  const start = Math.max(0, bytes.findIndex((byte) => byte > 0x7f) - 4);
  const encoding = chardet.detect(bytes.subarray(start, start + SAMPLE_BYTES)) ?? 'UTF-8';
  return { text: iconv.decode(bytes, iconv.encodingExists(encoding) ? encoding : 'UTF-8'), encoding };
}
