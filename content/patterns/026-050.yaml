- number: 26
  phrase: I was wondering if ...
  spoken: I was wondering if you could help me.
  spokenZh: 不知道你能不能帮我个忙。
  pronunciation: wondering 常压成两个音节 /ˈwʌndrɪŋ/，was 弱读。
  shadowing: 一口气说到 could 不要断，help 上轻轻一提。
  literal: “我刚才在想是否”，过去时只为显得委婉，请求就在当下。
  situation: 请假、求助、邀约；后面多配 could 或 would。
  emotion: 小心客气，给足对方拒绝的余地。
  examples:
    - en: I was wondering if I could leave early.
      zh: 我想问问能不能早点走。
    - en: I was wondering if you'd like to have dinner.
      zh: 不知你愿不愿意一起吃个晚饭。
    - en: I was wondering if the room is still available.
      zh: 请问那个房间还空着吗？
- number: 27
  phrase: You're supposed to ...
  spoken: You're supposed to shake it first.
  spokenZh: 这个得先摇一摇。
  pronunciation: supposed to 快读是 /ˈspoʊstə/，第一个元音和 d 都听不见。
  shadowing: posed 和 shake 两处用力，口气像在示范。
  literal: “你被认为应当”，依据是规矩或约定，而非个人意见。
  situation: 指出正确做法，常暗示对方没照做。
  emotion: 提醒中夹着一丝埋怨或好笑。
  examples:
    - en: You're supposed to be in bed.
      zh: 你这会儿该在床上睡觉才对。
    - en: You're supposed to take your shoes off.
      zh: 这里是要脱鞋的。
    - en: You're supposed to be on my side!
      zh: 你应该站在我这边啊！
- number: 28
  phrase: I didn't mean to ...
  spoken: I didn't mean to wake you.
  spokenZh: 我不是有意吵醒你的。
  pronunciation: didn't 常读成 /ˈdɪdn/，气从鼻子出去，紧接 mean。
  shadowing: mean 拉长表示诚意，wake you 放轻。
  literal: mean 在这里是“存心”，整句即“我不是故意的”。
  situation: 无心冒犯后跟在 Sorry 后面；它解释动机，不能代替道歉。
  emotion: 内疚，怕被误会。
  examples:
    - en: Sorry, I didn't mean to interrupt.
      zh: 抱歉，我不是有意打断的。
    - en: I didn't mean to hurt your feelings.
      zh: 我没想伤你的心。
    - en: I didn't mean to send that.
      zh: 那条我是误发的。
- number: 29
  phrase: Feel free to ...
  spoken: Feel free to ask questions.
  spokenZh: 有问题尽管问。
  pronunciation: 两个词都是长音 /iː/；free 的 f 和 r 之间别夹元音。
  shadowing: free 最响，语调敞亮，像张开手请人进门。
  literal: “感到自由去做”，即“尽管、随意”，跟免费无关。
  situation: 主人或主讲人给出许可；拿它请上司办事就不合适了。
  emotion: 大方，让人放下拘束。
  examples:
    - en: Feel free to look around.
      zh: 随便看看。
    - en: Feel free to bring a friend.
      zh: 欢迎带朋友来。
    - en: Feel free to say no.
      zh: 不愿意的话直说就行。
- number: 30
  phrase: As long as ...
  spoken: You can stay as long as you're quiet.
  spokenZh: 只要你不吵，就可以留下。
  pronunciation: 两个 as 都弱成 /əz/，long 的鼻音直接滑过去。
  shadowing: 在 stay 后换气，把条件 quiet 咬清楚。
  literal: 原指“和……一样久”，引申为“只要”。
  situation: 答应时附一个条件；条件里用现在时，不加 will。
  emotion: 宽容，但底线清楚。
  examples:
    - en: As long as you're happy, I'm happy.
      zh: 只要你开心，我就开心。
    - en: Any seat is fine as long as I can see.
      zh: 坐哪儿都行，看得见就好。
    - en: We'll make it as long as we leave now.
      zh: 只要现在出发就赶得上。
- number: 31
  phrase: Just in case ...
  spoken: Take a jacket, just in case it gets cold.
  spokenZh: 带件外套吧，万一变冷呢。
  pronunciation: just in 连得像人名 Justin，case 以清音 /s/ 结尾。
  shadowing: jacket 后小停，后半句降低音量，像临时补上的。
  literal: “只为某种情况”，即“以防万一”。
  situation: 事先做准备。它不等于 if：不管冷不冷，外套都先带上。
  emotion: 周到，图个安心。
  examples:
    - en: Here's my number, just in case you get lost.
      zh: 这是我的电话，万一迷路了用得上。
    - en: I made a copy, just in case.
      zh: 我备份了一份，以防万一。
    - en: Just in case you missed it, here's the link.
      zh: 怕你没看到，链接在这儿。
