import { type ActivityRecords, recordsOfKind } from '../activity/records';

const MAX_STARTED_VIDEOS = 30;

export type Shelf = 'started' | 'later';

/** The ids of the videos in Continue watching or Watch later, latest first. */
export function idsOnShelf(records: ActivityRecords, shelf: Shelf): string[] {
  if (shelf === 'later') return recordsOfKind(records, 'later').flatMap(({ id, value }) => (value ? id : []));
  return recordsOfKind(records, 'progress')
    .filter(({ value }) => value.contentType === 'video' && value.positionMs > 0 && !value.finished)
    .slice(0, MAX_STARTED_VIDEOS)
    .map(({ id }) => id);
}
