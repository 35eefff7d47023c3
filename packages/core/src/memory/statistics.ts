import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfWeek } from 'date-fns/startOfWeek';
import type { Review, VocabEntry } from '../vocabulary/entry';
import { INTERVAL_DAYS, LAST_STAGE } from '../vocabulary/schedule';

const FORECAST_DAYS = 30;
const WEEK_DAYS = 7;

/** The local midnights that begin `count` days and the one after them. */
function midnights(first: Date, count: number): number[] {
  return Array.from({ length: count + 1 }, (_, day) => addDays(first, day).getTime());
}

/** -1 before the first day, and the number of days after the last. */
function dayOf(time: number, starts: number[]): number {
  const next = starts.findIndex((start) => start > time);
  return (next < 0 ? starts.length : next) - 1;
}

function forEachAnswer(live: readonly VocabEntry[], visit: (answer: Review) => void): void {
  for (const { reviews } of live) for (const review of reviews) if (!review.undone) visit(review);
}

export function countByStage(live: readonly VocabEntry[]): number[] {
  return INTERVAL_DAYS.map((_, stage) => live.filter((entry) => entry.stage === stage).length);
}

export interface ForecastDay {
  start: number;
  /** Words whose next review is on this day. Today holds the whole backlog. */
  scheduled: number;
  /** Further reviews that will fall on this day if every answer until then is right and on time. */
  repeats: number;
}

export function forecast(live: readonly VocabEntry[], now: number): ForecastDay[] {
  const starts = midnights(startOfDay(now), FORECAST_DAYS);
  const days = starts.slice(0, -1).map((start) => ({ start, scheduled: 0, repeats: 0 }));
  for (const entry of live) {
    let ahead = Math.max(0, dayOf(entry.dueAt, starts));
    let { stage } = entry;
    let kind: 'scheduled' | 'repeats' = 'scheduled';
    for (let day = days[ahead]; day; day = days[ahead]) {
      day[kind] += 1;
      kind = 'repeats';
      stage = Math.min(stage + 1, LAST_STAGE);
      ahead += INTERVAL_DAYS[stage] ?? FORECAST_DAYS;
    }
  }
  return days;
}

export interface Recall {
  asked: number;
  remembered: number;
}

/** First answers to due words, by the stage that they were asked at. Retries and practice would flatter it. */
export function measureRecall(live: readonly VocabEntry[]): { overall: Recall; byStage: Recall[] } {
  const overall = { asked: 0, remembered: 0 };
  const byStage = INTERVAL_DAYS.map(() => ({ ...overall }));
  forEachAnswer(live, ({ counted, correct, stage }) => {
    const ofStage = byStage[stage];
    if (!counted || !ofStage) return;
    for (const recall of [overall, ofStage]) {
      recall.asked += 1;
      recall.remembered += Number(correct);
    }
  });
  return { overall, byStage };
}

export interface WeekDay {
  start: number;
  answers: number;
  when: 'past' | 'today' | 'future';
}

/** This week from Monday, with the answers of every kind given on each day. */
export function weekOfAnswers(live: readonly VocabEntry[], now: number): WeekDay[] {
  const starts = midnights(startOfWeek(now, { weekStartsOn: 1 }), WEEK_DAYS);
  const today = dayOf(now, starts);
  const week = starts.slice(0, -1).map((start, day): WeekDay => {
    const other = day < today ? 'past' : 'future';
    return { start, answers: 0, when: day === today ? 'today' : other };
  });
  forEachAnswer(live, ({ at }) => {
    const day = week[dayOf(at, starts)];
    if (day) day.answers += 1;
  });
  return week;
}
