country: AU
scene: bank
title: Banking for your first job
titleZh: 为第一份工作办银行业务
intro: Australian employers ask for your BSB, account number and super fund. Friends usually pay each other by PayID, using just a mobile number.
introZh: 澳大利亚雇主会要你的 BSB、账号和养老金基金信息。朋友之间常用 PayID，凭手机号就能转账。
character:
  role: Bank officer
  roleZh: 银行职员
words:
- word: everyday account
  gloss: 日常交易账户
  exampleEn: My pay goes into my everyday account.
  exampleZh: 我的工资打进日常账户。
- word: BSB
  gloss: 银行分行代码（六位）
  exampleEn: What's your BSB and account number?
  exampleZh: 你的 BSB 和账号是多少？
  say: bee ess bee
- word: tax file number
  gloss: 税号（TFN）
  exampleEn: You can apply for a tax file number online.
  exampleZh: 可以在网上申请税号。
- word: fortnightly
  gloss: 每两周一次（的）
  exampleEn: We pay our rent fortnightly.
  exampleZh: 我们每两周交一次房租。
- word: savings account
  gloss: 储蓄账户
  exampleEn: I moved some money to my savings account.
  exampleZh: 我转了些钱到储蓄账户。
- word: interest rate
  gloss: 利率
  exampleEn: The interest rate went up again.
  exampleZh: 利率又涨了。
- word: PayID
  gloss: 用手机号或邮箱收款的服务
  exampleEn: My PayID is my mobile number.
  exampleZh: 我的 PayID 就是我的手机号。
  say: pay eye dee
- word: super
  gloss: 养老金（superannuation 的简称）
  exampleEn: Your employer has to pay your super.
  exampleZh: 雇主必须为你缴养老金。
dialogueScript:
- speaker: char
  textEn: G'day! What can I help you with this arvo?
  textZh: 你好！今天下午想办点什么？
  options: []
- speaker: user
  textEn: I need an everyday account. My new boss is asking for my BSB.
  textZh: 我需要一个日常账户。新老板在问我的 BSB。
  options:
  - I need an everyday account. My new boss is asking for my BSB.
  - I'd like to open an account for my pay.
  distractors:
  - I come here every day.
  - An avocado, please.
- speaker: char
  textEn: Too easy. How often will you get paid?
  textZh: 没问题。你多久发一次工资？
  options: []
- speaker: user
  textEn: Fortnightly. I'd like to put some of it in a savings account.
  textZh: 两周一次。我想把一部分存进储蓄账户。
  options:
  - Fortnightly. I'd like to put some of it in a savings account.
  - Every second Thursday.
  distractors:
  - For about three years.
  - Yes, I've already paid.
- speaker: char
  textEn: Our online saver earns bonus interest if you add to it each month.
  textZh: 我们的网上储蓄账户只要每月存钱，就有奖励利息。
  options: []
- speaker: user
  textEn: What's the interest rate without the bonus?
  textZh: 不算奖励的话，利率是多少？
  options:
  - What's the interest rate without the bonus?
  - How much do I need to add each month?
  distractors:
  - My main interest is surfing.
  - How much can I borrow from it?
- speaker: char
  textEn: It's all in this brochure. Do you have a TFN? Without one, we may have to withhold tax on your interest.
  textZh: 都写在这本小册子里了。你有税号吗？没有的话，我们可能得从利息里预扣税。
  options: []
- speaker: user
  textEn: Yes, I needed my tax file number for my super too.
  textZh: 有，我办养老金账户时也用到了税号。
  options:
  - Yes, I needed my tax file number for my super too.
  - Not yet. Can I give it to you later?
  distractors:
  - No thanks, I'll walk instead of taking a taxi.
  - Please hold the door for me.
- speaker: char
  textEn: No worries. Would you like friends to be able to pay you using your mobile number?
  textZh: 好的。想让朋友用你的手机号给你转账吗？
  options: []
- speaker: user
  textEn: Yes, please. Can you help me set up PayID?
  textZh: 想。能帮我设置 PayID 吗？
  options:
  - Yes, please. Can you help me set up PayID?
  - That sounds handy. Is it free?
  distractors:
  - My friends don't need a new phone.
  - Sorry, you've got the wrong number.
- speaker: char
  textEn: It's free and only takes a minute. Let's open the app.
  textZh: 这个免费，一分钟就好。我们打开应用吧。
  options: []
