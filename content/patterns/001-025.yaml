- number: 1
  phrase: I was about to ...
  spoken: I was about to call you.
  spokenZh: 我正要给你打电话呢。
  pronunciation: was 弱读成 /wəz/，连上 about；about to 的两个 t 只发一次。
  shadowing: 前三个词轻快带过，力气留给 call，you 顺势落下。
  literal: 字面是“我在要做的边上”，即正要做、还没做。这里的 about 与“关于”无关。
  situation: 刚要动手就被打断，或对方恰好抢先一步。to 后面用动词原形。
  emotion: 常带着“真巧”的小惊喜；被催时说，则是在替自己辩解。
  examples:
    - en: I was about to leave when it started raining.
      zh: 我刚要走，就下起雨来了。
    - en: I was about to say the same thing.
      zh: 我也正想这么说。
    - en: Relax, I was about to do the dishes.
      zh: 别催，我这就要去洗碗了。
- number: 2
  phrase: Do you mind if ...?
  spoken: Do you mind if I sit here?
  spokenZh: 我坐这儿可以吗？
  pronunciation: Do you 缩成 /dʒə/，mind if I 连成 /ˈmaɪndɪfaɪ/。
  shadowing: mind 和 sit 各踩一拍，句尾上扬，留出等对方回答的空当。
  literal: 问的是“你介意吗”，所以同意要答 Not at all；单答 Yes 就成了拒绝。
  situation: 要做的事可能影响别人，如开窗、借座，先打声招呼。
  emotion: 客气而不生分，对陌生人和同事都合适。
  examples:
    - en: Do you mind if I open the window?
      zh: 我开一下窗行吗？
    - en: Do you mind if we start without him?
      zh: 我们不等他先开始，可以吗？
    - en: Do you mind if I record this?
      zh: 介意我录个音吗？
- number: 3
  phrase: How about ...?
  spoken: How about dinner on Friday?
  spokenZh: 周五一起吃晚饭怎么样？
  pronunciation: How 和 about 之间滑出一个 /w/，快说时像 how-bout。
  shadowing: 虽是问句，Friday 却多用降调，听起来主意已经想好了。
  literal: “关于……如何”，用来抛出一个提议。
  situation: 约时间、给备选。后接名词、动名词或整句话，不能接 to do。
  emotion: 随和、好商量，对方拒绝也不尴尬。
  examples:
    - en: How about taking the train?
      zh: 坐火车怎么样？
    - en: How about I cook and you clean?
      zh: 我做饭你收拾，怎么样？
    - en: Monday's full. How about Tuesday?
      zh: 周一排满了，周二行吗？
    - en: I'm having tea. How about you?
      zh: 我喝茶，你呢？
- number: 4
  phrase: I feel like ...
  spoken: I feel like staying home tonight.
  spokenZh: 今晚我想待在家里。
  pronunciation: feel 的 /iː/ 要拉足，别念成 fill；两个 l 并成一个。
  shadowing: 语速放懒一点，到 home 抬起音高，tonight 低低收住。
  literal: 不是“我觉得喜欢”。接动名词是“想做”，接句子是“我感觉”。
  situation: 说一时的兴致，或在播客里委婉地引出看法。
  emotion: 凭心情说话，比 I want 和 I think 都软。
  examples:
    - en: I feel like eating something spicy.
      zh: 我想吃点辣的。
    - en: I feel like we've met before.
      zh: 我感觉咱们以前见过。
    - en: I feel like a walk.
      zh: 我想出去走走。
- number: 5
  phrase: It depends on ...
  spoken: It depends on the weather.
  spokenZh: 那得看天气。
  pronunciation: depends 重音在后，词尾 /z/ 搭到 on 上，成为 /zɒn/。
  shadowing: 把 pends 稍稍拖长，像在权衡，再落到 weather。
  literal: depend 本义是“悬挂”，结果挂在某个条件上，即“取决于”。
  situation: 没法一口回答时给出条件。别说成 It is depend on。
  emotion: 谨慎务实，不把话说死。
  examples:
    - en: It depends on how much it costs.
      zh: 得看多少钱。
    - en: It depends on who you ask.
      zh: 这要看你问谁了。
    - en: I might drive. It depends on the traffic.
      zh: 我可能开车去，看路况吧。
