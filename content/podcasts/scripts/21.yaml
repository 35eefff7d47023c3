title: A Weekend Without Phones
titleZh: 没有手机的周末
patterns:
  - 95
  - 97
  - 99
  - 104
  - 151
  - 185
  - 196
  - 214
lines:
  - speaker: A
    en: Let's face it, we're addicted to our phones. We can't put them down.
    zh: 承认吧，咱们对手机上瘾了，根本放不下。
  - speaker: B
    en: I'm all for taking a break. But a whole weekend in the forest?
    zh: 歇一歇我完全赞成。可是要在森林里待整个周末？
  - speaker: A
    en: It's not like we'll die. The phones are locked in the car. Listen to the birds.
    zh: 又不会死。手机都锁在车里了。听听鸟叫吧。
  - speaker: B
    en: Don't get me wrong, I like birds. I just want to turn them down.
    zh: 别误会，我喜欢鸟。我只是想把它们的音量调小点。
  - speaker: A
    en: It's easy to take nature for granted. Look at that scenery, the lake and the mountains.
    zh: 人太容易忽视大自然了。看看这风景，有湖，有山。
  - speaker: B
    en: It's nice. Every now and then, I feel my leg vibrate. It shakes, like I have a message.
    zh: 是不错。可我时不时觉得腿在震，就像来了消息似的。
  - speaker: A
    en: I saw you trying to make the map bigger with two fingers.
    zh: 我看见你用两根手指想把地图放大。
  - speaker: B
    en: It's a very old habit. Paper is so disappointing.
    zh: 老习惯了。纸这东西真让人失望。
  - speaker: A
    en: That will pass. There's something to be said for a simple life.
    zh: 过一阵就好了。简单的生活自有它的好处。
  - speaker: B
    en: You're right. I don't know about you, but I feel calmer already.
    zh: 你说得对。不知道你怎么样，反正我已经平静多了。
  - speaker: A
    en: Me too. I don't miss it at all. I'll just go and get more wood.
    zh: 我也是，一点都不想手机。我再去捡点柴。
  - speaker: B
    en: Again? That's the fifth time, and you never bring any back.
    zh: 又去？这都第五趟了，你一根也没捡回来过。
  - speaker: A
    en: Good wood is scarce. There's very little of it here.
    zh: 好柴很稀少，这儿没多少。
  - speaker: B
    en: In a forest? Anyway, I know where you go. You liked my photo ten minutes ago.
    zh: 森林里会没柴？行了，我知道你去哪儿了。十分钟前你给我的照片点了赞。
  - speaker: A
    en: And how do you know that?
    zh: 那你又是怎么知道的？
