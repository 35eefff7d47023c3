country: US
scene: doctor
title: A visit to urgent care
titleZh: 去紧急护理诊所看病
intro: Urgent care treats everyday problems without an appointment, and costs far less than the ER. Check that the clinic is in your insurance network.
introZh: 紧急护理诊所不用预约就能看常见病，比急诊室便宜得多。就诊前先确认它在你的保险网络内。
character:
  role: Urgent care doctor
  roleZh: 紧急护理诊所医生
words:
- word: urgent care
  gloss: 紧急护理诊所
  exampleEn: Urgent care is open until nine.
  exampleZh: 紧急护理诊所开到九点。
- word: primary care doctor
  gloss: 家庭医生；初级保健医生
  exampleEn: I see my primary care doctor once a year.
  exampleZh: 我每年看一次家庭医生。
- word: sore throat
  gloss: 嗓子疼
  exampleEn: I woke up with a sore throat.
  exampleZh: 我一觉醒来嗓子就疼。
- word: fever
  gloss: 发烧
  exampleEn: She has a fever of a hundred and one.
  exampleZh: 她烧到了华氏一百零一度。
- word: allergic
  gloss: 过敏的
  exampleEn: I'm allergic to peanuts.
  exampleZh: 我对花生过敏。
- word: prescription
  gloss: 处方；处方药
  exampleEn: Your prescription is ready for pickup.
  exampleZh: 您的处方药可以取了。
- word: pharmacy
  gloss: 药房
  exampleEn: Is there a pharmacy near here?
  exampleZh: 这附近有药房吗？
- word: copay
  gloss: （保险规定的）定额自付费
  exampleEn: My copay is thirty dollars a visit.
  exampleZh: 我每次看病自付三十美元。
  say: co-pay
- word: in-network
  gloss: 在保险网络内的
  exampleEn: An in-network doctor costs less.
  exampleZh: 看保险网络内的医生更便宜。
dialogueScript:
- speaker: char
  textEn: Hi, I'm Dr. Rivera. What brings you to urgent care today?
  textZh: 你好，我是里维拉医生。今天哪里不舒服？
  options: []
- speaker: user
  textEn: I have a bad sore throat, and my primary care doctor is booked all week.
  textZh: 我嗓子疼得厉害，可我的家庭医生这周都约满了。
  options:
  - I have a bad sore throat, and my primary care doctor is booked all week.
  - It really hurts when I swallow.
  distractors:
  - A taxi brought me here.
  - I hope you feel better soon.
- speaker: char
  textEn: Let's take a look. Have you had any other symptoms?
  textZh: 我来看看。还有别的症状吗？
  options: []
- speaker: user
  textEn: I've had a fever since Monday.
  textZh: 我从周一开始就发烧。
  options:
  - I've had a fever since Monday.
  - Just a headache and a slight fever.
  distractors:
  - No, I haven't had lunch yet.
  - It looks great on you.
- speaker: char
  textEn: Your strep test is positive, so you'll need antibiotics. Any allergies?
  textZh: 链球菌检测是阳性，需要用抗生素。你对什么过敏吗？
  options: []
- speaker: user
  textEn: Yes, I'm allergic to penicillin.
  textZh: 有，我对青霉素过敏。
  options:
  - Yes, I'm allergic to penicillin.
  - None that I know of.
  distractors:
  - I'm glad I passed the test.
  - Twice a day, after meals.
- speaker: char
  textEn: Okay, I'll pick one that's safe for you. Where should I send the prescription?
  textZh: 好，我会选一种对你安全的药。处方发到哪里？
  options: []
- speaker: user
  textEn: Please send the prescription to the pharmacy on Oak Street.
  textZh: 请把处方发到橡树街的那家药房。
  options:
  - Please send the prescription to the pharmacy on Oak Street.
  - The pharmacy next door is fine.
  distractors:
  - I sent it yesterday morning.
  - About three days ago.
- speaker: char
  textEn: Done. Do you have any questions about your insurance?
  textZh: 发好了。保险方面有什么问题吗？
  options: []
- speaker: user
  textEn: Is this clinic in-network, and how much is my copay?
  textZh: 这家诊所在保险网络内吗？我要自付多少？
  options:
  - Is this clinic in-network, and how much is my copay?
  - Do I pay my copay at the front desk?
  distractors:
  - Yes, my car is parked outside.
  - How long have you had this cough?
- speaker: char
  textEn: We're in your network, and you can pay the forty dollars at the desk. Feel better!
  textZh: 我们在你的保险网络内，到前台付四十美元就行。早日康复！
  options: []
