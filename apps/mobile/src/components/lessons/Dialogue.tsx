import type { Lesson } from '@english-podcast/core/wire/lessons';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDialogue } from '../../hooks/useDialogue';
import { useLanguage } from '../../hooks/useLanguage';
import { mayAnimate } from '../../lib/motion';
import { space } from '../../lib/theme';
import { BadgesEarned } from '../practice/BadgesEarned';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { CaptureNotice } from '../word/CaptureNotice';
import { Bubble } from './Bubble';
import { ReplyChoices } from './ReplyChoices';
import { ReplyField } from './ReplyField';
import { TargetWords } from './TargetWords';

export function Dialogue({ lesson, onDone }: { lesson: Lesson; onDone(): void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { messages, waiting, used, badges, reply } = useDialogue(lesson);
  const chat = useRef<ScrollView>(null);
  const [questionTop, setQuestionTop] = useState(0);
  // Where the question and its replies do not both fit, as above a keyboard, the question stays in view.
  const showLatest = useCallback(() => {
    const animated = mayAnimate();
    if (waiting) chat.current?.scrollTo({ y: questionTop - space.sm, animated });
    else chat.current?.scrollToEnd({ animated });
  }, [waiting, questionTop]);
  useEffect(showLatest, [showLatest]);
  const tally = { used: used.length, total: lesson.words.length };
  return (
    <Screen
      title={language === 'zh' ? lesson.character.roleZh : lesson.character.role}
      subtitle={t('lessons.dialogue.used', tally)}
      scrolls={false}
      footer={waiting ? <ReplyField onReply={reply} /> : <Button label={t('common.done')} onPress={onDone} />}
    >
      <TargetWords words={lesson.words} used={used} />
      <ScrollView
        ref={chat}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={showLatest}
        onLayout={showLatest}
        contentContainerStyle={styles.chat}
      >
        {messages.map((message, index) => (
          <View
            key={index}
            onLayout={({ nativeEvent }) =>
              index === messages.length - 1 && setQuestionTop(nativeEvent.layout.y)
            }
            style={styles.message}
          >
            <Bubble message={message} />
          </View>
        ))}
        {waiting ? (
          <ReplyChoices key={`choices-${messages.length}`} turn={waiting} onReply={reply} />
        ) : (
          <>
            <Banner tone="green" icon="checkmark-circle" message={t('lessons.dialogue.finished', tally)} />
            <BadgesEarned badges={badges} />
            <CaptureNotice source="lesson" />
          </>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ chat: { gap: space.row, padding: space.md }, message: { gap: space.xs } });
