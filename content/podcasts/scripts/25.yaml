title: The Perfect Password
titleZh: 完美的密码
patterns:
  - 61
  - 67
  - 89
  - 101
  - 114
  - 148
  - 184
  - 218
lines:
  - speaker: B
    en: I need to pay the water bill. That reminds me, what's our bank password?
    zh: 我得交水费了。对了，咱们的银行密码是什么？
  - speaker: A
    en: You changed it last week. You said the old one wasn't secure, and anyone could guess it.
    zh: 你上周改了。你说旧的不安全，谁都猜得到。
  - speaker: B
    en: Right. And now I can't for the life of me remember the new one.
    zh: 对。现在新的我死活想不起来。
  - speaker: A
    en: Chances are it's the dog's name. I'll try that.
    zh: 多半是狗的名字。我试试。
  - speaker: B
    en: Don't bother trying. I learned the hard way not to use anything obvious.
    zh: 别试了。我吃过亏，再也不用一猜就中的了。
  - speaker: A
    en: We have one more attempt. After that try, the account will be locked.
    zh: 还剩一次机会。再试不对，账户就锁了。
  - speaker: B
    en: Didn't I write it down somewhere?
    zh: 我没记在什么地方吗？
  - speaker: A
    en: You did, and then you hid the paper. You forgot where.
    zh: 记了，然后你把纸藏了起来，又忘了藏在哪儿。
  - speaker: B
    en: I tend to forget things, so I left myself a hint. Click there for a little help.
    zh: 我容易忘事，所以给自己留了个提示。点那儿看看。
  - speaker: A
    en: It says, the most important day of my life.
    zh: 上面写着：我一生中最重要的日子。
  - speaker: B
    en: Hmm. That doesn't ring a bell.
    zh: 嗯。没什么印象。
  - speaker: A
    en: Really? Think hard. There were flowers. I wore a long white dress.
    zh: 是吗？好好想想。那天有鲜花，我穿着白色的长裙。
  - speaker: B
    en: Our wedding! Of course. Come to think of it, maybe I should do the typing.
    zh: 咱们的婚礼！当然了。这么一想，还是我来输吧。
  - speaker: A
    en: Go ahead. Oh, look, it worked! You're so romantic.
    zh: 你来吧。看，进去了！你真浪漫。
  - speaker: B
    en: Well, you know me.
    zh: 那是，你还不了解我嘛。
  - speaker: A
    en: Wait a moment. We got married in June. Why did you type a day in May?
    zh: 等一下。咱们是六月结的婚，你怎么输了个五月的日子？
  - speaker: B
    en: You have to understand, my team had never won the cup before.
    zh: 你得理解，在那之前，我的球队从来没拿过冠军。
