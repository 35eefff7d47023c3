title: The Shortcut
titleZh: 抄近路
patterns:
  - 102
  - 117
  - 140
  - 171
  - 197
  - 210
  - 211
  - 226
lines:
  - speaker: A
    en: At the risk of sounding rude, do you know where we are?
    zh: 我冒昧问一句，你知道咱们在哪儿吗？
  - speaker: B
    en: Of course. This is a shortcut. It saves an hour.
    zh: 当然。这是条近路，能省一个小时。
  - speaker: A
    en: Far be it from me to complain, but we've passed that rock three times.
    zh: 不是我爱抱怨，那块石头咱们已经路过三回了。
  - speaker: B
    en: Rocks all look the same. I follow my instinct, the little voice inside me.
    zh: 石头都长一个样。我跟着直觉走，就是心里那个小小的声音。
  - speaker: A
    en: More often than not, that voice is wrong. If only we had a map!
    zh: 那个声音多半是错的。要是有张地图就好了！
  - speaker: B
    en: We don't need one. When push comes to shove, I can survive in the wild.
    zh: 用不着。真到了紧要关头，我在野外也能活下去。
  - speaker: A
    en: The last thing I want is a night out here. For all I know, there are bears.
    zh: 我最不想的就是在这儿过夜。说不定还有熊呢。
  - speaker: B
    en: If you ask me, we should build a shelter, a little house of branches.
    zh: 要我说，咱们该搭个棚子，用树枝盖个小屋。
  - speaker: A
    en: And what will we eat?
    zh: 那吃什么？
  - speaker: B
    en: We'll ration this cookie. One small bite each, every day, until they find us.
    zh: 这块饼干省着分。每人每天一小口，直到有人找到咱们。
  - speaker: A
    en: Half of it is already gone.
    zh: 已经少了一半了。
  - speaker: B
    en: That was my share for the first three days.
    zh: 那是我头三天的份儿。
  - speaker: A
    en: Quiet! Something is moving behind those trees. It's coming closer!
    zh: 别出声！那几棵树后面有东西在动，越来越近了！
  - speaker: B
    en: Stay behind me. Or in front of me. Is it a bear?
    zh: 躲到我后面。要不还是站我前面吧。是熊吗？
  - speaker: A
    en: It's a man in a white jacket. He's carrying two drinks.
    zh: 是个穿白色外套的男人，端着两杯饮料。
  - speaker: B
    en: What is he saying?
    zh: 他在说什么？
  - speaker: A
    en: He says the hotel garden closes at six, and please stop breaking the trees.
    zh: 他说酒店的花园六点关门，还有，请别再折树枝了。
