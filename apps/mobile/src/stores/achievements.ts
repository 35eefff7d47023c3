import { type BadgeCode, badgesOf } from '@english-podcast/core/activity/badges';
import { localDate } from '@english-podcast/core/calendar';
import { startSyncLoop } from '../services/syncLoop';
import { putRecord, useActivity } from './activity';
import { useVocabulary } from './vocabulary';

let stopWatching: (() => void)[] = [];

/** Marks today active, for a finished game, review, lesson or minute of play. Returns the badges that earns. */
export function completeActivity(): BadgeCode[] {
  putRecord('active', localDate(Date.now()), true);
  return awardBadges();
}

function awardBadges(): BadgeCode[] {
  const savedWords = useVocabulary.getState().words.length;
  const earned = badgesOf(useActivity.getState().records, savedWords, localDate(Date.now()))
    .filter(({ earnedAt, progress, goal }) => !earnedAt && progress >= goal)
    .map(({ code }) => code);
  for (const code of earned) putRecord('badge', code, new Date().toISOString());
  return earned;
}

/**
 * Awards what a saved word or another device's sync completes. It waits for changes to settle, so that
 * `completeActivity` is first to see, and can announce, what a lesson or game earns.
 */
export function openAchievements(): void {
  const loop = startSyncLoop(async () => void awardBadges());
  stopWatching = [loop.stop, useActivity.subscribe(loop.request), useVocabulary.subscribe(loop.request)];
}

export function closeAchievements(): void {
  for (const stop of stopWatching.splice(0)) stop();
}
