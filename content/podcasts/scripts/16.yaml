title: The Worst Trip
titleZh: 最倒霉的旅程
patterns:
  - 60
  - 70
  - 71
  - 110
  - 139
  - 202
  - 203
  - 204
lines:
  - speaker: B
    en: Hi, it's me. I'm on my way to your place at last.
    zh: 喂，是我。我总算在去你那儿的路上了。
  - speaker: A
    en: You must be exhausted. You sound so tired. What happened?
    zh: 你一定累坏了，声音都没力气。出什么事了？
  - speaker: B
    en: I ran to the airport, only to find my flight was canceled.
    zh: 我一路赶到机场，结果航班取消了。
  - speaker: A
    en: So much for your relaxing weekend. Was it the weather?
    zh: 你的轻松周末算是泡汤了。是因为天气吗？
  - speaker: B
    en: Thick fog. You couldn't see your own hand. Hundreds of us were stranded, with no way to leave.
    zh: 大雾，伸手不见五指。我们几百号人都困在那儿，走不了。
  - speaker: A
    en: Too bad you didn't take the train.
    zh: 可惜你没坐火车。
  - speaker: B
    en: I tried. As if that weren't enough, the trains stopped, too.
    zh: 我试了。这还不算完，火车也停了。
  - speaker: A
    en: Then how did you get out of there?
    zh: 那你是怎么离开的？
  - speaker: B
    en: As luck would have it, I met a farmer with a truck. Long story short, I sat with twelve sheep.
    zh: 说来也巧，我碰到一个开卡车的农民。长话短说，我跟十二只羊坐了一路。
  - speaker: A
    en: All night? You did all that just to see me?
    zh: 坐了一整夜？你这么折腾就为了见我？
  - speaker: B
    en: Yes. One of them ate my ticket, and another ate the flowers I bought you.
    zh: 是啊。一只吃了我的票，另一只吃了我给你买的花。
  - speaker: A
    en: Most people would have given up and gone home to bed.
    zh: 换了别人，早就放弃，回家睡觉去了。
  - speaker: B
    en: I was determined. Nothing could stop me. And now I'm outside your door. Open up!
    zh: 我下定了决心，什么也拦不住我。现在我到你门口了，开门吧！
  - speaker: A
    en: There's one small problem. When I heard about the fog, I wanted to surprise you.
    zh: 有个小问题。我听说起雾了，就想给你个惊喜。
  - speaker: B
    en: Oh, no. Where are you?
    zh: 不会吧。你在哪儿？
  - speaker: A
    en: I drove all night. I'm outside your door. Is the farmer going back?
    zh: 我开了一夜的车，正在你家门口呢。那位农民还回来吗？
