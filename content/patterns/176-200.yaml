- number: 176
  phrase: It's one thing to ..., it's another to ...
  spoken: It's one thing to read English, it's another to speak it.
  spokenZh: 读英语是一回事，说又是另一回事。
  pronunciation: it's another 连读，another 重音在 noth。
  shadowing: one 对 another，read 对 speak，四处都要突出。
  literal: 与中文“是一回事，是另一回事”几乎一样。
  situation: 比较两件貌似相近的事，更难或更过分的放后面。
  emotion: 深有体会，或在划界限。
  examples:
    - en: It's one thing to plan, it's another to start.
      zh: 计划是一回事，动手是另一回事。
    - en: It's one thing to be late, it's another to lie.
      zh: 迟到是一回事，撒谎就是另一回事了。
    - en: It's one thing to visit, it's another to live there.
      zh: 去玩和住在那儿是两码事。
- number: 177
  phrase: There's more to ... than ...
  spoken: There's more to life than work.
  spokenZh: 生活不只有工作。
  pronunciation: to 与 than 都弱读，只留实词。
  shadowing: more 饱满，work 轻轻放低。
  literal: “它包含的比……更多”。
  situation: 提醒别人看得太窄或太简单。
  emotion: 开导，耐人寻味。
  examples:
    - en: There's more to China than big cities.
      zh: 中国不只有大城市。
    - en: There's more to cooking than recipes.
      zh: 做饭可不只是照菜谱。
    - en: There's more to him than meets the eye.
      zh: 他不像表面那么简单。
- number: 178
  phrase: It wasn't until ... that ...
  spoken: It wasn't until I left that I missed home.
  spokenZh: 直到离开，我才想家。
  pronunciation: until 重音在后，与 wasn't 连读。
  shadowing: left 处悬住，that 之后揭晓。
  literal: “直到……才……”；that 后用肯定式。
  situation: 讲故事时强调醒悟或转机来得晚。
  emotion: 后知后觉。
  examples:
    - en: It wasn't until midnight that he called.
      zh: 他直到半夜才来电话。
    - en: It wasn't until college that I learned to swim.
      zh: 我上了大学才学会游泳。
    - en: It wasn't until I got home that I noticed.
      zh: 我到了家才发现。
- number: 179
  phrase: Part of me ...
  spoken: Part of me wants to stay.
  spokenZh: 我心里又有点想留下。
  pronunciation: Part of 读 /ˈpɑːrdə/，v 常省去。
  shadowing: 重读 Part，stay 不要降死，另一半还没说。
  literal: “我的一部分”，指心里的一个声音；动词用第三人称单数。
  situation: 坦白矛盾的心情。
  emotion: 犹疑，愿意交心。
  examples:
    - en: Part of me is glad it's over.
      zh: 结束了，我多少有点庆幸。
    - en: Part of me still doesn't believe it.
      zh: 我心里还是有点不信。
    - en: Part of me knew all along.
      zh: 其实我隐约一直知道。
- number: 180
  phrase: I found myself ...
  spoken: I found myself singing along.
  spokenZh: 我不知不觉跟着唱了起来。
  pronunciation: found 的 d 在 m 前省去，myself 不重读。
  shadowing: 前轻后重，让 singing 像意外冒出来。
  literal: “我发现自己正在”，不是“找到自我”。
  situation: 叙述并非有意的举动或处境。
  emotion: 连自己都意外。
  examples:
    - en: I found myself agreeing with him.
      zh: 我竟然同意起他来了。
    - en: I found myself alone in a strange city.
      zh: 我就这样孤身到了陌生的城市。
    - en: I found myself crying at an ad.
      zh: 我看广告竟看哭了。
- number: 181
  phrase: I can't bring myself to ...
  spoken: I can't bring myself to throw it away.
  spokenZh: 我舍不得把它扔掉。
  pronunciation: bring 的 /br/ 之间别加元音。
  shadowing: bring 说得吃力些，后面渐弱。
  literal: “我没法把自己带到那一步”。
  situation: 能力上办得到，心理上过不去。
  emotion: 不忍、不舍或不敢。
  examples:
    - en: I can't bring myself to tell her.
      zh: 我不忍心告诉她。
    - en: I can't bring myself to look.
      zh: 我不敢看。
    - en: I can't bring myself to delete his number.
      zh: 我狠不下心删他的号码。