- number: 6
  phrase: I can't wait to ...
  spoken: I can't wait to see you.
  spokenZh: 真想马上见到你。
  pronunciation: can't 要重读，词尾 t 只憋住不送气；读轻了会被听成 can。
  shadowing: wait 冲到全句最高，带着笑说，平着念就没有盼头了。
  literal: “我等不了”其实是“迫不及待”，不是嫌对方慢。
  situation: 旅行、见面、开箱之前，说出自己的期待。
  emotion: 兴奋外露，适合亲友和熟悉的同事。
  examples:
    - en: I can't wait to try that new restaurant.
      zh: 我等不及要去尝尝那家新餐厅了。
    - en: I can't wait to tell Mom.
      zh: 我恨不得马上告诉妈妈。
    - en: I can't wait to get out of these shoes.
      zh: 真想赶紧把这双鞋脱了。
- number: 7
  phrase: What do you mean by ...?
  spoken: What do you mean by that?
  spokenZh: 你这话是指什么？
  pronunciation: 美音里 What do you 糊成 /ˈwʌdəjə/，mean 的 /n/ 要收住。
  shadowing: 轻轻强调 mean 是请教；狠狠砸在 that 上就像要吵架。
  literal: “你借这个说法表达什么”，问的是某个词的具体所指。
  situation: 请人澄清含糊的用词。What's your meaning 是中式说法。
  emotion: 本身中性，是好奇还是质问全看语调。
  examples:
    - en: What do you mean by "soon"?
      zh: 你说的“很快”是多快？
    - en: What do you mean by a small problem?
      zh: 你说的小问题是指什么？
    - en: What do you mean by success, exactly?
      zh: 你所说的成功究竟指什么？
- number: 8
  phrase: I have no idea ...
  spoken: I have no idea where I parked.
  spokenZh: 我完全不记得车停哪儿了。
  pronunciation: idea 读 /aɪˈdiːə/，重音在中间，后面不跟元音时别添卷舌音。
  shadowing: no 拉长，配上摇头，where I parked 一口气说完。
  literal: “我没有任何概念”，比 I don't know 更彻底。
  situation: 毫无头绪时用。后面是陈述语序：where it is，不是 where is it。
  emotion: 茫然或无奈；对客户这么说会显得撒手不管。
  examples:
    - en: I have no idea how this works.
      zh: 我压根不懂这东西怎么用。
    - en: I have no idea what she wants.
      zh: 我实在不知道她想要什么。
    - en: I have no idea why he left.
      zh: 我完全不知道他为什么走。
- number: 9
  phrase: It looks like ...
  spoken: It looks like it's going to rain.
  spokenZh: 看样子要下雨了。
  pronunciation: looks 的 /ks/ 后面别加元音；like it's 连成 /ˈlaɪkɪts/。
  shadowing: 只有 looks 和 rain 两个重拍，going to 可以缩成 gonna。
  literal: “它看起来像”，根据眼前迹象下判断。
  situation: 推测天气、进度，客服也常拿它来缓和坏消息。
  emotion: 留有余地，像是和对方一起发现的。
  examples:
    - en: It looks like we're the first ones here.
      zh: 看来我们是最早到的。
    - en: It looks like your card has expired.
      zh: 您的卡好像过期了。
    - en: It looks like a giant egg.
      zh: 它看着像个大鸡蛋。
- number: 10
  phrase: Why don't we ...?
  spoken: Why don't we take a break?
  spokenZh: 咱们歇一会儿吧？
  pronunciation: don't 的 t 几乎消失，三个词听着像 why-don-we。
  shadowing: 开头别重读 Why，否则真成了追问原因；take a break 连着降下去。
  literal: 形式上问“我们为什么不”，实际是“不如我们……吧”。
  situation: 讨论卡住时提个办法。回答用 Good idea，别用 Because。
  emotion: 主动带头，又不像在下命令。
  examples:
    - en: Why don't we split the bill?
      zh: 咱们各付一半吧？
    - en: Why don't we ask someone?
      zh: 不如找个人问问？
    - en: Why don't we start with your childhood?
      zh: 我们就从您的童年聊起吧？
