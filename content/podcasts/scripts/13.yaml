title: The Secret Party
titleZh: 秘密聚会
patterns:
  - 72
  - 80
  - 109
  - 122
  - 123
  - 137
  - 145
  - 193
lines:
  - speaker: A
    en: I can tell you're hiding something. You keep looking at the floor.
    zh: 我看得出你有事瞒着我。你老盯着地板。
  - speaker: B
    en: What makes you think that? It's a very nice floor.
    zh: 你怎么会这么想？这地板挺好看的。
  - speaker: A
    en: And what on earth is in that bag? Are those balloons?
    zh: 那袋子里到底装的什么？是气球吗？
  - speaker: B
    en: They're for a work meeting. Why are you so suspicious? Don't you trust me?
    zh: 开会用的。你怎么这么多疑？不相信我吗？
  - speaker: A
    en: My birthday is on Friday. I have a feeling there's a party.
    zh: 周五是我生日。我有预感，会有个聚会。
  - speaker: B
    en: Well, it's only a matter of time before you find out. I confess. It's true.
    zh: 唉，你迟早会发现的。我坦白，是有这么回事。
  - speaker: A
    en: I knew it! Who's coming? Where is it?
    zh: 我就知道！都有谁来？在哪儿办？
  - speaker: B
    en: Between you and me, it's at your sister's house, on Friday at eight.
    zh: 我只跟你说啊，在你姐姐家，周五八点。
  - speaker: A
    en: How lovely! I'll get my hair done that morning.
    zh: 太好了！那天上午我去做个头发。
  - speaker: B
    en: Good idea. You can relax until then. Nothing will happen before Friday.
    zh: 好主意。在那之前你尽管放松，周五以前什么事也没有。
  - speaker: A
    en: Poor you. You never could keep a secret from me.
    zh: 你呀，从来就没有什么能瞒得过我。
  - speaker: B
    en: Whatever you do, pretend you don't know. You have to act surprised.
    zh: 你千万要装作不知道，得演得很惊讶。
  - speaker: A
    en: Easy. I'll say, oh my, you all caught me off guard!
    zh: 简单。我就说，天哪，你们让我一点准备都没有！
  - speaker: B
    en: Not very convincing. Nobody will believe that. Practice once more while you open our door.
    zh: 不太像，没人会信的。你一边开咱家的门，一边再练一次。
  - speaker: A
    en: Fine. Why is it so dark in here? Help! Who are all these people?
    zh: 好吧。屋里怎么这么黑？救命！怎么这么多人？
  - speaker: B
    en: Much better! Happy birthday. You guess every year, so this year we came on Wednesday.
    zh: 这回像多了！生日快乐。你年年都能猜到，所以今年我们改在周三了。
