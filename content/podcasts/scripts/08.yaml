title: The Morning Runner
titleZh: 晨跑的人
patterns:
  - 51
  - 53
  - 54
  - 64
  - 126
  - 147
  - 186
  - 191
lines:
  - speaker: A
    en: I'm thinking of running tomorrow morning. Are you up for a few miles?
    zh: 我在想明天早上去跑步。你要不要来跑几公里？
  - speaker: B
    en: You? You always tell people, I'm not really into exercise.
    zh: 你？你不是总跟人说你不爱运动吗？
  - speaker: A
    en: My doctor talked me into it. I started three weeks ago.
    zh: 是医生说动我的。我三个星期前就开始了。
  - speaker: B
    en: Well, I'm sick of feeling sluggish. I'm slow and sleepy all day.
    zh: 也好，我受够了没精打采的样子，整天又迟钝又犯困。
  - speaker: A
    en: Then come with me. You just need to get up at five.
    zh: 那就跟我一起去。五点起床就行。
  - speaker: B
    en: That is easier said than done. Isn't it still dark at five?
    zh: 说着容易做着难。五点天还黑着吧？
  - speaker: A
    en: Yes, and it was hard at first. But I'm getting the hang of it.
    zh: 是啊，一开始挺难的。不过我慢慢找到感觉了。
  - speaker: B
    en: All right. I'll run in the dark, but I draw the line at hills.
    zh: 好吧。摸黑跑可以，爬坡我可不干。
  - speaker: A
    en: No hills. I take the same route every day, down King Street and past the bank.
    zh: 没有坡。我每天都跑同一条路线，沿着国王街，经过银行。
  - speaker: B
    en: Even when it rains? Even on Sundays?
    zh: 下雨也跑？星期天也跑？
  - speaker: A
    en: Every day except Monday. There's no reason to run on Mondays.
    zh: 除了周一，天天都跑。周一没有跑的理由。
  - speaker: B
    en: Do you go slowly?
    zh: 你跑得慢吗？
  - speaker: A
    en: Only at the start. At the end I sprint, as fast as I can.
    zh: 开头慢。到最后我会冲刺，能多快就多快。
  - speaker: B
    en: Wow. Where do you get the motivation? What makes you want to do it?
    zh: 哇。你哪儿来的动力？是什么让你这么想跑？
  - speaker: A
    en: The bakery opens at half past five. The first ten customers get a free cake.
    zh: 面包店五点半开门。前十位顾客免费送蛋糕。
  - speaker: B
    en: Does your doctor know about this?
    zh: 你的医生知道这事吗？
  - speaker: A
    en: Of course. He's usually number nine, and I'm number ten.
    zh: 当然知道。他一般排第九，我排第十。
