title: The Wrong Umbrella
titleZh: 拿错的伞
patterns:
  - 62
  - 113
  - 141
  - 157
  - 180
  - 199
  - 201
  - 208
lines:
  - speaker: A
    en: I can't believe we've been married for thirty years.
    zh: 真不敢相信，咱们结婚都三十年了。
  - speaker: B
    en: Let's open the good wine. It's not every day we have an anniversary like this.
    zh: 把那瓶好酒开了吧。这样的纪念日可不是天天有。
  - speaker: A
    en: Do you remember that rainy afternoon in the cafe?
    zh: 还记得咖啡馆里那个下雨的下午吗？
  - speaker: B
    en: Of course. If it weren't for my umbrella, we would still be strangers.
    zh: 当然。要不是我那把伞，咱们到现在还不认识呢。
  - speaker: A
    en: Our umbrellas were identical. Same color, same size, same handle.
    zh: 咱们的伞一模一样。颜色一样，大小一样，伞把也一样。
  - speaker: B
    en: And for some reason, you took mine. I found myself running after you in the rain.
    zh: 不知怎么的，你拿了我的。我想都没想就冒着雨追了出去。
  - speaker: A
    en: You were drenched. Water was coming out of your shoes.
    zh: 你浑身都湿透了，鞋里直往外冒水。
  - speaker: B
    en: Little did I know that I was chasing my future wife.
    zh: 我哪里知道，我追的是未来的妻子。
  - speaker: A
    en: Then you bought me a hot chocolate and talked for three hours.
    zh: 后来你请我喝了杯热巧克力，一聊就是三个小时。
  - speaker: B
    en: I was waiting for my socks to dry.
    zh: 我那是在等袜子干。
  - speaker: A
    en: Looking back, you were very polite to a thief.
    zh: 现在想想，你对一个小偷可真够客气的。
  - speaker: B
    en: It was an accident. For better or worse, one little mistake changed our lives.
    zh: 那是个意外。不管是好是坏，一个小错改变了咱们的一生。
  - speaker: A
    en: Well, it wasn't exactly a mistake. I did it deliberately. I planned it for weeks.
    zh: 其实那不算拿错。我是故意的，计划了好几个星期。
  - speaker: B
    en: You did? But what about your own umbrella?
    zh: 真的？那你自己的伞呢？
  - speaker: A
    en: I never had one. I made that part up. Are you angry?
    zh: 我根本没有伞。那是我编的。你生气吗？
  - speaker: B
    en: Not at all. I didn't have one either. I just wanted a reason to follow you.
    zh: 一点也不。我也没有伞。我只是想找个理由追上你。
  - speaker: A
    en: Then whose umbrella have we had for thirty years?
    zh: 那咱们留了三十年的这把伞是谁的？
