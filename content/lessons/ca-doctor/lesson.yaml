country: CA
scene: doctor
title: At the walk-in clinic
titleZh: 在免预约诊所
intro: Each province issues its own health card, which covers doctor's visits but often not medicine or physio. People without a family doctor use walk-in clinics.
introZh: 加拿大各省自行发放医保卡，看医生可报销，但药品和理疗往往不包括。没有家庭医生的人会去免预约诊所。
character:
  role: Clinic doctor
  roleZh: 诊所医生
words:
- word: walk-in clinic
  gloss: 免预约诊所
  exampleEn: The walk-in clinic is busy on Mondays.
  exampleZh: 免预约诊所周一人很多。
- word: family doctor
  gloss: 家庭医生
  exampleEn: It took a year to find a family doctor.
  exampleZh: 找家庭医生花了一年。
- word: slip
  gloss: 滑倒
  exampleEn: Careful, don't slip on the steps.
  exampleZh: 小心，别在台阶上滑倒。
- word: swollen
  gloss: 肿胀的
  exampleEn: My knee is still swollen.
  exampleZh: 我的膝盖还肿着。
- word: sprain
  gloss: 扭伤
  exampleEn: A bad sprain can take weeks to heal.
  exampleZh: 严重扭伤可能要几周才能好。
- word: requisition
  gloss: 检查申请单
  exampleEn: Take this requisition to the lab.
  exampleZh: 拿着这张申请单去化验室。
- word: health card
  gloss: （省）医保卡
  exampleEn: Please have your health card ready.
  exampleZh: 请准备好医保卡。
- word: covered
  gloss: 在保险范围内的
  exampleEn: Glasses aren't covered by my plan.
  exampleZh: 我的保险不报销眼镜。
- word: physio
  gloss: 理疗（口语）
  exampleEn: I go to physio twice a week.
  exampleZh: 我每周做两次理疗。
  say: fizzy-oh
dialogueScript:
- speaker: char
  textEn: Sorry about the wait. Do you have a regular doctor I should send my notes to?
  textZh: 抱歉让你久等了。你有固定的医生吗？我好把病历发过去。
  options: []
- speaker: user
  textEn: I don't have a family doctor yet, so I came to the walk-in clinic.
  textZh: 我还没有家庭医生，所以来了免预约诊所。
  options:
  - I don't have a family doctor yet, so I came to the walk-in clinic.
  - No, I'm still on the waiting list.
  distractors:
  - My weight is about sixty kilos.
  - You can borrow my notes.
- speaker: char
  textEn: That's okay. I see you're limping. What happened?
  textZh: 没关系。我看你走路一瘸一拐的，怎么了？
  options: []
- speaker: user
  textEn: I felt my foot slip on the ice, and now my ankle is swollen.
  textZh: 我在冰上滑了一跤，现在脚踝肿了。
  options:
  - I felt my foot slip on the ice, and now my ankle is swollen.
  - I fell while I was skating last night.
  distractors:
  - It happens every Tuesday at six.
  - I have a runny nose.
- speaker: char
  textEn: Let me feel it. Does it hurt when I press on this bone?
  textZh: 我摸一下。按这块骨头疼吗？
  options: []
- speaker: user
  textEn: Ouch, yes! Is it broken, or just a sprain?
  textZh: 哎哟，疼！是骨折了，还是只是扭伤？
  options:
  - Ouch, yes! Is it broken, or just a sprain?
  - A little, but it's worse when I walk.
  distractors:
  - Press the button for the third floor.
  - Sorry, I didn't mean to hurt you.
- speaker: char
  textEn: We need an X-ray to be sure. The imaging clinic is downstairs.
  textZh: 得拍个 X 光才能确定。影像中心就在楼下。
  options: []
- speaker: user
  textEn: Do I just show them the requisition and my health card?
  textZh: 我给他们看申请单和医保卡就行吗？
  options:
  - Do I just show them the requisition and my health card?
  - Can I go there right now?
  distractors:
  - I'm glad I don't need an X-ray.
  - I'll run up the stairs, then.
- speaker: char
  textEn: Yes, go right down. If nothing's broken, you'll need rest, then some exercises.
  textZh: 对，直接下去就行。如果没骨折，先休息，再做些康复训练。
  options: []
- speaker: user
  textEn: Will I need physio, and is it covered?
  textZh: 我需要做理疗吗？能报销吗？
  options:
  - Will I need physio, and is it covered?
  - How long should I stay off it?
  distractors:
  - So I can play hockey tonight?
  - You can keep the rest.
- speaker: char
  textEn: Rest it for a few days. Physio helps, and your work benefits may pay for it.
  textZh: 先休息几天。理疗有帮助，你单位的福利保险也许能报销。
  options: []
