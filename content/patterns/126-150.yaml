- number: 126
  phrase: I'm getting the hang of ...
  spoken: I'm getting the hang of this.
  spokenZh: 我慢慢摸到门道了。
  pronunciation: hang of 连成 /ˈhæŋəv/，中间别加 /ɡ/。
  shadowing: hang 处带点惊喜地跳起来。
  literal: hang 是“窍门”，正在逐渐上手。
  situation: 学开车、用软件等靠练习的技能。
  emotion: 初见成效的开心。
  examples:
    - en: I'm getting the hang of driving.
      zh: 我开车渐渐上手了。
    - en: I'm getting the hang of the new system.
      zh: 新系统我快用顺了。
    - en: I think I'm getting the hang of chopsticks.
      zh: 我好像快学会用筷子了。
- number: 127
  phrase: I'm torn between ... and ...
  spoken: I'm torn between the red and the blue.
  spokenZh: 红的和蓝的，我拿不定主意。
  pronunciation: torn 是 /tɔːrn/，别读成 turn。
  shadowing: red 升、blue 降，像左右各看一眼。
  literal: “我被两边撕扯”，即难以取舍。
  situation: 两个选项都有吸引力；中间用 and，不用 or。
  emotion: 纠结。
  examples:
    - en: I'm torn between staying and leaving.
      zh: 是走是留，我很纠结。
    - en: I'm torn between law and medicine.
      zh: 学法还是学医，我定不下来。
    - en: I'm torn between laughing and crying.
      zh: 我真是哭笑不得。
- number: 128
  phrase: I'm tempted to ...
  spoken: I'm tempted to buy both.
  spokenZh: 我有点想两个都买。
  pronunciation: tempted 的 p 只闭一下唇，重音在前。
  shadowing: tempt 拖一拖，像在和自己较劲。
  literal: “我受到诱惑”，想做又知道未必该做。
  situation: 说出一时冲动，不代表真会行动。
  emotion: 心痒，带点调皮。
  examples:
    - en: I'm tempted to call in sick.
      zh: 我真想请个病假算了。
    - en: I'm tempted to say yes.
      zh: 我有点想答应。
    - en: I'm tempted to read the ending first.
      zh: 我忍不住想先看结局。
- number: 129
  phrase: I'm stuck with ...
  spoken: I'm stuck with the night shift.
  spokenZh: 夜班落到我头上了。
  pronunciation: stuck 的 /ʌ/ 短促，别读成 stack。
  shadowing: stuck 猛地刹住，像真卡住了。
  literal: “我和它粘在一起”，不想要却甩不掉。
  situation: 抱怨摊上的差事或东西；被难题卡住是 stuck on。
  emotion: 自认倒霉。
  examples:
    - en: I'm stuck with the bill.
      zh: 账单甩给我了。
    - en: I'm stuck with this phone for another year.
      zh: 这手机我还得凑合用一年。
    - en: I guess I'm stuck with you.
      zh: 看来我是甩不掉你了。
- number: 130
  phrase: I can't get over ...
  spoken: I can't get over how quiet it is.
  spokenZh: 这儿也太安静了，真没想到。
  pronunciation: get over 连成 /ɡeˈdoʊvər/。
  shadowing: over 和 quiet 都夸张些，边说边摇头。
  literal: “我翻不过去”，情绪迟迟平复不了。
  situation: 惊叹某事；接人时则是分手后放不下。
  emotion: 余震未消。
  examples:
    - en: I can't get over how much you've grown.
      zh: 你长这么高了，我都不敢认。
    - en: I can't get over the price.
      zh: 这价钱我到现在都没缓过来。
    - en: I can't get over her.
      zh: 我忘不了她。
- number: 131
  phrase: I can't get enough of ...
  spoken: I can't get enough of this song.
  spokenZh: 这首歌我百听不厌。
  pronunciation: enough of 读 /ɪˈnʌfəv/，gh 发 /f/。
  shadowing: nough 冲到最高，语气要馋。
  literal: “怎么都得不够”，是极喜欢，不是“受够了”。
  situation: 热情推荐正着迷的食物、节目。
  emotion: 上瘾般的喜爱。
  examples:
    - en: I can't get enough of these dumplings.
      zh: 这饺子我怎么都吃不够。
    - en: I can't get enough of that show.
      zh: 那部剧我看上瘾了。
    - en: I can't get enough of this view.
      zh: 这景色我看不够。
