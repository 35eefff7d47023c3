- number: 151
  phrase: Let's face it, ...
  spoken: Let's face it, we're lost.
  spokenZh: 承认吧，我们迷路了。
  pronunciation: face it 连成 /ˈfeɪsɪt/，t 收住。
  shadowing: face 一降到底，像放弃了挣扎。
  literal: “让我们面对它”，别再自欺。
  situation: 说破大家心知肚明的事。
  emotion: 清醒，有点认输。
  examples:
    - en: Let's face it, nobody likes Mondays.
      zh: 说白了，没人喜欢周一。
    - en: Let's face it, I'm not twenty anymore.
      zh: 得承认，我不是二十岁了。
    - en: Let's face it, he's not coming.
      zh: 面对现实吧，他不会来了。
- number: 152
  phrase: Let's just say ...
  spoken: Let's just say it didn't go well.
  spokenZh: 这么说吧，不太顺利。
  pronunciation: just say 并成 /dʒəˈseɪ/，Let's 常只剩 les。
  shadowing: say 后意味深长地停一拍。
  literal: “我们只说到这儿”，实情更严重。
  situation: 不愿讲细节，用轻描淡写让人自己体会。
  emotion: 含蓄的幽默。
  examples:
    - en: Let's just say we're not friends.
      zh: 这么说吧，我们算不上朋友。
    - en: Let's just say it wasn't cheap.
      zh: 反正不便宜。
    - en: Let's just say I won't be invited back.
      zh: 总之人家不会再请我了。
- number: 153
  phrase: Let me get this straight, ...
  spoken: Let me get this straight, you sold my bike?
  spokenZh: 我捋一下，你把我的自行车卖了？
  pronunciation: straight 的 /str/ 一气发出，gh 不发音。
  shadowing: 慢慢说到 straight，复述部分用升调。
  literal: “让我把它捋直”，确认没听错。
  situation: 重复对方的话，往往因为内容太荒唐。
  emotion: 难以置信，火气将起。
  examples:
    - en: Let me get this straight, you want me to work for free?
      zh: 我没听错吧，你要我白干？
    - en: Let me get this straight, you've never met him?
      zh: 等等，你从没见过他？
    - en: Let me get this straight, I pay now and again later?
      zh: 我确认一下，现在付了以后还得付？
- number: 154
  phrase: Let me put it this way, ...
  spoken: Let me put it this way, I wouldn't buy it.
  spokenZh: 我这么说吧，我是不会买的。
  pronunciation: put it 弹成 /ˈpʊdɪt/。
  shadowing: 重音在 this，不在 way。
  literal: put 是“表述”：换个方式讲。
  situation: 对方没听懂，或直说不方便时，改用例子点明。
  emotion: 耐心，话里有话。
  examples:
    - en: Let me put it this way, even the dog left.
      zh: 这么说吧，连狗都走了。
    - en: Let me put it this way, it's like renting.
      zh: 换个说法，这就像租房。
    - en: Let me put it this way, don't quit your job.
      zh: 我这么讲吧，先别辞职。
- number: 155
  phrase: What I love about ... is ...
  spoken: What I love about this city is the food.
  spokenZh: 这座城市最让我喜欢的是吃的。
  pronunciation: What I 读 /wʌdaɪ/，love about 连读。
  shadowing: love 先起一个峰，is 后停顿，再亮出 food。
  literal: “关于它我所爱的是”，把重点留到最后。
  situation: 访谈里具体地夸，比 It's very good 有内容。
  emotion: 发自内心的欣赏。
  examples:
    - en: What I love about teaching is the surprises.
      zh: 教书最让我喜欢的是总有惊喜。
    - en: What I love about her is her honesty.
      zh: 我就喜欢她的坦诚。
    - en: What I love about running is that it's free.
      zh: 跑步好就好在不花钱。
- number: 156
  phrase: What struck me was ...
  spoken: What struck me was the silence.
  spokenZh: 让我印象最深的是那份寂静。
  pronunciation: struck 的 k 在 me 前不放开，别漏 r 成了 stuck。
  shadowing: struck 短而有力，silence 轻轻放下。
  literal: “击中我的是”，即最触动我的。
  situation: 回顾见闻时挑出一个细节。
  emotion: 受到触动，带着思考。
  examples:
    - en: What struck me was how young they were.
      zh: 让我吃惊的是他们那么年轻。
    - en: What struck me was her patience.
      zh: 最打动我的是她的耐心。
    - en: What struck me was that nobody complained.
      zh: 我印象很深的是没人抱怨。
