- number: 51
  phrase: I'm thinking of ...
  spoken: I'm thinking of getting a cat.
  spokenZh: 我在考虑养只猫。
  pronunciation: thinking 开头舌尖要露出来，否则成了 sinking（下沉）。
  shadowing: getting a 轻弹过去，cat 才是新消息。
  literal: “我正想着”，打算有了，决心还没下。
  situation: 透露初步计划，顺便听意见；接动名词。
  emotion: 试探，有点心动。
  examples:
    - en: I'm thinking of moving.
      zh: 我在考虑搬家。
    - en: I'm thinking of cutting my hair short.
      zh: 我想把头发剪短。
    - en: I'm thinking of going back to school.
      zh: 我有点想回去读书。
- number: 52
  phrase: What's it like ...?
  spoken: What's it like living alone?
  spokenZh: 一个人住是什么感觉？
  pronunciation: What's it 连成 /ˈwʌtsɪt/，it 的 t 不爆破。
  shadowing: like 处稍扬，alone 的重音在后，缓缓降下。
  literal: “它像什么”，问亲身体验，like 不是“喜欢”。
  situation: 采访里请人描述你没经历过的生活；别说 How's it like。
  emotion: 真诚的好奇。
  examples:
    - en: What's it like being a twin?
      zh: 当双胞胎是什么感觉？
    - en: What's it like to work there?
      zh: 在那儿上班怎么样？
    - en: What's it like in winter?
      zh: 那里冬天什么样？
- number: 53
  phrase: I'm not really into ...
  spoken: I'm not really into sports.
  spokenZh: 我对体育不太感兴趣。
  pronunciation: into 在这里是实义词，要重读成 /ˈɪntuː/。
  shadowing: really 拖软一点，拒绝就不扎人。
  literal: “我没怎么钻进去”，即不太热衷。
  situation: 聊爱好时表示无感；把 really 挪到 not 前面就成了很反感。
  emotion: 淡淡的，不贬低别人的喜好。
  examples:
    - en: I'm not really into horror movies.
      zh: 我不太爱看恐怖片。
    - en: I'm not really into cooking.
      zh: 我对做饭没什么兴趣。
    - en: He's nice, but I'm not really into him.
      zh: 他人不错，可我对他没感觉。
- number: 54
  phrase: Are you up for ...?
  spoken: Are you up for a walk?
  spokenZh: 想不想去走走？
  pronunciation: you up 之间带出 /w/，for a 连成 /fərə/。
  shadowing: 从 up 开始一路上扬，像在招手。
  literal: up 是“有精神头”，问对方有没有兴致。
  situation: 临时约朋友，后接名词或动名词。
  emotion: 轻松，带点怂恿。
  examples:
    - en: Are you up for a movie?
      zh: 看场电影怎么样？
    - en: Are you up for trying something new?
      zh: 想不想试点新鲜的？
    - en: Are you up for the challenge?
      zh: 敢不敢接受挑战？
- number: 55
  phrase: I could use ...
  spoken: I could use a coffee.
  spokenZh: 我真想来杯咖啡。
  pronunciation: could use 交界处融出 /dʒ/，use 以 /z/ 结尾。
  shadowing: 像伸着懒腰说，重音给 coffee。
  literal: “我用得上”，其实是“我正需要”，与过去无关。
  situation: 累了、忙不过来时含蓄地表达需求。
  emotion: 略显疲惫，盼着有人接话。
  examples:
    - en: I could use some help here.
      zh: 我这儿需要人搭把手。
    - en: I could use a day off.
      zh: 我真该休一天假了。
    - en: I could use your advice.
      zh: 我想听听你的建议。
- number: 56
  phrase: Can you give me a hand with ...?
  spoken: Can you give me a hand with these boxes?
  spokenZh: 能帮我搬一下这些箱子吗？
  pronunciation: give me a 缩成 gimme-a，hand 的 d 几乎不发。
  shadowing: 直奔 hand，再让 boxes 扬上去。
  literal: “给我一只手”，恰似“搭把手”。
  situation: 请人帮小忙；hand 用单数，a big hand 常指热烈鼓掌。
  emotion: 不见外，也不显得在使唤人。
  examples:
    - en: Can you give me a hand with dinner?
      zh: 能帮我一起做晚饭吗？
    - en: Can you give me a hand with this zipper?
      zh: 帮我拉一下拉链好吗？
    - en: Can you give me a hand with the report?
      zh: 这份报告你能帮把手吗？
