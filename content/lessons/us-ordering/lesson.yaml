country: US
scene: ordering
title: Breakfast at a diner
titleZh: 在美式餐馆吃早餐
intro: At a diner you choose how your eggs are cooked, and coffee refills are usually free. A tip of 18 to 20 percent is expected for table service.
introZh: 在美式小餐馆，鸡蛋的做法由你选，咖啡通常免费续杯。有服务员点餐时，一般要给 18% 到 20% 的小费。
character:
  role: Server
  roleZh: 服务员
words:
- word: booth
  gloss: 卡座
  exampleEn: We got a booth by the window.
  exampleZh: 我们坐到了靠窗的卡座。
- word: refill
  gloss: 续杯
  exampleEn: Would you like a refill?
  exampleZh: 要续杯吗？
- word: over easy
  gloss: （煎蛋）双面煎、蛋黄不凝固
  exampleEn: I like my eggs over easy.
  exampleZh: 我喜欢双面煎的溏心蛋。
- word: hash browns
  gloss: 煎土豆丝饼
  exampleEn: These hash browns are so crispy.
  exampleZh: 这土豆丝饼真脆。
- word: pancakes
  gloss: 美式松饼
  exampleEn: He ordered a stack of pancakes.
  exampleZh: 他点了一摞松饼。
- word: on the side
  gloss: （酱料等）另外放
  exampleEn: I'd like the dressing on the side.
  exampleZh: 沙拉酱请另外放。
- word: to-go box
  gloss: 打包盒
  exampleEn: Do you need a to-go box?
  exampleZh: 需要打包盒吗？
- word: check
  gloss: 账单
  exampleEn: Let's split the check.
  exampleZh: 我们分摊账单吧。
- word: tip
  gloss: 小费
  exampleEn: We left a five-dollar tip.
  exampleZh: 我们留了五美元小费。
dialogueScript:
- speaker: char
  textEn: Morning! Would you like to sit at the counter or in a booth?
  textZh: 早上好！想坐吧台还是卡座？
  options: []
- speaker: user
  textEn: A booth, please. And is a coffee refill free?
  textZh: 卡座，谢谢。咖啡续杯免费吗？
  options:
  - A booth, please. And is a coffee refill free?
  - The counter is fine, thanks.
  distractors:
  - Yes, it was delicious.
  - I'll take the stairs.
- speaker: char
  textEn: Sure thing, and the coffee's bottomless. Our special is two eggs and a side. How do you want your eggs?
  textZh: 没问题，咖啡无限续杯。今天的特餐是两个鸡蛋加一份配菜。鸡蛋要怎么做？
  options: []
- speaker: user
  textEn: Over easy, with hash browns, please.
  textZh: 双面煎溏心的，配土豆丝饼，谢谢。
  options:
  - Over easy, with hash browns, please.
  - Scrambled, with bacon, please.
  distractors:
  - With ice and a straw, please.
  - By credit card, please.
- speaker: char
  textEn: You got it. Toast or pancakes with that?
  textZh: 好嘞。配吐司还是松饼？
  options: []
- speaker: user
  textEn: Pancakes, with the syrup on the side.
  textZh: 松饼，糖浆另外放。
  options:
  - Pancakes, with the syrup on the side.
  - Wheat toast, please.
  distractors:
  - A table for two, please.
  - I made them myself.
- speaker: char
  textEn: How was everything? Are you still working on that?
  textZh: 吃得怎么样？这些还吃吗？
  options: []
- speaker: user
  textEn: It was great, but I'm full. Could I get a to-go box and the check?
  textZh: 很好吃，不过我饱了。能给我打包盒和账单吗？
  options:
  - It was great, but I'm full. Could I get a to-go box and the check?
  - I'm all done. Just the check, please.
  distractors:
  - Yes, I work in an office downtown.
  - We're still waiting for a table.
- speaker: char
  textEn: Here you go. That's eighteen fifty.
  textZh: 给您。一共十八块五。
  options: []
- speaker: user
  textEn: Can I add the tip to my card?
  textZh: 小费可以一起刷卡吗？
  options:
  - Can I add the tip to my card?
  - Here's twenty-three. Keep the change.
  distractors:
  - No, I'm twenty-five years old.
  - Can I see the menu first?
- speaker: char
  textEn: Thanks so much! Pay whichever way you like, and have a good one.
  textZh: 非常感谢！怎么付都行，祝您今天愉快。
  options: []
