title: Twenty Years Later
titleZh: 二十年后
patterns:
  - 6
  - 12
  - 17
  - 32
  - 39
  - 41
  - 44
lines:
  - speaker: A
    en: Are you coming to the school reunion? Our whole class will be together again.
    zh: 你来参加同学聚会吗？咱们全班又能聚到一起了。
  - speaker: B
    en: I don't know. It's been twenty years since I saw those people.
    zh: 不好说。我都二十年没见过那些人了。
  - speaker: A
    en: Exactly! I can't wait to see how everyone has changed.
    zh: 就是啊！我等不及想看看大家都变成什么样了。
  - speaker: B
    en: The thing is, I've changed too. I used to have hair.
    zh: 问题是，我也变了。我以前是有头发的。
  - speaker: A
    en: Lots of men are bald. Nobody will care. They just want to see you.
    zh: 秃头的男人多的是，没人会在意。大家就是想见见你。
  - speaker: B
    en: Maybe. Speaking of changes, is the old library still there?
    zh: 也许吧。说到变化，那个老图书馆还在吗？
  - speaker: A
    en: Yes, that's where the party is. And the same librarian still works there.
    zh: 在，聚会就在那儿办。管理员也还是原来那位。
  - speaker: B
    en: Then I really can't go. I have a book that's a little overdue.
    zh: 那我真不能去了。我有本书稍微有点逾期。
  - speaker: A
    en: Don't tell me you've kept it for twenty years.
    zh: 你该不会借了二十年都没还吧。
  - speaker: B
    en: I was always going to return it the next day.
    zh: 我一直想着第二天就去还。
  - speaker: A
    en: Do you think she still remembers you?
    zh: 你觉得她还记得你吗？
  - speaker: B
    en: She sends me a card every New Year. It just says, I am still waiting.
    zh: 她每年新年都给我寄贺卡，上面就一句话：我还在等。
  - speaker: A
    en: Just bring it along and pay the fine. It's only ten cents a week.
    zh: 带过去把罚款交了就行。一周才一毛钱。
  - speaker: B
    en: That's over a hundred dollars! Oh, all right. I'll come.
    zh: 那也一百多块了！唉，好吧，我去。
  - speaker: A
    en: Good. I'm looking forward to seeing her face. What's the book called?
    zh: 太好了。我就等着看她的表情了。那本书叫什么？
  - speaker: B
    en: How to Stop Being Lazy and Do Things Today.
    zh: 《如何告别懒惰，今日事今日毕》。
  - speaker: A
    en: Was it any good?
    zh: 写得好吗？
  - speaker: B
    en: I haven't started it yet.
    zh: 我还没开始看呢。
