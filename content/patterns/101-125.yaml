- number: 101
  phrase: Come to think of it, ...
  spoken: Come to think of it, I haven't seen him all day.
  spokenZh: 这么一想，我一整天都没见到他。
  pronunciation: think of it 连成 /ˈθɪŋkəvɪt/。
  shadowing: think 之后放慢，仿佛边说边回想。
  literal: “一想到这上面”，记忆忽然对上了。
  situation: 谈话中补充刚意识到的事实，并不是改主意。
  emotion: 若有所悟。
  examples:
    - en: Come to think of it, she did look pale.
      zh: 回想起来，她脸色确实不好。
    - en: Come to think of it, I never paid.
      zh: 这么一想，我还没付钱。
    - en: Come to think of it, we've met before.
      zh: 细想起来，我们见过。
- number: 102
  phrase: If you ask me, ...
  spoken: If you ask me, it's too expensive.
  spokenZh: 要我说，太贵了。
  pronunciation: ask me 里 k 常被挤掉，s 要保留。
  shadowing: 重音给 me，不给 ask。
  literal: “如果你问我”，其实往往没人问。
  situation: 主动发表个人意见，多半带批评。
  emotion: 直率，有点自以为是。
  examples:
    - en: If you ask me, he's hiding something.
      zh: 依我看，他有事瞒着。
    - en: If you ask me, the book was better.
      zh: 要我说，还是原著好。
    - en: It's a waste of time, if you ask me.
      zh: 我看这就是浪费时间。
- number: 103
  phrase: To be fair, ...
  spoken: To be fair, she did warn us.
  spokenZh: 说句公道话，她确实提醒过我们。
  pronunciation: fair 是 /fer/，别读成 fear。
  shadowing: fair 拐个弯，再强调 did。
  literal: “为了公平”，把另一面也摆出来。
  situation: 一通批评之后替被批的一方说一句。
  emotion: 讲道理，缓和气氛。
  examples:
    - en: To be fair, it's his first day.
      zh: 平心而论，他才第一天上班。
    - en: To be fair, the food was good.
      zh: 公道地说，菜还是不错的。
    - en: To be fair, I was late too.
      zh: 话说回来，我也迟到了。
- number: 104
  phrase: Don't get me wrong, ...
  spoken: Don't get me wrong, I love my job.
  spokenZh: 别误会，我很喜欢我的工作。
  pronunciation: Don't 与 get 的 t 都吞掉，只有 wrong 完整。
  shadowing: love 重读，句尾悬着，听者会等你的 but。
  literal: get 是“理解”：“别把我理解错”。
  situation: 抱怨前后声明自己并非全盘否定。
  emotion: 急于表明善意。
  examples:
    - en: Don't get me wrong, he's a great guy.
      zh: 别误会，他人很好。
    - en: Don't get me wrong, I'm grateful.
      zh: 别误会，我是很感激的。
    - en: Don't get me wrong, I like kids, just not at six a.m.
      zh: 别误会，我喜欢孩子，但早上六点除外。
- number: 105
  phrase: No offense, but ...
  spoken: No offense, but you look awful.
  spokenZh: 别介意啊，你气色真差。
  pronunciation: offense 重音在后，No 与它之间带出 /w/。
  shadowing: 开头快而轻，评价也要收着说。
  literal: “无意冒犯”，可后面的话往往就会冒犯。
  situation: 只宜对熟人用；对方不介意会答 None taken。
  emotion: 心直口快。
  examples:
    - en: No offense, but you can't sing.
      zh: 别见怪，你唱歌真不行。
    - en: No offense, but I'd rather go alone.
      zh: 别介意，我想自己去。
    - en: No offense, but that's a terrible idea.
      zh: 恕我直言，这主意糟透了。
- number: 106
  phrase: I hate to break it to you, but ...
  spoken: I hate to break it to you, but it's Monday.
  spokenZh: 不想扫你的兴，可今天是周一。
  pronunciation: break it to you 挤成 /ˈbreɪkɪtəjə/。
  shadowing: hate、break 两拍放柔，真相平平说出。
  literal: break 是“透露坏消息”，hate 是“不忍心”。
  situation: 戳破对方的美好误会。
  emotion: 半同情半打趣，真正的噩耗不这么说。
  examples:
    - en: I hate to break it to you, but that's fake.
      zh: 不忍心告诉你，那是假货。
    - en: I hate to break it to you, but we're lost.
      zh: 说了你别急，我们迷路了。
    - en: I hate to break it to you, but she's married.
      zh: 得给你泼盆冷水，她结婚了。
