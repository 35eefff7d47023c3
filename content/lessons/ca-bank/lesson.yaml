country: CA
scene: bank
title: Opening a newcomer account
titleZh: 开新移民账户
intro: Canada's big banks offer newcomer packages, often with no fee for a year. People send rent and split bills by Interac e-Transfer.
introZh: 加拿大各大银行都有新移民套餐，通常首年免月费。交房租、分摊账单一般用 Interac 电子转账。
character:
  role: Financial adviser
  roleZh: 理财顾问
words:
- word: newcomer
  gloss: 新移民；新来的人
  exampleEn: As a newcomer, I had a lot to learn.
  exampleZh: 作为新移民，我要学的东西很多。
- word: chequing account
  gloss: 支票账户；日常活期账户
  exampleEn: Your debit card is linked to your chequing account.
  exampleZh: 你的借记卡关联着支票账户。
  say: checking account
- word: work permit
  gloss: 工作许可；工签
  exampleEn: My work permit is valid for three years.
  exampleZh: 我的工签有效期三年。
- word: Social Insurance Number
  gloss: 社会保险号（SIN）
  exampleEn: You need a Social Insurance Number to work here.
  exampleZh: 在这里工作需要社会保险号。
- word: e-Transfer
  gloss: 电子转账
  exampleEn: I'll send you an e-Transfer tonight.
  exampleZh: 我今晚给你电子转账。
  say: ee transfer
- word: void cheque
  gloss: 作废支票（用来提供账户信息）
  exampleEn: Payroll asked me for a void cheque.
  exampleZh: 薪资部门向我要一张作废支票。
  say: void check
- word: credit history
  gloss: 信用记录
  exampleEn: Landlords often check your credit history.
  exampleZh: 房东常会查你的信用记录。
- word: credit limit
  gloss: 信用额度
  exampleEn: My credit limit is two thousand dollars.
  exampleZh: 我的信用额度是两千加元。
dialogueScript:
- speaker: char
  textEn: Come in out of the snow! How can I help you?
  textZh: 快进来避避雪！有什么可以帮您？
  options: []
- speaker: user
  textEn: I'm a newcomer to Canada, and I'd like to open a chequing account.
  textZh: 我刚来加拿大，想开一个支票账户。
  options:
  - I'm a newcomer to Canada, and I'd like to open a chequing account.
  - Do you have a banking package for newcomers?
  distractors:
  - I can help you shovel it.
  - I'd like to check my bags.
- speaker: char
  textEn: Welcome! Our newcomer account is free for a year. What documents did you bring?
  textZh: 欢迎！我们的新移民账户首年免费。您带了哪些证件？
  options: []
- speaker: user
  textEn: My passport, my work permit and my Social Insurance Number.
  textZh: 护照、工签，还有社会保险号。
  options:
  - My passport, my work permit and my Social Insurance Number.
  - I have my passport and my PR card.
  distractors:
  - I brought a warm coat.
  - I prefer documentaries.
- speaker: char
  textEn: That's all I need. How are you planning to pay your rent?
  textZh: 这些就够了。您打算怎么交房租？
  options: []
- speaker: user
  textEn: By e-Transfer, but my landlord also wants a void cheque.
  textZh: 用电子转账，不过房东还想要一张作废支票。
  options:
  - By e-Transfer, but my landlord also wants a void cheque.
  - My landlord prefers e-Transfer.
  distractors:
  - It has two bedrooms.
  - I'm planning to go skating.
- speaker: char
  textEn: You can do all that from our app. Would you like a credit card as well?
  textZh: 这些在我们的应用里都能办。要不要再办一张信用卡？
  options: []
- speaker: user
  textEn: Can I get one without a Canadian credit history?
  textZh: 没有加拿大信用记录也能办吗？
  options:
  - Can I get one without a Canadian credit history?
  - Yes, I'd like to start building credit.
  distractors:
  - I'm very well, thank you.
  - I studied history at university.
- speaker: char
  textEn: Newcomers can apply right away. Let me see... Good news, you're approved.
  textZh: 新移民马上就能申请。我看看……好消息，批下来了。
  options: []
- speaker: user
  textEn: That's great! What's my credit limit?
  textZh: 太好了！我的信用额度是多少？
  options:
  - That's great! What's my credit limit?
  - Wonderful. Is there an annual fee?
  distractors:
  - That's too bad. Can I try again?
  - What's the speed limit here?
- speaker: char
  textEn: Your limit is fifteen hundred dollars, with no annual fee. Stay warm out there!
  textZh: 额度是一千五百加元，没有年费。出门注意保暖！
  options: []
