import { DEFAULT_LEARNER_LEVEL } from '../levels';
import type { ActivityRecord, Position, Preferences } from '../wire/activity';

export const MAX_ACTIVITY_CHANGES = 1000;

const DEFAULT_PREFERENCES: Preferences = {
  level: DEFAULT_LEARNER_LEVEL,
  language: 'device',
  reminderTime: '20:00',
  subtitleMode: 'both',
  saveOnTap: false,
  autoCapture: true,
};

/** What each kind of record holds. All of a learner's state outside the vocabulary book is one of these. */
export interface ActivityValues {
  /** By content id. */
  progress: Position;
  /** By video id: whether it is in Watch later. */
  later: boolean;
  /** By local date. */
  active: true;
  /** By content id: the local date on which it last started to play. */
  episode: string;
  /** By round: the local date on which it was played. */
  game: string;
  /** By pattern number: the local date on which it was last opened. */
  pattern: string;
  /** By lesson id, once finished: its country. */
  lesson: string;
  /** By badge code: when it was earned. */
  badge: string;
  /** By the preference's name. */
  setting: Preferences[keyof Preferences];
}
export type ActivityKind = keyof ActivityValues;
export type ActivityRecords = Readonly<Record<string, ActivityRecord>>;

export function recordKey(kind: ActivityKind, id: string): string {
  return `${kind}:${id}`;
}

export function valueOf<Kind extends ActivityKind>(records: ActivityRecords, kind: Kind, id: string) {
  return records[recordKey(kind, id)]?.value as ActivityValues[Kind] | undefined;
}

type OfKind<Kind extends ActivityKind> = readonly { id: string; value: ActivityValues[Kind] }[];

/** Records are replaced and never changed, and every row of a list asks for the same ones. */
const knownKinds = new WeakMap<
  ActivityRecords,
  { all: ActivityRecord[]; kinds: Map<ActivityKind, unknown> }
>();

/** The records of one kind, latest first. */
export function recordsOfKind<Kind extends ActivityKind>(records: ActivityRecords, kind: Kind): OfKind<Kind> {
  const known = knownKinds.get(records) ?? { all: Object.values(records), kinds: new Map() };
  knownKinds.set(records, known);
  if (!known.kinds.has(kind)) {
    const prefix = recordKey(kind, '');
    const latestFirst = known.all
      .filter(({ key }) => key.startsWith(prefix))
      .sort((a, b) => b.stamp - a.stamp);
    known.kinds.set(
      kind,
      latestFirst.map(({ key, value }) => ({ id: key.slice(prefix.length), value })),
    );
  }
  return known.kinds.get(kind) as OfKind<Kind>;
}

export function preferenceOf<Name extends keyof Preferences>(records: ActivityRecords, name: Name) {
  return (valueOf(records, 'setting', name) ?? DEFAULT_PREFERENCES[name]) as Preferences[Name];
}
