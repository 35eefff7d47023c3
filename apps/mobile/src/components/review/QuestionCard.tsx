import { isTyped, type Question, withoutSound } from '@english-podcast/core/review/question';
import type { Reply } from '@english-podcast/core/review/reply';
import { clipOf } from '@english-podcast/core/words/clip';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../lib/theme';
import { pronounce } from '../../services/sound';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { Choices, SelfJudgement } from './Choices';
import { ClipView } from './ClipView';
import { Prompt } from './Prompt';
import { Solution } from './Solution';
import { SpellingField } from './SpellingField';

interface Props {
  question: Question;
  reply: Reply | undefined;
  isRight: boolean | undefined;
  isRetry: boolean;
  hasSound: boolean;
  onReply(reply: Reply): void;
  onSubmit?(): void;
  onGiveUp(): void;
  onQuiet(): void;
}

export function QuestionCard({
  question,
  reply,
  isRight,
  isRetry,
  hasSound,
  onReply,
  onSubmit,
  onGiveUp,
  onQuiet,
}: Props) {
  const { t } = useTranslation();
  const [clipFailed, setClipFailed] = useState(false);
  const [wantsClip, setWantsClip] = useState(question.kind === 'gap' || question.kind === 'dictation');
  // A signal that comes and goes must not switch a question back and forth.
  const [wasSilenced, setSilenced] = useState(false);
  if (!hasSound && !wasSilenced) setSilenced(true);
  const isChecked = isRight !== undefined;
  const canListen = !wasSilenced && !clipFailed;
  const kind = canListen ? question.kind : withoutSound(question.kind);
  const clip = canListen && question.example ? clipOf(question.example) : undefined;
  const showsClip = wantsClip && clip !== undefined;

  const sayWord = useEffectEvent(() => {
    if (hasSound && !showsClip && isChecked !== (kind === 'listen')) void pronounce(question.entry.word);
  });
  useEffect(() => sayWord(), [isChecked]);

  return (
    <Card testID={`question-${kind}`}>
      {!isChecked && (
        <View style={styles.task}>
          <Text role="heading" variant="strong" style={styles.instruction}>
            {t(`review.ask.${kind === 'gap' && showsClip ? 'gapWithClip' : kind}`)}
          </Text>
          {isRetry && <Pill tone="amber" icon="refresh" label={t('review.again')} />}
        </View>
      )}
      {showsClip && <ClipView clip={clip} isVeiled={!isChecked} onUnavailable={() => setClipFailed(true)} />}
      {showsClip && !isChecked && (
        <Text variant="caption" color={colors.muted}>
          {t('review.veiled')}
        </Text>
      )}
      {clipFailed && (
        <Text variant="caption" color={colors.muted}>
          {t('review.clipUnavailable')}
        </Text>
      )}
      {isChecked ? (
        <Solution
          question={question}
          onPlayClip={clip && !wantsClip ? () => setWantsClip(true) : undefined}
        />
      ) : (
        <Prompt question={question} kind={kind} showsClip={showsClip} />
      )}
      {isTyped(kind) && (
        <SpellingField typed={reply?.typed} isRight={isRight} onReply={onReply} onSubmit={onSubmit} />
      )}
      {kind === 'self' && !isChecked && <SelfJudgement remembers={reply?.remembers} onReply={onReply} />}
      {question.choices.length > 0 && (
        <Choices
          choices={question.choices}
          shows={kind === 'meaning' || kind === 'listen' ? 'meaning' : 'word'}
          chosen={reply?.choice}
          isChecked={isChecked}
          onReply={onReply}
        />
      )}
      {!isChecked && (
        <View style={styles.ways}>
          <Button variant="text" compact label={t('review.dontKnow')} onPress={onGiveUp} />
          {(kind === 'listen' || showsClip) && (
            <Button variant="text" compact label={t('review.cannotListen')} onPress={onQuiet} />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  task: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  ways: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', marginVertical: -space.xs },
  instruction: { flexGrow: 1 },
});