- number: 182
  phrase: I never got around to ...
  spoken: I never got around to reading it.
  spokenZh: 我一直没顾上读。
  pronunciation: got around 连成 /ˌɡɑːdəˈraʊnd/。
  shadowing: round 拖一下，带点讪讪的笑。
  literal: “始终没绕到那件事上”。
  situation: 解释想做却一直搁着的事；to 后接动名词。
  emotion: 小遗憾，不太自责。
  examples:
    - en: I never got around to learning to drive.
      zh: 我一直没抽出空学车。
    - en: I never got around to unpacking.
      zh: 行李我始终没顾上收拾。
    - en: Sorry, I never got around to it.
      zh: 抱歉，那事我一直没顾上。
- number: 183
  phrase: I make a point of ...
  spoken: I make a point of learning people's names.
  spokenZh: 我总会特意记住别人的名字。
  pronunciation: make a、point of 两处都连读。
  shadowing: point 像用笔点一下，说得肯定。
  literal: “把它当成要点”，即特意坚持，不是“提出观点”。
  situation: 介绍自己有意保持的习惯。
  emotion: 自律，有原则。
  examples:
    - en: I make a point of calling home on Sundays.
      zh: 我每周日必定给家里打电话。
    - en: I make a point of being early.
      zh: 我向来特意早到。
    - en: I make a point of thanking the driver.
      zh: 我总不忘谢谢司机。
- number: 184
  phrase: I learned the hard way ...
  spoken: I learned the hard way that cheap shoes hurt.
  spokenZh: 我吃过亏才知道，便宜鞋磨脚。
  pronunciation: learned 一个音节，hard 的 d 不放开。
  shadowing: 重音压在 hard，way 跟着变轻。
  literal: “用艰难的方式学到”，不是“努力学习”。
  situation: 分享用教训换来的经验。
  emotion: 苦涩，想让别人少走弯路。
  examples:
    - en: I learned the hard way to back up my files.
      zh: 我吃了亏才学会备份。
    - en: I learned the hard way not to lend money.
      zh: 我是栽过跟头才不借钱给人的。
    - en: I learned the hard way that sleep matters.
      zh: 付出代价后我才懂睡眠重要。
- number: 185
  phrase: It's easy to take ... for granted
  spoken: It's easy to take your health for granted.
  spokenZh: 人很容易不把健康当回事。
  pronunciation: 美音 granted 常读 /ˈɡrænɪd/。
  shadowing: health 后不降调，一直撑到 granted。
  literal: “当成本就该给的”，因而不珍惜。
  situation: 提醒人留意习以为常的好。
  emotion: 反思，带着感恩。
  examples:
    - en: It's easy to take clean water for granted.
      zh: 人们容易觉得有干净的水是理所当然的。
    - en: It's easy to take your parents for granted.
      zh: 人很容易忽视父母的付出。
    - en: It's easy to take it all for granted.
      zh: 这一切很容易被当成理所应当。
- number: 186
  phrase: '... talked me into ...'
  spoken: My sister talked me into it.
  spokenZh: 是我姐姐说动我的。
  pronunciation: talked 的 l 不发音，词尾 /kt/ 很轻。
  shadowing: talked 与 in 重读，最后的 it 弱下去。
  literal: “把我说进去了”，原本并不情愿。
  situation: 解释自己为何做了反常的事；劝阻用 out of。
  emotion: 半推半就，顺便甩锅。
  examples:
    - en: He talked me into buying two.
      zh: 他说得我买了两个。
    - en: My friends talked me into singing.
      zh: 朋友们撺掇我唱了歌。
    - en: Okay, you talked me into it.
      zh: 好吧，我被你说动了。
- number: 187
  phrase: You can't get away with ...
  spoken: You can't get away with that here.
  spokenZh: 这一套在这儿可混不过去。
  pronunciation: get away 连成 /ˌɡedəˈweɪ/。
  shadowing: way 最重，语气板起来。
  literal: “带着它跑不掉”，做了就要担后果。
  situation: 警告别心存侥幸，也用于穿着等小处的将就。
  emotion: 严厉，或内行的提醒。
  examples:
    - en: You can't get away with cheating.
      zh: 作弊是逃不掉的。
    - en: You can't get away with jeans at a wedding.
      zh: 婚礼上穿牛仔裤可说不过去。
    - en: You can't get away with it forever.
      zh: 你不可能一直蒙混下去。
- number: 188
  phrase: You're better off ...
  spoken: You're better off taking the subway.
  spokenZh: 你还不如坐地铁。
  pronunciation: better off 借 /r/ 连读，off 要重。
  shadowing: off 后不停，直接给出 subway。
  literal: “你的处境会更好”，暗中与原打算比较。
  situation: 劝人换做法，接动名词或 without。
  emotion: 实在，替对方打算。
  examples:
    - en: You're better off without him.
      zh: 没有他你过得更好。
    - en: You're better off buying a new one.
      zh: 你不如买个新的。
    - en: You're better off not knowing.
      zh: 你还是不知道为好。