- number: 132
  phrase: I don't blame you for ...
  spoken: I don't blame you for being upset.
  spokenZh: 你不高兴也是人之常情。
  pronunciation: blame 的 /eɪm/ 要闭唇收尾，再连到 you。
  shadowing: blame 温和地降下，不要强调 you。
  literal: “我不怪你”，常常是“换我也一样”。
  situation: 认同对方的反应，即使事情与你无关。
  emotion: 理解、站在对方一边。
  examples:
    - en: I don't blame you for leaving.
      zh: 你要走，我完全理解。
    - en: I don't blame you for asking.
      zh: 你这么问也正常。
    - en: I don't blame you for the accident.
      zh: 那场事故我不怪你。
- number: 133
  phrase: I'd appreciate it if ...
  spoken: I'd appreciate it if you kept this quiet.
  spokenZh: 这事还请你别声张。
  pronunciation: appreciate 的 ci 读 /ʃi/，后面连成 -ate-it-if。
  shadowing: pre 为主重音，其余保持平稳。
  literal: “你若这样做，我会感激”；it 不能漏，也不能换成 you。
  situation: 正式提要求，也用于克制地表达不满。
  emotion: 礼貌而严肃。
  examples:
    - en: I'd appreciate it if you could reply today.
      zh: 如能今天回复，不胜感激。
    - en: I'd appreciate it if you knocked.
      zh: 麻烦你以后先敲门。
    - en: I'd appreciate it if you didn't park here.
      zh: 请不要把车停在这里。
- number: 134
  phrase: Is there any chance ...?
  spoken: Is there any chance I could switch seats?
  spokenZh: 我有没有可能换个座位？
  pronunciation: there any 借 /r/ 连读，chance 结尾是 /ns/。
  shadowing: any 稍加强调，句尾怀着希望上扬。
  literal: “有没有一丝可能”，先承认这事不易。
  situation: 请求通融或额外照顾。
  emotion: 姿态放低，碰碰运气。
  examples:
    - en: Is there any chance you're free tonight?
      zh: 你今晚有可能有空吗？
    - en: Is there any chance of a discount?
      zh: 能不能给点优惠？
    - en: Is there any chance we could check in early?
      zh: 我们能不能提前入住？
- number: 135
  phrase: While you're at it, ...
  spoken: While you're at it, get me one too.
  spokenZh: 顺便也给我拿一个。
  pronunciation: at it 读 /ˈædɪt/，at 少见地重读。
  shadowing: at 是最高点，请求随后轻轻带出。
  literal: “趁你正在做这事”，即顺手。
  situation: 在对方已要做的事上再添一件。
  emotion: 熟不拘礼，也可讽刺人要求太多。
  examples:
    - en: While you're at it, take out the trash.
      zh: 顺手把垃圾倒了。
    - en: Check the tires while you're at it.
      zh: 顺便检查一下轮胎。
    - en: Why not take my car while you're at it?
      zh: 你怎么不干脆把我的车也开走？
- number: 136
  phrase: Since when ...?
  spoken: Since when do you drink coffee?
  spokenZh: 你什么时候开始喝咖啡了？
  pronunciation: Since 的 /s/ 紧接 /w/，别多出“斯”的元音。
  shadowing: when 猛地抬高，coffee 带着怀疑落下。
  literal: “从何时起”，多半并不想知道日期。
  situation: 发现对方一反常态；真问时长用 How long。
  emotion: 惊讶、调侃或不服。
  examples:
    - en: Since when are you an expert?
      zh: 你什么时候成专家了？
    - en: Since when is that a crime?
      zh: 这什么时候也算犯法了？
    - en: Since when do we pay for water?
      zh: 水什么时候也要收钱了？
- number: 137
  phrase: What on earth ...?
  spoken: What on earth are you doing?
  spokenZh: 你到底在干什么？
  pronunciation: What on earth 连成 /ˌwʌdɑːˈnɜːrθ/。
  shadowing: earth 拉长，眼睛瞪大。
  literal: on earth 与地球无关，只是加强语气的“究竟”。
  situation: 见到匪夷所思的事；不算粗话。
  emotion: 震惊，可能带恼火。
  examples:
    - en: What on earth is that smell?
      zh: 那到底是什么味儿？
    - en: What on earth were you thinking?
      zh: 你究竟是怎么想的？
    - en: What on earth happened here?
      zh: 这儿到底出什么事了？
- number: 138
  phrase: Whatever happened to ...?
  spoken: Whatever happened to your old band?
  spokenZh: 你以前那支乐队后来怎么样了？
  pronunciation: happened to 读 /ˈhæpəntə/，d 不单发。
  shadowing: ev 拖长，像在翻旧相册。
  literal: 这里 whatever 是加强的 what，问“后来去哪了”。
  situation: 打听久无音讯的人，或感叹某种风气不再。
  emotion: 怀旧，也能挖苦。
  examples:
    - en: Whatever happened to that guy from Leeds?
      zh: 利兹来的那个人后来怎样了？
    - en: Whatever happened to good manners?
      zh: 现在的人怎么都不讲礼貌了？
    - en: Whatever happened to your diet?
      zh: 你不是说要节食吗？
