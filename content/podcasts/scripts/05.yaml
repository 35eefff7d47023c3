title: Anything Is Fine
titleZh: 吃什么都行
patterns:
  - 3
  - 4
  - 5
  - 19
  - 21
  - 23
  - 33
  - 49
lines:
  - speaker: B
    en: I'm starving. I haven't eaten all day. Where shall we go?
    zh: 我快饿死了，一整天没吃东西。咱们去哪儿？
  - speaker: A
    en: It's up to you. Anything is fine with me.
    zh: 你定吧。我吃什么都行。
  - speaker: B
    en: Great. How about pizza?
    zh: 太好了。比萨怎么样？
  - speaker: A
    en: Too heavy. I feel like something light.
    zh: 太腻了。我想吃点清淡的。
  - speaker: B
    en: There's a new fish place across the river. It's worth the walk.
    zh: 河对岸新开了一家吃鱼的店，值得走一趟。
  - speaker: A
    en: I'm not sure if I want to walk in these shoes.
    zh: 穿着这双鞋，我不太想走路。
  - speaker: B
    en: Then let's get a salad downstairs. Do you like salad?
    zh: 那就在楼下吃沙拉吧。你喜欢沙拉吗？
  - speaker: A
    en: It depends on the weather. I'd rather have something hot tonight.
    zh: 那得看天气。今晚我更想吃点热的。
  - speaker: B
    en: What do you think of the curry house, then? That's hot.
    zh: 那咖喱店怎么样？那个是热的。
  - speaker: A
    en: I had curry last month. But really, anything is fine.
    zh: 我上个月刚吃过咖喱。不过说真的，吃什么都行。
  - speaker: B
    en: Hot, light, and close to home. I'm running out of ideas.
    zh: 要热的，要清淡，还要离家近。我快没主意了。
  - speaker: A
    en: Sorry. Am I being picky? Am I really so hard to please?
    zh: 对不起。我是不是太挑了？我真有那么难伺候吗？
  - speaker: B
    en: Let's play a game. I've already made a reservation. A table is waiting for us. Guess where!
    zh: 咱们玩个游戏。其实我已经订好位子了，桌子都留好了。你猜在哪儿！
  - speaker: A
    en: Oh! Is it the little noodle shop on the corner?
    zh: 啊！是街角那家小面馆吗？
  - speaker: B
    en: Yes! That's amazing! You got it the first time.
    zh: 对！太厉害了！你一下就猜中了。
  - speaker: A
    en: I've had a craving for their soup all week. I even dreamed about it. You know me so well.
    zh: 我馋他们家的汤都一个星期了，做梦都想。你真了解我。
  - speaker: B
    en: I do. Go and get your coat.
    zh: 那当然。快去拿外套。
  - speaker: A
    en: Who are you calling?
    zh: 你在给谁打电话？
  - speaker: B
    en: The noodle shop. I need to book a table.
    zh: 面馆。我得订个位子。
