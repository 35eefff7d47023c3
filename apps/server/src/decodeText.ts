import chardet from 'chardet';
import iconv from 'iconv-lite';

const SAMPLE_BYTES = 16 * 1024;

/** A user's file as text, with the encoding that it was taken to have. */
export function decodeText(bytes: Buffer): { text: string; encoding: string } {
  // chardet takes seconds over megabytes, and learns nothing from a file's ASCII opening.
  // It also misjudges a few characters, so a short file is repeated to fill the sample.
  const start = Math.max(0, bytes.findIndex((byte) => byte > 0x7f) - 4);
  const encoding =
    chardet.detect(Buffer.alloc(SAMPLE_BYTES, bytes.length > 0 ? bytes.subarray(start) : ' ')) ?? 'UTF-8';
  return { text: iconv.decode(bytes, iconv.encodingExists(encoding) ? encoding : 'UTF-8'), encoding };
}
