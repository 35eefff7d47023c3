- number: 76
  phrase: I'll get back to you ...
  spoken: I'll get back to you by Friday.
  spokenZh: 我周五之前答复你。
  pronunciation: get 的 t 和 back 的 k 都只堵不放。
  shadowing: back 和 Fri 说实，承诺才可信。
  literal: “我会回到你这里”，即稍后答复。
  situation: 需要查证或考虑时用；不给期限容易被当成敷衍。
  emotion: 职业、稳妥。
  examples:
    - en: I'll get back to you on that.
      zh: 这事我回头答复你。
    - en: I'll get back to you after lunch.
      zh: 午饭后我回你。
    - en: I'll get back to you as soon as I know.
      zh: 一有消息我就告诉你。
- number: 77
  phrase: Keep an eye on ...
  spoken: Could you keep an eye on my bag?
  spokenZh: 能帮我看一下包吗？
  pronunciation: 四个词连成一串 /ˈkiːpəˈnaɪjɑːn/。
  shadowing: eye 是山顶，中途不要换气。
  literal: “留一只眼在上面”，即照看、留意。
  situation: 暂时托人看东西，或持续关注变化；eye 用单数。
  emotion: 信任，也可带警惕。
  examples:
    - en: Keep an eye on the soup.
      zh: 看着点汤。
    - en: Keep an eye on the time.
      zh: 注意着点时间。
    - en: We should keep an eye on prices.
      zh: 我们得盯着点价格。
- number: 78
  phrase: If I were you, ...
  spoken: If I were you, I'd take the job.
  spokenZh: 我要是你，就接下这份工作。
  pronunciation: were 弱成 /wər/，If I 连读。
  shadowing: I 与 you 对着重读，逗号前微扬。
  literal: “假如我是你”，were 表示并非事实。
  situation: 给朋友出主意，后半句配 I'd，不配 I'll。
  emotion: 设身处地，也略带过来人口吻。
  examples:
    - en: If I were you, I'd apologize.
      zh: 换了我就去道歉。
    - en: If I were you, I'd wait a week.
      zh: 我要是你，就再等一周。
    - en: I wouldn't touch that if I were you.
      zh: 我劝你别碰那个。
- number: 79
  phrase: You might want to ...
  spoken: You might want to check the date.
  spokenZh: 你最好核对一下日期。
  pronunciation: want to 并成 wanna，might 的 t 停在喉头。
  shadowing: might 轻轻挑起，句尾别砸下去。
  literal: “你也许想”，不是猜心思，而是“建议你”。
  situation: 中文客气的“你最好”多该译成它；上司这么说通常就是要你照办。
  emotion: 委婉，给人留面子。
  examples:
    - en: You might want to sit down for this.
      zh: 这事你还是坐下听吧。
    - en: You might want to bring a sweater.
      zh: 建议你带件毛衣。
    - en: You might want to reword that.
      zh: 那句话不妨换个说法。
- number: 80
  phrase: Whatever you do, ...
  spoken: Whatever you do, don't look down.
  spokenZh: 千万别往下看。
  pronunciation: whatever 重音在 ev，美音 t 弹成轻 d。
  shadowing: do 之后停住，再一词一顿地警告。
  literal: “不管你做什么”，用来加强后面的“千万”。
  situation: 点出唯一不能犯的错，多接 don't。
  emotion: 紧张，也常故作夸张。
  examples:
    - en: Whatever you do, don't tell Mom.
      zh: 千万别告诉妈妈。
    - en: Whatever you do, keep the receipt.
      zh: 无论如何把小票留好。
    - en: Whatever you do, don't mention his hair.
      zh: 可千万别提他的头发。
- number: 81
  phrase: We might as well ...
  spoken: We might as well walk.
  spokenZh: 咱们干脆走着去吧。
  pronunciation: might as 读 /ˈmaɪdəz/，z 紧贴 well。
  shadowing: 耸着肩说，well 和 walk 平平落下。
  literal: “这样做也一样好”，即“反正如此，不如”。
  situation: 没有更好的选择，或顺便为之；别用来答应热情的邀请。
  emotion: 将就，顺水推舟。
  examples:
    - en: We're here, so we might as well go in.
      zh: 来都来了，进去吧。
    - en: We might as well finish the cake.
      zh: 索性把蛋糕吃完吧。
    - en: Nobody's coming. We might as well go home.
      zh: 没人来，不如回家算了。
