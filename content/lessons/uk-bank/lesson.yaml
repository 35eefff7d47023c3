country: UK
scene: bank
title: Opening a student account
titleZh: 开学生账户
intro: A UK current account comes with a six-digit sort code. Banks usually ask for proof of address, and students can use a letter from their university.
introZh: 英国的活期账户都有六位数的分行代码。银行通常要求地址证明，学生可以用大学开的证明信。
character:
  role: Bank adviser
  roleZh: 银行顾问
words:
- word: current account
  gloss: 活期账户
  exampleEn: My wages go into my current account.
  exampleZh: 我的工资打进活期账户。
- word: proof of address
  gloss: 地址证明
  exampleEn: A gas bill counts as proof of address.
  exampleZh: 燃气账单可以作为地址证明。
- word: postcode
  gloss: 邮政编码
  exampleEn: What's your postcode?
  exampleZh: 你的邮编是多少？
- word: sort code
  gloss: 银行分行代码（六位）
  exampleEn: Send me your sort code and account number.
  exampleZh: 把你的分行代码和账号发给我。
- word: standing order
  gloss: 定期定额转账
  exampleEn: I pay my rent by standing order.
  exampleZh: 我用定期转账付房租。
- word: Direct Debit
  gloss: 直接扣款（由商家发起）
  exampleEn: My phone bill is paid by Direct Debit.
  exampleZh: 我的话费是自动扣款的。
- word: contactless
  gloss: 感应支付的
  exampleEn: You can use contactless on the bus.
  exampleZh: 坐公交可以感应支付。
- word: cashpoint
  gloss: 自动取款机
  exampleEn: There's a cashpoint outside the station.
  exampleZh: 车站外面有一台取款机。
- word: overdraft
  gloss: 透支（额度）
  exampleEn: I'm trying to pay off my overdraft.
  exampleZh: 我正努力还清透支的钱。
dialogueScript:
- speaker: char
  textEn: Good afternoon, sorry about the queue. How can I help?
  textZh: 下午好，抱歉让您排队了。请问办什么业务？
  options: []
- speaker: user
  textEn: I'm a new student, and I'd like to open a current account.
  textZh: 我是新生，想开一个活期账户。
  options:
  - I'm a new student, and I'd like to open a current account.
  - Do you offer current accounts for international students?
  distractors:
  - I'd like a return to Leeds, please.
  - You're welcome, come again.
- speaker: char
  textEn: Of course. I'll need something that shows where you live.
  textZh: 当然可以。我需要一份能显示您住址的材料。
  options: []
- speaker: user
  textEn: Will this university letter do as proof of address? It has my postcode on it.
  textZh: 这封大学的信能当地址证明吗？上面有我的邮编。
  options:
  - Will this university letter do as proof of address? It has my postcode on it.
  - I've brought my tenancy agreement.
  distractors:
  - Yes, it's a lovely place to live.
  - The show starts at seven.
- speaker: char
  textEn: That's fine. Will you be making any regular payments?
  textZh: 可以的。您有需要定期支付的费用吗？
  options: []
- speaker: user
  textEn: Yes, a standing order for my rent and a Direct Debit for my phone.
  textZh: 有，房租要定期转账，话费要自动扣款。
  options:
  - Yes, a standing order for my rent and a Direct Debit for my phone.
  - Only my rent, on the first of each month.
  distractors:
  - A regular coffee, please.
  - I made them last night.
- speaker: char
  textEn: You can set that up in the app. Your card will arrive by post. Any questions about it?
  textZh: 这些可以在手机应用里设置。卡会邮寄给您。关于卡有什么问题吗？
  options: []
- speaker: user
  textEn: Is it contactless, and can I use it at any cashpoint?
  textZh: 它能感应支付吗？在任何取款机上都能用吗？
  options:
  - Is it contactless, and can I use it at any cashpoint?
  - Does the PIN come in a separate letter?
  distractors:
  - How much is a first-class stamp?
  - Yes, it arrived last week.
- speaker: char
  textEn: It'll work in shops and cash machines as soon as you have your PIN, but there's no overdraft. Anything else?
  textZh: 收到密码后，在商店和取款机上就都能用了，不过不能透支。还有别的事吗？
  options: []
- speaker: user
  textEn: I don't need an overdraft, but could you write down my sort code?
  textZh: 我不需要透支，不过能把我的分行代码写给我吗？
  options:
  - I don't need an overdraft, but could you write down my sort code?
  - Could I have my account details for my landlord?
  distractors:
  - What sort of music do you like?
  - Good, I'll use the overdraft today.
- speaker: char
  textEn: Here you are, it's all on this sheet. Good luck with your course!
  textZh: 给您，都在这张纸上。祝您学业顺利！
  options: []