- number: 189
  phrase: Your best bet is ...
  spoken: Your best bet is the early train.
  spokenZh: 最稳妥的是坐早班车。
  pronunciation: best bet 省去第一个 t，bet is 连读。
  shadowing: 两个 b 开头的词连敲两下。
  literal: “你最好的赌注”，胜算最大的办法。
  situation: 指路、支招，虽不保证却最有希望。
  emotion: 懂行而热心。
  examples:
    - en: Your best bet is to call them.
      zh: 你最好直接打电话给他们。
    - en: Your best bet is the night market.
      zh: 去夜市最有可能买到。
    - en: For a quiet table, your best bet is Monday.
      zh: 想清静，周一去最保险。
- number: 190
  phrase: If worst comes to worst, ...
  spoken: If worst comes to worst, we'll sleep in the car.
  spokenZh: 大不了我们睡车里。
  pronunciation: 两个 worst 都是 /wɜːrst/，别被拼写带成 /ɔː/。
  shadowing: 前半沉下去，后半反而轻松。
  literal: “若最坏的真来了”；也有人说 worse comes to worst。
  situation: 说出兜底方案。
  emotion: 有退路，所以不慌。
  examples:
    - en: If worst comes to worst, I'll sell the house.
      zh: 实在不行我就卖房。
    - en: If worst comes to worst, we can start over.
      zh: 大不了从头再来。
    - en: If worst comes to worst, call me.
      zh: 万不得已就找我。
- number: 191
  phrase: I draw the line at ...
  spoken: I draw the line at singing.
  spokenZh: 唱歌我可不干。
  pronunciation: line at 连成 /ˈlaɪnət/，n 要到位。
  shadowing: line 像一刀划下，singing 干脆收住。
  literal: “我把线画在这里”，at 后面的事就不接受了。
  situation: 先说能让步的，再亮底线。
  emotion: 坚决，常带玩笑。
  examples:
    - en: I'll eat anything, but I draw the line at insects.
      zh: 我什么都吃，虫子除外。
    - en: I draw the line at lying.
      zh: 撒谎的事我不做。
    - en: I draw the line at working Sundays.
      zh: 周日加班我绝不接受。
- number: 192
  phrase: I can't wrap my head around ...
  spoken: I can't wrap my head around these numbers.
  spokenZh: 这些数字我实在理解不了。
  pronunciation: wrap 与 rap 同音，head around 连读。
  shadowing: wrap、head、round 像绕圈似的一拍接一拍。
  literal: “脑袋包不住它”，太大或太怪。
  situation: 面对难以想象的概念或消息，不是没听清。
  emotion: 发懵、震撼。
  examples:
    - en: I can't wrap my head around how big space is.
      zh: 宇宙之大我无法想象。
    - en: I can't wrap my head around being a dad.
      zh: 我还没反应过来自己当爸爸了。
    - en: I can't wrap my head around his decision.
      zh: 他的决定我怎么也想不通。
- number: 193
  phrase: '... caught me off guard'
  spoken: Your question caught me off guard.
  spokenZh: 你这一问让我措手不及。
  pronunciation: caught 的 gh、guard 的 u 都不发音。
  shadowing: off guard 两词都重，带点愣神。
  literal: “趁我没设防时抓住了我”。
  situation: 解释自己为何一时没反应过来。
  emotion: 意外，略显狼狈。
  examples:
    - en: The news caught me off guard.
      zh: 这消息来得太突然。
    - en: Her kindness caught me off guard.
      zh: 她的好意让我一时不知所措。
    - en: Sorry, you caught me off guard.
      zh: 抱歉，你把我问住了。
- number: 194
  phrase: Don't get me started on ...
  spoken: Don't get me started on parking.
  spokenZh: 别跟我提停车，一提就来气。
  pronunciation: started on 里两个 t、d 都轻弹：/ˈstɑːrdɪdɑːn/。
  shadowing: star 上翻个白眼，parking 重重落地。
  literal: “别让我开这个头”，一说就停不下。
  situation: 表示对某事满腹牢骚，往往接着就说开了。
  emotion: 夸张的抱怨。
  examples:
    - en: Don't get me started on my landlord.
      zh: 快别提我那房东了。
    - en: Don't get me started on the prices.
      zh: 价格就更别提了。
    - en: Don't get me started on football, or we'll be here all night.
      zh: 别跟我聊足球，不然得聊一宿。
