id: qr-code
category: tech
title: "Why a Torn QR Code Still Works"
titleZh: "二维码破了，为什么还能扫"
reason: "The little square you scan every day expects to get damaged."
reasonZh: "你天天扫的小方块，早就做好了受损的准备。"
speed: 0.95
voices: { host: am_michael, guest: af_sarah }
scenes:
  - picture: { layout: "cover" }
    lines:
      - { voice: host, en: "Yesterday I paid for noodles with a code that was scratched and covered in sauce, and it still worked.", zh: "昨天我吃面付钱，那个二维码又是划痕又是酱汁，居然还能扫。" }
      - { voice: guest, en: "That's no accident, because it was designed for a dirty place.", zh: "这可不是碰巧，它本来就是为脏兮兮的地方设计的。" }
  - picture: { layout: "number", icon: "car", figure: "1994", note: "Invented to track car parts" }
    lines:
      - { voice: guest, en: "It was invented in Japan in nineteen ninety-four, to keep track of car parts in factories.", zh: "它是一九九四年在日本发明的，用来在工厂里追踪汽车零件。" }
      - { voice: guest, en: "Ordinary bar codes held very little information, so workers had to scan several on every box.", zh: "普通条形码能存的信息很少，工人每个箱子都得扫好几个。" }
      - { voice: guest, en: "An engineer named Masahiro Hara and his team came up with a square that could hold far more.", zh: "一位名叫原昌宏的工程师和他的团队想出了一种方块，容量大得多。" }
  - picture: { layout: "hero", icon: "qr-code", headline: "Three big squares", note: "They show which way is up" }
    lines:
      - { voice: host, en: "I've always wondered about those three big squares in the corners.", zh: "我一直很好奇角上那三个大方块是干什么的。" }
      - { voice: guest, en: "They tell the camera where the code is, and which way up it is.", zh: "它们告诉摄像头码在哪儿、哪边朝上。" }
      - { voice: guest, en: "The team searched through piles of printed material to find a pattern that hardly ever appeared by chance.", zh: "团队翻遍了成堆的印刷品，才找到一种几乎不会碰巧出现的图案。" }
  - picture: { layout: "speakers", question: "How can it read what isn't there?" }
    lines:
      - { voice: host, en: "But how can my phone read a part that's actually missing?", zh: "可真缺了的那部分，手机怎么读得出来？" }
      - { voice: guest, en: "Suppose I want to send you two numbers, three and five, and I also send their total, eight.", zh: "假设我要发给你两个数，三和五，同时把它们的和“八”也发给你。" }
  - picture:
      layout: compare
      title: "A spare clue"
      sides:
        - { icon: "water", label: "You receive", note: "3 + ? = 8" }
        - { icon: "bulb", label: "You work out", note: "3 + 5 = 8" }
    lines:
      - { voice: guest, en: "Now some sauce lands on the five.", zh: "现在，一滴酱汁盖住了“五”。" }
      - { voice: host, en: "I still have the three and the eight, so I can work it out.", zh: "我还有三和八，所以能算出来。" }
      - { voice: guest, en: "Exactly, and the code does the same thing, with much more powerful mathematics.", zh: "没错，二维码也是这么做的，只是用的数学厉害得多。" }
  - picture:
      layout: bars
      title: "How much data can be restored"
      bars:
        - { label: "Low", amount: 7, figure: "7%" }
        - { label: "Medium", amount: 15, figure: "15%" }
        - { label: "Highest", amount: 30, figure: "30%" }
    lines:
      - { voice: guest, en: "At the strongest setting, it can recover about thirty percent of its data.", zh: "在最高的纠错等级下，它能恢复大约百分之三十的数据。" }
      - { voice: host, en: "Is that why people can put a little picture in the middle?", zh: "所以大家才能在中间放个小头像？" }
      - { voice: guest, en: "Yes, your phone simply treats that picture as damage, and repairs it.", zh: "对，手机只是把那张图当成了污损，然后把它修复。" }
      - { voice: host, en: "So to my phone, my face is just another drop of sauce.", zh: "这么说，在手机看来，我的脸不过是又一滴酱汁。" }
  - picture: { layout: "quote", text: "Leave room for mistakes." }
    lines:
      - { voice: guest, en: "I'm afraid so, but there's a useful lesson in that.", zh: "恐怕是的，不过这里面有个有用的道理。" }
      - { voice: guest, en: "Reliable systems don't assume that everything will go well.", zh: "可靠的系统不会假定一切顺利。" }
      - { voice: guest, en: "They expect something to go wrong, and they carry a little extra, just in case.", zh: "它们料到总会出岔子，所以多备一点，以防万一。" }