- number: 157
  phrase: Looking back, ...
  spoken: Looking back, I was lucky.
  spokenZh: 回头看，我很幸运。
  pronunciation: Looking 是短 /ʊ/，back 嘴要张开。
  shadowing: back 后多停一会儿，让时间倒回去。
  literal: “向后看”，以今天的眼光看过去。
  situation: 总结经历，说出当时没明白的事。
  emotion: 平静的感悟。
  examples:
    - en: Looking back, it was the right choice.
      zh: 现在看来，那个选择是对的。
    - en: Looking back, I worried too much.
      zh: 回想起来，我当时担心太多了。
    - en: Looking back on it, we were just kids.
      zh: 如今想想，我们那时还是孩子。
- number: 158
  phrase: That's where ... comes in
  spoken: That's where practice comes in.
  spokenZh: 这就得靠练习了。
  pronunciation: comes in 连成 /kʌmˈzɪn/。
  shadowing: practice 是主角，comes in 低声跟上。
  literal: “那就是它登场的地方”。
  situation: 先讲难题，再引出解决它的人或工具。
  emotion: 胸有成竹。
  examples:
    - en: That's where our app comes in.
      zh: 这时我们的应用就派上用场了。
    - en: That's where experience comes in.
      zh: 这就看经验了。
    - en: We need a driver. That's where your brother comes in.
      zh: 我们缺个司机，这就用得上你哥了。
- number: 159
  phrase: It all comes down to ...
  spoken: It all comes down to trust.
  spokenZh: 说到底就是信任问题。
  pronunciation: It all 连成 /ɪˈdɔːl/，down 结尾是前鼻音。
  shadowing: 音高逐级下降，最后只剩 trust。
  literal: “一切都落到”一个决定因素上。
  situation: 把复杂问题收成一个词，接名词或疑问从句。
  emotion: 一锤定音。
  examples:
    - en: It all comes down to money.
      zh: 归根到底是钱的事。
    - en: It all comes down to this game.
      zh: 成败就看这一场。
    - en: It all comes down to what you want.
      zh: 关键还是看你想要什么。
- number: 160
  phrase: The catch is ...
  spoken: The catch is you have to pay first.
  spokenZh: 条件是你得先付钱。
  pronunciation: catch is 连成 /ˈkætʃɪz/，别读成 cash。
  shadowing: catch 挑起，停顿，再揭开条件。
  literal: catch 是藏着的“钩子”，好事里的附带代价。
  situation: 介绍完诱人之处后交代不利的一面。
  emotion: 提醒人别高兴太早。
  examples:
    - en: The catch is there's no kitchen.
      zh: 美中不足的是没厨房。
    - en: It's free. The catch is the ads.
      zh: 是免费的，代价是有广告。
    - en: The catch is that it only works once.
      zh: 问题在于它只能用一次。
- number: 161
  phrase: Walk me through ...
  spoken: Walk me through your morning.
  spokenZh: 给我从头讲讲你早上是怎么过的。
  pronunciation: Walk 的 l 不发音；through 从 /θ/ 直接卷到 /r/。
  shadowing: Walk 与 through 重读，语速从容。
  literal: “领着我走一遍”，即一步步讲。
  situation: 面试、问诊或交接时要对方讲过程。
  emotion: 专注，准备细听。
  examples:
    - en: Walk me through what happened.
      zh: 把经过给我讲一遍。
    - en: Can you walk me through the plan?
      zh: 能带我过一遍计划吗？
    - en: Walk me through your résumé.
      zh: 按顺序讲讲你的履历吧。
- number: 162
  phrase: What's your take on ...?
  spoken: What's your take on remote work?
  spokenZh: 你怎么看远程办公？
  pronunciation: What's your 融成 /ˈwʌtʃər/，take on 连读。
  shadowing: 轮到问下一位时，把重音移到 your。
  literal: take 作名词，是“个人解读”。
  situation: 主持人征求见解；可替掉错误的 How do you think。
  emotion: 平等，看重对方的角度。
  examples:
    - en: What's your take on the ending?
      zh: 你怎么理解那个结局？
    - en: What's your take on the new boss?
      zh: 你觉得新老板怎么样？
    - en: What's your take on all this?
      zh: 这一切你怎么看？
