country: US
scene: bank
title: Opening a checking account
titleZh: 开一个支票账户
intro: Americans get paid into a checking account by direct deposit. Many banks charge a monthly fee, so ask how to have it waived.
introZh: 美国人的工资通常直接存入支票账户。很多银行收月费，记得问清怎样才能免除。
character:
  role: Personal banker
  roleZh: 银行客户经理
words:
- word: checking account
  gloss: 支票账户；日常活期账户
  exampleEn: I pay rent from my checking account.
  exampleZh: 我用支票账户付房租。
- word: Social Security number
  gloss: 社会安全号码
  exampleEn: Never text anyone your Social Security number.
  exampleZh: 千万别用短信把社会安全号码发给别人。
- word: driver's license
  gloss: 驾照（常用作身份证件）
  exampleEn: Can I see your driver's license?
  exampleZh: 能看一下您的驾照吗？
- word: monthly fee
  gloss: 月费；账户管理费
  exampleEn: This account has no monthly fee.
  exampleZh: 这个账户不收月费。
- word: waive
  gloss: 免除（费用）
  exampleEn: They agreed to waive the late fee.
  exampleZh: 他们同意免收滞纳金。
- word: direct deposit
  gloss: 工资直接入账
  exampleEn: My direct deposit comes in on Friday.
  exampleZh: 我的工资周五到账。
- word: routing number
  gloss: 银行路由号码（九位）
  exampleEn: The routing number has nine digits.
  exampleZh: 路由号码有九位数字。
- word: debit card
  gloss: 借记卡
  exampleEn: I left my debit card in the ATM.
  exampleZh: 我把借记卡落在取款机里了。
- word: paycheck
  gloss: 工资；工资支票
  exampleEn: I save part of every paycheck.
  exampleZh: 每次发工资我都存一部分。
dialogueScript:
- speaker: char
  textEn: Hi, welcome in! What can I do for you today?
  textZh: 您好，欢迎光临！今天想办什么业务？
  options: []
- speaker: user
  textEn: I just started a job, and I need a checking account for my paycheck.
  textZh: 我刚入职，需要一个支票账户来收工资。
  options:
  - I just started a job, and I need a checking account for my paycheck.
  - I'd like to open a checking account, please.
  distractors:
  - I'd like to check out of my room.
  - No, I haven't seen it anywhere.
- speaker: char
  textEn: Congratulations! Do you have a photo ID and a Social Security number?
  textZh: 恭喜！您有带照片的证件和社会安全号码吗？
  options: []
- speaker: user
  textEn: Yes, here's my driver's license, and I can write down my Social Security number.
  textZh: 有，这是我的驾照，社会安全号码我可以写给您。
  options:
  - Yes, here's my driver's license, and I can write down my Social Security number.
  - I have both. Is a passport okay?
  distractors:
  - Sure, I can take a photo for you.
  - I usually take the bus to work.
- speaker: char
  textEn: Perfect. Just so you know, this account costs twelve dollars a month.
  textZh: 好的。提醒您一下，这个账户每月收十二美元。
  options: []
- speaker: user
  textEn: Is there any way to waive the monthly fee?
  textZh: 有办法免掉月费吗？
  options:
  - Is there any way to waive the monthly fee?
  - Do you have an account with no monthly fee?
  distractors:
  - Great, I love that it's free.
  - I've lived here for twelve months.
- speaker: char
  textEn: It's free if your employer pays you straight into the account.
  textZh: 如果雇主把工资直接打进这个账户，就免费。
  options: []
- speaker: user
  textEn: Great. Can I get the routing number to set up direct deposit?
  textZh: 太好了。能给我路由号码来设置工资直接入账吗？
  options:
  - Great. Can I get the routing number to set up direct deposit?
  - Then I'll set up direct deposit today.
  distractors:
  - Do I go straight or turn left?
  - Yes, I'm free this weekend.
- speaker: char
  textEn: It's right here on this form. Any other questions?
  textZh: 就在这张表上。还有别的问题吗？
  options: []
- speaker: user
  textEn: When will I get my debit card?
  textZh: 我什么时候能拿到借记卡？
  options:
  - When will I get my debit card?
  - No, that's everything. Thanks for your help.
  distractors:
  - Can I open a checking account here?
  - Medium rare, please.
- speaker: char
  textEn: You're all set. Your card should come in the mail in about a week.
  textZh: 都办好了。卡大约一周后寄到。
  options: []
