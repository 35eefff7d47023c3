title: The Sofa on the Stairs
titleZh: 楼梯上的沙发
patterns:
  - 55
  - 56
  - 65
  - 66
  - 75
  - 81
  - 100
  - 135
lines:
  - speaker: A
    en: Excuse me! Can you give me a hand with this sofa? I'm moving in today.
    zh: 打扰一下！能帮我抬一下这张沙发吗？我今天搬进来。
  - speaker: B
    en: Sure, I could use some exercise. Wow, it's enormous. It's as big as a boat.
    zh: 行啊，我正需要活动活动。哇，真够大的，跟条船似的。
  - speaker: A
    en: You take that end. While you're at it, could you carry this lamp?
    zh: 你抬那头。顺便把这盏灯也拿上好吗？
  - speaker: B
    en: With my teeth, maybe. There's no way this will go around the corner.
    zh: 那我只能用牙叼着了。这沙发绝对拐不过这个弯。
  - speaker: A
    en: Let's tilt it. Lift your side and I'll lower mine.
    zh: 斜过来试试。你那头抬高，我这头放低。
  - speaker: B
    en: Push! On second thought, don't push. That's my foot.
    zh: 推！算了，还是别推了。那是我的脚。
  - speaker: A
    en: Sorry! Now it's jammed. It won't move up or down.
    zh: 对不起！这下卡住了，上不去也下不来。
  - speaker: B
    en: I can't figure out how we did that. We've been here for twenty minutes.
    zh: 我真不明白咱们是怎么弄成这样的。都折腾二十分钟了。
  - speaker: A
    en: Does your back hurt? You're making a funny noise.
    zh: 你腰疼吗？你发出的声音怪怪的。
  - speaker: B
    en: I'm fine. That's just how I breathe when I'm under a sofa.
    zh: 没事。我被压在沙发底下的时候都这么喘气。
  - speaker: A
    en: There's no point in stopping now. One more try. Ready? Go!
    zh: 现在停下也没意义。再试一次。准备好了吗？走！
  - speaker: B
    en: It moved! We did it! This is the fifth floor, the very top.
    zh: 动了！成功了！这就是五楼，顶层了。
  - speaker: A
    en: The top? That's odd. My apartment is on the sixth floor.
    zh: 顶层？怪了。我的房子在六楼啊。
  - speaker: B
    en: Show me your address. Oh, dear. You want the building next door.
    zh: 给我看看地址。哎呀，你住的是隔壁那栋楼。
  - speaker: A
    en: I can't do all that again. We might as well sit down.
    zh: 我可没力气再来一遍了。咱们干脆坐下吧。
  - speaker: B
    en: It's very comfortable. And my door is right here. How much do you want for it?
    zh: 还挺舒服。我家正好就在这儿。这沙发你卖多少钱？
