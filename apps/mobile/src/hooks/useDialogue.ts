import type { BadgeCode } from '@english-podcast/core/activity/badges';
import { judgeReply, playDialogue, type ReplyVerdict } from '@english-podcast/core/lessons/dialogue';
import { keyWordOf } from '@english-podcast/core/lessons/keyWords';
import { wordsUsed } from '@english-podcast/core/lessons/usage';
import type { Lesson } from '@english-podcast/core/wire/lessons';
import { useState } from 'react';
import { feelVerdict } from '../services/haptics';
import { completeActivity } from '../stores/achievements';
import { putRecord } from '../stores/activity';
import { captureWords } from '../stores/capture';

function finishLesson({ id, country, words }: Lesson): BadgeCode[] {
  putRecord('lesson', id, country);
  void captureWords(
    words.map((word) => keyWordOf(id, word)),
    'lesson',
  );
  return completeActivity();
}

export function useDialogue(lesson: Lesson) {
  const [replies, setReplies] = useState<string[]>([]);
  const [badges, setBadges] = useState<BadgeCode[]>([]);
  const { messages, waiting } = playDialogue(lesson.dialogueScript, replies);

  function reply(text: string): ReplyVerdict | undefined {
    if (!waiting) return undefined;
    const verdict = judgeReply(waiting, text);
    const isAccepted = verdict === 'scripted' || verdict === 'own';
    feelVerdict(isAccepted);
    if (isAccepted) {
      const said = [...replies, text.trim()];
      setReplies(said);
      if (!playDialogue(lesson.dialogueScript, said).waiting) setBadges(finishLesson(lesson));
    }
    return verdict;
  }

  return { messages, waiting, badges, used: wordsUsed(replies, lesson.words), reply };
}
