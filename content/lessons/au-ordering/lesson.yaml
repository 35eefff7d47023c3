country: AU
scene: ordering
title: Brekkie at a beach café
titleZh: 在海滩咖啡馆吃早餐
intro: Australian cafés have their own coffee names, so asking for just a coffee won't do. Tips aren't expected, but many places add a weekend surcharge.
introZh: 澳大利亚咖啡馆有自己的一套咖啡叫法，只说“一杯咖啡”可不行。不用给小费，但很多店周末会加收附加费。
character:
  role: Barista
  roleZh: 咖啡师
words:
- word: flat white
  gloss: 澳白咖啡
  exampleEn: A flat white has less foam than a cappuccino.
  exampleZh: 澳白的奶泡比卡布奇诺少。
- word: long black
  gloss: 澳式黑咖啡
  exampleEn: I start the day with a long black.
  exampleZh: 我每天早上先来一杯黑咖啡。
- word: oat milk
  gloss: 燕麦奶
  exampleEn: Oat milk is fifty cents extra.
  exampleZh: 燕麦奶要加五十分。
- word: brekkie
  gloss: 早餐（口语）
  exampleEn: Let's grab brekkie after our swim.
  exampleZh: 游完泳去吃早餐吧。
  say: brecky
- word: smashed avo
  gloss: 牛油果泥吐司
  exampleEn: The smashed avo comes with feta.
  exampleZh: 牛油果泥吐司配菲达奶酪。
  say: smashed avvo
- word: poached egg
  gloss: 水波蛋
  exampleEn: Can I add a poached egg?
  exampleZh: 可以加一个水波蛋吗？
- word: takeaway
  gloss: 外带（的）
  exampleEn: Two takeaway coffees, please.
  exampleZh: 请来两杯咖啡，外带。
- word: lamington
  gloss: 拉明顿蛋糕（裹巧克力和椰丝）
  exampleEn: She baked me a lamington.
  exampleZh: 她给我烤了一块拉明顿蛋糕。
- word: surcharge
  gloss: 附加费
  exampleEn: A surcharge applies on public holidays.
  exampleZh: 公共假日要收附加费。
dialogueScript:
- speaker: char
  textEn: Morning! Can I get you started with some coffees?
  textZh: 早上好！先来点咖啡吗？
  options: []
- speaker: user
  textEn: A flat white and a long black, thanks.
  textZh: 一杯澳白，一杯黑咖啡，谢谢。
  options:
  - A flat white and a long black, thanks.
  - Just a small flat white, please.
  distractors:
  - I started work last week.
  - Yes, my car won't start.
- speaker: char
  textEn: Full cream milk in the flat white?
  textZh: 澳白用全脂牛奶吗？
  options: []
- speaker: user
  textEn: Could I have oat milk instead?
  textZh: 可以换成燕麦奶吗？
  options:
  - Could I have oat milk instead?
  - Full cream is fine.
  distractors:
  - No, I live in a house.
  - I'm full, thanks.
- speaker: char
  textEn: No worries. Anything to eat?
  textZh: 没问题。吃点什么吗？
  options: []
- speaker: user
  textEn: If you're still doing brekkie, smashed avo with a poached egg.
  textZh: 如果还供应早餐，就来份牛油果泥吐司加水波蛋。
  options:
  - If you're still doing brekkie, smashed avo with a poached egg.
  - A bacon and egg roll, please.
  distractors:
  - I'm not worried at all.
  - Just some sunscreen, please.
- speaker: char
  textEn: Good choice. Is that to have here?
  textZh: 选得好。在这儿吃吗？
  options: []
- speaker: user
  textEn: Yes, but can I also get a takeaway lamington?
  textZh: 对，不过能再外带一块拉明顿蛋糕吗？
  options:
  - Yes, but can I also get a takeaway lamington?
  - Yes, we'll sit outside.
  distractors:
  - Yes, I can hear you.
  - I've been here since March.
- speaker: char
  textEn: Sure. That's thirty-eight fifty, with the extra ten per cent for Sunday.
  textZh: 当然。一共三十八块五，含周日加收的百分之十。
  options: []
- speaker: user
  textEn: Oh, I forgot about the surcharge. Can I pay by card?
  textZh: 哦，我忘了有附加费。可以刷卡吗？
  options:
  - Oh, I forgot about the surcharge. Can I pay by card?
  - That's fine. I'll tap my phone.
  distractors:
  - Thanks for the discount!
  - See you on Sunday, then.
- speaker: char
  textEn: Go for it. Take this number, and we'll bring everything out.
  textZh: 请便。拿着这个号牌，我们会把餐送过去。
  options: []
