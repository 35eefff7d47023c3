country: AU
scene: doctor
title: Getting a skin check
titleZh: 做皮肤检查
intro: The Australian sun is strong, so skin checks are common. If a clinic bulk bills, Medicare pays the whole fee; otherwise you pay a gap.
introZh: 澳大利亚日照强烈，皮肤检查很常见。诊所若实行 bulk billing，费用由 Medicare 全额支付；否则要自付差额。
character:
  role: GP
  roleZh: 全科医生
words:
- word: skin check
  gloss: 皮肤检查
  exampleEn: I have a skin check every year.
  exampleZh: 我每年做一次皮肤检查。
- word: mole
  gloss: 痣
  exampleEn: This mole has changed colour.
  exampleZh: 这颗痣变色了。
- word: itchy
  gloss: 发痒的
  exampleEn: The bite is red and itchy.
  exampleZh: 被咬的地方又红又痒。
- word: sunscreen
  gloss: 防晒霜
  exampleEn: Put on sunscreen before you go out.
  exampleZh: 出门前涂上防晒霜。
- word: sunburnt
  gloss: 晒伤的
  exampleEn: I got sunburnt at the beach.
  exampleZh: 我在海滩晒伤了。
- word: referral
  gloss: 转诊信
  exampleEn: You need a referral to see a specialist.
  exampleZh: 看专科医生需要转诊信。
- word: Medicare card
  gloss: 国民医保卡
  exampleEn: Have you got your Medicare card with you?
  exampleZh: 你带医保卡了吗？
- word: bulk bill
  gloss: 直接向医保结算（病人不付费）
  exampleEn: Some clinics bulk bill children.
  exampleZh: 有些诊所给儿童看病直接走医保。
- word: gap fee
  gloss: 自付差额
  exampleEn: There's a gap fee of forty dollars.
  exampleZh: 需要自付四十澳元差额。
dialogueScript:
- speaker: char
  textEn: Hi, how are you going? What are we looking at today?
  textZh: 你好，最近怎么样？今天想看什么？
  options: []
- speaker: user
  textEn: I'd like a skin check. I'm worried about a mole on my arm.
  textZh: 我想做个皮肤检查。胳膊上有颗痣让我不放心。
  options:
  - I'd like a skin check. I'm worried about a mole on my arm.
  - There's a new spot on my shoulder.
  distractors:
  - I'm going by tram.
  - I'm just browsing, thanks.
- speaker: char
  textEn: Good on you for coming in. Has it changed at all?
  textZh: 来检查是对的。它有什么变化吗？
  options: []
- speaker: user
  textEn: It's got darker, and it's a bit itchy.
  textZh: 颜色变深了，还有点痒。
  options:
  - It's got darker, and it's a bit itchy.
  - I think it's bigger than last year.
  distractors:
  - Sorry, I don't have any change.
  - I changed at Central Station.
- speaker: char
  textEn: Do you spend much time outdoors?
  textZh: 你在户外待的时间多吗？
  options: []
- speaker: user
  textEn: I surf a lot. I wear sunscreen, but I still get sunburnt.
  textZh: 我常冲浪。虽然涂防晒霜，还是会晒伤。
  options:
  - I surf a lot. I wear sunscreen, but I still get sunburnt.
  - Only on weekends, and I wear a hat.
  distractors:
  - I spent about fifty dollars.
  - Please leave the door open.
- speaker: char
  textEn: It's probably harmless, but I'd like a dermatologist to see it.
  textZh: 多半没事，不过我想让皮肤科医生看看。
  options: []
- speaker: user
  textEn: Okay. Can you write me a referral?
  textZh: 好的。能给我开一封转诊信吗？
  options:
  - Okay. Can you write me a referral?
  - Can you recommend one nearby?
  distractors:
  - Good, so I don't need to see anyone.
  - I saw it at the cinema.
- speaker: char
  textEn: I'll print the letter now. Just see reception on your way out.
  textZh: 我这就把信打印出来。出去时到前台办一下手续。
  options: []
- speaker: user
  textEn: I've got my Medicare card. Do you bulk bill, or is there a gap fee?
  textZh: 我带了医保卡。你们直接走医保，还是要自付差额？
  options:
  - I've got my Medicare card. Do you bulk bill, or is there a gap fee?
  - Will I need to pay anything today?
  distractors:
  - The reception on my phone is bad.
  - Could I have a late checkout?
- speaker: char
  textEn: With a Medicare card there's nothing to pay here. And stay in the shade at midday!
  textZh: 有医保卡的话，在我们这儿不用付钱。中午记得待在阴凉处！
  options: []
