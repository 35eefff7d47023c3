title: Looking After Charlie
titleZh: 照看查理
patterns:
  - 7
  - 11
  - 22
  - 29
  - 30
  - 31
  - 34
  - 35
lines:
  - speaker: A
    en: Thanks for looking after Charlie while I'm away.
    zh: 谢谢你在我出门的时候照看查理。
  - speaker: B
    en: No problem. I'm used to pets. I grew up with three dogs.
    zh: 没问题。我跟宠物处惯了，从小家里就有三条狗。
  - speaker: A
    en: Good. Make sure he gets breakfast at seven. He's a bit fussy.
    zh: 那就好。一定要七点给他吃早饭。他有点挑剔。
  - speaker: B
    en: What do you mean by fussy?
    zh: 你说的挑剔是什么意思？
  - speaker: A
    en: He only eats red apples, and only from the blue plate.
    zh: 他只吃红苹果，而且只用那个蓝盘子。
  - speaker: B
    en: That's a strange diet for a dog.
    zh: 狗吃这个可真奇怪。
  - speaker: A
    en: Charlie is a parrot. He's a bird, and he can mimic people. He copies everything he hears.
    zh: 查理是鹦鹉。他是只鸟，还会模仿人，听见什么学什么。
  - speaker: B
    en: Everything? Even after hearing it only once?
    zh: 什么都学？只听一遍也会？
  - speaker: A
    en: Yes. Last week he did the doorbell, and I opened the door eleven times.
    zh: 会。上周他学门铃响，害我开了十一次门。
  - speaker: B
    en: How sweet! Can I let him out of his cage?
    zh: 真可爱！我能把他放出笼子吗？
  - speaker: A
    en: Yes, as long as the windows are closed. Here's the animal doctor's number, just in case.
    zh: 可以，只要窗户关着就行。这是兽医的电话，以防万一。
  - speaker: B
    en: Great. And can I use the kitchen?
    zh: 好。那我能用厨房吗？
  - speaker: A
    en: Feel free to eat anything. But you'd better not gossip on the phone.
    zh: 想吃什么尽管吃。不过你可别在电话里说别人的闲话。
  - speaker: B
    en: I never talk about other people. Wait, he's saying something now.
    zh: 我从不议论别人。等等，他正在说话呢。
  - speaker: A
    en: Oh, don't listen to him. Let me know if you have any problems. Goodbye!
    zh: 哎，别听他的。有问题就告诉我。再见！
  - speaker: B
    en: He said, nobody else is free, so I'll have to ask my boring brother.
    zh: 他说，别人都没空，只好找我那个无聊的弟弟了。
  - speaker: A
    en: He heard that on television.
    zh: 那是他从电视上听来的。
  - speaker: B
    en: In your voice?
    zh: 用的还是你的声音？