- number: 11
  phrase: Make sure ...
  spoken: Make sure you lock the door.
  spokenZh: 记得把门锁好。
  pronunciation: make 的 /k/ 只做口型就滑进 /ʃ/，别念出“克”。
  shadowing: sure、lock、door 三下敲稳，像出门前的叮嘱。
  literal: “使它确定”，即务必做到或确认无误。
  situation: 交代要紧事。从句即使说将来，也常用一般现在时。
  emotion: 关切而干脆，对上级最好加 please。
  examples:
    - en: Make sure the oven is off.
      zh: 确认一下烤箱关了。
    - en: Make sure you get some sleep.
      zh: 你可一定要睡一会儿。
    - en: I just want to make sure everyone's okay.
      zh: 我只是想确认大家都没事。
- number: 12
  phrase: I used to ...
  spoken: I used to live by the sea.
  spokenZh: 我以前住在海边。
  pronunciation: used to 读 /ˈjuːstə/，是清音 /s/，d 不单独发出来。
  shadowing: 重读 used 能突出今昔对比，后半句放慢，像在回忆。
  literal: 与“使用”无关，指过去如此、现在不再。
  situation: 讲旧习惯、旧状态，后接原形；只发生过一次的事不能用。
  emotion: 常有怀旧味，也可以是庆幸自己变了。
  examples:
    - en: I used to hate coffee.
      zh: 我以前很讨厌咖啡。
    - en: I used to be really shy.
      zh: 我从前特别害羞。
    - en: I used to run every morning.
      zh: 我以前每天早上都跑步。
- number: 13
  phrase: How come ...?
  spoken: How come you're still here?
  spokenZh: 你怎么还在这儿？
  pronunciation: come 的元音是短促的 /ʌ/，结尾双唇闭上发 /m/。
  shadowing: 音高在 still 处挑起，到 here 降下来，带点纳闷。
  literal: 不是“怎么来”，而是“怎么会”。
  situation: 熟人间问原因。后面不倒装：How come you left，不加 did。
  emotion: 意外多于责问，比 Why 更像闲聊。
  examples:
    - en: How come nobody told me?
      zh: 怎么没人告诉我？
    - en: How come you know so much about cars?
      zh: 你怎么这么懂车？
    - en: How come it's so cheap?
      zh: 怎么这么便宜？
- number: 14
  phrase: No wonder ...
  spoken: No wonder you're so tired.
  spokenZh: 难怪你这么累。
  pronunciation: wonder 是 /ˈwʌndər/，嘴张太大会变成 wander（闲逛）。
  shadowing: won 这一拍高高起，之后一路下滑，就是恍然大悟的调子。
  literal: “没有可惊奇的”，正好对应“怪不得”。
  situation: 刚得知原因时说；后面接的是结果，不是原因。
  emotion: 疑团解开的释然，有时带点同情。
  examples:
    - en: No wonder it's cold. The window's open.
      zh: 怪不得冷，窗户开着呢。
    - en: No wonder this place is always full.
      zh: 难怪这家店总是满座。
    - en: You grew up in Paris? No wonder your French is so good.
      zh: 你在巴黎长大？难怪法语这么好。
- number: 15
  phrase: It turns out ...
  spoken: It turns out we went to the same school.
  spokenZh: 原来我们是同一所学校的。
  pronunciation: turns out 连成 /tɜːrnˈzaʊt/，重音在 out，开头的 It 常被吞掉。
  shadowing: out 之后顿半拍吊胃口，再揭晓 same school。
  literal: 像把口袋翻出来，真相露了面：“结果发现”。
  situation: 故事转折或介绍研究发现，后面的事实往往出乎预料。
  emotion: 有揭谜底的趣味。
  examples:
    - en: It turns out I was wrong.
      zh: 结果是我错了。
    - en: It turns out the keys were in my pocket.
      zh: 闹了半天钥匙就在我兜里。
    - en: It turns out bees can count.
      zh: 原来蜜蜂会数数。
