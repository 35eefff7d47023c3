import type { Lesson } from '@english-podcast/core/wire/lessons';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useDialogue } from '../../hooks/useDialogue';
import { useLanguage } from '../../hooks/useLanguage';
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
  const showLatest = () => chat.current?.scrollToEnd();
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
          <Bubble key={index} message={message} />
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

const styles = StyleSheet.create({ chat: { gap: space.row, padding: space.md } });
