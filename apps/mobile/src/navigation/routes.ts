import type { BadgeCode } from '@english-podcast/core/activity/badges';
import type { Country } from '@english-podcast/core/countries';
import type { GameKind } from '@english-podcast/core/games/rounds';
import type { LearnerLevel } from '@english-podcast/core/levels';
import type { BatchMode } from '@english-podcast/core/review/batch';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** What the learner ran into, so that the Paywall can say so. */
export type PaywallReason =
  'subtitles' | 'lookUp' | 'words' | 'episodes' | 'games' | 'patterns' | 'fifthPass';

export type TabRoutes = {
  Home: undefined;
  Discover: undefined;
  Practice: undefined;
  Profile: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  SignIn: { level?: LearnerLevel } | undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  VideoSearch: undefined;
  MyVideos: undefined;
  Player: { videoId: string; startMs?: number };
  Book: undefined;
  WordLists: undefined;
  Memory: undefined;
  Review: { mode: BatchMode } | undefined;
  Podcast: undefined;
  Countries: undefined;
  Scenes: { country: Country };
  Lesson: { lessonId: string };
  Dialogue: { lessonId: string };
  Patterns: undefined;
  Pattern: { number: number };
  Game: { game: GameKind };
  GameResult: { game: GameKind; right: number; total: number; badges: BadgeCode[] };
  Paywall: { reason?: PaywallReason } | undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
