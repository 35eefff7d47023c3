id: winners-curse
category: business
title: "The Winner's Curse"
titleZh: "赢家的诅咒"
reason: "Why winning an auction can be evidence that you made a mistake."
reasonZh: "为什么拍卖中胜出，反倒可能说明你算错了。"
speed: 1.05
voices: { host: bf_emma, guest: bm_george }
scenes:
  - picture: { layout: "cover" }
    lines:
      - { voice: host, en: "You claim that winning an auction ought to make me nervous, which sounds rather perverse.", zh: "你说赢了拍卖反而该紧张，这听着可有点反常。" }
      - { voice: guest, en: "Then let's try an experiment: I fill a jar with coins and auction it off to a crowded room.", zh: "那我们做个实验：我装满一罐硬币，向一屋子人拍卖。" }
      - { voice: guest, en: "Nobody is allowed to count them, so everyone has to rely on a rough estimate.", zh: "谁都不许数，所以大家只能靠粗略的估计。" }
  - picture:
      layout: bars
      title: "Guessing a $50 jar: an example"
      bars:
        - { label: "Cautious", amount: 30, figure: "$30" }
        - { label: "Typical", amount: 48, figure: "$48" }
        - { label: "Winner", amount: 70, figure: "$70" }
    lines:
      - { voice: host, en: "Presumably some people undershoot, while others get carried away.", zh: "想必有人估低了，也有人头脑发热。" }
      - { voice: guest, en: "Precisely, and although the average may be reasonably accurate, the average bidder never takes the jar home.", zh: "正是。平均值也许相当准，但把罐子抱回家的从来不是出价居中的人。" }
      - { voice: guest, en: "It goes to the most optimistic person present, who has very likely overestimated its worth.", zh: "它会落到全场最乐观的人手里，而此人很可能高估了它的价值。" }
  - picture: { layout: "speakers", question: "Does it happen with real money?" }
    lines:
      - { voice: host, en: "That's an amusing classroom trick, but surely seasoned professionals are immune?", zh: "当课堂游戏是挺有趣，可经验老到的行家总不会中招吧？" }
      - { voice: guest, en: "On the contrary, the phenomenon was first described in the oil industry.", zh: "恰恰相反，这个现象最早就是在石油行业里被提出来的。" }
  - picture: { layout: "number", icon: "water", figure: "1971", note: "Three oil engineers describe the curse" }
    lines:
      - { voice: guest, en: "In nineteen seventy-one, three engineers pointed out that drilling rights were yielding persistently disappointing returns.", zh: "一九七一年，三位工程师指出，钻探权带来的回报总是令人失望。" }
      - { voice: guest, en: "The geologists weren't incompetent; the bidding simply singled out whichever firm had made the most flattering error.", zh: "并不是地质学家无能，而是竞标恰好挑出了错得最乐观的那家公司。" }
  - picture:
      layout: compare
      title: "More rivals, more risk"
      sides:
        - { icon: "person", label: "Beat 2 rivals", note: "perhaps lucky" }
        - { icon: "people", label: "Beat 50 rivals", note: "probably wrong" }
    lines:
      - { voice: host, en: "So when the competition is fierce, shouldn't I bid more aggressively to stand a chance?", zh: "那竞争激烈的时候，我难道不该出价更狠一点才有机会吗？" }
      - { voice: guest, en: "That's the instinct, and it can be ruinous.", zh: "这是本能反应，却可能让你血本无归。" }
      - { voice: guest, en: "Outbidding two rivals tells you little, but outbidding fifty implies that fifty informed people thought you were wrong.", zh: "压过两个对手说明不了什么；压过五十个，就意味着有五十个懂行的人觉得你错了。" }
      - { voice: guest, en: "The same logic haunts corporate takeovers, football transfers, and construction contracts.", zh: "同样的逻辑也困扰着企业收购、球员转会和工程承包。" }
  - picture:
      layout: steps
      title: "Before you bid"
      steps:
        - { icon: "trophy", label: "Picture a win" }
        - { icon: "trending-down", label: "Guess lower" }
        - { icon: "walk", label: "Walk away" }
    lines:
      - { voice: host, en: "Short of never bidding at all, how do I get around it?", zh: "除了干脆不出价，我还有什么办法避开它？" }
      - { voice: guest, en: "Assume in advance that yours is the highest estimate in the room, and revise it downwards accordingly.", zh: "事先就假定你的估价是全场最高的，再据此往下调。" }
      - { voice: guest, en: "Then set a ceiling, and have the discipline to walk away.", zh: "然后定一个上限，到了就果断退出。" }
  - picture: { layout: "quote", text: "What did everyone else know?" }
    lines:
      - { voice: host, en: "Does that apply if I'm buying a painting purely because I adore it?", zh: "如果我买一幅画纯粹是因为喜欢，这也适用吗？" }
      - { voice: guest, en: "Far less, since nobody can assess your pleasure better than you can.", zh: "那就不太适用了，因为你有多喜欢，没人比你更清楚。" }
      - { voice: guest, en: "But when the prize is worth the same to everyone, hold off on the champagne.", zh: "但如果那件东西对谁都值一样的钱，就先别急着开香槟。" }
      - { voice: guest, en: "First ask yourself why everybody else was so willing to let you have it.", zh: "先问问自己：为什么别人都那么乐意把它让给你？" }
