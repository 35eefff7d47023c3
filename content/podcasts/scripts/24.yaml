title: Goodbye, Old Car
titleZh: 再见，老车
patterns:
  - 68
  - 78
  - 121
  - 129
  - 170
  - 179
  - 188
  - 213
lines:
  - speaker: A
    en: It's about time you sold this car. It's older than I am.
    zh: 你早该把这辆车卖了。它比我岁数都大。
  - speaker: B
    en: Say what you will about her, she has character.
    zh: 随你怎么说，它可是有个性的。
  - speaker: A
    en: She has rust, Dad. The doors have turned brown and they're full of holes.
    zh: 它有的是锈，爸。车门都变成褐色的了，全是窟窿。
  - speaker: B
    en: That's for fresh air. And she's very reliable. She starts every time.
    zh: 那是通风用的。而且它很可靠，每次都能发动。
  - speaker: A
    en: Because I'm stuck with the job of pushing. If I were you, I'd sell her today.
    zh: 那是因为每次都是我在推。我要是你，今天就卖。
  - speaker: B
    en: It's good exercise. And the radio still works.
    zh: 正好锻炼身体嘛。再说收音机还能用。
  - speaker: A
    en: Only when you turn left. We drove in circles to hear the news.
    zh: 只有左转的时候才响。为了听新闻，咱们一直在绕圈。
  - speaker: B
    en: The mechanic says he can fix the engine for two thousand dollars.
    zh: 修车师傅说，两千块就能把发动机修好。
  - speaker: A
    en: You're better off buying a new one. It's cheaper in the long run.
    zh: 那还不如买辆新的，长远看更省钱。
  - speaker: B
    en: I know it makes sense to sell. But part of me can't say goodbye.
    zh: 我知道卖掉才合理。可我心里就是有点舍不得。
  - speaker: A
    en: You're too sentimental. You have feelings for every old thing you own.
    zh: 你太念旧了，对每样旧东西都有感情。
  - speaker: B
    en: I brought you home from the hospital in this car. I drove at ten miles an hour.
    zh: 当年我就是用这辆车把你从医院接回家的，一路开得比自行车还慢。
  - speaker: A
    en: You never told me that. Because I was so tiny?
    zh: 你从没跟我说过。是因为我那时候太小了吗？
  - speaker: B
    en: You slept the whole way, holding my finger.
    zh: 你攥着我的手指，睡了一路。
  - speaker: A
    en: Oh, Dad. Keep her. I'll pay for the engine. You drove so slowly, just for me.
    zh: 爸，留着它吧，修发动机的钱我出。你为了我开得那么慢。
  - speaker: B
    en: Thank you, dear. Actually, that was her top speed.
    zh: 谢谢你，闺女。其实那已经是它的最高速度了。
