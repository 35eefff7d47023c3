title: A Meeting About Meetings
titleZh: 关于开会的会
patterns:
  - 76
  - 111
  - 162
  - 167
  - 168
  - 172
  - 209
  - 212
lines:
  - speaker: B
    en: Thanks for coming. There's only one thing on today's agenda, our list of topics.
    zh: 谢谢你来。今天的议程，也就是要讨论的事，只有一项。
  - speaker: A
    en: Good. I have another meeting in ten minutes.
    zh: 那就好。我十分钟后还有个会。
  - speaker: B
    en: People say we have too many meetings. What's your take on that?
    zh: 大家都说我们的会太多了。你怎么看？
  - speaker: A
    en: With all due respect, they're right. For one thing, I haven't seen my desk since Monday.
    zh: 恕我直言，他们说得对。别的不说，我从周一起就没见过自己的办公桌。
  - speaker: B
    en: But didn't our new morning meeting help?
    zh: 可新加的晨会没起作用吗？
  - speaker: A
    en: No. If anything, we're less productive. We get almost nothing done.
    zh: 没有。效率反倒更低了，几乎什么都没做成。
  - speaker: B
    en: What about the lunch meeting? Everyone seems so peaceful there.
    zh: 那午餐会呢？大家在会上看着都很安详。
  - speaker: A
    en: That's because half of them are asleep with their eyes open.
    zh: 那是因为有一半人在睁着眼睛睡觉。
  - speaker: B
    en: To play devil's advocate, how would people share news without meetings?
    zh: 我来唱个反调，不开会，大家怎么互通消息？
  - speaker: A
    en: They could send a brief email. Two or three lines would be enough.
    zh: 可以发封简短的邮件，两三行就够了。
  - speaker: B
    en: An email! It goes without saying that I love new ideas.
    zh: 邮件！不用说，我最喜欢新点子了。
  - speaker: A
    en: At the end of the day, we just want time to do our jobs.
    zh: 说到底，我们只是想有时间干活。
  - speaker: B
    en: You've persuaded me. I believe you now. We must act at once.
    zh: 你说服我了。我信你的。我们得马上行动。
  - speaker: A
    en: Wonderful! So can we cancel tomorrow's meetings?
    zh: 太好了！那明天的会可以取消了？
  - speaker: B
    en: I'll get back to you on that. First I'll form a committee, a small group to study the problem.
    zh: 这个我回头答复你。我先成立一个委员会，找几个人研究一下。
  - speaker: A
    en: And what will this group do?
    zh: 这个委员会做什么呢？
  - speaker: B
    en: Meet twice a day. And since it was your idea, you're in charge.
    zh: 每天开两次会。既然是你的主意，就由你负责。
