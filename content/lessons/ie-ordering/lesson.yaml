country: IE
scene: ordering
title: Supper and music in Galway
titleZh: 在戈尔韦边吃晚餐边听音乐
intro: Irish pubs serve hearty food, often with live traditional music. A soft drink is a mineral, and if something is good craic, it's good fun.
introZh: 爱尔兰酒馆的饭菜很实在，还常有传统音乐现场演奏。汽水在这里叫 mineral，good craic 的意思是“很好玩”。
character:
  role: Server
  roleZh: 服务员
words:
- word: early bird
  gloss: 早鸟优惠套餐
  exampleEn: The early bird finishes at seven.
  exampleZh: 早鸟套餐供应到七点。
- word: chowder
  gloss: 海鲜浓汤
  exampleEn: The chowder is full of salmon and mussels.
  exampleZh: 浓汤里满是三文鱼和青口贝。
- word: soda bread
  gloss: 苏打面包
  exampleEn: My granny bakes soda bread every day.
  exampleZh: 我奶奶每天烤苏打面包。
- word: Irish stew
  gloss: 爱尔兰炖羊肉
  exampleEn: Irish stew is perfect on a wet day.
  exampleZh: 下雨天最适合吃爱尔兰炖肉。
- word: colcannon
  gloss: 卷心菜土豆泥
  exampleEn: Colcannon is made with potatoes and cabbage.
  exampleZh: 这道菜用土豆和卷心菜做成。
  say: col-cannon
- word: stout
  gloss: 黑啤；世涛
  exampleEn: A pint of stout takes time to settle.
  exampleZh: 一杯黑啤要等一会儿泡沫才稳定。
- word: mineral
  gloss: （爱尔兰）汽水
  exampleEn: I'm driving, so I'll have a mineral.
  exampleZh: 我要开车，就喝汽水吧。
- word: trad session
  gloss: 传统音乐即兴演奏会
  exampleEn: There's a trad session every Friday.
  exampleZh: 每周五都有传统音乐演奏。
- word: craic
  gloss: 乐子；欢乐气氛
  exampleEn: The wedding was great craic.
  exampleZh: 那场婚礼特别热闹。
  say: crack
dialogueScript:
- speaker: char
  textEn: You're very welcome, folks. Will I get you some menus?
  textZh: 欢迎各位。给你们拿菜单好吗？
  options: []
- speaker: user
  textEn: Yes, please. Are we in time for the early bird?
  textZh: 好的，谢谢。还赶得上早鸟套餐吗？
  options:
  - Yes, please. Are we in time for the early bird?
  - Please do. Is the set menu still on?
  distractors:
  - I don't know if you will.
  - We saw some birds by the river.
- speaker: char
  textEn: You've ten minutes to spare. What'll you have to start?
  textZh: 还有十分钟呢。前菜要什么？
  options: []
- speaker: user
  textEn: The chowder, with some soda bread.
  textZh: 海鲜浓汤，配苏打面包。
  options:
  - The chowder, with some soda bread.
  - The soup of the day, please.
  distractors:
  - We have to start at nine.
  - The apple tart to finish, please.
- speaker: char
  textEn: And for the main course? The lamb is gorgeous tonight.
  textZh: 主菜呢？今晚的羊肉特别棒。
  options: []
- speaker: user
  textEn: I'll have the Irish stew with a side of colcannon.
  textZh: 我要爱尔兰炖羊肉，配一份卷心菜土豆泥。
  options:
  - I'll have the Irish stew with a side of colcannon.
  - I'll go for the lamb, so.
  distractors:
  - I'm taking an English course.
  - Yes, it's a very pretty lamp.
- speaker: char
  textEn: Good choice. Anything from the bar?
  textZh: 选得好。喝点什么吗？
  options: []
- speaker: user
  textEn: A glass of stout, and a mineral for my friend.
  textZh: 一杯黑啤，再给我朋友来瓶汽水。
  options:
  - A glass of stout, and a mineral for my friend.
  - Just a jug of tap water, thanks.
  distractors:
  - No, we're from Shanghai.
  - It isn't very far.
- speaker: char
  textEn: Grand. Stay on after if you can. The musicians are setting up in the corner.
  textZh: 好的。吃完有空就多坐会儿，乐手们正在角落里准备呢。
  options: []
- speaker: user
  textEn: A trad session? That sounds like great craic!
  textZh: 传统音乐演奏？听起来太有意思了！
  options:
  - A trad session? That sounds like great craic!
  - We'd love to. What time do they start?
  distractors:
  - What a pity there's no music.
  - There's a crack in my plate.
- speaker: char
  textEn: They'll be starting at eight, and you've the best seats in the house.
  textZh: 八点开始，你们坐的可是全场最好的位置。
  options: []