- number: 107
  phrase: Correct me if I'm wrong, but ...
  spoken: Correct me if I'm wrong, but isn't that my coat?
  spokenZh: 我没看错的话，那是我的外套吧？
  pronunciation: Correct 重音在后，if I'm 连成 /ɪfaɪm/。
  shadowing: wrong 微扬，显得真的愿意被纠正。
  literal: “我若错了请纠正”，心里通常相当有数。
  situation: 会议上核对事实，或客气地指出矛盾。
  emotion: 表面谦虚，绵里藏针。
  examples:
    - en: Correct me if I'm wrong, but we agreed on ten.
      zh: 我没记错的话，说好的是十点。
    - en: Correct me if I'm wrong, but you started as a nurse.
      zh: 如果我没说错，您最初是护士。
    - en: Correct me if I'm wrong, but it's your turn.
      zh: 要是我没弄错，该你了。
- number: 108
  phrase: Just so you know, ...
  spoken: Just so you know, I'll be late.
  spokenZh: 先跟你说一声，我会晚到。
  pronunciation: Just so 共用一个 /s/，t 不见了。
  shadowing: 像顺口捎带，know 轻轻上挑。
  literal: “只是为了让你知道”，不要求行动。
  situation: 提前知会，免得对方措手不及。
  emotion: 通常是好意，说硬了像示威。
  examples:
    - en: Just so you know, we close at nine.
      zh: 提醒一下，我们九点关门。
    - en: Just so you know, it's quite spicy.
      zh: 先说一声，这个挺辣。
    - en: Just so you know, it wasn't my idea.
      zh: 声明一下，这不是我的主意。
- number: 109
  phrase: Between you and me, ...
  spoken: Between you and me, I'm leaving next month.
  spokenZh: 跟你私下说，我下个月就走。
  pronunciation: you and me 读 /juːənˈmiː/，and 丢掉 d。
  shadowing: 凑近压低嗓门，但 me 仍要清楚。
  literal: “只在你我之间”，即别外传。
  situation: 透露秘密或不便公开的看法。
  emotion: 亲近，有点神秘。
  examples:
    - en: Between you and me, he's not ready.
      zh: 咱俩私下说，他还不够格。
    - en: Between you and me, I bought the cake.
      zh: 悄悄告诉你，蛋糕是买的。
    - en: Let's keep this between you and me.
      zh: 这事就你知我知。
- number: 110
  phrase: Long story short, ...
  spoken: Long story short, we missed the flight.
  spokenZh: 长话短说，我们没赶上飞机。
  pronunciation: 三个词都重读，story 的 t 不送气。
  shadowing: 均匀三拍，停住，直接报结局。
  literal: “把长故事变短”，省去了 to make a。
  situation: 跳过曲折经过；后面最好真的只剩一句。
  emotion: 干脆，常有一言难尽之感。
  examples:
    - en: Long story short, I got fired.
      zh: 简单说，我被开除了。
    - en: Long story short, we have a dog now.
      zh: 总之，我们现在有条狗了。
    - en: Long story short, she said yes.
      zh: 长话短说，她答应了。
- number: 111
  phrase: At the end of the day, ...
  spoken: At the end of the day, it's your life.
  spokenZh: 说到底，这是你的人生。
  pronunciation: the end 读 /ðiˈend/，of the 几乎含在嘴里。
  shadowing: 六个词只踩 end 和 day。
  literal: 与傍晚无关，是“归根结底”。
  situation: 各方面都谈过后点出最要紧的；访谈常见，用多了显得套话。
  emotion: 看开了，准备收尾。
  examples:
    - en: At the end of the day, it's just a game.
      zh: 说到底只是场比赛。
    - en: At the end of the day, someone has to pay.
      zh: 归根结底总得有人买单。
    - en: At the end of the day, we're family.
      zh: 再怎么说我们是一家人。
- number: 112
  phrase: That said, ...
  spoken: That said, I'd still recommend it.
  spokenZh: 话虽如此，我还是推荐。
  pronunciation: said 读 /sed/，不是 say 加 d。
  shadowing: That 重、said 轻扬，停顿后转向。
  literal: “那些话说过之后”，前言仍算数。
  situation: 评论时补上相反的一面，比 but 更从容。
  emotion: 持平，经过考虑。
  examples:
    - en: It's small. That said, it's cozy.
      zh: 地方小，不过挺温馨。
    - en: I love it here. That said, winters are hard.
      zh: 我喜欢这里，话虽如此，冬天很难熬。
    - en: It's risky. That said, we should try.
      zh: 有风险，但还是该试试。
