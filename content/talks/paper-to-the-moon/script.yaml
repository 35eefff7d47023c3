id: paper-to-the-moon
category: ideas
title: "Fold Paper to the Moon"
titleZh: "把一张纸折到月球"
reason: "One thin piece of paper shows how fast small things can grow."
reasonZh: "一张薄纸告诉你，微小的东西能长得多快。"
speed: 0.85
voices: { host: am_michael }
scenes:
  - picture: { layout: "cover" }
    lines:
      - { voice: host, en: "Pick up a piece of paper and look at it from the side.", zh: "拿起一张纸，从侧面看看它。" }
      - { voice: host, en: "It is very thin, about as thin as one of your hairs.", zh: "它很薄，差不多只有你的一根头发那么细。" }
      - { voice: host, en: "Now here is a question: can this paper reach the Moon?", zh: "现在问题来了：这张纸能够到月球吗？" }
  - picture:
      layout: steps
      title: "Each fold doubles it"
      steps:
        - { icon: "document", label: "2 layers" }
        - { icon: "copy", label: "4 layers" }
        - { icon: "layers", label: "8 layers" }
    lines:
      - { voice: host, en: "Fold it in half, and you have two layers.", zh: "对折一次，就有两层。" }
      - { voice: host, en: "Fold it again, and you have four, and then eight.", zh: "再折一次是四层，然后是八层。" }
      - { voice: host, en: "Every time you fold it, it gets twice as thick.", zh: "每折一次，厚度就变成两倍。" }
  - picture: { layout: "number", icon: "book", figure: "7 folds", note: "As thick as a notebook" }
    lines:
      - { voice: host, en: "At first, nothing much happens.", zh: "一开始，没什么大变化。" }
      - { voice: host, en: "After seven folds, it is about as thick as a notebook.", zh: "折七次以后，它大约有一个笔记本那么厚。" }
      - { voice: host, en: "Real paper gets too hard to fold here, so let's go on in our heads.", zh: "真的纸到这里就折不动了，我们就在脑子里接着折吧。" }
  - picture:
      layout: steps
      title: "It grows fast"
      steps:
        - { icon: "person", label: "14 folds" }
        - { icon: "business", label: "20 folds" }
        - { icon: "rocket", label: "30 folds" }
    lines:
      - { voice: host, en: "After fourteen folds, the paper is as tall as a person.", zh: "折十四次，纸就有一个人那么高。" }
      - { voice: host, en: "After twenty, it is as tall as a building with thirty floors.", zh: "折二十次，就有三十层楼那么高。" }
      - { voice: host, en: "After thirty, it goes up through the clouds and into space.", zh: "折三十次，它就穿过云层，进入太空了。" }
  - picture: { layout: "number", icon: "moon", figure: "42 folds", note: "Past the Moon" }
    lines:
      - { voice: host, en: "So how many folds do we need for the Moon?", zh: "那么，到月球要折多少次呢？" }
      - { voice: host, en: "A thousand? A million?", zh: "一千次？一百万次？" }
      - { voice: host, en: "No, the answer is only forty-two.", zh: "不，答案是：只要四十二次。" }
  - picture:
      layout: bars
      title: "Thousands of kilometers"
      bars:
        - { label: "41 folds", amount: 220, figure: "220" }
        - { label: "The Moon", amount: 384, figure: "384" }
        - { label: "42 folds", amount: 440, figure: "440" }
    lines:
      - { voice: host, en: "And here is my favorite part.", zh: "接下来是我最喜欢的部分。" }
      - { voice: host, en: "After forty-one folds, you are only a little more than halfway there.", zh: "折到第四十一次，你才刚走了一半多一点。" }
      - { voice: host, en: "The last fold does as much as all the others together.", zh: "最后这一折，抵得上前面所有的加起来。" }
  - picture:
      layout: steps
      title: "The same idea with rice"
      steps:
        - { icon: "ellipse", label: "One grain" }
        - { icon: "apps", label: "Double it" }
        - { icon: "earth", label: "Too much!" }
    lines:
      - { voice: host, en: "There is an old story about a king who made the same mistake.", zh: "有个古老的故事，讲一位国王也这样算错过。" }
      - { voice: host, en: "A man asked him for one grain of rice, then two the next day, then four.", zh: "有人向他要一粒米，第二天要两粒，第三天要四粒。" }
      - { voice: host, en: "The king laughed and said yes.", zh: "国王笑着答应了。" }
      - { voice: host, en: "Two months later, there was not enough rice in the whole world.", zh: "两个月后，全世界的米都不够给了。" }
  - picture: { layout: "quote", text: "A slow start can hide a big finish." }
    lines:
      - { voice: host, en: "This surprises us, because we expect things to grow step by step.", zh: "我们会吃惊，是因为我们总以为事物是一步一步增长的。" }
      - { voice: host, en: "But some things, like money in a bank or news among friends, grow on top of themselves.", zh: "但有些东西是越滚越大的，比如银行里的存款，或者朋友间传开的消息。" }
      - { voice: host, en: "So when something starts slowly, don't give up too soon.", zh: "所以，一件事起步慢的时候，别太早放弃。" }
      - { voice: host, en: "You may be on fold number seven.", zh: "也许你才折到第七次呢。" }
