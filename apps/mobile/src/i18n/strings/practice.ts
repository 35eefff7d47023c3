import { bilingual } from '../bilingual';

export const practice = bilingual(
  {
    games: 'Games',
    gamesLeft_one: '{{count}} free game left today',
    gamesLeft_other: '{{count}} free games left today',
    learn: 'Learn something new',
    lessons: 'Everyday words from six countries',
    patterns: 'Say it the way native speakers do',
    badgeEarned: 'New badge: {{badge}}',
  },
  {
    games: '小游戏',
    gamesLeft_one: '今天还可免费玩 {{count}} 局',
    gamesLeft_other: '今天还可免费玩 {{count}} 局',
    learn: '学点新的',
    lessons: '六个英语国家的生活用语',
    patterns: '像母语者一样表达',
    badgeEarned: '获得新徽章：{{badge}}',
  },
);
