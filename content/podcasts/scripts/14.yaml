title: The Ugly Painting
titleZh: 那幅难看的画
patterns:
  - 73
  - 84
  - 91
  - 106
  - 128
  - 160
  - 189
  - 200
lines:
  - speaker: A
    en: Excuse me, do you happen to know who painted this horse?
    zh: 请问，你知不知道这匹马是谁画的？
  - speaker: B
    en: As far as I know, it's by a famous French artist. It's a real antique.
    zh: 据我所知，是一位法国名家。这可是真正的古董。
  - speaker: A
    en: So it's very old? How old, exactly?
    zh: 就是说很有年头了？具体多少年？
  - speaker: B
    en: Two hundred years. It's his masterpiece, the best thing he ever did.
    zh: 两百年。这是他的代表作，一辈子最好的一幅。
  - speaker: A
    en: And where did you find something so special?
    zh: 这么难得的东西，你是从哪儿弄来的？
  - speaker: B
    en: In a castle. A very old king sold it to me himself.
    zh: 一座城堡里。一位很老的国王亲手卖给我的。
  - speaker: A
    en: I'm tempted to buy it. How much is it?
    zh: 我有点想买。多少钱？
  - speaker: B
    en: Five hundred dollars. It's a bargain. The catch is that you must decide now.
    zh: 五百块，捡大便宜了。条件是你得马上决定。
  - speaker: A
    en: I can't afford to spend that much. Why does the horse have five legs?
    zh: 我可花不起那么多。这马怎么有五条腿？
  - speaker: B
    en: That shows speed. If you want a normal horse, your best bet is a farm.
    zh: 那是为了表现速度。想要正常的马，你最好去农场。
  - speaker: A
    en: I hate to break it to you, but the fifth leg is a tail.
    zh: 不好意思扫你的兴，第五条腿其实是尾巴。
  - speaker: B
    en: And how would you know that?
    zh: 你怎么知道？
  - speaker: A
    en: Turn it over. There's a signature on the back. Read the name.
    zh: 翻过来，背面有签名。念念那个名字。
  - speaker: B
    en: Lucy, age seven, class two.
    zh: 露西，七岁，二班。
  - speaker: A
    en: That's me. My mother gave it away by mistake when we moved.
    zh: 就是我。搬家的时候，我妈不小心把它送人了。
  - speaker: B
    en: What are the odds? All right, you can have it for five dollars.
    zh: 竟有这么巧的事？好吧，五块钱你拿走。
  - speaker: A
    en: Five dollars? How dare you! A minute ago it was my masterpiece.
    zh: 五块？太过分了！刚才它还是我的代表作呢。
