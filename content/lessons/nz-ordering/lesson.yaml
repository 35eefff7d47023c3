country: NZ
scene: ordering
title: At the fish and chip shop
titleZh: 在炸鱼薯条店
intro: Kiwis order chips by the scoop and eat them from the paper at the beach. Tomato sauce usually costs extra.
introZh: 新西兰人按“勺”买薯条，用纸包着带到海边吃。番茄酱通常要另外付钱。
character:
  role: Shop owner
  roleZh: 店主
words:
- word: snapper
  gloss: 鲷鱼
  exampleEn: We caught a snapper off the wharf.
  exampleZh: 我们在码头钓到一条鲷鱼。
- word: battered
  gloss: 裹面糊炸的
  exampleEn: I'll have a battered sausage.
  exampleZh: 我要一根裹面糊炸的香肠。
- word: crumbed
  gloss: 裹面包糠炸的
  exampleEn: Crumbed fish costs a bit more.
  exampleZh: 裹面包糠的鱼稍贵一点。
- word: scoop
  gloss: 一勺（薯条的份量）
  exampleEn: One scoop is enough for two people.
  exampleZh: 一勺够两个人吃。
- word: kumara
  gloss: （新西兰）红薯
  exampleEn: We had roast kumara for dinner.
  exampleZh: 我们晚饭吃了烤红薯。
  say: koo-muh-ruh
- word: fritter
  gloss: 油炸馅饼
  exampleEn: Try a mussel fritter.
  exampleZh: 尝尝青口贝炸饼吧。
- word: tomato sauce
  gloss: 番茄酱
  exampleEn: He puts tomato sauce on everything.
  exampleZh: 他吃什么都加番茄酱。
- word: L&P
  gloss: 新西兰柠檬味汽水
  exampleEn: Grab a bottle of L&P from the fridge.
  exampleZh: 从冰柜里拿一瓶 L&P。
  say: ell and pee
- word: sweet as
  gloss: 太好了；没问题
  exampleEn: Six o'clock? Sweet as.
  exampleZh: 六点？没问题。
dialogueScript:
- speaker: char
  textEn: Kia ora! We've got hoki and snapper today. What'll it be?
  textZh: 你好！今天有长尾鳕和鲷鱼。要哪种？
  options: []
- speaker: user
  textEn: Two pieces of snapper, please.
  textZh: 请来两块鲷鱼。
  options:
  - Two pieces of snapper, please.
  - Whichever is freshest, thanks.
  distractors:
  - It'll be sunny tomorrow.
  - I don't play hockey.
- speaker: char
  textEn: Battered or crumbed?
  textZh: 裹面糊还是面包糠？
  options: []
- speaker: user
  textEn: One battered and one crumbed, please.
  textZh: 一块裹面糊，一块裹面包糠。
  options:
  - One battered and one crumbed, please.
  - Both crumbed, thanks.
  distractors:
  - My battery is fine.
  - Large, with no ice.
- speaker: char
  textEn: And how many chips do you want with that?
  textZh: 薯条要多少？
  options: []
- speaker: user
  textEn: A scoop of kumara chips, and a mussel fritter too.
  textZh: 一勺红薯条，再来一个青口贝炸饼。
  options:
  - A scoop of kumara chips, and a mussel fritter too.
  - Half a scoop will be plenty.
  distractors:
  - Two scoops of vanilla, please.
  - About twenty minutes.
- speaker: char
  textEn: Good as gold. Any sauce or drinks?
  textZh: 好嘞。要酱料或饮料吗？
  options: []
- speaker: user
  textEn: Some tomato sauce and a bottle of L&P.
  textZh: 要番茄酱，再来一瓶 L&P。
  options:
  - Some tomato sauce and a bottle of L&P.
  - Just tartare sauce, thanks.
  distractors:
  - I prefer silver.
  - Yes, I drank it all.
- speaker: char
  textEn: That's twenty-nine dollars. It'll be about ten minutes.
  textZh: 一共二十九纽币。大概要等十分钟。
  options: []
- speaker: user
  textEn: Sweet as. I'll wait outside by the water.
  textZh: 没问题。我在外面海边等。
  options:
  - Sweet as. I'll wait outside by the water.
  - No rush. Can I pay by EFTPOS?
  distractors:
  - It's too sweet for me.
  - Ten dollars is very cheap.
- speaker: char
  textEn: No worries, I'll call your number. Watch out for the seagulls!
  textZh: 好的，好了我叫你的号。当心海鸥！
  options: []
