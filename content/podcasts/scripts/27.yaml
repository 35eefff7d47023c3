title: The Smart Alarm Clock
titleZh: 聪明的闹钟
patterns:
  - 85
  - 112
  - 116
  - 155
  - 158
  - 161
  - 183
  - 207
lines:
  - speaker: A
    en: You have five minutes. Walk me through your invention.
    zh: 你有五分钟。给我讲讲你的发明吧。
  - speaker: B
    en: When it comes to getting up, most people are weak. They oversleep and arrive late.
    zh: 说到起床，大多数人都没毅力。他们会睡过头，然后迟到。
  - speaker: A
    en: Not me. I make a point of getting up at six.
    zh: 我可不会。我每天坚持六点起床。
  - speaker: B
    en: But others need help. That's where my clock comes in. It has wheels.
    zh: 可别人需要帮助。这就用得上我的闹钟了。它带轮子。
  - speaker: A
    en: Why does a clock need wheels?
    zh: 闹钟要轮子干什么？
  - speaker: B
    en: When it rings, it runs away and hides. You have to get up and chase it.
    zh: 它一响就跑，还会躲起来。你只能起床去追。
  - speaker: A
    en: What if I close the bedroom door?
    zh: 要是我把卧室门关上呢？
  - speaker: B
    en: It waits under the bed, right in the middle, where you can't reach it.
    zh: 它就躲在床底下正中间，让你够不着。
  - speaker: A
    en: Clever. What I love about this idea is that it's simple. That said, I don't invest in toys.
    zh: 聪明。我喜欢这个点子，就因为它简单。话虽如此，我不投资玩具。
  - speaker: B
    en: It doesn't hurt to try it before you put money in. Keep one for a week, no strings attached.
    zh: 出钱之前试试又没坏处。您拿一个用一周，没有任何条件。
  - speaker: A
    en: All right. Is it durable? Will it last a long time?
    zh: 好吧。它耐用吗？能用很久吗？
  - speaker: B
    en: The battery lasts a year, and it learns from experience. It gets faster every morning.
    zh: 电池能用一年，它还会总结经验，每天早上都跑得更快。
  - speaker: A
    en: Now I'm interested. Show me the prototype, the first one you made.
    zh: 这下我有兴趣了。给我看看样机，就是你做的第一台。
  - speaker: B
    en: I'd love to, but that's why I need the money.
    zh: 我很想给您看，可这正是我需要钱的原因。
  - speaker: A
    en: To build it?
    zh: 为了把它造出来？
  - speaker: B
    en: To buy a train ticket. It was last seen two hundred miles north of here.
    zh: 为了买火车票。有人最后一次见到它，是在北边三百公里的地方。
