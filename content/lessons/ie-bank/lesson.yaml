country: IE
scene: bank
title: Setting up your wages in Dublin
titleZh: 在都柏林开工资账户
intro: Ireland uses the euro, and employers pay wages to your IBAN. Paying money into an account is called making a lodgement.
introZh: 爱尔兰使用欧元，雇主凭 IBAN 给你发工资。往账户里存钱在这里叫 make a lodgement。
character:
  role: Bank official
  roleZh: 银行职员
words:
- word: wages
  gloss: 工资
  exampleEn: My wages are paid monthly.
  exampleZh: 我的工资按月发。
- word: IBAN
  gloss: 国际银行账号
  exampleEn: An Irish IBAN starts with the letters IE.
  exampleZh: 爱尔兰的 IBAN 以字母 IE 开头。
  say: eye-ban
- word: utility bill
  gloss: 水电燃气账单
  exampleEn: Bring a recent utility bill.
  exampleZh: 请带一张近期的水电账单。
- word: Eircode
  gloss: 爱尔兰邮政编码
  exampleEn: Every house has its own Eircode.
  exampleZh: 每栋房子都有自己的邮编。
  say: air code
- word: PPS number
  gloss: 个人公共服务号码
  exampleEn: You need a PPS number to avoid emergency tax.
  exampleZh: 要有 PPS 号码才能避免被扣紧急税。
  say: pee pee ess number
- word: lodge
  gloss: （爱尔兰）存入
  exampleEn: I need to lodge this cheque.
  exampleZh: 我要把这张支票存进去。
- word: maintenance fee
  gloss: 账户管理费
  exampleEn: Students don't pay the maintenance fee.
  exampleZh: 学生不用交账户管理费。
- word: grand
  gloss: （爱尔兰）好的；没问题
  exampleEn: Don't worry, that's grand.
  exampleZh: 别担心，没问题的。
dialogueScript:
- speaker: char
  textEn: How are you? What can I do for you?
  textZh: 你好！有什么可以帮你的吗？
  options: []
- speaker: user
  textEn: I need a current account. My employer wants an IBAN for my wages.
  textZh: 我需要一个活期账户。雇主要 IBAN 给我发工资。
  options:
  - I need a current account. My employer wants an IBAN for my wages.
  - I'd like to open an account for my salary.
  distractors:
  - I'll see you later, so.
  - You can do the dishes.
- speaker: char
  textEn: No bother. Have you anything with your address on it?
  textZh: 没问题。你有写着住址的材料吗？
  options: []
- speaker: user
  textEn: Here's a utility bill. My Eircode is at the top.
  textZh: 这是水电账单，邮编在最上面。
  options:
  - Here's a utility bill. My Eircode is at the top.
  - Would a letter from Revenue do?
  distractors:
  - Sorry to bother you, goodbye.
  - The dress is too long for me.
- speaker: char
  textEn: That'll do nicely. If you want a savings account too, I'll ask for your PPS number.
  textZh: 这个就行。如果还想开储蓄账户，我需要你的 PPS 号码。
  options: []
- speaker: user
  textEn: I'm still waiting for my PPS number, so just the current account for now.
  textZh: 我的 PPS 号码还没下来，先只开活期账户吧。
  options:
  - I'm still waiting for my PPS number, so just the current account for now.
  - I have it here on my phone.
  distractors:
  - I saved you a seat.
  - I'll never tell anyone my PIN.
- speaker: char
  textEn: Right so. Would you like to put anything in today?
  textZh: 好的。今天要存点钱进去吗？
  options: []
- speaker: user
  textEn: Yes, I'd like to lodge three hundred euro. Is there a maintenance fee?
  textZh: 要，我想存三百欧元。有账户管理费吗？
  options:
  - Yes, I'd like to lodge three hundred euro. Is there a maintenance fee?
  - Not today. What are the fees?
  distractors:
  - Just milk and one sugar.
  - I'd like to take out all my savings.
- speaker: char
  textEn: The account costs six euro a month. Your card will be out to you within the week.
  textZh: 账户每月收六欧元。卡一周内就会寄给你。
  options: []
- speaker: user
  textEn: That's grand. Thanks a million!
  textZh: 好的。太感谢了！
  options:
  - That's grand. Thanks a million!
  - Lovely. I'll watch out for it in the post.
  distractors:
  - A thousand euro is too much.
  - I'm out of milk this week.
- speaker: char
  textEn: You're very welcome. Mind yourself in that rain!
  textZh: 不客气。下着雨呢，路上小心！
  options: []
