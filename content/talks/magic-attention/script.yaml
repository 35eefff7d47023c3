id: magic-attention
category: entertainment
title: "How Magicians Steal Your Attention"
titleZh: "魔术师如何偷走你的注意力"
reason: "The hand is not quicker than the eye, and it doesn't need to be."
reasonZh: "手其实快不过眼，而且根本不需要快。"
speed: 1.05
voices: { host: bm_fable }
scenes:
  - picture: { layout: "cover" }
    lines:
      - { voice: host, en: "We like to say that the hand is quicker than the eye, but that is a flattering myth.", zh: "我们总爱说“手比眼快”，但这只是个让人聊以自慰的误解。" }
      - { voice: host, en: "An accomplished magician often moves quite slowly, and carries out the deception in plain sight.", zh: "高明的魔术师往往动作很慢，骗局就在你眼皮底下完成。" }
      - { voice: host, en: "What he manipulates is not so much the coin as your assumptions about it.", zh: "他操纵的与其说是硬币，不如说是你对硬币的预设。" }
  - picture:
      layout: steps
      title: "The vanishing ball"
      steps:
        - { icon: "tennisball", label: "Throw" }
        - { icon: "tennisball", label: "Throw again" }
        - { icon: "help", label: "Only pretend" }
    lines:
      - { voice: host, en: "Consider a deceptively simple illusion, in which a performer tosses a ball into the air a couple of times.", zh: "来看一个貌似简单的魔术：表演者把一个球向空中抛上两次。" }
      - { voice: host, en: "On the final throw, he merely mimes the gesture, keeping the ball concealed in his palm.", zh: "最后一次，他只是做了个抛的动作，球其实藏在掌心。" }
  - picture: { layout: "number", icon: "eye", figure: "2 in 3", note: "saw a ball that was never thrown" }
    lines:
      - { voice: host, en: "In one well-known experiment, roughly two thirds of spectators reported seeing it fly upwards and vanish.", zh: "在一项著名的实验中，约三分之二的观众说自己看见球飞了上去，然后消失了。" }
      - { voice: host, en: "They weren't lying, and they weren't unusually gullible; they had genuinely perceived an event that never occurred.", zh: "他们没有撒谎，也并非格外好骗；他们确实感知到了一件从未发生的事。" }
  - picture: { layout: "hero", icon: "flash", headline: "Your brain predicts", note: "It shows you its best guess" }
    lines:
      - { voice: host, en: "One compelling explanation is that vision takes time, so the brain compensates by anticipating what comes next.", zh: "一种很有说服力的解释是：视觉处理需要时间，大脑便靠预判接下来的事来弥补。" }
      - { voice: host, en: "Ordinarily those predictions are so reliable that we mistake them for reality itself.", zh: "平时这些预测太可靠了，以至于我们把它们当成了现实本身。" }
      - { voice: host, en: "The magician establishes a pattern, lets you extrapolate, and then quietly withdraws the evidence.", zh: "魔术师先建立一个规律，任你往下推断，再悄悄把证据撤走。" }
  - picture:
      layout: compare
      title: "Follow his gaze"
      sides:
        - { icon: "arrow-up", label: "He looks up", note: "strong illusion" }
        - { icon: "hand-left", label: "At his hand", note: "weak illusion" }
    lines:
      - { voice: host, en: "Intriguingly, the effect depends heavily on where the performer himself is looking.", zh: "耐人寻味的是，效果在很大程度上取决于表演者自己看向哪里。" }
      - { voice: host, en: "When his gaze follows the imaginary ball, the illusion flourishes; when he stares at his hand, it tends to fall apart.", zh: "他的目光追随那个不存在的球时，错觉就很强烈；他盯着自己的手时，错觉往往就破灭了。" }
      - { voice: host, en: "We are such incorrigibly social creatures that another person's glance can override our own senses.", zh: "我们是无可救药的社会性动物，别人的一瞥就能压过我们自己的感官。" }
  - picture: { layout: "hero", icon: "happy", headline: "Beware of the joke", note: "Attention drops when you laugh" }
    lines:
      - { voice: host, en: "Timing is exploited just as ruthlessly, because vigilance is impossible to sustain.", zh: "时机也同样被利用到了极致，因为没有人能一直保持警觉。" }
      - { voice: host, en: "The instant you laugh, or conclude that the trick is over, you let your guard down.", zh: "你一笑，或者一认定魔术已经结束，就会放松警惕。" }
      - { voice: host, en: "That fleeting lapse is precisely when the next miracle is being set up.", zh: "下一个奇迹，恰恰就是在这稍纵即逝的松懈中布置好的。" }
  - picture: { layout: "quote", text: "Looking is not the same as seeing." }
    lines:
      - { voice: host, en: "Afterwards, you will swear that you scrutinized every movement, and your memory will obligingly back you up.", zh: "事后你会发誓每个动作都盯紧了，而你的记忆也会殷勤地替你作证。" }
      - { voice: host, en: "Perhaps that is why magic remains the most honest form of deceit.", zh: "也许正因如此，魔术始终是最诚实的一种欺骗。" }
      - { voice: host, en: "It warns you in advance, and then reveals how much of the world you were making up all along.", zh: "它事先就警告了你，然后让你看到：这个世界有多少一直是你自己脑补出来的。" }
