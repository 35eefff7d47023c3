import type { GameKind, Question } from '@english-podcast/core/games/rounds';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { type Score, useGame } from '../../hooks/useGame';
import { feelSelection } from '../../services/haptics';
import { AnswerBar } from '../ui/AnswerBar';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Screen } from '../ui/Screen';
import { Choices } from './Choices';
import { Prompt } from './Prompt';
import { Tiles } from './Tiles';

interface Props {
  game: GameKind;
  roundId: string;
  questions: Question[];
  onFinish(score: Score): void;
}

export function Round({ game, roundId, questions, onFinish }: Props) {
  const { t } = useTranslation();
  const scroll = useRef<ScrollView>(null);
  const { question, index, isLast, picked, setPicked, isRight, check, next } = useGame(
    roundId,
    questions,
    onFinish,
  );
  if (!question) return null;

  const isChecked = isRight !== undefined;
  const isComplete = picked.length === (game === 'sentence' ? question.choices.length : 1);
  const step = t('games.step', { step: index + 1, total: questions.length });
  const Answer = game === 'sentence' ? Tiles : Choices;
  const explanation = [!isRight && t('games.answer', { answer: question.answer }), question.scene?.answerZh]
    .filter(Boolean)
    .join('\n');

  function pick(positions: number[]): void {
    feelSelection();
    setPicked(positions);
  }

  function goOn(): void {
    scroll.current?.scrollTo({ y: 0, animated: false });
    next();
  }

  const footer = (
    <AnswerBar
      isRight={isRight}
      note={explanation}
      nextLabel={isLast ? t('games.seeResult') : undefined}
      onCheck={isComplete ? check : undefined}
      onNext={goOn}
    />
  );

  return (
    <Screen title={t(`games.${game}.title`)} subtitle={step} footer={footer} scrollRef={scroll}>
      <ProgressBar label={step} share={(index + Number(isChecked)) / questions.length} />
      <Card key={index}>
        <Prompt game={game} question={question} />
        <Answer question={question} picked={picked} isChecked={isChecked} onPick={pick} />
      </Card>
    </Screen>
  );
}
