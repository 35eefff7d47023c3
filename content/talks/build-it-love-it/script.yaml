id: build-it-love-it
category: business
title: "Why We Love What We Build"
titleZh: "为什么自己做的总是最好的"
reason: "People pay more for things when they do the work themselves."
reasonZh: "自己动了手，人们反而愿意多付钱。"
speed: 0.85
voices: { host: af_bella }
scenes:
  - picture: { layout: "cover" }
    lines:
      - { voice: host, en: "I have a small table at home, and it is not very good.", zh: "我家有张小桌子，不怎么样。" }
      - { voice: host, en: "One leg is too short, so my tea always moves.", zh: "有条腿太短，所以我的茶总是晃。" }
      - { voice: host, en: "But I will never throw it away, because I put it together myself.", zh: "但我绝不会扔掉它，因为它是我亲手装起来的。" }
  - picture:
      layout: compare
      title: "Two groups, one box"
      sides:
        - { icon: "construct", label: "Group one", note: "builds the box" }
        - { icon: "cube", label: "Group two", note: "only looks at it" }
    lines:
      - { voice: host, en: "It turns out that most people are like me.", zh: "原来，大多数人都和我一样。" }
      - { voice: host, en: "In one study, some people built a simple black box from a furniture store.", zh: "在一项研究中，一些人动手组装了家具店里一个普通的黑盒子。" }
      - { voice: host, en: "Other people got the same box, but it was already finished.", zh: "另一些人拿到同样的盒子，不过是已经装好的。" }
      - { voice: host, en: "Then everyone answered one question: how much will you pay for it?", zh: "然后每个人都回答一个问题：你愿意花多少钱买它？" }
  - picture:
      layout: bars
      title: "What they offered"
      bars:
        - { label: "Just looked", amount: 48, figure: "48 cents" }
        - { label: "Built it", amount: 78, figure: "78 cents" }
    lines:
      - { voice: host, en: "The first group did all the work, so maybe they should pay less.", zh: "第一组人出了力，照理说应该少付点。" }
      - { voice: host, en: "But they offered about sixty percent more!", zh: "可他们的出价反而高了六成左右！" }
  - picture: { layout: "hero", icon: "paper-plane", headline: "My bird is beautiful", note: "But only to me" }
    lines:
      - { voice: host, en: "Next, people made birds and frogs out of paper.", zh: "接着，人们又用纸折了小鸟和青蛙。" }
      - { voice: host, en: "They were beginners, and their animals looked a little sad.", zh: "他们都是新手，折出来的动物有点惨。" }
      - { voice: host, en: "Other people did not want to pay much for them.", zh: "别人都不愿意为它们花什么钱。" }
      - { voice: host, en: "But the makers thought their own work was almost as good as an expert's.", zh: "可折纸的人觉得，自己的作品和高手的差不多一样好。" }
  - picture:
      layout: steps
      title: "Your work adds love"
      steps:
        - { icon: "restaurant", label: "Cook it" }
        - { icon: "color-palette", label: "Paint it" }
        - { icon: "heart", label: "Love it" }
    lines:
      - { voice: host, en: "Many companies understand this very well.", zh: "很多公司深知这一点。" }
      - { voice: host, en: "They let you choose the colors of your shoes, or make your own toy bear.", zh: "它们让你自己选鞋子的颜色，或者亲手做一只玩具熊。" }
      - { voice: host, en: "At a hot pot restaurant, you cook your own dinner, and you are happy to pay.", zh: "在火锅店，晚饭是你自己煮的，你还付钱付得挺开心。" }
  - picture: { layout: "hero", icon: "happy", headline: "Look, I did it!", note: "Finishing makes us proud" }
    lines:
      - { voice: host, en: "Why does work make us so happy?", zh: "为什么出了力反而这么开心？" }
      - { voice: host, en: "When we make something, we feel proud, and we want to show it to our friends.", zh: "做成一样东西，我们会很自豪，还想拿给朋友看。" }
  - picture: { layout: "hero", icon: "checkmark-circle", headline: "You have to finish", note: "Half a box is not enough" }
    lines:
      - { voice: host, en: "There is just one rule: you have to finish the job.", zh: "只有一个条件：你得把它做完。" }
      - { voice: host, en: "When people had to stop halfway, the special feeling went away.", zh: "如果人们做到一半就得停下，那种特别的感觉就没了。" }
  - picture: { layout: "quote", text: "We love it because we made it." }
    lines:
      - { voice: host, en: "So be careful when you love your own idea at work.", zh: "所以工作中特别喜欢自己的点子时，要当心。" }
      - { voice: host, en: "Is it really good, or is it just yours?", zh: "它是真的好，还是只因为它是你的？" }
      - { voice: host, en: "Ask a friend, but please don't ask about my table.", zh: "去问问朋友吧，不过请别评价我的桌子。" }
