import { existsSync, mkdirSync, openSync, readSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { crc32 } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import { packagePath } from '../paths';
import { decodeRecord, encodeRecord, type WordRecord } from './record';

// The file is a hash table: the offset of each bucket, then the buckets, each a run of "\nkey\trecord".
// Only the offsets are held in memory, so the dictionary's size costs disk alone.
const FILE = 'apps/server/generated/dictionary.bin';
const BUCKETS = 32_768;
const OFFSET_BYTES = 4;
const HEADER_BYTES = (BUCKETS + 1) * OFFSET_BYTES;

const recent = new LRUCache<string, WordRecord | false>({ max: 8000 });
let table: { descriptor: number; header: Buffer } | undefined;

function bucketOf(key: string): number {
  return crc32(key) % BUCKETS;
}

function readBytes(descriptor: number, start: number, end: number): Buffer {
  const bytes = Buffer.allocUnsafe(end - start);
  if (readSync(descriptor, bytes, 0, bytes.length, start) < bytes.length) {
    throw new Error(`The dictionary file ${packagePath(FILE)} is cut short: build it again.`);
  }
  return bytes;
}

function openTable() {
  const path = packagePath(FILE);
  if (!existsSync(path)) {
    throw new Error('The dictionary is not built: run "npx tsx apps/server/tools/dictionary/main.ts".');
  }
  const descriptor = openSync(path, 'r');
  return { descriptor, header: readBytes(descriptor, 0, HEADER_BYTES) };
}

function readRecord(key: string): WordRecord | undefined {
  table ??= openTable();
  const at = bucketOf(key) * OFFSET_BYTES;
  const { descriptor, header } = table;
  const bucket = readBytes(descriptor, header.readUInt32LE(at), header.readUInt32LE(at + OFFSET_BYTES));
  const label = `\n${key}\t`;
  const found = bucket.indexOf(label);
  if (found < 0) return undefined;
  const start = found + Buffer.byteLength(label);
  const end = bucket.indexOf('\n', start);
  return decodeRecord(key, bucket.toString('utf8', start, end < 0 ? undefined : end));
}

/** The record under a `wordKey`. */
export function findRecord(key: string): WordRecord | undefined {
  let record = recent.get(key);
  if (record === undefined) {
    record = readRecord(key) ?? false;
    recent.set(key, record);
  }
  return record || undefined;
}

/** Replaces the file in one step, so a running server never reads half of it. */
export function writeRecords(records: Iterable<WordRecord>): void {
  const texts = new Array<string>(BUCKETS).fill('');
  for (const record of records) texts[bucketOf(record.key)] += `\n${record.key}\t${encodeRecord(record)}`;

  const buckets = texts.map((text) => Buffer.from(text));
  const header = Buffer.alloc(HEADER_BYTES);
  let offset = HEADER_BYTES;
  header.writeUInt32LE(offset);
  buckets.forEach((bucket, index) => {
    offset += bucket.length;
    header.writeUInt32LE(offset, (index + 1) * OFFSET_BYTES);
  });

  const path = packagePath(FILE);
  const aside = `${path}.${process.pid}.partial`;
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(aside, Buffer.concat([header, ...buckets]));
  renameSync(aside, path);
}
