country: UK
scene: doctor
title: Seeing your GP about a cough
titleZh: 因咳嗽看全科医生
intro: In the UK you register with a GP at a local surgery, and NHS appointments are free. For urgent advice call 111, and in an emergency call 999.
introZh: 在英国要先到附近的诊所注册全科医生，NHS 看诊免费。急需建议可拨 111，紧急情况拨 999。
character:
  role: GP
  roleZh: 全科医生
words:
- word: GP
  gloss: 全科医生
  exampleEn: You should see your GP about that.
  exampleZh: 这事你该去看看全科医生。
  say: gee pee
- word: surgery
  gloss: （英）诊所
  exampleEn: The surgery opens at eight.
  exampleZh: 诊所八点开门。
- word: register
  gloss: 注册；登记
  exampleEn: It's free to register with a doctor.
  exampleZh: 注册医生是免费的。
- word: poorly
  gloss: （英）身体不舒服的
  exampleEn: My son's feeling poorly today.
  exampleZh: 我儿子今天不舒服。
- word: chesty cough
  gloss: 有痰的咳嗽
  exampleEn: I can't get rid of this chesty cough.
  exampleZh: 我这带痰的咳嗽老是不好。
- word: paracetamol
  gloss: 扑热息痛；对乙酰氨基酚
  exampleEn: Have we got any paracetamol?
  exampleZh: 家里还有扑热息痛吗？
- word: chemist
  gloss: （英）药店；药剂师
  exampleEn: I'm just popping to the chemist.
  exampleZh: 我去一趟药店。
- word: sick note
  gloss: 病假条
  exampleEn: My manager asked for a sick note.
  exampleZh: 经理让我交病假条。
- word: A&E
  gloss: 急诊科
  exampleEn: We waited four hours in A&E.
  exampleZh: 我们在急诊等了四个小时。
  say: eigh and ee
dialogueScript:
- speaker: char
  textEn: Come in and take a seat. I don't think we've met, have we?
  textZh: 请进，请坐。我们以前没见过吧？
  options: []
- speaker: user
  textEn: No, it took me a while to register at a surgery. You're my first GP.
  textZh: 没有，我过了好一阵才到诊所注册。您是我的第一位全科医生。
  options:
  - No, it took me a while to register at a surgery. You're my first GP.
  - No, this is my first appointment here.
  distractors:
  - Sorry, this seat is taken.
  - Let's meet at the station.
- speaker: char
  textEn: Well, welcome. What seems to be the problem?
  textZh: 欢迎。哪里不舒服？
  options: []
- speaker: user
  textEn: I've been poorly for ten days with a chesty cough.
  textZh: 我不舒服十天了，咳嗽有痰。
  options:
  - I've been poorly for ten days with a chesty cough.
  - I've got a cough that keeps me up at night.
  distractors:
  - No problem at all.
  - The train seems to be late.
- speaker: char
  textEn: Your lungs sound clear, so it's probably a virus. Have you taken anything for it?
  textZh: 肺部听起来没问题，多半是病毒感染。吃过什么药吗？
  options: []
- speaker: user
  textEn: Just some paracetamol from the chemist.
  textZh: 只吃了药店买的扑热息痛。
  options:
  - Just some paracetamol from the chemist.
  - Only hot water with honey and lemon.
  distractors:
  - I took the number nine bus.
  - No, it isn't very clear.
- speaker: char
  textEn: That's sensible. I'd like you to stay off work for another week.
  textZh: 这样做没错。我建议你再休息一周，别去上班。
  options: []
- speaker: user
  textEn: Could I have a sick note for my employer?
  textZh: 能给我开一张病假条交给雇主吗？
  options:
  - Could I have a sick note for my employer?
  - All right. Can you put that in writing for my manager?
  distractors:
  - Great, I'll go in tomorrow then.
  - How long have you worked here?
- speaker: char
  textEn: I'll do that now. Do keep an eye on your breathing.
  textZh: 我这就开。一定要留意呼吸情况。
  options: []
- speaker: user
  textEn: Should I go to A&E if it gets worse?
  textZh: 如果加重了，我该去急诊吗？
  options:
  - Should I go to A&E if it gets worse?
  - Who do I ring if I feel worse at night?
  distractors:
  - My eyes are fine, thank you.
  - Can I keep the receipt?
- speaker: char
  textEn: Ring us or 111 if you feel worse. If you're struggling to breathe, call 999.
  textZh: 感觉加重就打给我们或拨 111。如果呼吸困难，就拨 999。
  options: []