- number: 82
  phrase: Now that ...
  spoken: Now that you're here, we can start.
  spokenZh: 既然你到了，我们就开始吧。
  pronunciation: that 弱成 /ðət/，Now 保持饱满。
  shadowing: here 扬起表示话未完，start 落下。
  literal: “如今有了这个情况”，兼有时间和原因。
  situation: 条件刚发生变化才用；一向如此的原因用 since。
  emotion: 翻开新一页的轻松。
  examples:
    - en: Now that I'm retired, I travel a lot.
      zh: 如今退休了，我常去旅行。
    - en: Now that exams are over, let's celebrate.
      zh: 既然考完了，庆祝一下吧。
    - en: Now that you mention it, I am hungry.
      zh: 你这么一说，我还真饿了。
- number: 83
  phrase: The more ..., the more ...
  spoken: The more I practice, the more I enjoy it.
  spokenZh: 我越练越喜欢。
  pronunciation: 两个 the 都极轻，more I 以 /r/ 相连。
  shadowing: 像跷跷板：practice 升，enjoy 降。
  literal: 两件事同步增长，即“越……越……”。
  situation: 总结规律；每半句都得有自己的主语和动词。
  emotion: 有所体会，或越陷越深。
  examples:
    - en: The more you buy, the more you save.
      zh: 买得越多，省得越多。
    - en: The more I learn, the more questions I have.
      zh: 我学得越多，疑问越多。
    - en: The more he explained, the more confused I got.
      zh: 他越解释我越糊涂。
- number: 84
  phrase: As far as I know, ...
  spoken: As far as I know, it's free.
  spokenZh: 据我所知是免费的。
  pronunciation: far as I 连成 /ˈfɑːrəzaɪ/。
  shadowing: 突出 I，know 先降后升，表示不打包票。
  literal: “在我所知的范围内”。
  situation: 提供可能不全的信息；不用它引出人人皆知的常识。
  emotion: 负责而有保留。
  examples:
    - en: As far as I know, she still lives there.
      zh: 据我所知她还住那儿。
    - en: As far as I know, nothing's changed.
      zh: 就我了解，没什么变化。
    - en: The meeting's still on, as far as I know.
      zh: 据我所知，会照常开。
- number: 85
  phrase: When it comes to ...
  spoken: When it comes to cooking, I'm hopeless.
  spokenZh: 说到做饭，我是真不行。
  pronunciation: When it 连读，comes 的尾音在 to 前变轻。
  shadowing: cooking 后留个小台阶，再给评价。
  literal: “当事情来到某方面”，即“论起”。
  situation: 圈定一个领域再下判断；该话题不必先被提过。
  emotion: 像在交底，很有把握。
  examples:
    - en: When it comes to money, she's careful.
      zh: 在钱上她很谨慎。
    - en: When it comes to sleep, timing matters.
      zh: 就睡眠而言，时间点很重要。
    - en: He's the best when it comes to fixing bikes.
      zh: 论修自行车，他最在行。
- number: 86
  phrase: Believe it or not, ...
  spoken: Believe it or not, I've never flown.
  spokenZh: 说来你可能不信，我没坐过飞机。
  pronunciation: it or 弹成 /ɪdər/，整串不断开。
  shadowing: not 后停一下，眉毛抬起再说事实。
  literal: “信不信”，没有中文“爱信不信”的冲劲。
  situation: 引出听着离奇的真事。
  emotion: 俏皮，等着看对方吃惊。
  examples:
    - en: Believe it or not, he's seventy.
      zh: 你可能不信，他七十了。
    - en: Believe it or not, I made this myself.
      zh: 想不到吧，这是我自己做的。
    - en: Believe it or not, we met in an elevator.
      zh: 说来难信，我们是在电梯里认识的。
- number: 87
  phrase: I've been meaning to ...
  spoken: I've been meaning to call you.
  spokenZh: 我一直想着给你打电话。
  pronunciation: I've been 缩成 /aɪvbɪn/，meaning 两个鼻音一前一后。
  shadowing: mean 拖长，表示惦记已久。
  literal: “我一直有意要”，只是还没行动。
  situation: 终于提起拖了很久的事。
  emotion: 有点不好意思。
  examples:
    - en: I've been meaning to ask you something.
      zh: 有件事我一直想问你。
    - en: I've been meaning to fix that door.
      zh: 那扇门我一直说要修。
    - en: I've been meaning to thank you.
      zh: 我早就想谢谢你了。
