title: The Interview at Home
titleZh: 在家面试
patterns:
  - 9
  - 20
  - 28
  - 37
  - 47
  - 48
  - 50
lines:
  - speaker: A
    en: So, how did the online interview go?
    zh: 说说吧，线上面试怎么样？
  - speaker: B
    en: I wish I could forget it. It was a disaster. Everything went wrong.
    zh: 真希望能把它忘了。简直是场灾难，什么都不顺。
  - speaker: A
    en: But you practiced all week! You even bought a new jacket.
    zh: 可你练了整整一周啊！还买了件新西装。
  - speaker: B
    en: The top half of me looked wonderful. The bottom half was wearing pajamas.
    zh: 我的上半身特别体面，下半身穿的是睡裤。
  - speaker: A
    en: The ones you sleep in? With the yellow ducks?
    zh: 你睡觉穿的那条？印着小黄鸭的？
  - speaker: B
    en: Yes. I didn't mean to stand up, but my daughter ran in, crying.
    zh: 对。我本来没想站起来，可我女儿哭着跑了进来。
  - speaker: A
    en: Oh, no. Sorry, I can't help laughing. What did you do?
    zh: 天哪。对不起，我实在忍不住想笑。那你怎么办的？
  - speaker: B
    en: I picked her up and sang a song to soothe her. She was quiet in ten seconds.
    zh: 我把她抱起来，唱了首歌哄她。十秒钟她就不哭了。
  - speaker: A
    en: Please say it was a nice, serious song.
    zh: 你唱的可得是首正经点的歌啊。
  - speaker: B
    en: It was the duck song. I did the dance, too.
    zh: 是小鸭子之歌。我还把舞也跳了。
  - speaker: A
    en: And the people on the screen?
    zh: 屏幕那头的人呢？
  - speaker: B
    en: They were speechless. Nobody said a word. That's why I'm looking for other jobs.
    zh: 他们都看傻了，谁也没吭声。所以我才在找别的工作。
  - speaker: A
    en: Wait, it looks like you have a new message.
    zh: 等等，你好像有条新消息。
  - speaker: B
    en: It's from them. Let me see. Guess what, they want me to start on Monday!
    zh: 是他们发来的。我看看。你猜怎么着，他们让我周一上班！
  - speaker: A
    en: Really? Do they say why?
    zh: 真的？说原因了吗？
  - speaker: B
    en: They need someone who stays calm when people are screaming.
    zh: 他们需要一个别人大喊大叫时还能保持冷静的人。
  - speaker: A
    en: What kind of job is this, exactly?
    zh: 这到底是什么工作？
  - speaker: B
    en: Customer service at the airport. I'll be in charge of lost bags.
    zh: 机场客服。我负责处理丢失的行李。