- number: 113
  phrase: For some reason, ...
  spoken: For some reason, cats love me.
  spokenZh: 不知为什么，猫都喜欢我。
  pronunciation: some 保留完整的 /sʌm/，reason 中间是 /z/。
  shadowing: some 挑起来，像歪着头想。
  literal: “出于某个原因”，而那个原因你并不知道。
  situation: 描述解释不了的事；不是“由于某些不便说的原因”。
  emotion: 莫名其妙。
  examples:
    - en: For some reason, it won't start.
      zh: 不知怎么就是打不着火。
    - en: For some reason, I woke up at four.
      zh: 不知怎的，我四点就醒了。
    - en: For some reason, I thought you were taller.
      zh: 不知为何，我以为你更高些。
- number: 114
  phrase: Chances are ...
  spoken: Chances are he's still asleep.
  spokenZh: 他多半还在睡。
  pronunciation: Chances are 连成 /ˈtʃænsɪzɑːr/，are 不弱读。
  shadowing: are 后略停，再报出你的估计。
  literal: chance 是“概率”而非“机会”：很可能。
  situation: 按常理推断；前面不必加 the。
  emotion: 心里有七八成把握。
  examples:
    - en: Chances are you've heard this song.
      zh: 这首歌你八成听过。
    - en: Chances are it'll be sold out.
      zh: 很可能已经卖完了。
    - en: If it's that cheap, chances are it's fake.
      zh: 那么便宜，多半是假的。
- number: 115
  phrase: You never know ...
  spoken: You never know who you'll meet.
  spokenZh: 说不准你会遇见谁呢。
  pronunciation: never 的 /v/ 上齿要碰下唇，别成 /w/。
  shadowing: nev 抬高，尾音留一点余味。
  literal: You 泛指任何人：“谁也说不准”。
  situation: 鼓励人试试，或劝人有备无患。
  emotion: 对未知抱着希望。
  examples:
    - en: You never know what might happen.
      zh: 谁知道会发生什么呢。
    - en: Keep it. You never know when you'll need it.
      zh: 留着吧，指不定哪天用得上。
    - en: You never know until you try.
      zh: 不试怎么知道。
- number: 116
  phrase: It doesn't hurt to ...
  spoken: It doesn't hurt to ask.
  spokenZh: 问问又没坏处。
  pronunciation: hurt to 只发一个 t，to ask 间带 /w/。
  shadowing: ask 轻快地一降一扬，像推人一把。
  literal: “做了也不疼”，即没有损失。
  situation: 劝犹豫的人做件成本很低的事。
  emotion: 轻松的鼓励。
  examples:
    - en: It doesn't hurt to check.
      zh: 查一下总没错。
    - en: It doesn't hurt to be early.
      zh: 早点到没坏处。
    - en: It doesn't hurt to have a backup plan.
      zh: 有个备用方案总是好的。
- number: 117
  phrase: The last thing I want is ...
  spoken: The last thing I want is a fight.
  spokenZh: 我最不想要的就是吵架。
  pronunciation: last thing 省去 t，从 /s/ 滑到 /θ/。
  shadowing: last 拖长加重，is 后稍停。
  literal: 在愿望单上排最后，即“最不想要”，不是“最后一个愿望”。
  situation: 说明自己极力想避免的局面。
  emotion: 恳切，有时是烦到极点。
  examples:
    - en: The last thing I want is to hurt you.
      zh: 我最不愿意的就是伤害你。
    - en: The last thing I want is another meeting.
      zh: 我可不想再开会了。
    - en: The last thing I want is for you to worry.
      zh: 我最怕让你担心。
- number: 118
  phrase: The least I can do is ...
  spoken: The least I can do is drive you home.
  spokenZh: 至少让我开车送你回家吧。
  pronunciation: least I 连成 /ˈliːstaɪ/，长音别缩成 list。
  shadowing: least 最重，后面说得温和而坚持。
  literal: “我能做的最起码的事”，觉得还远远不够。
  situation: 受了恩惠或添了麻烦后主动回报。
  emotion: 感激，过意不去。
  examples:
    - en: The least I can do is buy you lunch.
      zh: 我怎么也得请你吃顿午饭。
    - en: The least I can do is wash up.
      zh: 起码让我把碗洗了。
    - en: The least I can do is pay for the repair.
      zh: 至少修理费得我出。