- number: 16
  phrase: To be honest, ...
  spoken: To be honest, I didn't like the ending.
  spokenZh: 说实话，我不喜欢那个结局。
  pronunciation: honest 的 h 不发音，be 和它之间带出轻微的 /j/。
  shadowing: 前半句压低声音，逗号处停一下，再平静地说出看法。
  literal: “要诚实地讲”，预告下面是真心话。
  situation: 给出对方未必爱听的评价，或承认短处；句句都加反而可疑。
  emotion: 坦率里带一点歉意。
  examples:
    - en: To be honest, I forgot.
      zh: 老实说，我忘了。
    - en: To be honest, the blue one suits you better.
      zh: 说真的，蓝色那件更适合你。
    - en: I'm a bit nervous, to be honest.
      zh: 说实话，我有点紧张。
- number: 17
  phrase: The thing is, ...
  spoken: The thing is, I don't have a car.
  spokenZh: 问题是，我没有车。
  pronunciation: The 是浊的 /ð/，thing 是清的 /θ/，舌尖都要碰到上齿。
  shadowing: is 悬着不落，停一拍，让对方准备好听难处。
  literal: “那件事是”，指真正的症结所在。
  situation: 先表示愿意，再解释为什么办不到。
  emotion: 有些为难，希望得到体谅。
  examples:
    - en: I'd love to come. The thing is, I'm working.
      zh: 我很想去，可问题是我要上班。
    - en: The thing is, nobody reads the instructions.
      zh: 关键是没人看说明书。
    - en: The thing is, I already said yes.
      zh: 麻烦的是，我已经答应了。
- number: 18
  phrase: What if ...?
  spoken: What if nobody comes?
  spokenZh: 万一没人来怎么办？
  pronunciation: 美音中 t 夹在元音间变成闪音，合起来是 /ˈwʌdɪf/。
  shadowing: 担心时把 nobody 说得又高又紧，句尾仍然下降。
  literal: 是“如果……会怎样”的省略。
  situation: 既能说担忧，也能提点子；配过去式时，提议更带试探性。
  emotion: 可以焦虑，也可以充满想象。
  examples:
    - en: What if I fail?
      zh: 要是我没考过呢？
    - en: What if we moved the sofa over there?
      zh: 把沙发挪到那边怎么样？
    - en: What if she's right?
      zh: 万一她是对的呢？
- number: 19
  phrase: I'd rather ...
  spoken: I'd rather walk than wait for the bus.
  spokenZh: 我宁可走路，也不想等公交。
  pronunciation: I'd 的 /d/ 很轻但不能丢；rather 中间是 /ð/，不是 /z/。
  shadowing: walk 和 bus 形成对比，than 弱成 /ðən/。
  literal: “我更愿意”，在几个选项里表明偏好。
  situation: 直接接原形，不加 to；否定是 I'd rather not。
  emotion: 温和但有主见，是体面的拒绝。
  examples:
    - en: I'd rather stay in.
      zh: 我更想待在家。
    - en: I'd rather not talk about it.
      zh: 我不太想谈这个。
    - en: I'd rather have tea, if that's okay.
      zh: 可以的话，我想喝茶。
    - en: I'd rather you didn't smoke here.
      zh: 希望你别在这儿抽烟。
- number: 20
  phrase: That's why ...
  spoken: That's why I always carry an umbrella.
  spokenZh: 所以我才总带着伞。
  pronunciation: That's 结尾 /ts/ 一擦即过，why 要圆唇，别咬成 /v/。
  shadowing: 重音放在 That's，像用手指着刚讲完的理由。
  literal: “那就是为什么”，即“正因如此”。
  situation: 先因后果。别和 That's because 弄反，后者引出原因。
  emotion: 笃定，有时带着“你看吧”的得意。
  examples:
    - en: I missed the bus. That's why I'm late.
      zh: 我没赶上公交，所以迟到了。
    - en: That's why we started this company.
      zh: 这正是我们创办公司的原因。
    - en: Oh, that's why you called!
      zh: 哦，原来你是为这个打电话！
