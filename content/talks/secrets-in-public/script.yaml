id: secrets-in-public
category: tech
title: "How to Share a Secret in Public"
titleZh: "如何当众交换秘密"
reason: "Two strangers can agree on a key while everyone listens."
reasonZh: "众目睽睽之下，两个陌生人也能商定一把密钥。"
speed: 1.05
voices: { host: af_heart, guest: bm_fable }
scenes:
  - picture: { layout: "cover" }
    lines:
      - { voice: host, en: "Whenever I shop online, my phone exchanges secrets with a computer it has never encountered, over a network anyone might intercept.", zh: "每次网购，我的手机都要和一台素未谋面的电脑交换秘密，而经过的网络谁都可能截听。" }
      - { voice: guest, en: "And for most of history, that would have been dismissed as a logical impossibility.", zh: "在历史上的大部分时间里，这都会被斥为逻辑上不可能的事。" }
  - picture: { layout: "number", icon: "key", figure: "1976", note: "Diffie and Hellman publish a way" }
    lines:
      - { voice: guest, en: "Every cipher required a key, which had to be smuggled to the recipient beforehand by a trustworthy courier.", zh: "每种密码都需要密钥，而密钥得事先由可靠的信使偷偷送到对方手里。" }
      - { voice: guest, en: "Then, in nineteen seventy-six, Whitfield Diffie and Martin Hellman published an astonishingly elegant way around the dilemma.", zh: "到了一九七六年，惠特菲尔德·迪菲和马丁·赫尔曼发表了一个精妙绝伦的办法，绕开了这个难题。" }
  - picture: { layout: "speakers", question: "Can you explain it without algebra?" }
    lines:
      - { voice: host, en: "Can you spell it out without inflicting any algebra on me?", zh: "你能不拿代数折磨我，就把它讲明白吗？" }
      - { voice: guest, en: "We'll use paint, and begin by publicly agreeing on a common color, say yellow.", zh: "我们用颜料来讲。先公开商定一种共同的颜色，比如黄色。" }
  - picture:
      layout: steps
      title: "Mixing a secret"
      steps:
        - { icon: "color-fill", label: "Add yours" }
        - { icon: "swap-horizontal", label: "Swap" }
        - { icon: "key", label: "Add it again" }
    lines:
      - { voice: guest, en: "Each of us privately picks a second shade, blends it with the yellow, and sends the mixture over.", zh: "我们各自私下再挑一种颜色，和黄色调在一起，把混合物寄给对方。" }
      - { voice: guest, en: "Now you stir your secret shade into my mixture, while I stir mine into yours.", zh: "现在你把你的秘密颜色搅进我的混合物，我把我的搅进你的。" }
      - { voice: host, en: "So both pots contain the same three ingredients, and we end up with an identical, presumably hideous, brown.", zh: "这样两罐里都是同样的三种原料，我们最后得到一模一样的、想必很难看的棕色。" }
  - picture:
      layout: compare
      title: "A one-way street"
      sides:
        - { icon: "color-palette", label: "Mixing", note: "takes seconds" }
        - { icon: "lock-closed", label: "Unmixing", note: "nearly impossible" }
    lines:
      - { voice: guest, en: "Precisely, whereas an eavesdropper has only the two mixtures, and combining those yields too much yellow.", zh: "正是。而窃听者手里只有那两份混合物，把它们倒在一起，黄色就多了。" }
      - { voice: guest, en: "To replicate our brown, she would have to extract a secret shade, and unmixing paint is prohibitively difficult.", zh: "要复制我们的棕色，她就得分离出一种秘密颜色，而把颜料分开难如登天。" }
      - { voice: guest, en: "Computers substitute arithmetic that is effortless in one direction, yet hopelessly laborious to reverse.", zh: "计算机用的则是一种运算：正着算轻而易举，倒着算却难得令人绝望。" }
  - picture: { layout: "hero", icon: "finger-print", headline: "Who is on the other end?", note: "Certificates guard against impostors" }
    lines:
      - { voice: host, en: "What prevents an impostor from posing as you, and mixing paint with me instead?", zh: "那怎么防止有人冒充你，来跟我调颜料呢？" }
      - { voice: guest, en: "Nothing in the scheme itself, which is why websites also present certificates that vouch for their identity.", zh: "这个方案本身防不了，所以网站还要出示证书来证明自己的身份。", say: { present: prezent } }
  - picture: { layout: "quote", text: "Easy to do. Hard to undo." }
    lines:
      - { voice: host, en: "And has anyone conclusively proved that the arithmetic can't be reversed efficiently?", zh: "那有没有人确凿地证明过，这种运算没法高效地倒推？" }
      - { voice: guest, en: "Disconcertingly, no, and a sufficiently powerful quantum computer could pull it off, so replacements are already being rolled out.", zh: "令人不安的是，没有。而且足够强大的量子计算机就能做到，所以替代方案已经在推广了。" }
      - { voice: guest, en: "Our privacy ultimately rests on a wager that certain puzzles will remain stubbornly hard.", zh: "我们的隐私，归根结底押在一个赌注上：某些难题会一直难下去。" }