- number: 139
  phrase: So much for ...
  spoken: So much for our picnic.
  spokenZh: 野餐算是泡汤了。
  pronunciation: much 的 /tʃ/ 后别加“取”的元音。
  shadowing: 叹着气从 So 一路降到底。
  literal: “关于它就这么多了”，即没戏了。
  situation: 计划落空，或某个说法被事实打脸。
  emotion: 失望加自嘲。
  examples:
    - en: So much for sleeping in.
      zh: 懒觉是睡不成了。
    - en: So much for the weather forecast.
      zh: 天气预报也就这么回事。
    - en: So much for keeping it secret.
      zh: 还说保密呢。
- number: 140
  phrase: If only ...
  spoken: If only I had more time.
  spokenZh: 要是时间再多点就好了。
  pronunciation: If only 连成 /ɪˈfoʊnli/，/oʊ/ 要圆唇。
  shadowing: only 拉成一声叹息。
  literal: “要是……就好了”，别和 only if（只有）弄反。
  situation: 感叹无法改变的事：现在用过去式，过去用 had done。
  emotion: 比 I wish 更浓的遗憾。
  examples:
    - en: If only it were that simple.
      zh: 要真那么简单就好了。
    - en: If only I had known.
      zh: 我要是早知道就好了。
    - en: If only dogs could talk.
      zh: 狗要是会说话该多好。
- number: 141
  phrase: If it weren't for ...
  spoken: If it weren't for you, I'd be lost.
  spokenZh: 要不是你，我都不知道怎么办。
  pronunciation: weren't 通常一个音节 /wɜːrnt/，别读成 want。
  shadowing: 冲着 you 去，在那里停一下。
  literal: “若不是因为有……”，设想少了它会怎样。
  situation: 致谢，或指出唯一的障碍；主句用 would。
  emotion: 感激，也可以是埋怨。
  examples:
    - en: If it weren't for the noise, I'd love it here.
      zh: 要不是太吵，我会很喜欢这儿。
    - en: If it weren't for coffee, I'd be asleep.
      zh: 要不是咖啡，我早睡着了。
    - en: If it weren't for her, I wouldn't be a teacher.
      zh: 没有她，我不会当老师。
- number: 142
  phrase: '..., let alone ...'
  spoken: I can't boil an egg, let alone cook dinner.
  spokenZh: 我连鸡蛋都不会煮，更别说做晚饭了。
  pronunciation: let alone 连成 /ˌledəˈloʊn/。
  shadowing: egg 与 dinner 对比，后者更高。
  literal: 与“独自”无关，是“更不用说”。
  situation: 跟在否定之后，先说容易的，再说更难的。
  emotion: 觉得对方的期望太离谱。
  examples:
    - en: I can barely walk, let alone run.
      zh: 我走都费劲，更别说跑了。
    - en: He's never left town, let alone the country.
      zh: 他连镇子都没出过，何况出国。
    - en: There's no room for a chair, let alone a piano.
      zh: 椅子都放不下，更别提钢琴。
- number: 143
  phrase: Not to mention ...
  spoken: It's fast, not to mention cheap.
  spokenZh: 它很快，而且还便宜。
  pronunciation: Not to 只出一个 t，mention 读 /ˈmenʃn/。
  shadowing: 像又扳下一根手指，把 cheap 加上去。
  literal: 嘴上说“不提”，其实正要提：“何况还”。
  situation: 给理由再加码，肯定句里也能用。
  emotion: 越说越有理。
  examples:
    - en: She's smart, not to mention funny.
      zh: 她很聪明，还特别风趣。
    - en: There's the rent, not to mention the bills.
      zh: 有房租，更何况还有各种账单。
    - en: It's far, not to mention dangerous.
      zh: 那儿很远，何况还危险。
- number: 144
  phrase: Before you know it, ...
  spoken: Before you know it, it'll be summer.
  spokenZh: 一转眼就到夏天了。
  pronunciation: know it 之间带 /w/，像 no-wit。
  shadowing: 前半句说得快，本身就像一眨眼。
  literal: “在你察觉之前”，即不知不觉。
  situation: 安慰正苦等的人，或感叹时间快。
  emotion: 宽慰，也有不舍。
  examples:
    - en: I'll be back before you know it.
      zh: 我一眨眼就回来。
    - en: Before you know it, they're all grown up.
      zh: 不知不觉孩子就长大了。
    - en: Before you know it, you'll be fluent.
      zh: 用不了多久你就说得很流利了。
