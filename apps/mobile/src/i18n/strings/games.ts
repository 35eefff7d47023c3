import { bilingual } from '../bilingual';

export const games = bilingual(
  {
    matching: {
      title: 'Meaning matching',
      caption: 'Match each word to its meaning',
      ask: 'What does this mean?',
    },
    sentence: {
      title: 'Sentence building',
      caption: 'Put the words in order',
      ask: 'Say this in English',
      hint: 'Tap the words below in order. Tap one here to take it back.',
      yours: 'Your sentence',
      tiles: 'Words to use',
    },
    scene: { title: 'Scene simulation', caption: 'Choose the reply that fits', ask: '{{role}}:' },
    step: 'Question {{step}} of {{total}}',
    answer: 'Answer: {{answer}}',
    seeResult: 'See result',
    cappedHint: 'Three more open at midnight. Pro has no limit.',
    empty: {
      title: 'Nothing to play with yet',
      hint: 'Games are made from your saved words and the scene lessons.',
      action: 'Find a video',
    },
    result: {
      perfect: 'A perfect round!',
      good: 'Well done!',
      keepGoing: 'Keep going!',
      right: 'Correct answers',
      streak: 'Day streak',
      again: 'Play again',
    },
  },
  {
    matching: { title: '词义配对', caption: '给单词找到正确的意思', ask: '它是什么意思？' },
    sentence: {
      title: '连词成句',
      caption: '把单词排成正确的句子',
      ask: '用英文说出这句话',
      hint: '按顺序点下面的单词，点错了再点一下即可撤回。',
      yours: '你的句子',
      tiles: '备选单词',
    },
    scene: { title: '情景模拟', caption: '选出最合适的回答', ask: '{{role}}：' },
    step: '第 {{step}}/{{total}} 题',
    answer: '答案：{{answer}}',
    seeResult: '查看成绩',
    cappedHint: '零点后可再玩 3 局，Pro 不限局数。',
    empty: { title: '暂时没有题目', hint: '题目来自你的生词本和场景课。', action: '去找视频' },
    result: {
      perfect: '全部答对！',
      good: '做得不错！',
      keepGoing: '继续加油！',
      right: '答对题数',
      streak: '连续天数',
      again: '再来一局',
    },
  },
);
