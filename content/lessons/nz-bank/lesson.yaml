country: NZ
scene: bank
title: An account for a working holiday
titleZh: 为打工度假开户
intro: New Zealanders pay for almost everything by EFTPOS or payWave. The bank will ask for your IRD number so that your interest is taxed at the right rate.
introZh: 新西兰人买什么几乎都用 EFTPOS 或 payWave。银行会问你的 IRD 税号，以便按正确的税率扣利息税。
character:
  role: Banking consultant
  roleZh: 银行顾问
words:
- word: working holiday visa
  gloss: 打工度假签证
  exampleEn: She came on a working holiday visa.
  exampleZh: 她是持打工度假签证来的。
- word: activate
  gloss: 激活
  exampleEn: Visit a branch to activate your account.
  exampleZh: 请到网点激活账户。
- word: bank statement
  gloss: 银行对账单
  exampleEn: You can download a bank statement online.
  exampleZh: 可以在网上下载对账单。
- word: IRD number
  gloss: 新西兰税号
  exampleEn: Give your IRD number to your employer.
  exampleZh: 把你的税号告诉雇主。
  say: eye ar dee number
- word: EFTPOS
  gloss: 刷卡付款系统
  exampleEn: Does the market take EFTPOS?
  exampleZh: 这个集市能刷卡吗？
  say: eft-poss
- word: payWave
  gloss: 感应支付
  exampleEn: Sorry, we don't have payWave.
  exampleZh: 抱歉，我们不支持感应支付。
  say: pay wave
- word: automatic payment
  gloss: 定期自动转账
  exampleEn: My rent goes out by automatic payment.
  exampleZh: 我的房租是自动转账的。
- word: flatmate
  gloss: 合租室友
  exampleEn: My flatmate pays the power bill.
  exampleZh: 电费由我室友来交。
- word: exchange rate
  gloss: 汇率
  exampleEn: What's the exchange rate today?
  exampleZh: 今天的汇率是多少？
dialogueScript:
- speaker: char
  textEn: Kia ora! I see you applied online. What brings you to New Zealand?
  textZh: 你好！我看到你在网上申请过了。来新西兰做什么呢？
  options: []
- speaker: user
  textEn: I'm on a working holiday visa, and I need to activate my account.
  textZh: 我持打工度假签证，需要激活账户。
  options:
  - I'm on a working holiday visa, and I need to activate my account.
  - I'm here to pick kiwifruit for the season.
  distractors:
  - I brought two suitcases.
  - I waited in line for ten minutes.
- speaker: char
  textEn: Sweet as. Have you got an IRD number yet?
  textZh: 太好了。你有税号了吗？
  options: []
- speaker: user
  textEn: Not yet. Could I get a bank statement to apply for my IRD number?
  textZh: 还没有。能给我一份对账单用来申请税号吗？
  options:
  - Not yet. Could I get a bank statement to apply for my IRD number?
  - I've applied, but I'm still waiting.
  distractors:
  - No sugar for me, thanks.
  - My room number is twelve.
- speaker: char
  textEn: No problem, we can sort that out. Now, would you like an EFTPOS card or a debit card?
  textZh: 没问题，这个好办。那你想要 EFTPOS 卡还是借记卡？
  options: []
- speaker: user
  textEn: Does the EFTPOS card have payWave?
  textZh: EFTPOS 卡能感应支付吗？
  options:
  - Does the EFTPOS card have payWave?
  - Which one can I use online?
  distractors:
  - A birthday card, please.
  - The post office is closed.
- speaker: char
  textEn: Only the debit card works online and lets you tap. Do you need to set up your rent?
  textZh: 只有借记卡能网购和感应支付。需要设置交房租吗？
  options: []
- speaker: user
  textEn: Yes, a weekly automatic payment to my flatmate.
  textZh: 需要，每周自动转账给我的室友。
  options:
  - Yes, a weekly automatic payment to my flatmate.
  - Not yet, I'm still staying at a hostel.
  distractors:
  - I can put up the tent myself.
  - The tap in the kitchen is fine.
- speaker: char
  textEn: Right you are. Will you be sending any money over from home?
  textZh: 好的。你会从国内汇钱过来吗？
  options: []
- speaker: user
  textEn: Yes. Where can I check the exchange rate?
  textZh: 会。在哪里能查汇率？
  options:
  - Yes. Where can I check the exchange rate?
  - Maybe. Is there a fee to receive it?
  distractors:
  - I'll be home by six.
  - I sent you a postcard.
- speaker: char
  textEn: Our rates and fees are all in the app. Enjoy your time in Aotearoa!
  textZh: 汇率和手续费在应用里都能查到。祝你在新西兰过得愉快！
  options: []
