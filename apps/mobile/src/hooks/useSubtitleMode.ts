import type { Preferences } from '@english-podcast/core/wire/activity';
import { useNavigation } from '@react-navigation/native';
import { setPreference, usePreference } from '../stores/activity';
import { useIsPro } from '../stores/entitlement';

export type SubtitleMode = Preferences['subtitleMode'];

/** Chinese alone would leave a free learner nothing but locked rows. */
export function useSubtitleMode() {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const chosen = usePreference('subtitleMode');
  const isLocked = (mode: SubtitleMode) => mode === 'zh' && !isPro;
  return {
    mode: isLocked(chosen) ? 'both' : chosen,
    setMode(mode: SubtitleMode): void {
      if (isLocked(mode)) navigation.navigate('Paywall', { reason: 'subtitles' });
      else setPreference('subtitleMode', mode);
    },
  };
}
