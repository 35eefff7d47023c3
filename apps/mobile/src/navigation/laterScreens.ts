import { FlashList } from '@shopify/flash-list';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useEvent } from 'react-native-reanimated';
import { StreakFlame } from '../components/home/StreakFlame';
import { BookScreen } from '../screens/BookScreen';
import { CountriesScreen } from '../screens/CountriesScreen';
import { DialogueScreen } from '../screens/DialogueScreen';
import { DiscoverScreen } from '../screens/DiscoverScreen';
import { GameScreen } from '../screens/GameScreen';
import { GameResultScreen } from '../screens/GameResultScreen';
import { LessonScreen } from '../screens/LessonScreen';
import { MemoryScreen } from '../screens/MemoryScreen';
import { MyVideosScreen } from '../screens/MyVideosScreen';
import { PatternScreen } from '../screens/PatternScreen';
import { PatternsScreen } from '../screens/PatternsScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { PlayerScreen } from '../screens/PlayerScreen';
import { PodcastScreen } from '../screens/PodcastScreen';
import { PracticeScreen } from '../screens/PracticeScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { ReviewScreen } from '../screens/ReviewScreen';
import { ScenesScreen } from '../screens/ScenesScreen';
import { VideoSearchScreen } from '../screens/VideoSearchScreen';
import { WordListsScreen } from '../screens/WordListsScreen';

/** Functions, so that a screen's modules run only when it is first opened. */
export const laterScreens = {
  Discover: () => DiscoverScreen,
  Practice: () => PracticeScreen,
  Profile: () => ProfileScreen,
  VideoSearch: () => VideoSearchScreen,
  MyVideos: () => MyVideosScreen,
  Player: () => PlayerScreen,
  Book: () => BookScreen,
  WordLists: () => WordListsScreen,
  Memory: () => MemoryScreen,
  Review: () => ReviewScreen,
  Podcast: () => PodcastScreen,
  Countries: () => CountriesScreen,
  Scenes: () => ScenesScreen,
  Lesson: () => LessonScreen,
  Dialogue: () => DialogueScreen,
  Patterns: () => PatternsScreen,
  Pattern: () => PatternScreen,
  Game: () => GameScreen,
  GameResult: () => GameResultScreen,
  Paywall: () => PaywallScreen,
  // Not a screen, but it needs Reanimated, which is too large for the first download.
  StreakFlame: () => StreakFlame,
};

/** Runs the libraries that the lists need, which would otherwise hold up the first of them to be opened. */
export function warmUp(): unknown[] {
  return [FlashList, GestureDetector, Gesture.Pan(), useEvent];
}
