import type { GameKind, Question } from '@english-podcast/core/games/rounds';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { colors, radius, space, tones } from '../../lib/theme';
import { Illustration } from '../lessons/Illustration';
import { Beside } from '../ui/Beside';
import { Text } from '../ui/Text';

export function Prompt({ game, question: { prompt, scene } }: { game: GameKind; question: Question }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const role = scene?.lesson.character[language === 'zh' ? 'roleZh' : 'role'];
  return (
    <>
      {scene && (
        <Beside
          leading={
            <View aria-hidden style={styles.picture}>
              <Illustration lesson={scene.lesson} />
            </View>
          }
        >
          <Text variant="label">{language === 'zh' ? scene.lesson.titleZh : scene.lesson.title}</Text>
          <Text variant="caption" color={colors.muted}>
            {t(`lessons.countries.${scene.lesson.country}`)}
          </Text>
        </Beside>
      )}
      <View style={styles.panel}>
        <Text variant="small" color={colors.muted} centered>
          {t(`games.${game}.ask`, { role })}
        </Text>
        <Text
          testID="prompt"
          variant={game === 'matching' ? 'display' : 'title'}
          color={game === 'matching' ? tones.blue.strong : colors.text}
          centered
        >
          {prompt}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  picture: { width: 112 },
  panel: { gap: space.sm, padding: space.md, backgroundColor: tones.blue.fill, borderRadius: radius.md },
});
