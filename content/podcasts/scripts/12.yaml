title: Back from Space
titleZh: 从太空回来
patterns:
  - 52
  - 86
  - 88
  - 146
  - 156
  - 164
  - 192
  - 227
lines:
  - speaker: B
    en: Welcome to the show. I've always wanted to talk to an astronaut.
    zh: 欢迎来到节目。我一直想和宇航员聊聊。
  - speaker: A
    en: Thank you. I've only been back on Earth for a week.
    zh: 谢谢。我回到地球才一个星期。
  - speaker: B
    en: So tell me, what's it like living in space for six months?
    zh: 快说说，在太空住六个月是什么感觉？
  - speaker: A
    en: Wonderful and strange. You don't feel gravity, so nothing falls down.
    zh: 又美妙又奇怪。感觉不到重力，所以什么都不会往下掉。
  - speaker: B
    en: I can't wrap my head around that. So everything just floats in the air?
    zh: 我实在想象不出来。所有东西就那么飘在空中？
  - speaker: A
    en: Everything. When you finish with a pen, you let go, and it waits for you.
    zh: 所有东西。笔用完了一松手，它就在那儿等着你。
  - speaker: B
    en: Even the food? How do you eat soup?
    zh: 吃的也飘着？那汤怎么喝？
  - speaker: A
    en: From a bag. If any gets out, you fly after it.
    zh: 装在袋子里喝。要是漏出来，就飞过去追。
  - speaker: B
    en: Were you afraid when you left the ground?
    zh: 升空的时候你害怕吗？
  - speaker: A
    en: I'd be lying if I said no. But then I looked out the window.
    zh: 说不怕是假的。不过后来我往窗外看了一眼。
  - speaker: B
    en: And what did you see?
    zh: 看到了什么？
  - speaker: A
    en: Our planet. What struck me was how fragile it looked, like a glass ball.
    zh: 我们的星球。最触动我的是它看起来那么脆弱，像个玻璃球。
  - speaker: B
    en: Beautiful. What does it take to do your job?
    zh: 真美。做你这份工作需要什么？
  - speaker: A
    en: You must be careful and adapt quickly. Believe it or not, I felt at home in two days.
    zh: 要细心，还要适应得快。说来你可能不信，我两天就习惯了。
  - speaker: B
    en: And now you're used to Earth again? Here, have some tea.
    zh: 现在又习惯地球了吧？来，喝点茶。
  - speaker: A
    en: Completely. Ah, there's nothing like tea from a real cup. Now, let me show you a photo.
    zh: 完全习惯了。啊，什么都比不上用真正的杯子喝茶。来，给你看张照片。
  - speaker: B
    en: You just let go of my favorite cup.
    zh: 你刚才一松手，摔的是我最喜欢的杯子。
