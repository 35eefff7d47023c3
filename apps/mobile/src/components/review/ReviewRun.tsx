import { type BatchMode, progressOf } from '@english-podcast/core/review/batch';
import type { BookActions } from '@english-podcast/core/vocabulary/actions';
import type { Book } from '@english-podcast/core/vocabulary/book';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
import { useBookCounts } from '../../hooks/useBook';
import { useDayWords } from '../../hooks/useDayWords';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useReply } from '../../hooks/useReply';
import { useReview } from '../../hooks/useReview';
import { mayAnimate } from '../../lib/motion';
import { stopSound } from '../../services/sound';
import { useVocabulary } from '../../stores/vocabulary';
import { AnswerBar } from '../ui/AnswerBar';
import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { Screen } from '../ui/Screen';
import { NothingDue } from './NothingDue';
import { QuestionCard } from './QuestionCard';
import { ResultActions, ReviewResult } from './ReviewResult';

interface Props {
  book: Book;
  actions: BookActions;
  firstMode: BatchMode;
}

export function ReviewRun({ book, actions, firstMode }: Props) {
  const { t } = useTranslation();
  const { batch, question, isRight, serial, last, badges, check, next, undo, start } = useReview(
    book,
    actions,
    firstMode,
  );
  const { reply, setReply, verdict } = useReply(question, serial);
  const [isQuiet, setQuiet] = useState(false);
  const toggleSound = useCallback(() => setQuiet((wasQuiet) => !wasQuiet), []);
  const { relativeDay } = useDayWords();
  const isOnline = useIsOnline();
  const due = useBookCounts()?.due ?? 0;
  const cannotSave = useVocabulary((state) => state.cannotSave);
  const scroll = useRef<ScrollView>(null);

  useEffect(() => stopSound, [serial, isQuiet]);
  useEffect(() => {
    scroll.current?.scrollTo({ y: 0, animated: false });
  }, [serial, isRight]);
  useEffect(() => {
    const showField = Keyboard.addListener('keyboardDidShow', () =>
      scroll.current?.scrollToEnd({ animated: mayAnimate() }),
    );
    return () => showField.remove();
  }, []);

  const title = t(`review.title.${batch.mode}`);
  const saveWarning = cannotSave && (
    <Banner tone="red" icon="warning-outline" message={t('common.cannotSave')} />
  );
  const undoButton = (
    <IconButton icon="arrow-undo-outline" label={t('review.undo')} disabled={!last} onPress={undo} />
  );

  if (!question && batch.firstAnswers.length === 0) {
    return (
      <Screen title={title}>
        <NothingDue onStart={start} />
      </Screen>
    );
  }
  if (!question) {
    return (
      <Screen
        title={title}
        scrollRef={scroll}
        actions={undoButton}
        footer={<ResultActions due={due} onStart={start} />}
      >
        {saveWarning}
        <ReviewResult batch={batch} badges={badges} />
      </Screen>
    );
  }

  const { done, total, share } = progressOf(batch);
  const progress = t('review.progress', { done, total });
  const after = last?.answer?.after;
  const outcome =
    isRight === undefined
      ? undefined
      : after && t('review.returns', { stage: after.stage, when: relativeDay(after.dueAt) });
  const submit = verdict === undefined ? undefined : () => check(verdict);
  return (
    <Screen
      title={title}
      subtitle={`${progress} · ${batch.mode === 'due' ? t('review.backlog', { count: due }) : t('review.movesNoStage')}`}
      scrollRef={scroll}
      actions={
        <>
          <IconButton
            icon={isQuiet ? 'volume-mute' : 'volume-medium-outline'}
            label={t(isQuiet ? 'review.soundOn' : 'review.soundOff')}
            onPress={toggleSound}
          />
          {undoButton}
        </>
      }
      footer={<AnswerBar isRight={isRight} note={outcome} onCheck={submit} onNext={next} />}
    >
      <ProgressBar label={progress} share={share} />
      {saveWarning}
      <QuestionCard
        key={serial}
        question={question}
        reply={reply}
        isRight={isRight}
        isRetry={isRight === undefined && Boolean(batch.waiting[0]?.misses)}
        hasSound={isOnline && !isQuiet}
        onReply={setReply}
        onSubmit={submit}
        onGiveUp={() => check(false)}
        onQuiet={() => setQuiet(true)}
      />
    </Screen>
  );
}