- number: 32
  phrase: I'm looking forward to ...
  spoken: I'm looking forward to meeting you.
  spokenZh: 我很期待和你见面。
  pronunciation: forward 重音在前，词尾 d 并进 to 的 t。
  shadowing: for 和 meet 两个峰，中间的音节匀速滑过。
  literal: “我朝前望着”某件好事，即期待。
  situation: 工作往来里很得体。to 是介词，要说 meeting，不能说 meet。
  emotion: 愉快而稳重，比 can't wait 克制。
  examples:
    - en: I'm looking forward to the weekend.
      zh: 我盼着周末呢。
    - en: I'm looking forward to working with you.
      zh: 期待与你共事。
    - en: I'm looking forward to sleeping in my own bed.
      zh: 我就盼着回自己床上睡一觉。
- number: 33
  phrase: It's worth ...
  spoken: It's worth waiting in line for.
  spokenZh: 这个值得排队。
  pronunciation: worth 是 /wɜːrθ/，舌尖不伸出来就成了 worse（更糟）。
  shadowing: worth 说得饱满，句尾的 for 不要弱读。
  literal: “它值……”，回报抵得上付出。
  situation: 推荐或劝人一试；接名词或动名词，不说 worth to do。
  emotion: 过来人的肯定。
  examples:
    - en: It's worth a try.
      zh: 值得一试。
    - en: It's worth reading twice.
      zh: 这值得读两遍。
    - en: It's expensive, but it's worth every penny.
      zh: 贵是贵，但每分钱都花得值。
- number: 34
  phrase: I'm used to ...
  spoken: I'm used to getting up early.
  spokenZh: 我习惯早起了。
  pronunciation: I'm 的 /m/ 必须闭唇发出，丢了就成了表示“以前”的 I used to。
  shadowing: getting up early 三个词首尾相扣，别逐词断开。
  literal: “我对……已经适应”，说的是现在的状态。
  situation: 别人替你担心时表示没事；后接名词或动名词。
  emotion: 淡定，偶尔有点认命。
  examples:
    - en: I'm used to the noise.
      zh: 这噪音我早习惯了。
    - en: I'm used to working alone.
      zh: 我习惯一个人干活。
    - en: Don't worry, I'm used to it.
      zh: 没事，我都习惯了。
- number: 35
  phrase: You'd better ...
  spoken: You'd better hurry up.
  spokenZh: 你可得快点了。
  pronunciation: "'d 几乎听不见，美音 better 的 tt 是轻弹的闪音。"
  shadowing: 节奏紧一点，hurry up 连读，带出催促感。
  literal: 常译作“你最好”，其实暗含“否则有麻烦”。
  situation: 有现实后果的提醒。比中文的“最好”硬得多，别对老师或客户用。
  emotion: 急切，重一点就是警告。
  examples:
    - en: You'd better see a doctor.
      zh: 你得去看看医生了。
    - en: You'd better not be late.
      zh: 你可别迟到。
    - en: You'd better have a good excuse.
      zh: 你最好给我个像样的理由。
- number: 36
  phrase: I should have ...
  spoken: I should have listened to you.
  spokenZh: 我真该听你的。
  pronunciation: should have 缩成 /ˈʃʊdəv/，h 脱落，l 本就不发音。
  shadowing: 先叹口气，再把重音落在 listened。
  literal: “我本应该”，言下之意是当时没做。
  situation: 事后检讨；后面必须接过去分词。
  emotion: 懊悔、自责。
  examples:
    - en: I should have brought a coat.
      zh: 早知道就带件外套了。
    - en: I should have told you sooner.
      zh: 我该早点告诉你的。
    - en: I should have known.
      zh: 我早该想到的。
- number: 37
  phrase: I can't help ...
  spoken: I can't help laughing at his jokes.
  spokenZh: 一听他的笑话我就忍不住笑。
  pronunciation: help 里的 l 舌位靠后，p 轻轻闭唇，别念成“海尔普”。
  shadowing: can't、help、laugh 连着三个重音，不要赶。
  literal: help 在此是“克制”，不是“帮忙”。
  situation: 说控制不住的反应，接动名词；接 but 时改用原形。
  emotion: 拿自己没办法。
  examples:
    - en: I can't help worrying about her.
      zh: 我忍不住替她担心。
    - en: I can't help feeling we forgot something.
      zh: 我总觉得我们忘了什么。
    - en: I cry at weddings. I can't help it.
      zh: 我一参加婚礼就哭，控制不住。
