import type { Pattern } from '@english-podcast/core/wire/patterns';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones } from '../../lib/theme';
import { countUse } from '../../stores/caps';
import { ListenButton } from '../ui/ListenButton';
import { Text } from '../ui/Text';
import { ExampleQuote } from '../word/ExampleQuote';
import { Section } from './Section';
import { Shadowing } from './Shadowing';

const EXPLANATIONS = [
  { part: 'literal', icon: 'text-outline' },
  { part: 'situation', icon: 'people-outline' },
  { part: 'emotion', icon: 'happy-outline' },
] as const;

export function PatternDetail({ pattern }: { pattern: Pattern }) {
  const { t } = useTranslation();
  // Counted here, so that a pattern that failed to load does not use up the day's free one.
  useEffect(() => countUse('pattern', String(pattern.number)), [pattern.number]);
  return (
    <>
      <View style={styles.panel}>
        <Text role="heading" variant="heading" color={tones.blue.strong}>
          {pattern.phrase}
        </Text>
        <View style={styles.spoken}>
          <View style={styles.sentence}>
            <Text variant="reading">{pattern.spoken}</Text>
            <Text variant="small" color={colors.muted}>
              {pattern.spokenZh}
            </Text>
          </View>
          <ListenButton url={pattern.pronunciationAudioUrl} text={pattern.spoken} />
        </View>
      </View>
      <View style={styles.sections}>
        <Section icon="volume-medium-outline" title={t('patterns.parts.pronunciation')} startsOpen>
          <Text>{pattern.pronunciation}</Text>
        </Section>
        <Section icon="mic-outline" title={t('patterns.parts.shadowing')}>
          <Shadowing pattern={pattern} />
        </Section>
        {EXPLANATIONS.map(({ part, icon }) => (
          <Section key={part} icon={icon} title={t(`patterns.parts.${part}`)}>
            <Text>{pattern[part]}</Text>
          </Section>
        ))}
        <Section icon="chatbubbles-outline" title={t('patterns.parts.examples')}>
          {pattern.examples.map((example) => (
            <ExampleQuote key={example.en} example={{ ...example, form: pattern.phrase }} />
          ))}
        </Section>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm, padding: space.md, backgroundColor: tones.blue.fill, borderRadius: radius.md },
  spoken: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  sentence: { flex: 1 },
  sections: { gap: space.sm },
});
