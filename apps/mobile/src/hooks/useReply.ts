import type { Question } from '@english-podcast/core/review/question';
import { judge, type Reply } from '@english-podcast/core/review/reply';
import { useState } from 'react';

/** What is selected or typed for the question numbered `serial`, and whether it would be right. */
export function useReply(question: Question | undefined, serial: number) {
  const [given, setGiven] = useState<{ serial: number; reply: Reply }>();
  const reply = given?.serial === serial ? given.reply : undefined;
  return {
    reply,
    setReply: (next: Reply) => setGiven({ serial, reply: next }),
    verdict: question && reply && judge(question, reply),
  };
}
