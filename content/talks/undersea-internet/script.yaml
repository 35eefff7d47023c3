id: undersea-internet
category: tech
title: "The Internet Lives Under the Sea"
titleZh: "互联网住在海底"
reason: "Your messages do not fly across the ocean. They go under it."
reasonZh: "你的消息不是飞过大洋的，而是从海底穿过去的。"
speed: 0.85
voices: { host: af_sarah }
scenes:
  - picture: { layout: "cover" }
    lines:
      - { voice: host, en: "You send a photo to a friend on the other side of the world.", zh: "你给地球另一边的朋友发了一张照片。" }
      - { voice: host, en: "A second later, she is looking at it.", zh: "一秒钟后，她就看到了。" }
      - { voice: host, en: "How did it get there?", zh: "照片是怎么过去的？" }
      - { voice: host, en: "Many people point to the sky, but the answer is under the sea.", zh: "很多人会指指天上，可答案在海底。" }
  - picture: { layout: "number", icon: "earth", figure: "Over 95%", note: "of ocean-crossing data uses cables" }
    lines:
      - { voice: host, en: "Almost everything we send across the ocean goes through long cables.", zh: "我们发往大洋对岸的东西，几乎都要经过长长的光缆。" }
      - { voice: host, en: "There are hundreds of them, lying in the cold and the dark.", zh: "这样的光缆有好几百条，躺在又冷又黑的海底。" }
      - { voice: host, en: "Together, they could go around the Earth more than thirty times.", zh: "把它们连起来，能绕地球三十多圈。" }
  - picture: { layout: "hero", icon: "water", headline: "As thin as a garden hose", note: "With glass inside" }
    lines:
      - { voice: host, en: "You may think these cables are very big.", zh: "你可能以为这些光缆很粗。" }
      - { voice: host, en: "But in deep water, they are only as thick as a garden hose.", zh: "但在深海里，它们只有浇花的水管那么粗。" }
      - { voice: host, en: "Inside are lines of glass, each about as thin as a hair.", zh: "里面是一根根玻璃丝，每根都和头发差不多细。" }
  - picture:
      layout: steps
      title: "Your photo's trip"
      steps:
        - { icon: "image", label: "Photo" }
        - { icon: "flash", label: "Light" }
        - { icon: "phone-portrait", label: "Photo again" }
    lines:
      - { voice: host, en: "Your photo turns into light, and the light runs through the glass.", zh: "你的照片变成光，光在玻璃里飞奔。" }
      - { voice: host, en: "It can cross an ocean in less time than it takes to close your eyes.", zh: "还不到一眨眼的工夫，它就能穿过大洋。" }
      - { voice: host, en: "On the other side, it turns back into a photo.", zh: "到了另一头，它又变回照片。" }
  - picture:
      layout: compare
      title: "What breaks the cables?"
      sides:
        - { icon: "fish", label: "Sharks", note: "almost never" }
        - { icon: "boat", label: "Boats", note: "most of the time" }
    lines:
      - { voice: host, en: "Of course, sometimes a cable breaks.", zh: "当然，光缆有时也会断。" }
      - { voice: host, en: "People like to say that sharks do it, but that almost never happens.", zh: "人们爱说是鲨鱼咬的，但这种事几乎不会发生。" }
      - { voice: host, en: "Most of the trouble comes from fishing boats and other ships.", zh: "大部分麻烦是渔船和其他船只惹的。" }
  - picture:
      layout: steps
      title: "How to fix the internet"
      steps:
        - { icon: "search", label: "Find it" }
        - { icon: "arrow-up", label: "Pull it up" }
        - { icon: "build", label: "Join it" }
    lines:
      - { voice: host, en: "Then a special ship goes out to find the broken place.", zh: "这时会有专门的船出海，去找断掉的地方。" }
      - { voice: host, en: "Workers pull up the cable, fix it, and put it back.", zh: "工人把光缆捞上来，修好，再放回去。" }
      - { voice: host, en: "You usually don't notice, because your messages just take another road.", zh: "你通常察觉不到，因为你的消息换条路走就行了。" }
  - picture: { layout: "number", icon: "mail", figure: "1858", note: "The first cable across the Atlantic" }
    lines:
      - { voice: host, en: "This idea is much older than the internet.", zh: "这个办法比互联网古老得多。" }
      - { voice: host, en: "In eighteen fifty-eight, the Queen of England sent a short message to America by cable.", zh: "一八五八年，英国女王就通过海底电缆给美国发过一条简短的消息。" }
      - { voice: host, en: "It took about sixteen hours, and people thought that was very fast.", zh: "发完花了大约十六个小时，而当时的人觉得这已经快极了。" }
  - picture: { layout: "quote", text: "The cloud is at the bottom of the sea." }
    lines:
      - { voice: host, en: "We often say that our photos are in the cloud.", zh: "我们常说照片存在“云”里。" }
      - { voice: host, en: "But on the way there, they may go past a few fish.", zh: "可在去那儿的路上，它们说不定会从几条鱼身边经过。" }
