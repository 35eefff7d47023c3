import type { SubtitleLine } from '@english-podcast/core/wire/subtitles';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { translationQuery } from '../../hooks/useSubtitles';
import { colors, space } from '../../lib/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  line: SubtitleLine;
  /** True when the English is hidden. */
  isAlone: boolean;
}

function Chinese({ text, byMachine, isAlone }: { text: string; byMachine?: boolean; isAlone?: boolean }) {
  const { t } = useTranslation();
  return (
    <Text variant={isAlone ? 'reading' : 'small'} color={isAlone ? colors.text : colors.muted}>
      {text}
      {byMachine && <Text variant="caption" color={colors.muted}>{`  · ${t('player.byMachine')}`}</Text>}
    </Text>
  );
}

function TranslatedOnDemand({ line, isAlone }: Props) {
  const { t } = useTranslation();
  const { data, isError } = useQuery(translationQuery(line));
  if (data) return <Chinese text={data} byMachine isAlone={isAlone} />;
  return <Chinese text={t(isError ? 'player.translationUnavailable' : 'player.translating')} />;
}

export const Translation = memo(function Translation({ line, isAlone }: Props) {
  if (!line.textZh) return <TranslatedOnDemand line={line} isAlone={isAlone} />;
  return <Chinese text={line.textZh} byMachine={line.zhByMachine} isAlone={isAlone} />;
});

export function LockedTranslation() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Paywall', { reason: 'subtitles' })} style={styles.locked}>
      <Icon name="lock-closed" size={13} />
      <Text variant="caption" color={colors.muted} style={styles.words}>
        {t('player.lockedTranslation')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  words: { flexShrink: 1 },
  locked: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginBottom: -space.row,
    paddingBottom: space.row,
  },
});
