id: the-steel-box
category: business
title: "The Box That Shrank the World"
titleZh: "让世界变小的箱子"
reason: "A plain steel box changed trade more than any faster ship."
reasonZh: "一只普通的钢箱，对贸易的改变胜过任何快船。"
speed: 0.95
voices: { host: am_fenrir }
scenes:
  - picture: { layout: "cover" }
    lines:
      - { voice: host, en: "Check the label on your shirt, and you may find that it has traveled farther than you have this year.", zh: "看看衬衫上的标签，你也许会发现它今年走的路比你还远。" }
      - { voice: host, en: "That's possible because of an invention with no engine and no electronics: a big steel box.", zh: "这要归功于一项既没有发动机也没有电子元件的发明：一只大钢箱。" }
  - picture: { layout: "hero", icon: "hourglass", headline: "Loading by hand", note: "Ships waited for days" }
    lines:
      - { voice: host, en: "Seventy-five years ago, goods were loaded onto ships piece by piece, in bags, barrels, and wooden cases.", zh: "七十五年前，货物是装在袋子、木桶和木箱里，一件一件搬上船的。" }
      - { voice: host, en: "A ship could spend as long in port as it spent at sea.", zh: "一艘船停在港口的时间，可能和在海上航行的一样长。" }
      - { voice: host, en: "Things got broken, and a surprising amount of whisky simply disappeared.", zh: "东西常被摔坏，还有多得惊人的威士忌就这么不翼而飞。" }
  - picture: { layout: "number", icon: "boat", figure: "58 boxes", note: "Newark to Houston, 1956" }
    lines:
      - { voice: host, en: "An American named Malcom McLean, who ran a trucking company, was fed up with delays.", zh: "一位经营卡车公司的美国人马尔科姆·麦克莱恩，受够了这种延误。" }
      - { voice: host, en: "Why unpack a truck, he wondered, when you could lift the whole load onto the ship?", zh: "他想：既然能把整车货直接吊上船，何必还要卸货呢？" }
      - { voice: host, en: "In nineteen fifty-six, he tried it out, sending fifty-eight containers from New Jersey to Texas.", zh: "一九五六年，他做了尝试，把五十八个集装箱从新泽西运到了得克萨斯。" }
  - picture:
      layout: bars
      title: "The cost of loading one ton"
      bars:
        - { label: "By hand", amount: 583, figure: "$5.83" }
        - { label: "In a box", amount: 16, figure: "$0.16" }
    lines:
      - { voice: host, en: "Loading by hand had cost almost six dollars a ton.", zh: "人工装货每吨要花将近六美元。" }
      - { voice: host, en: "By one famous estimate, his method cost about sixteen cents.", zh: "据一项著名的估算，他的办法只要大约十六美分。" }
  - picture:
      layout: steps
      title: "One box, never opened"
      steps:
        - { icon: "bus", label: "Road" }
        - { icon: "boat", label: "Sea" }
        - { icon: "train", label: "Rail" }
    lines:
      - { voice: host, en: "But the real breakthrough was even more boring than the box: it was an agreement about sizes.", zh: "但真正的突破比箱子还要乏味：那是一份关于尺寸的协议。" }
      - { voice: host, en: "Once everyone followed the same standard, any container could fit ships, trains, and trucks around the world.", zh: "一旦大家遵循同一个标准，任何集装箱都能装上世界各地的轮船、火车和卡车。" }
  - picture:
      layout: compare
      title: "Winners and losers"
      sides:
        - { icon: "trending-down", label: "Old docks", note: "jobs disappeared" }
        - { icon: "trending-up", label: "New ports", note: "cities boomed" }
    lines:
      - { voice: host, en: "Not everyone benefited, as old docks shut down and thousands of workers lost their jobs.", zh: "并非人人都受益，老码头纷纷关闭，成千上万的工人丢了工作。" }
      - { voice: host, en: "Meanwhile, factories could be set up almost anywhere, and places like Shenzhen took off.", zh: "与此同时，工厂几乎可以建在任何地方，深圳这样的城市由此腾飞。" }
      - { voice: host, en: "Today, the largest ships can carry more than twenty thousand standard containers.", zh: "如今，最大的货轮能装两万多个标准箱。" }
  - picture:
      layout: steps
      title: "A well-traveled shirt"
      steps:
        - { icon: "leaf", label: "Cotton" }
        - { icon: "cut", label: "Sewing" }
        - { icon: "shirt", label: "Your shop" }
    lines:
      - { voice: host, en: "Shipping became so cheap that distance almost stopped mattering.", zh: "运费变得如此便宜，距离几乎不再是问题。" }
      - { voice: host, en: "Your shirt may be grown in one country, sewn in another, and sold in a third.", zh: "你的衬衫可能在一个国家种棉花，在另一个国家缝制，再到第三个国家出售。" }
  - picture: { layout: "quote", text: "Fix the waiting, not the speed." }
    lines:
      - { voice: host, en: "McLean's insight was that the expensive part of a journey was the part where nothing moved.", zh: "麦克莱恩的高明之处在于看出：旅程中最费钱的，是什么都不动的那一段。" }
      - { voice: host, en: "So before you try to work faster, find out where your work is waiting.", zh: "所以，在想办法干得更快之前，先找找你的工作卡在了哪里。" }
