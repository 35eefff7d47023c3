id: spotlight-effect
category: psychology
title: "Nobody Is Looking at You"
titleZh: "其实没人在看你"
reason: "A funny T-shirt shows why you can worry less about mistakes."
reasonZh: "一件让人尴尬的 T 恤告诉你：犯点错不必那么紧张。"
speed: 0.85
voices: { host: af_sarah, guest: am_puck }
scenes:
  - picture: { layout: "cover" }
    lines:
      - { voice: host, en: "This morning I got coffee on my white shirt.", zh: "今天早上，我把咖啡洒在白衬衫上了。" }
      - { voice: host, en: "I felt terrible, because everyone on the bus was looking at me.", zh: "我难受极了，因为公交车上人人都在看我。" }
      - { voice: guest, en: "Are you sure? I think most of them did not notice.", zh: "你确定吗？我觉得他们大多根本没注意到。" }
  - picture: { layout: "speakers", question: "Did they really notice?" }
    lines:
      - { voice: host, en: "Really? How do you know that?", zh: "真的吗？你怎么知道？" }
      - { voice: guest, en: "There is a famous study about this, and it also uses a shirt.", zh: "有个著名的研究讲的就是这个，用的也是一件衣服。" }
  - picture:
      layout: steps
      title: "The T-shirt study"
      steps:
        - { icon: "shirt", label: "Put it on" }
        - { icon: "walk", label: "Walk in" }
        - { icon: "help", label: "Guess" }
    lines:
      - { voice: guest, en: "Some students had to put on a shirt with a big picture of a singer.", zh: "一些学生得穿上一件印着歌手大头像的衣服。" }
      - { voice: guest, en: "They did not think this singer was cool at all.", zh: "他们觉得这位歌手一点儿也不酷。" }
      - { voice: guest, en: "Then each student walked into a room where other people were working.", zh: "然后每个学生走进一个房间，里面有别人正在做事。" }
      - { voice: host, en: "Oh no. What happened next?", zh: "天哪。后来呢？" }
      - { voice: guest, en: "They came out and guessed how many people noticed the picture.", zh: "他们出来以后，要猜有多少人注意到了那个头像。" }
  - picture:
      layout: bars
      title: "Who noticed the shirt?"
      bars:
        - { label: "The guess", amount: 46, figure: "about 1/2" }
        - { label: "The truth", amount: 23, figure: "about 1/4" }
    lines:
      - { voice: guest, en: "They said about half of the people.", zh: "他们说大概有一半。" }
      - { voice: guest, en: "But the real number was only about one in four.", zh: "可实际上只有大约四分之一。" }
      - { voice: host, en: "So they were wrong by a lot. Why?", zh: "那他们错得可不少。为什么呢？" }
  - picture: { layout: "hero", icon: "shirt", headline: "Even your best shirt", note: "People miss that too" }
    lines:
      - { voice: host, en: "Wait, before you tell me, what if I wear something really nice?", zh: "等等，先别说。要是我穿得特别好看呢？" }
      - { voice: guest, en: "They tried that too, with shirts that the students liked.", zh: "他们也试过，用的是学生们喜欢的衣服。" }
      - { voice: guest, en: "Again, most people did not notice.", zh: "结果还是一样，大多数人都没注意到。" }
      - { voice: host, en: "That is a little sad! So why do we get it wrong?", zh: "这可有点伤心！那我们为什么会猜错呢？" }
  - picture: { layout: "hero", icon: "flashlight", headline: "The spotlight effect", note: "We think all eyes are on us" }
    lines:
      - { voice: guest, en: "Because you are the star of your own movie.", zh: "因为你是自己那部电影的主角。" }
      - { voice: guest, en: "You feel there is a bright light on you all day.", zh: "你觉得整天都有一束强光打在自己身上。" }
      - { voice: guest, en: "But other people are busy with their own movies.", zh: "但别人都忙着演他们自己的电影呢。" }
  - picture:
      layout: compare
      title: "Two people on a bus"
      sides:
        - { icon: "person", label: "You think", note: "My shirt!" }
        - { icon: "people", label: "They think", note: "My hair!" }
    lines:
      - { voice: guest, en: "Try this: what was the man next to you wearing today?", zh: "试试看：今天你旁边那个男人穿的是什么？" }
      - { voice: host, en: "I have no idea. I was thinking about my shirt!", zh: "完全不知道。我光想着自己的衬衫了！" }
      - { voice: guest, en: "Right, and maybe he was worried about his hair.", zh: "对呀，说不定他正在担心自己的发型呢。" }
  - picture: { layout: "quote", text: "People forget your small mistakes." }
    lines:
      - { voice: host, en: "Is it the same when I speak a new language?", zh: "我说外语的时候也是这样吗？" }
      - { voice: guest, en: "Often, yes. You remember your mistake for a week.", zh: "常常是的。你犯的错，自己能记一个星期。" }
      - { voice: guest, en: "Other people forget it before lunch.", zh: "别人不到午饭就忘了。" }
      - { voice: guest, en: "So go ahead, speak up, and enjoy yourself.", zh: "所以放心吧，大胆开口，开心就好。" }
