title: The Missing Glasses
titleZh: 眼镜去哪儿了
patterns:
  - 1
  - 8
  - 14
  - 16
  - 18
  - 38
  - 41
lines:
  - speaker: A
    en: You look terrible this morning. What's wrong with your eyes?
    zh: 你今天早上脸色真差。你的眼睛怎么了？
  - speaker: B
    en: I have no idea where my glasses are. Everything is blurry.
    zh: 我完全不知道眼镜在哪儿。看什么都是模糊的。
  - speaker: A
    en: Blurry? So you can't see anything clearly?
    zh: 模糊？就是说你什么都看不清？
  - speaker: B
    en: Nothing. I just said good morning to a coat.
    zh: 都看不清。我刚才还跟一件大衣说了早上好。
  - speaker: A
    en: No wonder you walked past me in the hall.
    zh: 难怪你在走廊里从我身边直接走过去了。
  - speaker: B
    en: I was about to call the restaurant from last night.
    zh: 我正要给昨晚那家餐厅打电话呢。
  - speaker: A
    en: Did you have them when you got home?
    zh: 你到家的时候还戴着吗？
  - speaker: B
    en: I think so. I found the right house.
    zh: 应该戴着吧。我没走错门。
  - speaker: A
    en: Wait. Let's retrace your steps. Go back through your morning, one thing at a time.
    zh: 等等。咱们从头捋一遍。把你早上做的事一件一件想一想。
  - speaker: B
    en: I got up, read the news, and made some toast.
    zh: 我起了床，看了新闻，然后烤了面包。
    say: { read: red }
  - speaker: A
    en: You read the news? Then you had your glasses at home.
    zh: 你看了新闻？那你在家的时候眼镜还在。
    say: { read: red }
  - speaker: B
    en: True. Then I took the butter out of the fridge.
    zh: 对。然后我从冰箱里拿了黄油。
  - speaker: A
    en: What if you left them in there?
    zh: 会不会是落在冰箱里了？
    say: { 落: 辣 }
  - speaker: B
    en: Impossible. I'm not that absent-minded. I never forget things.
    zh: 不可能。我没那么糊涂。我从来不忘事。
  - speaker: A
    en: To be honest, you forgot my name twice last week.
    zh: 说实话，你上周把我的名字忘了两回。
  - speaker: B
    en: Fine. But I remember putting them in my pocket, in their case.
    zh: 好吧。可我记得把眼镜连盒子一起放进口袋了。
  - speaker: A
    en: Which pocket? The one with the big, greasy spot? It looks like oil.
    zh: 哪个口袋？有一大块油渍的那个？看着像是油。
  - speaker: B
    en: Oh, no. There's something soft in here.
    zh: 糟了。这里面有个软乎乎的东西。
  - speaker: A
    en: Don't tell me you brought the butter to work.
    zh: 你该不会把黄油带来上班了吧。
  - speaker: B
    en: Well, the good news is that I know where my glasses are.
    zh: 嗯，好消息是，我知道眼镜在哪儿了。
