title: Grandma's Secret Recipe
titleZh: 奶奶的秘方
patterns:
  - 87
  - 125
  - 131
  - 159
  - 163
  - 165
  - 177
  - 178
lines:
  - speaker: B
    en: Grandma, I can't get enough of this chocolate cake.
    zh: 奶奶，这个巧克力蛋糕我怎么都吃不够。
  - speaker: A
    en: I can see that. You've had three slices, and they were big pieces.
    zh: 看出来了。你都吃了三块了，块块都不小。
  - speaker: B
    en: I've been meaning to ask for the recipe. How do you go about making it?
    zh: 我一直想跟您要做法。这到底是怎么做的？
  - speaker: A
    en: Oh, there's more to baking than following rules, my dear.
    zh: 哎，孩子，做蛋糕可不只是照着步骤来。
  - speaker: B
    en: Just tell me the ingredients. What goes in it? How many eggs?
    zh: 您就告诉我有哪些材料。里面放什么？几个鸡蛋？
  - speaker: A
    en: Off the top of my head, two. Or maybe six.
    zh: 我随口一说啊，两个吧。也可能是六个。
  - speaker: B
    en: That's a bit vague. I need clear numbers. And how long does it take?
    zh: 这也太含糊了。我要准确的数。那要做多久？
  - speaker: A
    en: About twenty minutes, if the traffic is good.
    zh: 不堵车的话，二十分钟左右。
  - speaker: B
    en: The traffic? What does traffic have to do with cake?
    zh: 堵车？蛋糕跟堵车有什么关系？
  - speaker: A
    en: All right. It all comes down to one thing. You have to know the right shop.
    zh: 好吧。说到底就一条：你得找对店。
  - speaker: B
    en: You buy it? But it's our family tradition! We've had it every Sunday for forty years!
    zh: 是买的？可这是咱家的传统啊！每个星期天都吃，吃了四十年了！
  - speaker: A
    en: It wasn't until our wedding that your grandfather asked if I could bake. I didn't want to disappoint him.
    zh: 直到结婚那天，你爷爷才问我会不会做蛋糕。我不想让他失望。
  - speaker: B
    en: But you always have flour on your face!
    zh: 可您脸上总是沾着面粉啊！
  - speaker: A
    en: I put it on in the car, just before I come in.
    zh: 那是我进门之前在车里抹上去的。
  - speaker: B
    en: It never occurred to me to check the oven. Does he know?
    zh: 我从来没想过去看看烤箱。爷爷知道吗？
  - speaker: A
    en: He's never said a word. But every Saturday, he leaves the exact money on the table.
    zh: 他一个字也没提过。不过每个星期六，他都把钱放在桌上，一分不差。
