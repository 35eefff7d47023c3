import { digestOf, reconcile } from '@english-podcast/core/activity/reconcile';
import {
  type ActivityRecords,
  MAX_ACTIVITY_CHANGES,
  recordKey,
} from '@english-podcast/core/activity/records';
import { parseStored } from '@english-podcast/core/storedJson';
import { stampAfter } from '@english-podcast/core/sync/clock';
import type {
  ActivityRecord,
  ActivitySyncReply,
  Position,
  Progress,
} from '@english-podcast/core/wire/activity';
import { api, serverNow } from '../lib/api';
import type { KeyValueStore } from '../lib/deviceStore';

interface StoredRecord extends ActivityRecord {
  isUnsynced: boolean;
}

function isWholeRecord({ key, value, stamp }: Partial<StoredRecord>): boolean {
  return typeof key === 'string' && value !== undefined && Number.isInteger(stamp);
}

/** One learner's activity records on this device, each stored with its place in the sync queue. */
export class ActivityLog {
  records: ActivityRecords = {};
  private readonly unsynced = new Set<string>();
  private readonly unsaved = new Set<string>();

  constructor(
    private readonly storage: KeyValueStore,
    private readonly onChange: () => void,
  ) {}

  async load(): Promise<void> {
    const records: Record<string, ActivityRecord> = {};
    for (const text of await this.storage.read(await this.storage.keys())) {
      const stored = parseStored<StoredRecord>(text, isWholeRecord);
      // The next sync brings a damaged record back from the server.
      if (!stored) continue;
      const { isUnsynced, ...record } = stored;
      records[record.key] = record;
      if (isUnsynced) this.unsynced.add(record.key);
    }
    this.records = records;
  }

  put(key: string, value: ActivityRecord['value']): void {
    this.unsynced.add(key);
    this.take([{ key, value, stamp: stampAfter(this.records[key]?.stamp ?? 0, serverNow()) }]);
  }

  /** After a failure, the next call writes the same records again. */
  async save(): Promise<void> {
    const keys = [...this.unsaved];
    this.unsaved.clear();
    try {
      await this.storage.write(
        keys.map((key) => [
          key,
          JSON.stringify({ ...this.records[key], isUnsynced: this.unsynced.has(key) }),
        ]),
      );
    } catch (error) {
      for (const key of keys) this.unsaved.add(key);
      throw error;
    }
  }

  /** Exchanges one batch, and says whether more is queued. */
  async sync(): Promise<boolean> {
    const sent = [...this.unsynced].slice(0, MAX_ACTIVITY_CHANGES).flatMap((key) => this.records[key] ?? []);
    const digest = digestOf(Object.values(this.records));
    const { data } = await api.post<ActivitySyncReply>('/activity/sync', { changes: sent, digest });
    const { adopt, resend } = data.records
      ? reconcile(this.records, sent, data.records)
      : { adopt: sent.filter((record) => this.records[record.key] === record), resend: [] };
    for (const { key } of resend) this.unsynced.add(key);
    this.takeFromServer(adopt);
    return this.unsynced.size > 0;
  }

  /** The cheap call for the record that changes every few seconds. */
  async sendProgress(contentId: string): Promise<void> {
    const key = recordKey('progress', contentId);
    const sent = this.records[key];
    if (!sent) return;
    const progress = {
      ...(sent.value as Position),
      contentId,
      updatedAt: new Date(sent.stamp).toISOString(),
    };
    const { data } = await api.put<Required<Progress>>('/progress', progress);
    const { contentId: _id, updatedAt, ...value } = data;
    if (this.records[key] === sent) this.takeFromServer([{ key, value, stamp: Date.parse(updatedAt) }]);
  }

  private takeFromServer(records: ActivityRecord[]): void {
    for (const { key } of records) this.unsynced.delete(key);
    if (records.length > 0) this.take(records);
  }

  private take(records: ActivityRecord[]): void {
    this.records = { ...this.records, ...Object.fromEntries(records.map((record) => [record.key, record])) };
    for (const { key } of records) this.unsaved.add(key);
    this.onChange();
  }
}
