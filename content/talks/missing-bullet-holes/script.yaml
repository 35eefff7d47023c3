id: missing-bullet-holes
category: ideas
title: "The Missing Bullet Holes"
titleZh: "消失的弹孔"
reason: "The most important evidence may be the part you never see."
reasonZh: "最重要的证据，也许正是你从没见到的那部分。"
speed: 0.95
voices: { host: bf_emma }
scenes:
  - picture: { layout: "cover" }
    lines:
      - { voice: host, en: "Imagine that it's the Second World War, and your job is to protect aircraft from enemy fire.", zh: "想象现在是第二次世界大战，你的任务是保护飞机不被敌方炮火击落。" }
      - { voice: host, en: "You can add armor, but armor is heavy, so you can't put it everywhere.", zh: "你可以加装甲，但装甲很重，不可能哪儿都装。" }
  - picture:
      layout: compare
      title: "On the planes that return"
      sides:
        - { icon: "airplane", label: "Wings and body", note: "many holes" }
        - { icon: "cog", label: "Engines", note: "few holes" }
    lines:
      - { voice: host, en: "Sensibly, you examine the planes that come back, and you count the bullet holes.", zh: "你很明智地检查了返航的飞机，数了数弹孔。" }
      - { voice: host, en: "Suppose there are plenty in the wings and the body, but hardly any in the engines.", zh: "假设机翼和机身上有很多，发动机上却几乎没有。" }
      - { voice: host, en: "Where would you put the armor?", zh: "你会把装甲装在哪儿？" }
      - { voice: host, en: "The obvious answer is to cover the places with the most damage.", zh: "最显而易见的答案，是装在受损最多的地方。" }
  - picture: { layout: "hero", icon: "search", headline: "Which planes are missing?", note: "Abraham Wald, 1943" }
    lines:
      - { voice: host, en: "A mathematician named Abraham Wald worked on this kind of problem in New York.", zh: "一位名叫亚伯拉罕·瓦尔德的数学家曾在纽约研究这类问题。" }
      - { voice: host, en: "He figured out how to estimate the damage to planes that nobody could examine.", zh: "他想出了办法，去估算那些没人能检查到的飞机受了什么损伤。" }
      - { voice: host, en: "His reasoning leads to exactly the opposite answer.", zh: "按他的推理，答案正好相反。" }
  - picture:
      layout: steps
      title: "Why the engines look safe"
      steps:
        - { icon: "flame", label: "Engine hit" }
        - { icon: "trending-down", label: "Plane lost" }
        - { icon: "eye-off", label: "Never counted" }
    lines:
      - { voice: host, en: "If bullets land more or less at random, then engines must get hit too.", zh: "如果子弹的落点大致是随机的，那发动机肯定也会中弹。" }
      - { voice: host, en: "You don't see those holes, because those planes never made it home.", zh: "你看不到那些弹孔，是因为那些飞机根本没能飞回来。" }
      - { voice: host, en: "The holes you do see show where a plane can be hit and still survive.", zh: "你看得到的弹孔，恰恰说明飞机哪里中弹还能幸存。" }
  - picture: { layout: "hero", icon: "funnel", headline: "Survivorship bias", note: "We only count the winners" }
    lines:
      - { voice: host, en: "This mistake is called survivorship bias, and once you know about it, it shows up everywhere.", zh: "这种错误叫作幸存者偏差，一旦知道了，你会发现它无处不在。" }
      - { voice: host, en: "We admire ancient buildings, and forget that the weak ones fell down long ago.", zh: "我们赞叹古建筑，却忘了不结实的早就倒了。" }
      - { voice: host, en: "We assume old music was better, because nobody plays the boring songs anymore.", zh: "我们以为老歌更好听，是因为无聊的那些早就没人放了。" }
  - picture:
      layout: compare
      title: "They all left college"
      sides:
        - { icon: "trophy", label: "A few got rich", note: "on every cover" }
        - { icon: "people", label: "Many did not", note: "never interviewed" }
    lines:
      - { voice: host, en: "We hear about a billionaire who dropped out of college, and we take it as advice.", zh: "我们听说某个亿万富翁大学辍学，就把这当成了成功经验。" }
      - { voice: host, en: "But nobody interviews the thousands who took the same risk and ended up in debt.", zh: "可是成千上万冒了同样的险、最后负债累累的人，却没人去采访。" }
  - picture: { layout: "hero", icon: "star", headline: "Five stars?", note: "Ask the people who left" }
    lines:
      - { voice: host, en: "Businesses fall into the same trap when they only survey their current customers.", zh: "企业只调查现有顾客时，也会掉进同样的陷阱。" }
      - { voice: host, en: "The results look wonderful, because everyone who was unhappy has already walked away.", zh: "结果看起来好极了，因为不满意的人早就走了。" }
  - picture: { layout: "quote", text: "Who didn't come back?" }
    lines:
      - { voice: host, en: "So whenever someone shows you the secret of success, look at how the evidence was collected.", zh: "所以，每当有人向你展示成功的秘诀，先看看证据是怎么收集来的。" }
      - { voice: host, en: "Then ask one simple question: who didn't come back?", zh: "然后问一个简单的问题：谁没能回来？" }