- number: 88
  phrase: I've always wanted to ...
  spoken: I've always wanted to see Iceland.
  spokenZh: 我一直想去冰岛看看。
  pronunciation: 美音 wanted 常读 /ˈwɑːnɪd/，t 被鼻音吞掉。
  shadowing: always 的第一个音节尽情拉长。
  literal: “我向来都想”，愿望从过去延续至今。
  situation: 谈多年的梦想，或在圆梦那一刻说。
  emotion: 向往，眼里有光。
  examples:
    - en: I've always wanted to play the piano.
      zh: 我一直想学会弹钢琴。
    - en: I've always wanted to meet you.
      zh: 我一直想见您一面。
    - en: I've always wanted to say that!
      zh: 这句话我早就想说一回了！
- number: 89
  phrase: I tend to ...
  spoken: I tend to talk too fast.
  spokenZh: 我说话容易太快。
  pronunciation: tend to 合成 /ˈtendə/，别读成 intend（打算）。
  shadowing: tend 和 fast 稍重，其余平稳。
  literal: “我倾向于”，说的是习性，不是选择。
  situation: 面试谈性格、弱点，比 always 留余地。
  emotion: 有自知之明。
  examples:
    - en: I tend to work better at night.
      zh: 我往往晚上效率高。
    - en: I tend to overthink things.
      zh: 我容易想太多。
    - en: I tend to forget names.
      zh: 我老记不住人名。
- number: 90
  phrase: I managed to ...
  spoken: I managed to get two tickets.
  spokenZh: 我好不容易弄到两张票。
  pronunciation: managed 读 /ˈmænɪdʒd/，只有两个音节。
  shadowing: man 上使点劲，听得出费过周折。
  literal: 与“管理”无关，是“设法做成了”。
  situation: 强调克服困难且已成功，tried to 则不保证结果。
  emotion: 小得意；接蠢事就是自嘲。
  examples:
    - en: I managed to catch the last train.
      zh: 我总算赶上了末班车。
    - en: I managed to stay awake.
      zh: 我硬撑着没睡着。
    - en: Somehow I managed to lose both keys.
      zh: 我居然把两把钥匙都弄丢了。
- number: 91
  phrase: I can't afford to ...
  spoken: I can't afford to lose this job.
  spokenZh: 这份工作我丢不起。
  pronunciation: can't afford 连读，afford 重音在后。
  shadowing: ford 和 lose 压实，语气沉一些。
  literal: “我负担不起”，代价不限于钱。
  situation: 说明时间、风险或费用不允许。
  emotion: 压力很大。
  examples:
    - en: I can't afford to buy a house.
      zh: 我买不起房。
    - en: I can't afford to get sick now.
      zh: 我现在可病不起。
    - en: I can't afford to wait.
      zh: 我等不起。
- number: 92
  phrase: I owe you ...
  spoken: I owe you an apology.
  spokenZh: 我该向你道个歉。
  pronunciation: owe 和 oh 同音，三个词恰似字母 I-O-U。
  shadowing: 放慢，apology 的重音落在 pol。
  literal: “我欠你”，欠的可以是钱，也可以是人情。
  situation: 承认该还、该谢或该解释。
  emotion: 诚恳，记着对方的好。
  examples:
    - en: Thanks, I owe you one.
      zh: 谢了，欠你个人情。
    - en: I owe you twenty dollars.
      zh: 我欠你二十美元。
    - en: I owe you an explanation.
      zh: 我得给你一个解释。
- number: 93
  phrase: '... is on me'
  spoken: Dinner is on me.
  spokenZh: 晚饭我请。
  pronunciation: is on 连成 /ɪˈzɑːn/，me 不能弱读。
  shadowing: 最后的 me 最响，像拍了下胸口。
  literal: 账“记在我身上”，也引申为责任在我。
  situation: 请客或揽责；I invite you 并不表示你付钱。
  emotion: 豪爽、有担当。
  examples:
    - en: The next round is on me.
      zh: 下一轮我请。
    - en: Put your wallet away. This is on me.
      zh: 钱包收起来，这回我来。
    - en: That mistake is on me.
      zh: 那个错怪我。
- number: 94
  phrase: What's the deal with ...?
  spoken: What's the deal with this traffic?
  spokenZh: 这路堵得是怎么回事？
  pronunciation: deal 的长元音后带个含混的 l，别念成“迪欧”。
  shadowing: deal 挑高，后面摊着手降下来。
  literal: deal 不是“交易”，而是“情况、名堂”。
  situation: 打听反常现象的内情，很口语，脱口秀常用。
  emotion: 纳闷加吐槽。
  examples:
    - en: What's the deal with those two?
      zh: 那两个人什么情况？
    - en: What's the deal with the new rules?
      zh: 新规定是怎么回事？
    - en: What's the deal with your hat?
      zh: 你这帽子是什么名堂？
