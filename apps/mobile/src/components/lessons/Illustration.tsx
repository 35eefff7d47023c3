import type { Lesson } from '@english-podcast/core/wire/lessons';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { mediaUrl } from '../../lib/serverAddress';
import { colors, radius } from '../../lib/theme';

export function Illustration({ lesson, aspectRatio = 16 / 9 }: { lesson: Lesson; aspectRatio?: number }) {
  const alt = useLanguage() === 'zh' ? lesson.titleZh : lesson.title;
  return (
    <Image
      source={mediaUrl(lesson.illustrationUrl)}
      alt={alt}
      accessibilityLabel={alt}
      style={[styles.picture, { aspectRatio }]}
    />
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', borderRadius: radius.md, backgroundColor: colors.track },
});
