id: trees-from-air
category: science
title: "Trees Are Made of Air"
titleZh: "树是空气做的"
reason: "Where does a ton of wood come from? Not from the ground."
reasonZh: "一吨木头从哪儿来？答案不是土里。"
speed: 0.95
voices: { host: af_heart }
scenes:
  - picture: { layout: "cover" }
    lines:
      - { voice: host, en: "A tiny seed falls on the ground, and a century later it's a tree that weighs more than a truck.", zh: "一粒小小的种子落到地上，一百年后长成了比卡车还重的大树。" }
      - { voice: host, en: "Where did all that material come from?", zh: "那么多物质是从哪儿来的？" }
      - { voice: host, en: "Most people assume it came out of the soil, but then why isn't there a huge hole around every tree?", zh: "多数人以为来自土壤，可那样的话，每棵树周围怎么没有一个大坑呢？" }
  - picture:
      layout: steps
      title: "A five-year experiment"
      steps:
        - { icon: "scale", label: "Weigh" }
        - { icon: "water", label: "Water" }
        - { icon: "scale", label: "Weigh again" }
    lines:
      - { voice: host, en: "About four hundred years ago, a Flemish scientist named van Helmont set out to find the answer.", zh: "大约四百年前，一位名叫范·海尔蒙特的佛兰德科学家着手寻找答案。" }
      - { voice: host, en: "He weighed a young willow, planted it in a pot of carefully weighed soil, and gave it nothing but water.", zh: "他称了一棵小柳树，把它种进一盆仔细称过的土里，除了水什么都不给。" }
  - picture:
      layout: compare
      title: "After five years"
      sides:
        - { icon: "leaf", label: "The tree", note: "gained 74 kg" }
        - { icon: "earth", label: "The soil", note: "lost 57 g" }
    lines:
      - { voice: host, en: "Five years later, the tree had put on about seventy-four kilograms.", zh: "五年后，这棵树重了大约七十四公斤。" }
      - { voice: host, en: "The soil had lost less than sixty grams, roughly the weight of an egg.", zh: "土却只少了不到六十克，差不多是一个鸡蛋的重量。" }
      - { voice: host, en: "He concluded that wood must be made of water, which was reasonable, but only partly right.", zh: "他断定木头一定是水变的，这很合理，却只对了一部分。" }
  - picture:
      layout: steps
      title: "The recipe for wood"
      steps:
        - { icon: "cloud", label: "Air" }
        - { icon: "sunny", label: "Sunlight" }
        - { icon: "leaf", label: "Sugar" }
    lines:
      - { voice: host, en: "The missing ingredient was floating invisibly in front of his face.", zh: "他漏掉的那种原料，就无影无形地飘在他眼前。" }
      - { voice: host, en: "Leaves take in carbon dioxide through tiny openings, and use sunlight to combine it with water.", zh: "叶子通过细小的气孔吸入二氧化碳，再借助阳光让它与水结合。", say: { "use ": "yooz " } }
      - { voice: host, en: "The result is sugar, which the tree gradually turns into wood.", zh: "得到的是糖，树再慢慢把糖变成木头。" }
  - picture: { layout: "number", icon: "cloud", figure: "Over 90%", note: "of dry wood came from the air" }
    lines:
      - { voice: host, en: "Dry out a log, and more than ninety percent of what remains originally came from the air.", zh: "把一段木头烘干，剩下的东西有九成以上最初来自空气。" }
      - { voice: host, en: "When you burn it, the process runs backwards, and the stored sunshine comes out as heat and light.", zh: "把它点燃，这个过程就倒了过来，储存的阳光化作光和热释放出来。" }
      - { voice: host, en: "That little pile of ash is roughly what the soil contributed.", zh: "那一小堆灰，差不多就是土壤的贡献。" }
  - picture: { layout: "hero", icon: "walk", headline: "You breathe fat out", note: "Most leaves as carbon dioxide" }
    lines:
      - { voice: host, en: "Something similar happens in your own body when you lose weight.", zh: "你减肥的时候，身体里也发生着类似的事。" }
      - { voice: host, en: "Most of the fat you break down leaves through your lungs, as carbon dioxide.", zh: "分解掉的脂肪，大部分变成二氧化碳，从肺里呼了出去。" }
  - picture: { layout: "quote", text: "A forest is air you can climb." }
    lines:
      - { voice: host, en: "So if you go running in the park, take a good look at the trees.", zh: "所以去公园跑步的时候，好好看看那些树吧。" }
      - { voice: host, en: "A little of last night's dinner may end up in one of their branches.", zh: "你昨天的晚饭，也许有一点点最后会长进它们的枝条里。" }
