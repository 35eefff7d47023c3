title: Dinner Is on Me
titleZh: 这顿我请
patterns:
  - 57
  - 69
  - 92
  - 93
  - 118
  - 124
  - 149
  - 190
lines:
  - speaker: B
    en: Order anything you like. Tonight, dinner is on me.
    zh: 想吃什么随便点。今晚我请客。
  - speaker: A
    en: That's very generous. Are you sure? This place isn't cheap.
    zh: 这么大方。你确定？这家可不便宜。
  - speaker: B
    en: You fixed my computer. The least I can do is feed you.
    zh: 你修好了我的电脑。我怎么也得请你吃顿饭。
  - speaker: A
    en: Then I'll go with the steak. And maybe some chocolate cake later.
    zh: 那我就要牛排吧。等会儿也许再来块巧克力蛋糕。
  - speaker: B
    en: Excellent choice. Hmm, that's strange. I could have sworn my wallet was in this pocket.
    zh: 选得好。咦，奇怪。我明明记得钱包在这个口袋里。
  - speaker: A
    en: Try the other one. Why has your face gone red?
    zh: 摸摸另一个。你的脸怎么红了？
  - speaker: B
    en: Because this is embarrassing. I think I'll take a rain check on my own meal.
    zh: 因为太丢人了。我自己那份还是改天再吃吧。
  - speaker: A
    en: Don't panic. Stay calm. If worst comes to worst, we can wash the dishes.
    zh: 别慌，冷静点。大不了咱们去洗盘子。
  - speaker: B
    en: I'm serious. My phone is dead, too. I can't pay for a glass of water.
    zh: 我是认真的。手机也没电了，我连一杯水都付不起。
  - speaker: A
    en: The waiter is coming. Smile and try to look rich.
    zh: 服务员过来了。笑一笑，装得有钱一点。
  - speaker: B
    en: Maybe he'll take my watch. It's right twice a day.
    zh: 也许他肯收我的手表。它一天能准两回呢。
  - speaker: A
    en: Relax. Good thing I have plenty of cash tonight.
    zh: 放心。幸好我今晚现金很充足。
  - speaker: B
    en: Thank you. Now I owe you two dinners. I'll reimburse you tomorrow, every cent.
    zh: 谢谢。这下我欠你两顿了。明天我就还你，一分不少。
  - speaker: A
    en: There's no need to pay me back. Have the lobster. Have anything!
    zh: 不用还。点龙虾吧，点什么都行！
  - speaker: B
    en: You're the best friend I have. Wait, that wallet looks familiar. I've seen it before.
    zh: 你真是我最好的朋友。等等，那个钱包很眼熟，我在哪儿见过。
  - speaker: A
    en: You left it in my car. I told you to have anything you like.
    zh: 你落在我车上了。我说了嘛，想吃什么尽管点。