- number: 95
  phrase: I'm all for ...
  spoken: I'm all for saving money.
  spokenZh: 省钱我完全赞成。
  pronunciation: I'm all 连读；for 表“支持”，要读足 /fɔːr/。
  shadowing: all 拉宽；若还有 but，句尾就别降到底。
  literal: “我整个人都站在这边”。
  situation: 表态支持，也常先赞成原则再反对具体做法。
  emotion: 热心，或先礼后兵。
  examples:
    - en: I'm all for a shorter week.
      zh: 少上几天班我举双手赞成。
    - en: I'm all for honesty, but that was rude.
      zh: 我赞成说实话，可那样太无礼了。
    - en: If it helps, I'm all for it.
      zh: 只要有用，我全力支持。
- number: 96
  phrase: It's not that ..., it's just ...
  spoken: It's not that I don't like it, it's just too big.
  spokenZh: 不是我不喜欢，只是太大了。
  pronunciation: that 弱读，just 的 t 在辅音前省去。
  shadowing: like 先降后升，真正的理由 big 才降到底。
  literal: “并不是……只不过……”，先排除误会。
  situation: 拒绝时怕对方往坏处想，于是给出较轻的原因。
  emotion: 小心照顾对方感受。
  examples:
    - en: It's not that I'm bored, it's just late.
      zh: 不是我觉得无聊，只是太晚了。
    - en: It's not that it's hard, it's just slow.
      zh: 倒不是难，就是慢。
    - en: It's not that I don't trust you, it's just a rule.
      zh: 不是信不过你，这只是规定。
- number: 97
  phrase: It's not like ...
  spoken: It's not like we're in a hurry.
  spokenZh: 我们又不赶时间。
  pronunciation: not 和 like 的尾音都收住不放。
  shadowing: 前面一带而过，hurry 高起急落。
  literal: “又不是说……”，否定一个对方似乎当真的前提。
  situation: 认为别人小题大做时用，相当于“又不、又没”。
  emotion: 不以为然，或替自己辩白。
  examples:
    - en: It's not like I did it on purpose.
      zh: 我又不是故意的。
    - en: It's not like it's the end of the world.
      zh: 天又没塌下来。
    - en: It's not like he'll notice.
      zh: 反正他也不会发现。
- number: 98
  phrase: No matter how ...
  spoken: No matter how hard I try, I'm always late.
  spokenZh: 不管多努力，我总是迟到。
  pronunciation: matter 的 tt 在美音里像轻 d，how 的 h 别太摩擦。
  shadowing: hard 最用力，后半句泄下来。
  literal: “多么……都不要紧”，结果不变。
  situation: 形容词须紧跟 how；后半句别照中文加 but。
  emotion: 执着，或无可奈何。
  examples:
    - en: Call me, no matter how late it is.
      zh: 多晚都给我打电话。
    - en: No matter how much he eats, he stays thin.
      zh: 他怎么吃都不胖。
    - en: No matter how you look at it, it's unfair.
      zh: 怎么看这都不公平。
- number: 99
  phrase: Every now and then, ...
  spoken: Every now and then, I miss my hometown.
  spokenZh: 我偶尔会想念老家。
  pronunciation: every 两个音节，and 缩成 /ən/。
  shadowing: now 和 then 像钟摆各荡一下。
  literal: “每个此时和彼时”，即隔一阵有一回。
  situation: 说不规律、不频繁的事，别被 every 骗成“经常”。
  emotion: 悠闲，略带怀想。
  examples:
    - en: Every now and then, we eat out.
      zh: 我们隔三差五出去吃一顿。
    - en: Every now and then, he says something wise.
      zh: 他偶尔也会说句有道理的话。
    - en: Stir it every now and then.
      zh: 时不时搅一下。
- number: 100
  phrase: On second thought, ...
  spoken: On second thought, I'll have tea.
  spokenZh: 想了想，我还是喝茶吧。
  pronunciation: second 的 d 省去；thought 读 /θɔːt/，gh 不发音。
  shadowing: 先顿一下再开口，重读 sec。
  literal: “在第二个念头上”，即转念一想。
  situation: 当场改主意；英式常说 thoughts。
  emotion: 轻巧地反悔。
  examples:
    - en: On second thought, let's stay home.
      zh: 转念一想，还是待在家吧。
    - en: On second thought, don't send it.
      zh: 算了，还是别发了。
    - en: On second thought, you may be right.
      zh: 再一想，你也许是对的。