- number: 38
  phrase: What's wrong with ...?
  spoken: What's wrong with the printer?
  spokenZh: 打印机怎么了？
  pronunciation: wrong 的 w 不发音，以后鼻音 /ŋ/ 收尾。
  shadowing: wrong 抬高、printer 下降，是真想知道毛病在哪。
  literal: “……哪里不对”，也可反问“有什么不好”。
  situation: 问故障很自然；关心人要说 What's wrong，加上 with you 就像骂人有病。
  emotion: 对物是困惑，作反问是不服气。
  examples:
    - en: What's wrong with your knee?
      zh: 你膝盖怎么了？
    - en: What's wrong with eating alone?
      zh: 一个人吃饭有什么不好？
    - en: What's wrong with the old one?
      zh: 旧的那个哪儿不好了？
- number: 39
  phrase: It's been ... since ...
  spoken: It's been ages since we talked.
  spokenZh: 我们好久没聊了。
  pronunciation: been 弱成 /bɪn/；talked 的词尾是 /kt/，不多出音节。
  shadowing: ages 拖得越长，显得隔得越久。
  literal: “自从上次……已过了多久”，中文常说成“多久没……”。
  situation: 叙旧或感叹时间；since 后用肯定式，别照中文加 not。
  emotion: 感慨，常带想念。
  examples:
    - en: It's been a year since I moved here.
      zh: 我搬来一年了。
    - en: It's been a while since I rode a bike.
      zh: 我有阵子没骑车了。
    - en: It's been hours since we ate.
      zh: 我们好几个小时没吃东西了。
- number: 40
  phrase: I bet ...
  spoken: I bet you're hungry.
  spokenZh: 你肯定饿了吧。
  pronunciation: bet 的 t 遇到 you 常融合成 /tʃ/，像 betcha。
  shadowing: bet 短而脆，hungry 用降调，显得十拿九稳。
  literal: “我打赌”，并不真下注，只表示很有把握。
  situation: 朋友间猜测，或附和对方的感受。
  emotion: 轻快自信，有时在逗人。
  examples:
    - en: I bet he forgot again.
      zh: 我敢说他又忘了。
    - en: I bet that hurt.
      zh: 那一下肯定很疼。
    - en: I bet you can't eat just one.
      zh: 我赌你吃了一个就停不下来。
- number: 41
  phrase: Don't tell me ...
  spoken: Don't tell me you lost the tickets.
  spokenZh: 你该不会把票弄丢了吧。
  pronunciation: Don't 和 tell 共用一个 /t/，只在 tell 上送气。
  shadowing: 放慢，压低，到 tickets 沉下去，像已经猜到了。
  literal: 嘴上说“别告诉我”，意思是“不会是……吧”。
  situation: 从对方的神情里看出不妙，抢先说出最怕的答案。
  emotion: 又惊又无奈，熟人间带点夸张。
  examples:
    - en: Don't tell me it's closed.
      zh: 不会关门了吧。
    - en: Don't tell me you're still in bed.
      zh: 你可别说你还没起床。
    - en: Don't tell me you ate the whole thing.
      zh: 你不会全吃光了吧。
- number: 42
  phrase: '... ended up ...'
  spoken: We ended up ordering pizza.
  spokenZh: 我们最后还是点了比萨。
  pronunciation: ended up 连成 /ˌendɪˈdʌp/，up 比 ended 更响。
  shadowing: up 后微顿，把 pizza 当包袱抖出来。
  literal: “最终落到”某个没计划过的结果。
  situation: 讲事情如何偏离原计划；接动名词或地点，不接 to do。
  emotion: 有“谁能想到”的意味，结果可好可坏。
  examples:
    - en: I ended up staying ten years.
      zh: 我结果一待就是十年。
    - en: We ended up in the wrong town.
      zh: 我们最后跑到另一个镇上去了。
    - en: She ended up loving the job.
      zh: 她后来反倒爱上了这份工作。
- number: 43
  phrase: I'm in the middle of ...
  spoken: I'm in the middle of a meeting.
  spokenZh: 我正开着会呢。
  pronunciation: middle of a 连成 /ˈmɪdləvə/，别把 dle 念成“豆”。
  shadowing: 前面一串小词快走，只在 mid 和 meet 上踩实。
  literal: “我在……的正中间”，事情做到一半。
  situation: 解释为什么现在不便接电话；不想细说就接 something。
  emotion: 匆忙，但不失礼。
  examples:
    - en: I'm in the middle of cooking.
      zh: 我正做着饭呢。
    - en: Sorry, I'm in the middle of something.
      zh: 抱歉，我手头正有事。
    - en: I'm in the middle of a great book.
      zh: 我有本好书正读到一半。
- number: 44
  phrase: Speaking of ...
  spoken: Speaking of food, have you eaten?
  spokenZh: 说到吃的，你吃饭了吗？
  pronunciation: s 后的 p 不送气，of 只剩 /əv/。
  shadowing: food 是接话的钩子，重读后停一下再提问。
  literal: “说到……”，借刚出现的词转话题。
  situation: 那个话题必须刚被提过，不能凭空拿来开场。
  emotion: 自然随意，显得你一直在听。
  examples:
    - en: Speaking of money, you owe me ten dollars.
      zh: 说到钱，你还欠我十美元呢。
    - en: Speaking of travel, how was Japan?
      zh: 说起旅行，日本玩得怎么样？
    - en: Speaking of which, where's the dog?
      zh: 说到这个，狗去哪儿了？
