id: forgetting-curve
category: psychology
title: "Why Forgetting Helps You Remember"
titleZh: "为什么遗忘反而帮你记得更牢"
reason: "The best moment to review a word is when it starts to slip away."
reasonZh: "复习单词的最佳时机，是快要忘记它的时候。"
speed: 0.95
voices: { host: am_michael }
scenes:
  - picture: { layout: "cover" }
    lines:
      - { voice: host, en: "You look up a new word on Monday, and by Friday it has completely disappeared.", zh: "周一刚查的生词，到周五就忘得一干二净。" }
      - { voice: host, en: "You probably blame your memory, but it is doing exactly what it should.", zh: "你大概会怪自己记性差，其实它只是在正常工作。" }
  - picture: { layout: "hero", icon: "flask", headline: "He tested himself", note: "Hermann Ebbinghaus, 1885" }
    lines:
      - { voice: host, en: "In the eighteen eighties, a German psychologist named Hermann Ebbinghaus set out to measure forgetting.", zh: "十九世纪八十年代，德国心理学家赫尔曼·艾宾浩斯着手测量遗忘。" }
      - { voice: host, en: "He carried out the experiment on himself, memorizing long lists of meaningless syllables.", zh: "他拿自己做实验，背下一长串一长串毫无意义的音节。" }
      - { voice: host, en: "Then he waited, learned them again, and checked how much effort he saved.", zh: "隔一段时间再重学一遍，看看能省多少力气。" }
  - picture:
      layout: bars
      title: "Effort saved when relearning"
      bars:
        - { label: "20 minutes", amount: 58, figure: "58%" }
        - { label: "1 day", amount: 34, figure: "34%" }
        - { label: "1 month", amount: 21, figure: "21%" }
    lines:
      - { voice: host, en: "After just twenty minutes, about forty percent of the benefit was gone.", zh: "才过二十分钟，先前的成果就丢了大约四成。" }
      - { voice: host, en: "After one day, only a third remained.", zh: "一天之后，只剩下三分之一。" }
      - { voice: host, en: "But then the decline slowed down, and a month later, a fifth was still there.", zh: "但随后下降的速度放慢了，一个月后还留着五分之一。" }
  - picture: { layout: "hero", icon: "trending-down", headline: "The forgetting curve", note: "Steep at first, then gentle" }
    lines:
      - { voice: host, en: "We call this pattern the forgetting curve, and you can turn it to your advantage.", zh: "这个规律叫作遗忘曲线，而你完全可以利用它。" }
      - { voice: host, en: "Each time you successfully recall something, it fades more slowly afterwards.", zh: "每成功回想起一次，之后就会忘得更慢。" }
  - picture:
      layout: compare
      title: "Which one lasts?"
      sides:
        - { icon: "book", label: "Rereading", note: "feels easy" }
        - { icon: "bulb", label: "Recalling", note: "works better" }
    lines:
      - { voice: host, en: "Here is the surprising part: the struggle actually helps.", zh: "出人意料的是：费劲本身就有用。" }
      - { voice: host, en: "Reading your notes again feels comfortable, because everything looks familiar.", zh: "重读笔记让人很安心，因为一切看着都眼熟。" }
      - { voice: host, en: "But in study after study, people who test themselves remember more a week later.", zh: "但一项又一项研究发现，自测的人一周后记住的更多。" }
  - picture:
      layout: steps
      title: "Spread it out"
      steps:
        - { icon: "today", label: "Tomorrow" }
        - { icon: "calendar-number", label: "Next week" }
        - { icon: "calendar", label: "Next month" }
    lines:
      - { voice: host, en: "So instead of repeating a word twenty times tonight, spread your practice out.", zh: "所以，与其今晚把一个词念上二十遍，不如把练习分散开。" }
      - { voice: host, en: "Come back to it tomorrow, then next week, then next month.", zh: "明天看一次，下周看一次，下个月再看一次。" }
      - { voice: host, en: "Cover the answer, and try to come up with it on your own.", zh: "遮住答案，试着自己想出来。" }
      - { voice: host, en: "If you get it wrong, don't give up; just check it and shorten the gap.", zh: "答错了也别放弃，核对一下，把间隔缩短就好。" }
  - picture: { layout: "hero", icon: "moon", headline: "Then sleep on it", note: "Sleep strengthens memories" }
    lines:
      - { voice: host, en: "And don't stay up all night studying, because sleep helps new memories settle in.", zh: "还有，别熬通宵学习，因为睡眠能帮新的记忆扎下根。" }
      - { voice: host, en: "Ten minutes every day will take you further than one exhausting weekend.", zh: "每天十分钟，比累死累活学一个周末更管用。" }
  - picture: { layout: "quote", text: "Forget a little. Then remember." }
    lines:
      - { voice: host, en: "Think of a memory as a path through tall grass.", zh: "不妨把记忆想成深草丛中的一条小路。" }
      - { voice: host, en: "Walk it once and it soon vanishes, but keep coming back and it becomes a road.", zh: "只走一次，它很快就消失了；常常回来走，它就成了大路。" }
      - { voice: host, en: "That word on the tip of your tongue is not a failure, but an opportunity.", zh: "那个到了嘴边却想不起来的词，不是失败，而是机会。" }
