title: A Seat by the Window
titleZh: 靠窗的座位
patterns:
  - 2
  - 12
  - 15
  - 24
  - 25
  - 26
  - 40
lines:
  - speaker: B
    en: Excuse me, do you mind if I sit here? The train is packed.
    zh: 打扰一下，我坐这儿可以吗？车上太挤了。
  - speaker: A
    en: Go ahead. I've never seen it so full.
    zh: 坐吧。我从没见过这么多人。
  - speaker: B
    en: Thanks. I was wondering if you know the city well.
    zh: 谢谢。我想问问，你对城里熟不熟？
  - speaker: A
    en: I used to drive a taxi there. Where are you going?
    zh: 我以前在那儿开出租车。你要去哪儿？
  - speaker: B
    en: To the Green Hotel. I have a job interview in the kitchen.
    zh: 去格林酒店。我要去那儿的厨房面试。
  - speaker: A
    en: That's a busy place. Have you cooked for long?
    zh: 那家店可忙了。你做厨师很久了吗？
  - speaker: B
    en: Ten years, but only in my uncle's little cafe. This is my big chance.
    zh: 十年了，不过一直在我叔叔的小餐馆里。这回可是个大好机会。
  - speaker: A
    en: I bet you're nervous.
    zh: 你肯定很紧张吧。
  - speaker: B
    en: Very. People say the owner is grumpy. She never smiles, and she complains about everything.
    zh: 特别紧张。听说老板脾气很差。她从来不笑，什么都要挑毛病。
  - speaker: A
    en: Really? What else do they say?
    zh: 是吗？他们还说什么了？
  - speaker: B
    en: That her famous soup is bland. It has no taste at all.
    zh: 还说她的招牌汤特别淡，一点味道都没有。
  - speaker: A
    en: And could you make it better?
    zh: 那你能做得更好吗？
  - speaker: B
    en: Easily. A little lemon, a little pepper. But I'll just flatter her and say it's perfect.
    zh: 那还不容易。加点柠檬，再加点胡椒。不过我会捧着她，就说汤很完美。
  - speaker: A
    en: I'm afraid that plan won't work now.
    zh: 恐怕这一招现在行不通了。
  - speaker: B
    en: Why not? By the way, what do you do these days?
    zh: 为什么？对了，你现在是做什么的？
  - speaker: A
    en: I sold my taxi and bought a small hotel. A green one.
    zh: 我卖了出租车，买了家小酒店。名字就叫格林。
  - speaker: B
    en: Oh. It turns out this is my stop.
    zh: 哦。原来我到站了。
  - speaker: A
    en: Sit down. You're the first honest cook I've met. Bring a lemon on Monday.
    zh: 坐下。你是我见过的头一个说实话的厨师。周一带个柠檬来。