- number: 21
  phrase: I'm not sure if ...
  spoken: I'm not sure if I can make it.
  spokenZh: 我不确定能不能去。
  pronunciation: not 的 t 不爆破，sure if 借 /r/ 连在一起。
  shadowing: 在 sure 上稍作迟疑，make it 连读，尾音别压得太死。
  literal: 这里 if 是“是否”，不是“如果”。
  situation: 确实拿不准，或给婉拒做铺垫。
  emotion: 犹豫、保留，不想让人抱太大希望。
  examples:
    - en: I'm not sure if they're open today.
      zh: 我不确定他们今天开不开门。
    - en: I'm not sure if this is a good idea.
      zh: 我觉得这未必是个好主意。
    - en: I'm not sure if you remember me.
      zh: 不知道你还记不记得我。
- number: 22
  phrase: Let me know ...
  spoken: Let me know when you get home.
  spokenZh: 到家了跟我说一声。
  pronunciation: Let me 常并成 lemme /ˈlemi/，know 的双元音要滑完整。
  shadowing: know 和 home 押着同一个元音，把这两处唱出来。
  literal: “让我知道”，就是“告诉我一声”。
  situation: 聊天和邮件收尾，请对方有消息再回，比 Tell me 少了命令感。
  emotion: 体贴，不催人。
  examples:
    - en: Let me know if you need anything.
      zh: 有什么需要就说。
    - en: Let me know what you think.
      zh: 告诉我你的想法。
    - en: Let me know by Friday.
      zh: 周五之前给我个信儿。
- number: 23
  phrase: It's up to ...
  spoken: It's up to you where we eat.
  spokenZh: 去哪儿吃你说了算。
  pronunciation: It's up 连成 /ɪtˈsʌp/，p 闭唇不送气，直接接 to。
  shadowing: 把最高点给 you，像把菜单递到对方手里。
  literal: 事情“递到某人那里”，由他决定或负责。
  situation: 让出选择权，或说明该谁拍板；后面用宾格 him、us。
  emotion: 可以是尊重，语气太平则像“随你便”。
  examples:
    - en: It's up to the manager.
      zh: 这得经理说了算。
    - en: We can stay or go. It's up to you.
      zh: 走还是留，你定。
    - en: It's up to us to fix this.
      zh: 解决这件事得靠我们自己。
- number: 24
  phrase: I'm afraid ...
  spoken: I'm afraid we're fully booked.
  spokenZh: 很抱歉，我们订满了。
  pronunciation: I'm 的 m 搭上 afraid 的弱音节：/aɪməˈfreɪd/。
  shadowing: 整句声音放柔，booked 先降再微微抬起，显出歉意。
  literal: 说的不是害怕，而是“恐怕、很遗憾”。
  situation: 通知坏消息或回绝请求，服务行业尤其常用，事情往往已成定局。
  emotion: 礼貌，略正式，但不留多少商量余地。
  examples:
    - en: I'm afraid he's not in today.
      zh: 不好意思，他今天不在。
    - en: I'm afraid I can't help you.
      zh: 恐怕我帮不了你。
    - en: That was the last one, I'm afraid.
      zh: 抱歉，那是最后一个了。
- number: 25
  phrase: By the way, ...
  spoken: By the way, your sister called.
  spokenZh: 对了，你姐姐来过电话。
  pronunciation: the 轻到只剩 /ðə/，重音在 way。
  shadowing: 三个词当一个词说，起音比上一句高，提示换话题了。
  literal: “在路边”顺手捡起的事，即“顺便说一句”。
  situation: 插入与当前话题无关的信息，句首句尾都行。
  emotion: 随口一提；也有人故意用它淡化大事。
  examples:
    - en: By the way, I love your jacket.
      zh: 对了，你这件外套真好看。
    - en: I'm Anna, by the way.
      zh: 对了，我叫安娜。
    - en: By the way, did you pay the rent?
      zh: 顺便问一句，房租你交了吗？