- number: 163
  phrase: How do you go about ...?
  spoken: How do you go about writing a song?
  spokenZh: 写一首歌要怎么着手？
  pronunciation: go about 之间带 /w/，do you 弱成 /dəjə/。
  shadowing: 前五个词一串滑过，song 降调。
  literal: go about 是“着手处理”，不是“四处走”。
  situation: 请教门路和步骤，接动名词。
  emotion: 虚心求教。
  examples:
    - en: How do you go about getting a visa?
      zh: 办签证要怎么弄？
    - en: How do you go about hiring people?
      zh: 你们招人是怎么做的？
    - en: How do you go about making friends here?
      zh: 在这儿要怎么交朋友？
- number: 164
  phrase: What does it take to ...?
  spoken: What does it take to be a pilot?
  spokenZh: 当飞行员需要什么条件？
  pronunciation: does it 读 /dəzɪt/，it 与 take 共用 t。
  shadowing: take 和 pi 两处用力。
  literal: take 是“需要付出”，问素质与代价。
  situation: 采访高手；也可抱怨一件小事竟这么难。
  emotion: 敬佩，或不耐烦。
  examples:
    - en: What does it take to win?
      zh: 怎样才能赢？
    - en: What does it take to run a restaurant?
      zh: 开餐馆得具备什么？
    - en: What does it take to get a coffee around here?
      zh: 在这儿喝杯咖啡怎么就这么难？
- number: 165
  phrase: Off the top of my head, ...
  spoken: Off the top of my head, about fifty.
  spokenZh: 粗略一想，大概五十个。
  pronunciation: Off 是 /f/，of 是弱读的 /əv/，两者别混。
  shadowing: top、head 两拍，然后边想边报数。
  literal: “从头顶上随手拿的”，没查也没细想。
  situation: 被突然问到数字或例子时先给个大概。
  emotion: 随口，不保证准确。
  examples:
    - en: Off the top of my head, I can name three.
      zh: 我随口就能说出三个。
    - en: I don't know off the top of my head.
      zh: 我一时说不上来。
    - en: Off the top of my head, it's a two-hour drive.
      zh: 凭印象，开车要两小时。
- number: 166
  phrase: For what it's worth, ...
  spoken: For what it's worth, I think you were right.
  spokenZh: 不管有没有用，我觉得你是对的。
  pronunciation: what it's 弹成 /ˈwʌdɪts/。
  shadowing: 整句轻声，只把 right 说坚定。
  literal: “不论这话值多少”，先自谦一句。
  situation: 安慰人，或提出未必被采纳的意见。
  emotion: 低调而温暖。
  examples:
    - en: For what it's worth, I'm sorry.
      zh: 也许于事无补，但我很抱歉。
    - en: For what it's worth, I liked your version.
      zh: 说句未必管用的，我喜欢你那版。
    - en: For what it's worth, I'd wait.
      zh: 仅供参考，换我会再等等。
- number: 167
  phrase: If anything, ...
  spoken: If anything, it's getting worse.
  spokenZh: 非但没好，反而更糟了。
  pronunciation: If any 连成 /ɪˈfeni/，重音在 an。
  shadowing: thing 微扬，worse 作对比重读。
  literal: “要说有什么的话”，方向恰好相反。
  situation: 否定对方的猜测后，补一句“反倒”。
  emotion: 温和地纠正。
  examples:
    - en: I'm not angry. If anything, I'm relieved.
      zh: 我没生气，反倒松了口气。
    - en: It's not small. If anything, it's too big.
      zh: 不小，要说的话还大了点。
    - en: If anything, I should thank you.
      zh: 倒是我该谢谢你。
- number: 168
  phrase: For one thing, ...
  spoken: For one thing, we can't afford it.
  spokenZh: 别的不说，我们就买不起。
  pronunciation: For 弱读，one 以 /w/ 起音。
  shadowing: 重读 one，暗示后面还有一串。
  literal: “就其中一点说”，理由不止这个。
  situation: 被问为什么时先举一条，不一定要跟 for another。
  emotion: 理由充足。
  examples:
    - en: For one thing, it's too far.
      zh: 首先，太远了。
    - en: For one thing, I don't swim.
      zh: 单说一点，我不会游泳。
    - en: For one thing, he's never on time.
      zh: 别的不提，他从不准时。
- number: 169
  phrase: As a rule of thumb, ...
  spoken: As a rule of thumb, save ten percent.
  spokenZh: 一般来说，存下百分之十。
  pronunciation: thumb 的 b 不发音，rule of 连读。
  shadowing: rule、thumb 各一拍，数字要说清。
  literal: “拇指规则”，凭经验的粗略标准。
  situation: 给好记的实用建议，而非严格规定。
  emotion: 老练、接地气。
  examples:
    - en: As a rule of thumb, arrive two hours early.
      zh: 按经验，提前两小时到。
    - en: As a rule of thumb, shorter is better.
      zh: 大体上越短越好。
    - en: As a rule of thumb, use one cup per person.
      zh: 通常一人一杯的量。
