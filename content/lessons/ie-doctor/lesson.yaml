country: IE
scene: doctor
title: A stomach bug after hours
titleZh: 下班时间看肠胃炎
intro: Many adults in Ireland pay to see a GP unless they have a medical card or a GP visit card. At night and at weekends, ring the out-of-hours service first.
introZh: 在爱尔兰，没有医疗卡或全科就诊卡的成年人看全科医生要自费。夜间和周末请先致电非工作时间医疗服务。
character:
  role: Out-of-hours GP
  roleZh: 非工作时间值班医生
words:
- word: out-of-hours
  gloss: 非工作时间的
  exampleEn: Ring the out-of-hours doctor.
  exampleZh: 给值班医生打电话吧。
- word: stomach bug
  gloss: 肠胃炎；肠胃感染
  exampleEn: There's a stomach bug going around.
  exampleZh: 最近很多人得肠胃炎。
- word: vomiting
  gloss: 呕吐
  exampleEn: The vomiting stopped this morning.
  exampleZh: 今天早上不吐了。
- word: cramps
  gloss: 绞痛；痉挛
  exampleEn: I have terrible stomach cramps.
  exampleZh: 我肚子绞痛得厉害。
- word: dehydrated
  gloss: 脱水的
  exampleEn: Drink water so you don't get dehydrated.
  exampleZh: 多喝水，以免脱水。
- word: over the counter
  gloss: 无需处方（购买）
  exampleEn: You can buy it over the counter.
  exampleZh: 这个不用处方就能买。
- word: sick cert
  gloss: （爱尔兰）病假证明
  exampleEn: I handed in my sick cert.
  exampleZh: 我交了病假证明。
- word: medical card
  gloss: 医疗卡（可免费看病）
  exampleEn: GP visits are free with a medical card.
  exampleZh: 有医疗卡看全科医生免费。
- word: receipt
  gloss: 收据
  exampleEn: Keep the receipt for your tax return.
  exampleZh: 留好收据，报税时用。
dialogueScript:
- speaker: char
  textEn: Come in, you poor thing. What has you here so late?
  textZh: 快进来，真够受罪的。这么晚来是怎么了？
  options: []
- speaker: user
  textEn: I think I have a stomach bug, so I rang the out-of-hours line.
  textZh: 我觉得得了肠胃炎，就打了值班电话。
  options:
  - I think I have a stomach bug, so I rang the out-of-hours line.
  - I've been sick to my stomach all day.
  distractors:
  - Sorry, I missed the bus.
  - I'm not poor, I have a job.
- speaker: char
  textEn: Tell me about your symptoms. When did it start?
  textZh: 说说你的症状。什么时候开始的？
  options: []
- speaker: user
  textEn: The vomiting started last night, and I have cramps.
  textZh: 昨晚开始呕吐，肚子还绞痛。
  options:
  - The vomiting started last night, and I have cramps.
  - Early this morning, with a pain in my stomach.
  distractors:
  - It starts next Monday.
  - I'll tell you a funny story.
- speaker: char
  textEn: Are you able to keep any water down?
  textZh: 喝水能不吐出来吗？
  options: []
- speaker: user
  textEn: Only a little. Am I dehydrated?
  textZh: 只能喝一点。我脱水了吗？
  options:
  - Only a little. Am I dehydrated?
  - Yes, if I sip it slowly.
  distractors:
  - Sorry, I'll keep my voice down.
  - Yes, I'm a good swimmer.
- speaker: char
  textEn: Just slightly. Take rehydration salts, and stay home until two days after it stops.
  textZh: 有一点。喝些补液盐，症状消失两天后再出门。
  options: []
- speaker: user
  textEn: Can I get those over the counter? And could I have a sick cert?
  textZh: 那个不用处方就能买吗？能再给我开张病假证明吗？
  options:
  - Can I get those over the counter? And could I have a sick cert?
  - All right. I'll need a sick cert for work.
  distractors:
  - Could you pass the pepper too?
  - Grand, I'll go to the party tomorrow.
- speaker: char
  textEn: Any pharmacy has the salts, and here's your cert. Do you have a medical card?
  textZh: 补液盐哪家药房都有，这是你的证明。你有医疗卡吗？
  options: []
- speaker: user
  textEn: I don't have a medical card. Could I get a receipt for my insurance?
  textZh: 我没有医疗卡。能给我一张收据用来报保险吗？
  options:
  - I don't have a medical card. Could I get a receipt for my insurance?
  - No, I'm a private patient. How much is it?
  distractors:
  - Thanks, it's a lovely card.
  - Yes, I have a library book.
- speaker: char
  textEn: It's seventy euro, and the desk will give you a receipt. Ring us back if you get worse.
  textZh: 七十欧元，前台会给你收据。如果加重了再给我们打电话。
  options: []
