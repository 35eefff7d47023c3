title: The New Haircut
titleZh: 新发型
patterns:
  - 96
  - 154
  - 166
  - 173
  - 205
  - 206
  - 217
  - 221
lines:
  - speaker: B
    en: Well? You've been staring for a whole minute. Say something about my hair.
    zh: 怎么样？你都盯着看了整整一分钟了。评价一下我的头发吧。
  - speaker: A
    en: It's different, to say the least.
    zh: 往轻了说，挺与众不同的。
  - speaker: B
    en: You hate it. I knew you would.
    zh: 你不喜欢。我就知道。
  - speaker: A
    en: It's not that I hate it, it's just very short on one side.
    zh: 不是不喜欢，只是有一边特别短。
  - speaker: B
    en: I only asked for a trim, just a little off the ends. Then the barber sneezed.
    zh: 我只让他修一修，剪掉一点发梢。结果理发师打了个喷嚏。
  - speaker: A
    en: It's safe to say he had a bad cold. The back is, for lack of a better word, missing.
    zh: 可以肯定他感冒得不轻。后面那块，怎么说呢，没了。
  - speaker: B
    en: He held up a mirror afterward, but he moved it very fast.
    zh: 剪完他倒是举了镜子给我看，可是一晃就拿走了。
  - speaker: A
    en: And I suppose you said it was lovely.
    zh: 我猜你还跟他说剪得真好。
  - speaker: B
    en: Is it really so uneven? Can I go to work like this?
    zh: 真有那么不齐吗？我这样能去上班吗？
  - speaker: A
    en: Let me put it this way, do you own a hat?
    zh: 我这么问吧，你有帽子吗？
  - speaker: B
    en: Only the orange one you made. I wouldn't be caught dead in that.
    zh: 只有你织的那顶橙色的。打死我也不戴。
  - speaker: A
    en: Thank you very much. For what it's worth, hair grows back.
    zh: 真是谢谢你了。也许算不上安慰，头发总会长回来的。
  - speaker: B
    en: Wait. A boy at the bus stop took my picture. Look, it's online already!
    zh: 等等。刚才车站有个男孩给我拍了照。看，已经传到网上了！
  - speaker: A
    en: Ten thousand likes? They say it's a new trend. Everyone wants to copy it!
    zh: 一万个赞？他们说这是新潮流，人人都想学！
  - speaker: B
    en: So I'm handsome now?
    zh: 这么说我现在是帅哥了？
  - speaker: A
    en: The jury is still out on that. But your barber has just doubled his prices.
    zh: 这个还不好说。不过你的理发师刚把价钱翻了一倍。
  - speaker: B
    en: I hope he keeps his cold.
    zh: 但愿他的感冒别好。