- number: 57
  phrase: I'll go with ...
  spoken: I'll go with the chicken.
  spokenZh: 我就要鸡肉吧。
  pronunciation: I'll 快读接近 all，with the 共用一次咬舌。
  shadowing: with 可以拖着想一想，chicken 果断落下。
  literal: 不是“跟它走”，而是“我选它”。
  situation: 点菜、挑颜色、猜答案，比较之后当场拍板。
  emotion: 爽快，主意已定。
  examples:
    - en: I'll go with the smaller one.
      zh: 我选小的那个。
    - en: I'll go with your plan.
      zh: 就按你的方案来。
    - en: I'm not sure, but I'll go with B.
      zh: 我没把握，就选 B 吧。
- number: 58
  phrase: Help yourself to ...
  spoken: Help yourself to some fruit.
  spokenZh: 水果自己拿，别客气。
  pronunciation: yourself 重音在 self，your 弱成 /jər/。
  shadowing: 语调像递盘子一样往外送，fruit 别多出尾音。
  literal: help 有“分菜”的旧义，所以是“请自取”。
  situation: 招待客人；英语主人说过这句，通常就不再劝了。
  emotion: 热情，让人自在。
  examples:
    - en: Help yourself to anything in the fridge.
      zh: 冰箱里的东西随便吃。
    - en: Help yourself to a towel.
      zh: 毛巾自己拿。
    - en: Help yourself to more rice.
      zh: 饭不够自己添。
- number: 59
  phrase: Sorry to bother you, but ...
  spoken: Sorry to bother you, but is this your bag?
  spokenZh: 打扰一下，这是你的包吗？
  pronunciation: bother 是 /ˈbɑːðər/，别添个 r 变成 brother。
  shadowing: 道歉部分轻而快，问题部分放慢。
  literal: “抱歉烦到你，不过”，为占用时间先致意。
  situation: 向陌生人或正忙的同事开口；事后则说 Sorry to have bothered you。
  emotion: 识趣、有分寸。
  examples:
    - en: Sorry to bother you, but I need a signature.
      zh: 打扰了，我需要您签个字。
    - en: Sorry to bother you, but your music's a bit loud.
      zh: 不好意思，你的音乐有点响。
    - en: Sorry to bother you, but where's the exit?
      zh: 劳驾，出口在哪儿？
- number: 60
  phrase: I'm on my way to ...
  spoken: I'm on my way to the airport.
  spokenZh: 我在去机场的路上。
  pronunciation: I'm on 连成 /aɪˈmɑːn/；airport 前的 the 读 /ði/。
  shadowing: way 和 air 两拍，步子要匀。
  literal: “我在通往某处的路上”，人已动身。
  situation: 电话里报行踪；回家说 on my way home，不加 to。
  emotion: 利落，让等的人放心。
  examples:
    - en: I'm on my way to work.
      zh: 我正去上班呢。
    - en: I'm on my way to pick up the kids.
      zh: 我正要去接孩子。
    - en: Can't talk, I'm on my way to class.
      zh: 不聊了，我赶着去上课。
- number: 61
  phrase: That reminds me, ...
  spoken: That reminds me, I need to buy milk.
  spokenZh: 这倒提醒我了，得买牛奶。
  pronunciation: reminds 的 /ndz/ 里 d 可省，z 不能省。
  shadowing: minds 突然抬高，像脑子里亮了盏灯。
  literal: “那提醒了我”，主语是刚才的话或事。
  situation: 被勾起一件差点忘了的事，两者不必真有关系。
  emotion: 幸好想起来了。
  examples:
    - en: That reminds me, it's Dad's birthday.
      zh: 对了，今天是爸爸生日。
    - en: That reminds me, I still have your book.
      zh: 这么一说，你的书还在我这儿。
    - en: That reminds me, did you book the hotel?
      zh: 我想起来了，酒店你订了吗？
- number: 62
  phrase: I can't believe ...
  spoken: I can't believe it's already June.
  spokenZh: 真不敢相信都六月了。
  pronunciation: believe 的首音节几乎被吞掉，像 b'lieve。
  shadowing: lieve 拉得又高又长，惊讶全在这里。
  literal: “我无法相信”，其实已经信了，只是太意外。
  situation: 面对既成事实感叹；怀疑真假用 I don't believe。
  emotion: 惊喜或气愤都装得下。
  examples:
    - en: I can't believe we won!
      zh: 我们居然赢了！
    - en: I can't believe you said that.
      zh: 你竟然说出这种话。
    - en: I can't believe how big she's gotten.
      zh: 真没想到她都长这么大了。
