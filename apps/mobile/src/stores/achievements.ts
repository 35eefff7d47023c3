import { type BadgeCode, badgesOf } from '@english-podcast/core/activity/badges';
import { localDate } from '@english-podcast/core/calendar';
import { putRecord, useActivity } from './activity';

/** Marks today active, for a finished game, review, lesson or minute of play. Returns the badges that earns. */
export function completeActivity(): BadgeCode[] {
  putRecord('active', localDate(Date.now()), true);
  return awardBadges(0);
}

export function awardBadges(savedWords: number): BadgeCode[] {
  const earned = badgesOf(useActivity.getState().records, savedWords, localDate(Date.now()))
    .filter(({ earnedAt, progress, goal }) => !earnedAt && progress >= goal)
    .map(({ code }) => code);
  for (const code of earned) putRecord('badge', code, new Date().toISOString());
  return earned;
}
