id: movie-sounds
category: entertainment
title: "The Sounds in Movies Are Not Real"
titleZh: "电影里的声音是“假”的"
reason: "Find out why a kitchen is full of movie sounds."
reasonZh: "听完你会发现，厨房里到处都是电影音效。"
speed: 0.85
voices: { host: af_heart }
scenes:
  - picture: { layout: "cover" }
    lines:
      - { voice: host, en: "Close your eyes and think of a movie.", zh: "闭上眼睛，想一部电影。", say: { Close: Cloze } }
      - { voice: host, en: "A man is walking in the snow, and you can hear every step.", zh: "一个男人走在雪地里，每一步你都听得清清楚楚。" }
      - { voice: host, en: "But here is a secret: that sound is probably not snow.", zh: "不过告诉你一个秘密：那多半不是雪的声音。" }
  - picture: { layout: "hero", icon: "mic", headline: "Voices come first", note: "Small sounds are added later" }
    lines:
      - { voice: host, en: "When people make a movie, they want to record the actors' voices.", zh: "拍电影的时候，大家想录好的是演员的声音。" }
      - { voice: host, en: "Small sounds, like steps and keys, often get lost.", zh: "脚步声、钥匙声这类细小的声音，常常录不清。" }
      - { voice: host, en: "So someone has to make them again, in a quiet room.", zh: "所以得有人在安静的房间里把它们重新做出来。" }
  - picture:
      layout: steps
      title: "How a sound is made"
      steps:
        - { icon: "eye", label: "Watch" }
        - { icon: "footsteps", label: "Move" }
        - { icon: "mic", label: "Record" }
    lines:
      - { voice: host, en: "This person watches the movie on a big screen.", zh: "这个人会盯着大银幕看电影。" }
      - { voice: host, en: "When the actor walks, she walks too.", zh: "演员走，她也跟着走。" }
      - { voice: host, en: "When the actor picks up a cup, she picks up a cup.", zh: "演员拿起杯子，她也拿起杯子。" }
  - picture:
      layout: compare
      title: "A walk in winter"
      sides:
        - { icon: "snow", label: "You see", note: "deep snow" }
        - { icon: "bag", label: "You hear", note: "corn starch" }
    lines:
      - { voice: host, en: "But she has no snow in her room, so what can she do?", zh: "可她的房间里没有雪，怎么办呢？" }
      - { voice: host, en: "She presses a bag of corn starch, a soft white powder for cooking.", zh: "她会按压一袋玉米淀粉，就是做菜用的那种细细的白色粉末。" }
      - { voice: host, en: "It sounds just like a walk on a cold winter day.", zh: "听起来就像大冬天走在雪地上。" }
  - picture:
      layout: compare
      title: "A big fight"
      sides:
        - { icon: "body", label: "You see", note: "a broken bone" }
        - { icon: "leaf", label: "You hear", note: "a vegetable" }
    lines:
      - { voice: host, en: "Do you need a bird? Shake a pair of gloves.", zh: "想要鸟飞的声音？抖一抖手套就行。" }
      - { voice: host, en: "Do you need a horse? Use two halves of a coconut.", zh: "想要马蹄声？用两半椰子壳。", say: { Use: Yooz } }
      - { voice: host, en: "And for a broken bone, just break a fresh vegetable.", zh: "至于骨折的声音，掰断一根新鲜蔬菜就可以了。" }
  - picture: { layout: "hero", icon: "footsteps", headline: "Every walk is different", note: "Happy, tired, or afraid" }
    lines:
      - { voice: host, en: "She also has many old shoes, and many kinds of floor.", zh: "她还有很多双旧鞋，和各种各样的地板。" }
      - { voice: host, en: "A tired old man does not walk like a happy child.", zh: "疲惫的老人，走起路来和开心的孩子可不一样。" }
      - { voice: host, en: "So she has to act, but only with her feet.", zh: "所以她也得演戏，只不过是用脚来演。" }
      - { voice: host, en: "One short scene can take her many hours.", zh: "短短一场戏，可能就要花她好几个小时。" }
  - picture: { layout: "hero", icon: "ear", headline: "Eyes lead, ears follow", note: "You hear what you expect" }
    lines:
      - { voice: host, en: "Why don't we notice?", zh: "我们为什么察觉不到呢？" }
      - { voice: host, en: "Because we see the picture and hear the sound at the same time.", zh: "因为画面和声音是同时出现的。" }
      - { voice: host, en: "The brain puts them together and believes the story.", zh: "大脑把两者合在一起，就信以为真了。" }
  - picture: { layout: "quote", text: "Good sound is the sound you never notice." }
    lines:
      - { voice: host, en: "This work is called Foley, after Jack Foley, who did it for many years.", zh: "这项工作叫“拟音”，英文名来自干了多年这一行的杰克·福利。" }
      - { voice: host, en: "When it is done well, nobody thinks about it.", zh: "做得好的时候，谁也不会留意到它。" }
      - { voice: host, en: "So next time you watch a fight in a movie, don't worry.", zh: "所以下次在电影里看到打斗场面，别担心。" }
      - { voice: host, en: "The only thing that got hurt was somebody's lunch.", zh: "唯一受伤的，只是某个人的午餐。" }