- number: 63
  phrase: I can't stand ...
  spoken: I can't stand the smell.
  spokenZh: 我受不了这味儿。
  pronunciation: can't 的 t 融进 /st/，stand 的 /æ/ 要张大嘴。
  shadowing: 咬着牙把 stand 拖长。
  literal: stand 是“忍受”，不是“站”。
  situation: 说极讨厌的人或事，分量很重，别拿来评价主人做的菜。
  emotion: 强烈的厌烦。
  examples:
    - en: I can't stand waiting.
      zh: 我最受不了等人。
    - en: I can't stand it when people lie.
      zh: 我受不了别人撒谎。
    - en: I can't stand this heat.
      zh: 这天热得我受不了。
- number: 64
  phrase: I'm sick of ...
  spoken: I'm sick of this rain.
  spokenZh: 这雨下得我烦透了。
  pronunciation: sick 是短 /ɪ/，连上 of 成 /ˈsɪkəv/，别念成 seek。
  shadowing: sick 像吐出来一样短促有力。
  literal: “被它弄到恶心”，指腻了，并非生病。
  situation: 同一件事反复太久，忍耐到了头。
  emotion: 带火气的牢骚。
  examples:
    - en: I'm sick of eating noodles.
      zh: 面条我都吃腻了。
    - en: I'm sick of your excuses.
      zh: 你的借口我听够了。
    - en: I'm sick of being broke.
      zh: 没钱的日子我过够了。
- number: 65
  phrase: There's no way ...
  spoken: There's no way we'll finish today.
  spokenZh: 今天绝不可能做完。
  pronunciation: no 和 way 的双元音都要滑满，There's 很轻。
  shadowing: no、way 一字一顿，同样重。
  literal: “没有路”，即绝无可能，不只是“没办法”。
  situation: 断然否定一种推测，或坚决不肯做。
  emotion: 斩钉截铁。
  examples:
    - en: There's no way she's fifty.
      zh: 她不可能有五十岁。
    - en: There's no way I'm eating that.
      zh: 那东西我说什么也不吃。
    - en: There's no way this will fit.
      zh: 这肯定塞不进去。
- number: 66
  phrase: There's no point in ...
  spoken: There's no point in arguing.
  spokenZh: 争也没用。
  pronunciation: 美音 point in 的 t 常脱落，像 poin-in。
  shadowing: point 之后泄了气似的往下掉。
  literal: point 是“意义、目的”，做了也白做。
  situation: 劝人停止徒劳的事，in 后接动名词。
  emotion: 冷静，也可能是灰心。
  examples:
    - en: There's no point in waiting.
      zh: 再等也没意义。
    - en: There's no point in buying two.
      zh: 没必要买两个。
    - en: There's no point in worrying now.
      zh: 现在担心也没用。
- number: 67
  phrase: Don't bother ...
  spoken: Don't bother cooking for me.
  spokenZh: 不用特意给我做饭。
  pronunciation: Don't 的 t 在 /b/ 前消失，双唇提前合上。
  shadowing: 柔和地降调是体贴，短促地甩出去是赌气。
  literal: “别费那个事”，不是“别打扰”。
  situation: 告诉对方某事不必做，或做了没用。
  emotion: 省人麻烦，也可能冷冰冰。
  examples:
    - en: Don't bother knocking.
      zh: 不用敲门。
    - en: Don't bother calling. They never answer.
      zh: 别打了，他们从来不接。
    - en: Don't bother with the dishes.
      zh: 碗就别管了。
- number: 68
  phrase: It's about time ...
  spoken: It's about time you got a haircut.
  spokenZh: 你早该理发了。
  pronunciation: about time 两个 t 合一，time 送气要足。
  shadowing: time 重重落下，仿佛敲着手表。
  literal: 字面“差不多到时候了”，实为“早该如此”。
  situation: 催一件拖久了的事；从句动词用过去式。
  emotion: 等得不耐烦。
  examples:
    - en: It's about time we left.
      zh: 我们该走了。
    - en: It's about time they fixed this road.
      zh: 这条路早该修了。
    - en: It's about time you showed up!
      zh: 你可算来了！
- number: 69
  phrase: Good thing ...
  spoken: Good thing we left early.
  spokenZh: 幸好我们出门早。
  pronunciation: Good 的 d 不放开，舌尖直接前移发 /θ/。
  shadowing: 先松一口气，Good 高起，early 落稳。
  literal: 省掉了 It's a，“好事”在这里是“幸亏”。
  situation: 躲过麻烦之后，回头肯定先前的做法。
  emotion: 庆幸，略有后怕。
  examples:
    - en: Good thing you checked.
      zh: 多亏你查了一下。
    - en: Good thing I brought cash.
      zh: 还好我带了现金。
    - en: Good thing nobody was hurt.
      zh: 幸好没人受伤。
