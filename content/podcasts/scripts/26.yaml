title: The Dish War
titleZh: 洗碗大战
patterns:
  - 108
  - 120
  - 175
  - 176
  - 182
  - 194
  - 216
  - 219
lines:
  - speaker: A
    en: Would it kill you to wash a plate? You're the worst brother in the world.
    zh: 洗个盘子能要你命吗？你真是天底下最差劲的弟弟。
  - speaker: B
    en: I was going to. I never got around to it.
    zh: 我本来要洗的，一直没顾上。
  - speaker: A
    en: It's one thing to leave a cup, it's another to build a tower.
    zh: 放一个杯子是一回事，堆成一座塔是另一回事。
  - speaker: B
    en: Just because it's tall doesn't mean it's dangerous.
    zh: 高不代表就危险。
  - speaker: A
    en: This kitchen is filthy. I've never seen anything so dirty. And don't get me started on the bathroom.
    zh: 这厨房脏死了，我从没见过这么脏的。卫生间就更别提了。
  - speaker: B
    en: It makes no difference if I clean. It only gets dirty again.
    zh: 我打扫不打扫都一样，反正还会脏。
  - speaker: A
    en: Something green is growing in that pot.
    zh: 那口锅里都长出绿色的东西了。
  - speaker: B
    en: You always said you wanted a garden.
    zh: 你不是一直说想要个花园吗？
  - speaker: A
    en: I do all the chores here. I cook, I sweep, I take out the trash.
    zh: 家务全是我做的。我做饭，我扫地，我倒垃圾。
  - speaker: B
    en: Let's compromise and meet halfway. I'll do it all next week. I promise.
    zh: 咱们各让一步吧。下周我全包了，我保证。
  - speaker: A
    en: I know better than to believe that. Just so you know, your friend Emma called.
    zh: 我才不会信呢。跟你说一声，你的朋友艾玛来过电话。
  - speaker: B
    en: Emma? The Emma from my art class? What did she say?
    zh: 艾玛？美术班的那个艾玛？她说什么了？
  - speaker: A
    en: Something about coming over in twenty minutes.
    zh: 好像说二十分钟后过来。
  - speaker: B
    en: Twenty minutes? Move! Where's the soap? Give me that brush!
    zh: 二十分钟？让开！洗洁精呢？把刷子给我！
  - speaker: A
    en: Amazing. Just eighteen minutes, and the place is spotless. I can see my face in the floor.
    zh: 真厉害。才十八分钟，屋里就一尘不染了，地板都能照出人影。
  - speaker: B
    en: So where is she?
    zh: 那她人呢？
  - speaker: A
    en: At home, I imagine. But I think she may call again next Saturday.
    zh: 我猜在她自己家吧。不过我觉得她下周六可能还会来电话。