- number: 195
  phrase: Take it from me, ...
  spoken: Take it from me, it gets easier.
  spokenZh: 听我一句，以后会越来越容易。
  pronunciation: Take it 连成 /ˈteɪkɪt/，from 弱读。
  shadowing: me 是凭据，一定重读。
  literal: “从我这里拿去”的是经验，不是东西。
  situation: 以亲身经历作保来劝人。
  emotion: 语重心长。
  examples:
    - en: Take it from me, don't skip the warm-up.
      zh: 听我的，别省掉热身。
    - en: Take it from me, kids grow fast.
      zh: 我是过来人，孩子长得可快了。
    - en: Take it from me, he won't change.
      zh: 信我的，他不会改的。
- number: 196
  phrase: I don't know about you, but ...
  spoken: I don't know about you, but I'm starving.
  spokenZh: 不知道你怎么样，反正我饿坏了。
  pronunciation: don't know 糊成 dunno，about you 融出 /tʃ/。
  shadowing: you 和 I'm 一高一低地对照。
  literal: 不是“我不了解你”，是“你怎样我不知道”。
  situation: 先说自己的感受，暗暗邀人附和。
  emotion: 随和地拉同伴。
  examples:
    - en: I don't know about you, but I need a break.
      zh: 不知你怎样，我得歇会儿了。
    - en: I don't know about you, but I'm cold.
      zh: 你冷不冷我不知道，我是冷了。
    - en: I don't know about you, but I loved it.
      zh: 不知你觉得如何，我很喜欢。
- number: 197
  phrase: For all I know, ...
  spoken: For all I know, he's in Brazil.
  spokenZh: 说不定他人在巴西呢，谁知道。
  pronunciation: For all I 连成 /fərˈɔːlaɪ/。
  shadowing: I 抬高，后面的猜测随手一扔。
  literal: 实指“我根本不知道”，别当成“据我所知”。
  situation: 举一个极端的可能，强调自己毫不知情。
  emotion: 怀疑，或漠不关心。
  examples:
    - en: For all I know, it could be fake.
      zh: 这没准是假的，我哪知道。
    - en: For all I know, she's married by now.
      zh: 说不定她都结婚了。
    - en: For all I know, you made it up.
      zh: 谁知道是不是你编的。
- number: 198
  phrase: Last time I checked, ...
  spoken: Last time I checked, this was my room.
  spokenZh: 我没记错的话，这可是我的房间。
  pronunciation: Last time 共用 t，checked 以 /kt/ 结尾。
  shadowing: 故作平静，把锋芒留给 my。
  literal: “我上次查的时候”，假装事实可能变了。
  situation: 反讽地提醒明摆着的事；也可照字面报告旧信息。
  emotion: 带刺，慎对上级。
  examples:
    - en: Last time I checked, you weren't my boss.
      zh: 你好像还不是我老板吧。
    - en: Last time I checked, asking was free.
      zh: 问一问总不要钱吧。
    - en: Last time I checked, there were two seats left.
      zh: 我上次看还剩两个座。
- number: 199
  phrase: It's not every day ...
  spoken: It's not every day you turn thirty.
  spokenZh: 三十岁生日可不是天天有。
  pronunciation: every day 是两个词，day 也重读。
  shadowing: not 起高，thirty 带着笑落下。
  literal: “不是每天都会”，即机会难得。
  situation: 为庆祝或破例找理由。
  emotion: 珍惜、兴奋。
  examples:
    - en: It's not every day you see a whale.
      zh: 鲸鱼可不是天天能见着的。
    - en: It's not every day I get flowers.
      zh: 我难得收到一回花。
    - en: It's not every day your son gets married.
      zh: 儿子结婚可是难得的大事。
- number: 200
  phrase: What are the odds ...?
  spoken: What are the odds of meeting you here?
  spokenZh: 居然在这儿碰见你，太巧了吧？
  pronunciation: What are 读 /ˈwʌdər/，the odds 读 /ðiˈɑːdz/。
  shadowing: odds 惊叹地抬起，句尾不升。
  literal: odds 是“几率”，反问时等于“哪有这么巧”。
  situation: 感叹巧合，也可认真估计可能性。
  emotion: 又惊又乐。
  examples:
    - en: Same birthday? What are the odds?
      zh: 同一天生日？这么巧？
    - en: What are the odds of that happening twice?
      zh: 这种事发生两回的几率能有多大？
    - en: What are the odds he'll say yes?
      zh: 他答应的可能性有多大？
