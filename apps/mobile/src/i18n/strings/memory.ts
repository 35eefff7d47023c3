import { bilingual } from '../bilingual';

export const memory = bilingual(
  {
    title: 'Memory',
    tiles: { words: 'Words', mastered: 'Mastered', recall: 'Recall' },
    week: {
      title: 'This week',
      answers_one: '{{count}} answer',
      answers_other: '{{count}} answers',
    },
    curve: {
      title: 'Forgetting curve',
      illustration: 'Illustration',
      ofBook:
        'Each disc is a group of your words, placed by how long they have waited. The curve is drawn, not measured.',
      ofWord:
        'Each review lifts the memory, and a right answer slows its fall. The curve is drawn, not measured.',
      fresh: 'Just learnt',
      due: 'Due',
      late: 'Overdue',
      now: 'Now',
      nextReview: 'Review {{date}}',
    },
    stages: {
      title: 'Words by stage',
      hint: 'A right answer moves a word up a stage, where it waits longer.',
      name: 'Stage {{stage}}',
      interval_one: '{{count}} day',
      interval_other: '{{count}} days',
    },
    forecast: {
      title: 'The next 30 days',
      summary: 'Today {{today}} · tomorrow {{tomorrow}} · busiest day {{most}}',
      scheduled: 'Scheduled',
      repeats: 'Repeats, if you answer right',
      today: 'Today',
    },
    recall: {
      title: 'Measured recall',
      hint: 'From your first answers to due words. Retries, practice and games are left out.',
      none: 'After your first review, this shows how much you remember at each stage.',
      figure: '{{percent}}% of {{asked}}',
    },
  },
  {
    title: '记忆统计',
    tiles: { words: '生词', mastered: '已掌握', recall: '正确率' },
    week: { title: '本周复习', answers_one: '{{count}} 题', answers_other: '{{count}} 题' },
    curve: {
      title: '遗忘曲线',
      illustration: '示意图',
      ofBook: '每个圆点是你的一组单词，位置表示距上次复习过了多久。曲线仅为示意，并非实测。',
      ofWord: '每次复习都会唤醒记忆，答对后忘得更慢。曲线仅为示意，并非实测。',
      fresh: '刚学过',
      due: '到期',
      late: '已逾期',
      now: '现在',
      nextReview: '{{date}}复习',
    },
    stages: {
      title: '各阶段单词数',
      hint: '答对一次升一个阶段，复习间隔随之变长。',
      name: '阶段 {{stage}}',
      interval_one: '隔 {{count}} 天',
      interval_other: '隔 {{count}} 天',
    },
    forecast: {
      title: '未来 30 天',
      summary: '今天 {{today}} 个 · 明天 {{tomorrow}} 个 · 单日最多 {{most}} 个',
      scheduled: '已排定',
      repeats: '答对后的再次复习',
      today: '今天',
    },
    recall: {
      title: '实测正确率',
      hint: '只统计到期单词的首次作答，不含重答、提前练习和游戏。',
      none: '完成第一次复习后，这里会显示你在各阶段记住了多少。',
      figure: '{{percent}}%（{{asked}} 次）',
    },
  },
);
