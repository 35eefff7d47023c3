id: octopus-arms
category: science
title: "The Animal That Thinks With Its Arms"
titleZh: "用腕足思考的动物"
reason: "Three hearts, blue blood, and arms that can taste."
reasonZh: "三颗心脏、蓝色血液，还有会尝味道的腕足。"
speed: 0.85
voices: { host: am_puck, guest: af_bella }
scenes:
  - picture: { layout: "cover" }
    lines:
      - { voice: host, en: "What is the strangest animal in the sea?", zh: "海里最奇怪的动物是什么？" }
      - { voice: guest, en: "For me, it has to be the octopus.", zh: "要我说，肯定是章鱼。" }
      - { voice: host, en: "Because it has eight arms?", zh: "因为它有八条腕足？" }
      - { voice: guest, en: "That is only the beginning.", zh: "那只是个开头。" }
  - picture: { layout: "number", icon: "heart", figure: "3 hearts", note: "And its blood is blue" }
    lines:
      - { voice: guest, en: "An octopus has three hearts, and its blood is blue.", zh: "章鱼有三颗心脏，血还是蓝色的。" }
      - { voice: guest, en: "It has no bones, so it can get through a very small hole.", zh: "它没有骨头，所以能钻过很小的洞。" }
  - picture: { layout: "speakers", question: "Is an octopus clever?" }
    lines:
      - { voice: host, en: "That sounds like an animal from a movie. Is it clever?", zh: "听起来像电影里的动物。它聪明吗？" }
      - { voice: guest, en: "Very clever. It can learn to open a jar and take out the food.", zh: "非常聪明。它能学会打开罐子，把吃的拿出来。" }
      - { voice: host, en: "So it must have a big brain in its head.", zh: "那它的脑袋里一定有个很大的大脑。" }
  - picture:
      layout: bars
      title: "Where are its nerve cells?"
      bars:
        - { label: "In the arms", amount: 2, figure: "about 2/3" }
        - { label: "The rest", amount: 1, figure: "about 1/3" }
    lines:
      - { voice: guest, en: "Well, here is the surprise.", zh: "嗯，让人意外的就在这儿。" }
      - { voice: guest, en: "Animals think and feel with tiny things called nerve cells.", zh: "动物靠一种很小的东西来思考和感觉，叫作神经细胞。" }
      - { voice: guest, en: "In an octopus, most of these cells are not in the head.", zh: "章鱼的这些细胞，大部分不在脑袋里。" }
      - { voice: guest, en: "About two out of three are in the arms.", zh: "大约三分之二都在腕足里。" }
  - picture:
      layout: steps
      title: "What one arm can do"
      steps:
        - { icon: "hand-left", label: "Touch" }
        - { icon: "restaurant", label: "Taste" }
        - { icon: "fish", label: "Catch" }
    lines:
      - { voice: host, en: "Wait, do you mean that the arms can think?", zh: "等等，你是说腕足会思考？" }
      - { voice: guest, en: "In a simple way, yes. Each arm can do a lot on its own.", zh: "简单地说，是的。每条腕足自己就能做很多事。" }
      - { voice: guest, en: "It can look for food under a rock, and it can taste what it touches.", zh: "它能到石头底下找吃的，还能尝出碰到的东西是什么味道。" }
      - { voice: host, en: "I am glad I can't taste everything I touch on the bus.", zh: "幸好我在公交车上摸到什么，不会尝到它的味道。" }
  - picture: { layout: "hero", icon: "color-palette", headline: "Now you see it", note: "It changes color in a second" }
    lines:
      - { voice: host, en: "What does it do when a big fish wants to eat it?", zh: "要是有大鱼想吃它，它怎么办？" }
      - { voice: guest, en: "It can change color in less than a second, and look just like a rock.", zh: "它不到一秒就能变色，看起来就像一块石头。" }
      - { voice: guest, en: "If that does not work, it makes a dark cloud in the water and swims away.", zh: "要是这招不灵，它就在水里喷出一团黑雾，趁机游走。" }
  - picture: { layout: "hero", icon: "exit", headline: "Inky gets away", note: "New Zealand, 2016" }
    lines:
      - { voice: guest, en: "One octopus in New Zealand, called Inky, even got out of his tank at night.", zh: "新西兰有只叫“墨墨”的章鱼，甚至在夜里爬出了水箱。" }
      - { voice: guest, en: "People think he crossed the floor and went down a pipe to the sea.", zh: "人们推测，它爬过地板，顺着一根管子回到了大海。" }
      - { voice: host, en: "Did he ever come back?", zh: "它后来回来过吗？" }
      - { voice: guest, en: "No, and he didn't say goodbye.", zh: "没有，连声再见都没说。" }
  - picture: { layout: "quote", text: "There is more than one way to be smart." }
    lines:
      - { voice: host, en: "So what can we learn from the octopus?", zh: "那我们能从章鱼身上学到什么？" }
      - { voice: guest, en: "A mind does not have to look like ours.", zh: "有智慧，不一定要长得像我们。" }
      - { voice: guest, en: "There is more than one way to be smart.", zh: "聪明的方式不止一种。" }
