id: broken-shark
category: entertainment
title: "The Broken Shark That Saved a Movie"
titleZh: "一条坏掉的鲨鱼，救了一部电影"
reason: "Jaws became terrifying because its monster refused to work."
reasonZh: "《大白鲨》之所以吓人，是因为那条鲨鱼总罢工。"
speed: 0.95
voices: { host: af_bella, guest: am_fenrir }
scenes:
  - picture: { layout: "cover" }
    lines:
      - { voice: host, en: "Today we're talking about Jaws, one of the most frightening films ever made.", zh: "今天我们聊聊《大白鲨》，史上最吓人的电影之一。" }
      - { voice: guest, en: "And the funny thing is, you don't get a good look at the shark for over an hour.", zh: "有意思的是，开场一个多小时，你都没法看清那条鲨鱼。" }
      - { voice: host, en: "I always assumed that was a brilliant plan.", zh: "我一直以为那是精心设计的妙招。" }
      - { voice: guest, en: "Actually, much of it was a response to a disaster.", zh: "其实，那在很大程度上是为了应付一场灾难。" }
  - picture: { layout: "number", icon: "construct", figure: "3 sharks", note: "All mechanical, all unreliable" }
    lines:
      - { voice: guest, en: "The crew built three mechanical sharks, and the young director, Steven Spielberg, insisted on filming at sea.", zh: "剧组造了三条机械鲨鱼，而年轻的导演斯皮尔伯格坚持要在海上实拍。" }
      - { voice: guest, en: "Salt water got into the machinery, and the sharks broke down again and again.", zh: "海水渗进了机械装置，鲨鱼三天两头出故障。" }
  - picture:
      layout: bars
      title: "Days of filming"
      bars:
        - { label: "Planned", amount: 55, figure: "55" }
        - { label: "Actual", amount: 159, figure: "159" }
    lines:
      - { voice: host, en: "How far behind schedule did they fall?", zh: "他们的进度落后了多少？" }
      - { voice: guest, en: "They had planned on fifty-five days, and they ended up filming for more than a hundred and fifty.", zh: "原计划拍五十五天，结果拍了一百五十多天。" }
      - { voice: guest, en: "Spielberg was afraid that his career was over.", zh: "斯皮尔伯格当时担心自己的职业生涯完蛋了。" }
  - picture: { layout: "speakers", question: "A shark film with no shark?" }
    lines:
      - { voice: host, en: "So how do you make a monster movie without a monster?", zh: "那没有怪物，怪物片怎么拍？" }
      - { voice: guest, en: "You come up with ways to suggest that it's there.", zh: "那就想办法暗示它就在那儿。" }
  - picture:
      layout: steps
      title: "Three ways to hide a monster"
      steps:
        - { icon: "videocam", label: "Its view" }
        - { icon: "boat", label: "Barrels" }
        - { icon: "musical-notes", label: "Two notes" }
    lines:
      - { voice: guest, en: "He put the camera underwater, so we look up at the swimmers through the shark's eyes.", zh: "他把摄影机放到水下，让我们透过鲨鱼的眼睛仰望游泳的人。" }
      - { voice: guest, en: "He showed yellow barrels racing across the surface, dragged by something we can't see.", zh: "他拍黄色的浮桶在海面上飞驰，拖着它们的东西我们却看不见。" }
      - { voice: guest, en: "And the composer, John Williams, added two low notes that gradually speed up.", zh: "作曲家约翰·威廉姆斯又配上了两个低音，节奏越来越快。" }
  - picture:
      layout: compare
      title: "Which is scarier?"
      sides:
        - { icon: "eye", label: "What you see", note: "a rubber fish" }
        - { icon: "eye-off", label: "What you imagine", note: "your worst fear" }
    lines:
      - { voice: host, en: "But why would that be scarier than the real thing?", zh: "可这为什么会比直接看到更吓人？" }
      - { voice: guest, en: "Because the audience fills in the gap, and everyone imagines whatever frightens them most.", zh: "因为观众会自己填补空白，每个人想到的都是自己最怕的东西。" }
      - { voice: guest, en: "No rubber model can compete with that.", zh: "什么橡胶模型都比不过这个。" }
      - { voice: host, en: "And it obviously paid off.", zh: "这招显然奏效了。" }
      - { voice: guest, en: "It earned more at the box office than any film before it.", zh: "它的票房超过了此前所有的电影。" }
  - picture: { layout: "quote", text: "The less you see, the more you fear." }
    lines:
      - { voice: host, en: "So is there a lesson here for the rest of us?", zh: "那我们普通人能从中学到什么吗？" }
      - { voice: guest, en: "When your plan falls apart, ask what the obstacle is forcing you to invent.", zh: "计划泡汤的时候，问问自己：这个障碍在逼你创造什么？" }
      - { voice: guest, en: "It might turn out to be the best part of your work.", zh: "它说不定会成为你作品里最精彩的部分。" }
