country: CA
scene: ordering
title: A coffee stop on a road trip
titleZh: 自驾途中买咖啡
intro: Ask for a double-double and you'll get coffee with two creams and two sugars. Menu prices don't include tax, and the coins have nicknames.
introZh: 点一杯 double-double，就是加两份奶油、两份糖的咖啡。菜单价格不含税，硬币还各有昵称。
character:
  role: Cashier
  roleZh: 收银员
words:
- word: double-double
  gloss: 双奶双糖咖啡
  exampleEn: He drinks a double-double every morning.
  exampleZh: 他每天早上喝一杯双奶双糖咖啡。
- word: poutine
  gloss: 肉汁奶酪薯条
  exampleEn: You have to try poutine in Montreal.
  exampleZh: 到蒙特利尔一定要尝尝肉汁奶酪薯条。
  say: poo-teen
- word: cheese curds
  gloss: 奶酪凝块
  exampleEn: Fresh cheese curds squeak when you bite them.
  exampleZh: 新鲜的奶酪凝块咬起来吱吱响。
- word: combo
  gloss: 套餐
  exampleEn: The combo comes with a drink.
  exampleZh: 套餐含一杯饮料。
- word: pop
  gloss: 汽水
  exampleEn: There's some pop in the fridge.
  exampleZh: 冰箱里有汽水。
- word: butter tart
  gloss: 黄油挞
  exampleEn: Do you like raisins in a butter tart?
  exampleZh: 你喜欢黄油挞里放葡萄干吗？
- word: loonie
  gloss: 一加元硬币
  exampleEn: You need a loonie for the cart.
  exampleZh: 用购物车需要一枚一元硬币。
- word: toonie
  gloss: 两加元硬币
  exampleEn: I found a toonie in my coat.
  exampleZh: 我在外套里找到一枚两元硬币。
- word: washroom
  gloss: 洗手间
  exampleEn: The washroom is down the hall.
  exampleZh: 洗手间在走廊那头。
dialogueScript:
- speaker: char
  textEn: Hi there! Cold one, eh? What can I get you?
  textZh: 你好！今天真冷，是吧？来点什么？
  options: []
- speaker: user
  textEn: It sure is! A large double-double, please.
  textZh: 可不是嘛！请来一大杯双奶双糖咖啡。
  options:
  - It sure is! A large double-double, please.
  - A hot chocolate to warm me up, please.
  distractors:
  - Yes, I need a double room.
  - Fill it up with regular, please.
- speaker: char
  textEn: Anything to eat? Our poutine's really popular.
  textZh: 吃点什么吗？我们的肉汁奶酪薯条很受欢迎。
  options: []
- speaker: user
  textEn: I'll try a small poutine with extra cheese curds.
  textZh: 我尝尝小份的，多加奶酪凝块。
  options:
  - I'll try a small poutine with extra cheese curds.
  - Sure, I'll have a regular one.
  distractors:
  - I've never met him.
  - My daily routine is pretty simple.
- speaker: char
  textEn: For two dollars more, you can make it a combo with a pop.
  textZh: 再加两元就能升级成带汽水的套餐。
  options: []
- speaker: user
  textEn: No combo, thanks. I'll have a butter tart instead of the pop.
  textZh: 不要套餐了，谢谢。汽水不要，来个黄油挞吧。
  options:
  - No combo, thanks. I'll have a butter tart instead of the pop.
  - Sure, I'll take a ginger ale.
  distractors:
  - I can't make it on Friday.
  - I prefer jazz, actually.
- speaker: char
  textEn: Okay, with tax that comes to thirteen dollars.
  textZh: 好的，含税一共十三元。
  options: []
- speaker: user
  textEn: Here's a ten, a toonie and a loonie.
  textZh: 给你一张十元、一枚两元和一枚一元。
  options:
  - Here's a ten, a toonie and a loonie.
  - I'll pay by debit, please.
  distractors:
  - Here's a toonie. Keep the change.
  - It comes at one o'clock.
- speaker: char
  textEn: Perfect. It'll be ready in five minutes.
  textZh: 好的。五分钟就好。
  options: []
- speaker: user
  textEn: Thanks. Where's the washroom?
  textZh: 谢谢。洗手间在哪儿？
  options:
  - Thanks. Where's the washroom?
  - Great. Is there a washroom I can use?
  distractors:
  - Sorry I'm five minutes late.
  - How much do I owe you?
- speaker: char
  textEn: Just past the pickup counter, on your left. Drive safe!
  textZh: 过了取餐台，左手边就是。开车注意安全！
  options: []