- number: 145
  phrase: It's only a matter of time before ...
  spoken: It's only a matter of time before she finds out.
  spokenZh: 她迟早会发现的。
  pronunciation: matter of 读 /ˈmædərəv/，与 only a 连成一串。
  shadowing: 到 time 才换气，out 重读收尾。
  literal: “只是时间问题”，发生已成必然。
  situation: 预言结果；before 后用现在时。
  emotion: 笃定，常有不祥之感。
  examples:
    - en: It's only a matter of time before it breaks.
      zh: 它早晚得坏。
    - en: It's only a matter of time before you're famous.
      zh: 你出名是迟早的事。
    - en: It's only a matter of time before someone gets hurt.
      zh: 迟早会有人受伤。
- number: 146
  phrase: There's nothing like ...
  spoken: There's nothing like a hot bath.
  spokenZh: 什么都比不上泡个热水澡。
  pronunciation: nothing 与 bath 各有一个 /θ/，like a 连读。
  shadowing: nothing 舒舒服服地拉长。
  literal: “没有东西像它”，即它最好。
  situation: 赞美生活里的享受；It's nothing like 却是“一点不像”。
  emotion: 满足、陶醉。
  examples:
    - en: There's nothing like home cooking.
      zh: 什么都不如家里的饭菜。
    - en: There's nothing like seeing it live.
      zh: 什么都比不上看现场。
    - en: There's nothing like a deadline to wake you up.
      zh: 要说提神，什么都比不上截止日期。
- number: 147
  phrase: '... is easier said than done'
  spoken: Staying calm is easier said than done.
  spokenZh: 保持冷静，说起来容易做起来难。
  pronunciation: easier 三个音节，than 弱成 /ðən/。
  shadowing: eas、said、done 三拍等距。
  literal: “被说比被做容易”，语序固定。
  situation: 回应正确却难执行的建议。
  emotion: 苦笑，不全是反对。
  examples:
    - en: Saving money is easier said than done.
      zh: 存钱说着容易做着难。
    - en: Letting go is easier said than done.
      zh: 放下哪有那么容易。
    - en: I know this is easier said than done.
      zh: 我知道这事知易行难。
- number: 148
  phrase: "... doesn't ring a bell"
  spoken: That name doesn't ring a bell.
  spokenZh: 这个名字我没印象。
  pronunciation: ring a 连成 /ˈrɪŋə/，bell 的 l 舌尖抵上去。
  shadowing: 边想边说，bell 迟疑地落下。
  literal: “没敲响铃”，勾不起任何记忆。
  situation: 被问是否听说过某人某事；主语是那件事，不是 I。
  emotion: 努力想过，略表歉意。
  examples:
    - en: The title doesn't ring a bell.
      zh: 这个书名我没什么印象。
    - en: Sorry, that address doesn't ring a bell.
      zh: 抱歉，那个地址我想不起来。
    - en: If this doesn't ring a bell, check your notes.
      zh: 要是没印象，就翻翻笔记。
- number: 149
  phrase: I'll take a rain check on ...
  spoken: I'll take a rain check on dinner.
  spokenZh: 晚饭我改天再约吧。
  pronunciation: rain check 是复合词，重音在 rain。
  shadowing: 句尾柔和上挑，表示还有下次。
  literal: rain check 原是球赛因雨取消时发的补看票。
  situation: 美式口语里推掉这次邀请，与天气无关。
  emotion: 友好，不把门关上。
  examples:
    - en: I'll take a rain check on that drink.
      zh: 那杯酒改天再喝吧。
    - en: I think I'll take a rain check on the movie.
      zh: 电影我还是下回再看吧。
    - en: I'm tired, so I'll take a rain check on tennis.
      zh: 我累了，网球改天打。
- number: 150
  phrase: Keep in mind ...
  spoken: Keep in mind that prices may change.
  spokenZh: 别忘了价格可能会变。
  pronunciation: Keep in 连成 /ˈkiːpɪn/，mind 前不加 your。
  shadowing: mind 后稍停，把要点单独端出来。
  literal: “留在脑子里”，即把它考虑进去。
  situation: 在别人做判断前补充背景或限制。
  emotion: 平和的提醒。
  examples:
    - en: Keep in mind she's only six.
      zh: 别忘了她才六岁。
    - en: Keep in mind this is a first draft.
      zh: 要知道这只是初稿。
    - en: Keep in mind the time difference.
      zh: 记得考虑时差。