- number: 70
  phrase: Too bad ...
  spoken: Too bad you can't come.
  spokenZh: 可惜你来不了。
  pronunciation: bad 的 /æ/ 较长，念短念扁就成了 bed。
  shadowing: bad 带一点下滑的拖音才有同情味。
  literal: 不是“太坏”，是“真可惜”。
  situation: 惋惜小遗憾；对丧事太轻，单独硬说则是“那也没辙”。
  emotion: 淡淡的失望。
  examples:
    - en: Too bad it's raining.
      zh: 可惜下雨了。
    - en: Too bad they don't have my size.
      zh: 可惜没有我的尺码。
    - en: Too bad we didn't meet sooner.
      zh: 可惜我们没早点认识。
- number: 71
  phrase: You must be ...
  spoken: You must be exhausted.
  spokenZh: 你一定累坏了。
  pronunciation: must be 省去 t，读 /ˈmʌsbi/；exhausted 的 h 不发音。
  shadowing: 把同情放在 haust 这个长音上。
  literal: must 表推断“一定是”，不是“必须”。
  situation: 体会对方的感受，或初见时猜出对方身份。
  emotion: 善解人意。
  examples:
    - en: You must be Tom's sister.
      zh: 你就是汤姆的姐姐吧。
    - en: You must be so proud.
      zh: 你一定特别自豪。
    - en: You must be joking.
      zh: 你开玩笑的吧。
- number: 72
  phrase: What makes you think ...?
  spoken: What makes you think I'm angry?
  spokenZh: 你怎么会觉得我生气了？
  pronunciation: makes you 相接时 /s/ 偏向 /ʃ/。
  shadowing: 重读 angry 是不解，重读 I'm 则是“凭什么说是我”。
  literal: “什么使你认为”，追问判断的依据。
  situation: 想听理由，或不认同对方的假设。
  emotion: 可以好奇，也容易显得戒备。
  examples:
    - en: What makes you think he's lying?
      zh: 你为什么觉得他在撒谎？
    - en: What makes you think it'll work?
      zh: 你凭什么认为行得通？
    - en: What makes you think I know?
      zh: 你怎么就觉得我知道？
- number: 73
  phrase: Do you happen to ...?
  spoken: Do you happen to have a pen?
  spokenZh: 你身上正好有笔吗？
  pronunciation: happen 的第二个音节只剩鼻音 /pn/。
  shadowing: hap 轻点一下，pen 上扬，别太用力。
  literal: happen to 是“碰巧”，与“发生”无关。
  situation: 问对方没义务知道或拥有的东西。
  emotion: 不抱强求，答“没有”也无妨。
  examples:
    - en: Do you happen to know her number?
      zh: 你会不会正好知道她的电话？
    - en: Do you happen to sell stamps?
      zh: 请问你们卖邮票吗？
    - en: Do you happen to remember his name?
      zh: 你还记得他叫什么吗？
- number: 74
  phrase: I'm having trouble ...
  spoken: I'm having trouble hearing you.
  spokenZh: 我听不太清你说话。
  pronunciation: trouble 是 /ˈtrʌbl/，词尾别加“欧”。
  shadowing: trouble 后不停顿，直接带出 hearing。
  literal: “我正遇到困难”，不是“惹了麻烦”。
  situation: 向客服或医生描述问题，直接跟动名词，不跟 to do。
  emotion: 就事论事，不怪任何人。
  examples:
    - en: I'm having trouble sleeping.
      zh: 我最近睡不好。
    - en: I'm having trouble logging in.
      zh: 我登录不上去。
    - en: I'm having trouble with my phone.
      zh: 我的手机出了点毛病。
- number: 75
  phrase: I can't figure out ...
  spoken: I can't figure out how to open it.
  spokenZh: 我弄不明白怎么打开。
  pronunciation: 美音 figure 读 /ˈfɪɡjər/，r 连到 out 上。
  shadowing: out 比 figure 更重，皱着眉说。
  literal: figure 是“算”，算不出来就是琢磨不透。
  situation: 已经动过脑筋仍无答案，常接 how、why。
  emotion: 有些受挫。
  examples:
    - en: I can't figure out what's wrong.
      zh: 我找不出哪儿有问题。
    - en: I can't figure out why she's upset.
      zh: 我想不通她为什么不高兴。
    - en: I can't figure out this map.
      zh: 这地图我看不懂。
