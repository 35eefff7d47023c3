import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, tones } from '../../lib/theme';
import { playSound, pronounce, stopSound } from '../../services/sound';
import { IconButton } from './IconButton';

/** Plays the recording at `url`, or else the dictionary's, and falls silent when its screen is left. */
export function ListenButton({ url, text }: { url?: string; text: string }) {
  const { t } = useTranslation();
  useFocusEffect(useCallback(() => stopSound, []));
  return (
    <IconButton
      icon="volume-high"
      color={colors.inverse}
      label={t('word.pronounce', { word: text })}
      onPress={() => void (url ? playSound(url, text) : pronounce(text))}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { backgroundColor: tones.blue.strong } });
