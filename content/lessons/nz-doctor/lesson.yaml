country: NZ
scene: doctor
title: Hurt on a tramping trip
titleZh: 徒步时受伤
intro: In New Zealand, ACC helps pay for treatment after an accident, even for visitors. GP visits cost less once you enrol with a practice, if you're eligible.
introZh: 在新西兰，意外受伤的治疗费由 ACC 分担，游客也不例外。符合条件的人在诊所注册后，看全科医生会更便宜。
character:
  role: GP
  roleZh: 全科医生
words:
- word: tramping
  gloss: （新西兰）徒步旅行
  exampleEn: We went tramping in Fiordland.
  exampleZh: 我们去峡湾地区徒步了。
- word: twist
  gloss: 扭伤
  exampleEn: It's easy to twist an ankle on this track.
  exampleZh: 这条步道上很容易崴脚。
- word: graze
  gloss: 擦伤
  exampleEn: It's only a graze.
  exampleZh: 只是擦破了点皮。
- word: tetanus jab
  gloss: 破伤风针
  exampleEn: The nurse gave me a tetanus jab.
  exampleZh: 护士给我打了破伤风针。
- word: plaster
  gloss: 创可贴
  exampleEn: Put a plaster on that cut.
  exampleZh: 在伤口上贴个创可贴。
- word: ACC
  gloss: 新西兰意外伤害赔偿机构
  exampleEn: ACC paid for most of my treatment.
  exampleZh: 我的治疗费大部分是 ACC 付的。
  say: A-C-C
- word: claim
  gloss: 理赔申请
  exampleEn: The doctor sent in my claim.
  exampleZh: 医生提交了我的理赔申请。
- word: medical certificate
  gloss: 医疗证明；病假证明
  exampleEn: I emailed my medical certificate to work.
  exampleZh: 我把病假证明发给了单位。
- word: enrol
  gloss: 注册；登记
  exampleEn: Can I enrol at this medical centre?
  exampleZh: 我能在这家医疗中心注册吗？
dialogueScript:
- speaker: char
  textEn: Kia ora. That wrist looks sore. How did you do it?
  textZh: 你好。这手腕看着挺疼的，怎么弄的？
  options: []
- speaker: user
  textEn: I fell while I was tramping and felt it twist.
  textZh: 我徒步时摔了一跤，感觉手腕扭了一下。
  options:
  - I fell while I was tramping and felt it twist.
  - I tripped over a tree root on the track.
  distractors:
  - I did it online.
  - How do you do?
- speaker: char
  textEn: It's not broken, luckily. Did you hurt yourself anywhere else?
  textZh: 还好没骨折。别的地方伤到了吗？
  options: []
- speaker: user
  textEn: There's a graze on my knee. I just put a plaster on it.
  textZh: 膝盖擦伤了，我只贴了个创可贴。
  options:
  - There's a graze on my knee. I just put a plaster on it.
  - I scraped my elbow as well.
  distractors:
  - I've also been to Queenstown.
  - Yes, I went by myself.
- speaker: char
  textEn: There's a wee bit of dirt in there. Are your vaccinations up to date?
  textZh: 伤口里有点泥。你的疫苗都按时打了吗？
  options: []
- speaker: user
  textEn: I'm not sure. Do I need a tetanus jab?
  textZh: 我不确定。需要打破伤风针吗？
  options:
  - I'm not sure. Do I need a tetanus jab?
  - I think my last one was ten years ago.
  distractors:
  - My vacation ends on Sunday.
  - Today is the fifth of May.
- speaker: char
  textEn: We'll give you a booster to be safe. As it was an accident, please fill in this form.
  textZh: 保险起见，给你打一针加强针。因为是意外受伤，请填一下这张表。
  options: []
- speaker: user
  textEn: Is this for the ACC claim? I'll need a medical certificate too.
  textZh: 这是 ACC 的理赔申请吗？我还需要一份病假证明。
  options:
  - Is this for the ACC claim? I'll need a medical certificate too.
  - Sure. Does ACC pay for this visit?
  distractors:
  - Don't worry, I know you didn't mean it.
  - I'm in good form, thanks.
- speaker: char
  textEn: I'll do the paperwork, and ACC pays part of the fee. Do you have a regular GP?
  textZh: 手续我来办，ACC 会付一部分费用。你有固定的全科医生吗？
  options: []
- speaker: user
  textEn: No, I've just moved here. Can I enrol with you?
  textZh: 没有，我刚搬来。可以在你们这儿注册吗？
  options:
  - No, I've just moved here. Can I enrol with you?
  - Not yet. Are you taking new patients?
  distractors:
  - Yes, my phone has GPS.
  - A large one, please.
- speaker: char
  textEn: Reception will check if you're eligible. Take it easy for a week, eh?
  textZh: 前台会帮你查是否符合条件。这一周悠着点，好吗？
  options: []