- number: 170
  phrase: In the long run, ...
  spoken: In the long run, it's cheaper.
  spokenZh: 长远看这样更省钱。
  pronunciation: long 收后鼻音，run 收前鼻音，正好对比。
  shadowing: 把 long 真的念长。
  literal: “在长跑中”，即从长远看。
  situation: 为眼前的付出辩护，或警告日后的代价。
  emotion: 有耐心、有远见。
  examples:
    - en: It'll help you in the long run.
      zh: 长远来说这对你有好处。
    - en: In the long run, habits beat talent.
      zh: 时间一长，习惯胜过天赋。
    - en: In the long run, lying never works.
      zh: 撒谎终究行不通。
- number: 171
  phrase: More often than not, ...
  spoken: More often than not, she's right.
  spokenZh: 多数时候她是对的。
  pronunciation: often 的 t 可发可不发，More 的 r 连过去。
  shadowing: of 和 not 重读，四个词不拆开。
  literal: “发生比不发生多”，虽有 not，却是肯定。
  situation: 凭观察说多半如此。
  emotion: 客观，承认有例外。
  examples:
    - en: More often than not, the bus is late.
      zh: 这趟公交多半晚点。
    - en: More often than not, I skip breakfast.
      zh: 我常常不吃早饭。
    - en: More often than not, it's a loose cable.
      zh: 多数情况是线松了。
- number: 172
  phrase: It goes without saying ...
  spoken: It goes without saying that you're invited.
  spokenZh: 不用说，当然有你一份邀请。
  pronunciation: goes 以 /z/ 收尾，without 重音在后。
  shadowing: say 抬高，后面说得理所当然。
  literal: “不说也成立”，但还是要郑重说出来。
  situation: 致辞或强调基本原则，略正式。
  emotion: 不容置疑。
  examples:
    - en: It goes without saying that safety comes first.
      zh: 安全第一，这不必说。
    - en: It goes without saying that we'll miss you.
      zh: 不用说，我们会想你的。
    - en: It goes without saying that this is private.
      zh: 这事不能外传，自不必说。
- number: 173
  phrase: It's safe to say ...
  spoken: It's safe to say the party was a success.
  spokenZh: 可以说，聚会很成功。
  pronunciation: safe 和 say 同是 /eɪ/，别压扁成 /e/。
  shadowing: 两个 s 开头的重拍前后呼应。
  literal: “这么说很保险”，不怕说错。
  situation: 证据已足时下结论，也常对明摆着的事打趣。
  emotion: 稳当，偶带冷幽默。
  examples:
    - en: It's safe to say winter is here.
      zh: 可以说冬天真的来了。
    - en: It's safe to say he wasn't pleased.
      zh: 可以肯定他不太高兴。
    - en: I think it's safe to say we're done.
      zh: 我看可以说完工了。
- number: 174
  phrase: I wouldn't go so far as to ...
  spoken: I wouldn't go so far as to call it easy.
  spokenZh: 我倒不至于说它容易。
  pronunciation: wouldn't 的 l 不发音，far as to 读 /ˈfɑːrəstə/。
  shadowing: far 拖一下，easy 先降后升。
  literal: “我不会走那么远”，话不说到那个程度。
  situation: 部分同意，同时把夸张的说法往回拉。
  emotion: 讲究分寸。
  examples:
    - en: I wouldn't go so far as to say I enjoyed it.
      zh: 要说喜欢还谈不上。
    - en: I wouldn't go so far as to ban it.
      zh: 我觉得还不至于禁止。
    - en: I wouldn't go so far as to call him a genius.
      zh: 说他是天才就有点过了。
- number: 175
  phrase: Just because ... doesn't mean ...
  spoken: Just because it's cheap doesn't mean it's bad.
  spokenZh: 便宜不等于不好。
  pronunciation: because 缩成 /kəz/，doesn't mean 省去 t。
  shadowing: cheap 扬起，bad 拐个弯，两者对照。
  literal: “仅仅因为……并不意味着”，中间不加 so。
  situation: 反驳想当然的推理。
  emotion: 据理力争。
  examples:
    - en: Just because I'm quiet doesn't mean I agree.
      zh: 我不吭声不代表我同意。
    - en: Just because you can doesn't mean you should.
      zh: 能做不等于该做。
    - en: Just because it's online doesn't mean it's true.
      zh: 网上有的不一定是真的。