- number: 119
  phrase: '... has nothing to do with ...'
  spoken: This has nothing to do with money.
  spokenZh: 这跟钱没关系。
  pronunciation: nothing 的元音是 /ʌ/，th 别念成 s。
  shadowing: noth 用力，to do with 快速掠过。
  literal: “与它没有任何可做的”，即毫不相干。
  situation: 否认因果或牵连；接 you 时可能像“不关你事”。
  emotion: 坚决撇清。
  examples:
    - en: Age has nothing to do with it.
      zh: 这和年龄无关。
    - en: My leaving has nothing to do with you.
      zh: 我离开不是因为你。
    - en: The title has nothing to do with the story.
      zh: 标题跟故事毫不相干。
- number: 120
  phrase: It makes no difference ...
  spoken: It makes no difference to me.
  spokenZh: 对我来说都一样。
  pronunciation: difference 通常只有两个音节 /ˈdɪfrəns/。
  shadowing: no 与 dif 重读，me 微扬才不显冷淡。
  literal: “它造不成差别”，怎样结果都相同。
  situation: 表示哪个都行，或某因素不起作用。
  emotion: 无所谓，有时是灰心。
  examples:
    - en: It makes no difference where we sit.
      zh: 坐哪儿都一样。
    - en: It makes no difference what I say.
      zh: 我说什么都没用。
    - en: It makes no difference if you pay cash.
      zh: 付现金也没区别。
- number: 121
  phrase: It makes sense to ...
  spoken: It makes sense to book early.
  spokenZh: 早点订比较明智。
  pronunciation: makes sense 的两个 /s/ 连成一个长音。
  shadowing: sense 稳稳落下，像算完了一笔账。
  literal: “这样做产生道理”，即合理、划算。
  situation: 根据事实提方案；主语用 it，不说 I make sense。
  emotion: 理性，不带个人好恶。
  examples:
    - en: It makes sense to share a taxi.
      zh: 拼车比较划算。
    - en: It makes sense to start small.
      zh: 从小处做起是对的。
    - en: It makes sense to rent for now.
      zh: 眼下租房更合理。
- number: 122
  phrase: I can tell ...
  spoken: I can tell you're nervous.
  spokenZh: 我看得出你很紧张。
  pronunciation: can 弱成 /kən/，读重了容易被当成 can't。
  shadowing: tell 稍长，带着了然的微笑。
  literal: tell 是“分辨”，不是“告诉”。
  situation: 从表情、声音等细节看出实情。
  emotion: 敏锐，常含关心。
  examples:
    - en: I can tell you've been practicing.
      zh: 看得出你一直在练。
    - en: I can tell something's wrong.
      zh: 我感觉得出不对劲。
    - en: I can tell by your accent.
      zh: 听你口音就知道。
- number: 123
  phrase: I have a feeling ...
  spoken: I have a feeling you'll like her.
  spokenZh: 我有预感你会喜欢她。
  pronunciation: have a 连成 /hævə/，feeling 的 l 要清楚。
  shadowing: feel 上停留片刻，卖个小关子。
  literal: “我有一种感觉”，指直觉而非感情。
  situation: 没证据却想预测时用。
  emotion: 隐约的期待或不安。
  examples:
    - en: I have a feeling we're being watched.
      zh: 我总觉得有人盯着我们。
    - en: I have a feeling this won't be easy.
      zh: 我预感这事不容易。
    - en: I have a feeling he knows.
      zh: 我觉得他已经知道了。
- number: 124
  phrase: I could have sworn ...
  spoken: I could have sworn I left it here.
  spokenZh: 我明明记得放在这儿了。
  pronunciation: could have 缩成 /ˈkʊdə/，sworn 里的 w 要发音。
  shadowing: sworn 又高又长，here 困惑地落下。
  literal: “我本来都敢发誓”，可事实似乎不是。
  situation: 记忆与眼前情况对不上时说。
  emotion: 纳闷，开始怀疑自己。
  examples:
    - en: I could have sworn it was Tuesday.
      zh: 我明明记得是周二。
    - en: I could have sworn I heard a knock.
      zh: 我分明听见有人敲门。
    - en: I could have sworn I locked it.
      zh: 我记得清清楚楚锁了的。
- number: 125
  phrase: It never occurred to me ...
  spoken: It never occurred to me to ask.
  spokenZh: 我压根没想到要问。
  pronunciation: occurred 重音在后：/əˈkɜːrd/，d 并入 to。
  shadowing: never 和 curred 两个高点，me 轻读。
  literal: “这念头从没找上我”，主语是想法，不是人。
  situation: 承认自己有盲点，接 to do 或从句。
  emotion: 惊讶，略觉惭愧。
  examples:
    - en: It never occurred to me that she was shy.
      zh: 我从没想到她是害羞。
    - en: It never occurred to me to quit.
      zh: 我从没动过放弃的念头。
    - en: It never occurred to me that it could be free.
      zh: 我根本没想到它会是免费的。
