country: UK
scene: ordering
title: Sunday lunch at the pub
titleZh: 在酒馆吃周日午餐
intro: In most British pubs you order and pay at the bar, so note your table number first. Friends take turns buying a round of drinks.
introZh: 在多数英国酒馆，要到吧台点单付款，所以先记下桌号。朋友之间会轮流请大家喝一轮。
character:
  role: Bartender
  roleZh: 酒保
words:
- word: round
  gloss: （请大家喝的）一轮酒
  exampleEn: Whose round is it?
  exampleZh: 这轮该谁请了？
- word: pint
  gloss: 一品脱（约 568 毫升）
  exampleEn: Do you fancy a pint after work?
  exampleZh: 下班后想去喝一杯吗？
- word: Sunday roast
  gloss: 周日烤肉餐
  exampleEn: Dad cooks a Sunday roast every week.
  exampleZh: 爸爸每周都做周日烤肉。
- word: Yorkshire pudding
  gloss: 约克郡布丁（咸味烤面糊）
  exampleEn: Yorkshire pudding isn't a dessert.
  exampleZh: 约克郡布丁不是甜点。
- word: gravy
  gloss: 肉汁
  exampleEn: Could you pass the gravy?
  exampleZh: 能把肉汁递给我吗？
- word: chips
  gloss: （英）粗薯条
  exampleEn: I put vinegar on my chips.
  exampleZh: 我在薯条上洒醋。
- word: mushy peas
  gloss: 豌豆泥
  exampleEn: The fish comes with mushy peas.
  exampleZh: 这份鱼配豌豆泥。
- word: crisps
  gloss: （英）薯片
  exampleEn: Two packets of crisps, please.
  exampleZh: 请来两包薯片。
- word: cheers
  gloss: 谢谢；干杯
  exampleEn: Cheers, that's really kind.
  exampleZh: 谢啦，你真好。
dialogueScript:
- speaker: char
  textEn: Hiya, who's next? What can I get you to drink?
  textZh: 你好，下一位是谁？想喝点什么？
  options: []
- speaker: user
  textEn: It's my round, so a pint of lager and a lemonade, please.
  textZh: 这轮我请，来一品脱拉格啤酒和一杯柠檬汽水。
  options:
  - It's my round, so a pint of lager and a lemonade, please.
  - Two halves of cider, please.
  distractors:
  - I'll get off at the next stop.
  - No, I can't get you one.
- speaker: char
  textEn: Coming up. Are you eating with us today?
  textZh: 马上来。今天在这儿吃饭吗？
  options: []
- speaker: user
  textEn: Yes, one Sunday roast, and one fish and chips with mushy peas.
  textZh: 对，一份周日烤肉，一份炸鱼薯条配豌豆泥。
  options:
  - Yes, one Sunday roast, and one fish and chips with mushy peas.
  - Yes, we'd like the roast, please.
  distractors:
  - Thanks for inviting me to your house.
  - It was a bit cold, actually.
- speaker: char
  textEn: For the roast, we've got beef or chicken.
  textZh: 烤肉有牛肉和鸡肉两种。
  options: []
- speaker: user
  textEn: Beef, please, with a Yorkshire pudding and extra gravy.
  textZh: 要牛肉，配约克郡布丁，多加肉汁。
  options:
  - Beef, please, with a Yorkshire pudding and extra gravy.
  - Chicken, please. Does it come with gravy?
  distractors:
  - Still, not sparkling, please.
  - I'll have the lamb, then.
- speaker: char
  textEn: Lovely. The kitchen's busy, so it'll be about half an hour.
  textZh: 好的。厨房有点忙，大概要等半小时。
  options: []
- speaker: user
  textEn: Then we'll have a packet of crisps while we wait.
  textZh: 那我们等的时候先来一包薯片。
  options:
  - Then we'll have a packet of crisps while we wait.
  - That's fine, we're not in a hurry.
  distractors:
  - Wow, that was quick!
  - Half a kilo should be enough.
- speaker: char
  textEn: Right, that's forty-six pounds. Where are you sitting?
  textZh: 好，一共四十六英镑。你们坐哪儿？
  options: []
- speaker: user
  textEn: Table seven, by the fire. Cheers!
  textZh: 七号桌，壁炉旁边。谢啦！
  options:
  - Table seven, by the fire. Cheers!
  - We're in the beer garden, table twelve.
  distractors:
  - I'm from Chengdu.
  - It doesn't weigh that much.
- speaker: char
  textEn: Just tap your card there. We'll bring it over when it's ready.
  textZh: 在那儿刷一下卡就行。做好了给你们送过去。
  options: []
