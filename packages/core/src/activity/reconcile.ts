import type { ActivityRecord } from '../wire/activity';
import type { ActivityRecords } from './records';

export const DIGEST_MODULUS = 2 ** 48;

/** Every edit changes a stamp, so two sides with one digest have nothing to tell each other. */
export function digestOf(records: readonly Pick<ActivityRecord, 'stamp'>[]): string {
  const sum = records.reduce((total, { stamp }) => (total + stamp) % DIGEST_MODULUS, 0);
  return `${records.length}-${sum}`;
}

/**
 * Compares the device's records with the server's whole set. A record that was just sent takes the
 * server's form, whose stamp may have been clamped. One that the server lacks, as after a restore, goes again.
 */
export function reconcile(
  local: ActivityRecords,
  sent: readonly ActivityRecord[],
  server: readonly ActivityRecord[],
) {
  const justSent = new Set(sent);
  const onServer = new Map(server.map((record) => [record.key, record]));
  const adopt = server.filter((theirs) => {
    const ours = local[theirs.key];
    return !ours || justSent.has(ours) || theirs.stamp > ours.stamp;
  });
  const resend = Object.values(local).filter(
    (ours) => !justSent.has(ours) && ours.stamp > (onServer.get(ours.key)?.stamp ?? -1),
  );
  return { adopt, resend };
}