- number: 45
  phrase: All you have to do is ...
  spoken: All you have to do is press this button.
  spokenZh: 你只要按这个按钮就行。
  pronunciation: have to 读 /ˈhæftə/，v 被 t 带成了清音。
  shadowing: All 起得高，do 后略停，最后的动作说得清清楚楚。
  literal: “你必须做的全部就是”，强调只有这一步。
  situation: 教人操作或劝人加入；is 后面直接跟原形即可。
  emotion: 让人宽心，广告里也爱用。
  examples:
    - en: All you have to do is ask.
      zh: 你只要开口就行。
    - en: All you have to do is add water.
      zh: 加点水就好了。
    - en: All you have to do is show up.
      zh: 你人到就行。
- number: 46
  phrase: It took me ... to ...
  spoken: It took me an hour to get here.
  spokenZh: 我花了一个小时才到这儿。
  pronunciation: took 是短音 /ʊ/；an hour 的 h 不发音，连成 /əˈnaʊər/。
  shadowing: 时间长短是重点，把 hour 夸张一点。
  literal: “这事拿走了我多少时间”，主语是 it 而不是人。
  situation: 说过程费时；别和 I spent ... doing 拼在一起。
  emotion: 多半在诉苦，也可以是自豪。
  examples:
    - en: It took me years to learn that.
      zh: 我花了好多年才明白这一点。
    - en: It took me three tries to pass.
      zh: 我考了三次才过。
    - en: It took me a second to recognize you.
      zh: 我愣了一下才认出你。
- number: 47
  phrase: I wish I could ...
  spoken: I wish I could stay longer.
  spokenZh: 真希望能多待一会儿。
  pronunciation: wish I 连成 /ˈwɪʃaɪ/，could 轻读。
  shadowing: wish 带点气声，整句缓缓往下走。
  literal: “但愿我能”，实际上做不到；有可能的事要用 hope。
  situation: 表达羡慕，或柔和地谢绝邀请。
  emotion: 惋惜，心有余而力不足。
  examples:
    - en: I wish I could sing like that.
      zh: 我要是能唱成那样就好了。
    - en: I wish I could come, but I'm away.
      zh: 我很想去，可惜人在外地。
    - en: I wish I could take it back.
      zh: 真希望能收回那句话。
- number: 48
  phrase: How did ... go?
  spoken: How did the interview go?
  spokenZh: 面试怎么样？
  pronunciation: How did 常缩成 How'd /haʊd/；interview 重音在第一个音节。
  shadowing: 句尾的 go 用降调，声音里带着关心。
  literal: go 指“进展”，不是问怎么去的。
  situation: 朋友考完试、看完病、约完会之后问结果。
  emotion: 惦记着对方的事。
  examples:
    - en: How did your exam go?
      zh: 你考得怎么样？
    - en: How did it go with the landlord?
      zh: 跟房东谈得怎么样？
    - en: How did last night go?
      zh: 昨晚还顺利吗？
- number: 49
  phrase: I'm running out of ...
  spoken: I'm running out of time.
  spokenZh: 我快没时间了。
  pronunciation: out of 在美音里并成 outta /ˈaʊdə/。
  shadowing: 越说越紧，最后把 time 的 /m/ 闭住。
  literal: 不是“跑出去”，而是某样东西快用光了。
  situation: 钱、电、耐心见底时说；已经没了则用 I'm out of。
  emotion: 有倒计时般的紧迫感。
  examples:
    - en: I'm running out of ideas.
      zh: 我快想不出招了。
    - en: I'm running out of clean socks.
      zh: 我快没干净袜子穿了。
    - en: I'm running out of patience.
      zh: 我的耐心快耗光了。
- number: 50
  phrase: Guess what, ...
  spoken: Guess what, I got the job!
  spokenZh: 你猜怎么着，我被录用了！
  pronunciation: guess 的 u 不发音，what 的 t 在喉头截住。
  shadowing: what 之后故意停一秒，再让 job 蹦出来。
  literal: “猜猜是什么”，并不真要人猜，对方回一句 What 就行。
  situation: 向熟人宣布新消息的开场白。
  emotion: 按捺不住的兴奋；冷着说则是讽刺。
  examples:
    - en: Guess what, we're having twins!
      zh: 你猜怎么着，我们怀的是双胞胎！
    - en: Guess what, it's snowing!
      zh: 你猜怎么着，下雪啦！
    - en: They promised to call, and guess what, they didn't.
      zh: 他们答应来电话，结果呢，根本没打。
