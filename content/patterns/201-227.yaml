- number: 201
  phrase: Little did I know ...
  spoken: Little did I know she was the boss.
  spokenZh: 我哪里知道她就是老板。
  pronunciation: Little 的 tt 轻弹，did I 连读。
  shadowing: 像说书人，Little 高起，know 后留悬念。
  literal: Little 提前引起倒装，意思是“当时浑然不知”。
  situation: 讲往事时预告反转。
  emotion: 戏剧感十足。
  examples:
    - en: Little did I know it would change my life.
      zh: 我哪知道这会改变我的一生。
    - en: Little did I know the mic was on.
      zh: 我万没想到话筒开着。
    - en: Little did I know they had planned a party.
      zh: 我全然不知他们筹备了聚会。
- number: 202
  phrase: '..., only to ...'
  spoken: I ran to the shop, only to find it closed.
  spokenZh: 我跑到店里，结果却关门了。
  pronunciation: only 重音在前，to 弱成 /tə/。
  shadowing: 前半冲上去，逗号之后泄下来。
  literal: 这里不表目的，而是“到头来却”。
  situation: 费了力却得到相反结果，常配 find、realize。
  emotion: 白忙一场的懊恼。
  examples:
    - en: She got home, only to realize she had no key.
      zh: 她到了家才发现没钥匙。
    - en: We waited an hour, only to be sent away.
      zh: 我们等了一小时，却被打发走了。
    - en: He fixed it, only to break it again.
      zh: 他刚修好，却又弄坏了。
- number: 203
  phrase: As luck would have it, ...
  spoken: As luck would have it, a doctor was on board.
  spokenZh: 巧的是，机上正好有位医生。
  pronunciation: would have it 的 have 是实义动词，要读足 /hæv/。
  shadowing: luck 和 have 两拍，讲故事般从容。
  literal: “照运气的安排”，即说来也巧。
  situation: 叙述偶然的转折，好运坏运都能用。
  emotion: 感叹天意。
  examples:
    - en: As luck would have it, one seat was left.
      zh: 巧得很，还剩一个座位。
    - en: As luck would have it, it rained all week.
      zh: 偏偏那一周都在下雨。
    - en: As luck would have it, they were hiring.
      zh: 正巧他们在招人。
- number: 204
  phrase: As if ... weren't enough, ...
  spoken: As if that weren't enough, the car broke down.
  spokenZh: 这还不算完，车又坏了。
  pronunciation: weren't enough 连读，t 常消失。
  shadowing: that 重读，enough 扬起，准备再加一件。
  literal: “仿佛那还不够似的”。
  situation: 倒霉事接二连三；广告也用来追加好处。
  emotion: 哭笑不得。
  examples:
    - en: As if the rain weren't enough, it started to hail.
      zh: 下雨还不够，又下起了冰雹。
    - en: As if one job weren't enough, she took two.
      zh: 一份工作还嫌不够，她干了两份。
    - en: As if that weren't enough, dessert is free.
      zh: 不仅如此，甜点还免费。
- number: 205
  phrase: '..., to say the least'
  spoken: It was awkward, to say the least.
  spokenZh: 往轻了说，也够尴尬的。
  pronunciation: least 的 /st/ 收清楚，to 与 the 都弱。
  shadowing: 评价说完先停，再低声补上这四个词。
  literal: “说得最少也是如此”，实际更甚。
  situation: 句末暗示自己已经嘴下留情。
  emotion: 克制的挖苦。
  examples:
    - en: I was surprised, to say the least.
      zh: 说我吃惊都是轻的。
    - en: His methods are unusual, to say the least.
      zh: 他的方法少说也算不寻常。
    - en: The room was small, to say the least.
      zh: 那房间说小都算客气。
- number: 206
  phrase: For lack of a better word, ...
  spoken: It's, for lack of a better word, weird.
  spokenZh: 这个嘛，姑且说是怪吧。
  pronunciation: lack of a 连成 /ˈlækəvə/，word 别读成 world。
  shadowing: 插入部分低而快，选中的词单独说。
  literal: “因为缺个更好的词”。
  situation: 用词不够准或不够客气时先打招呼。
  emotion: 斟酌中带点歉意。
  examples:
    - en: He's, for lack of a better word, lazy.
      zh: 他这人，说不好听点，就是懒。
    - en: It felt like magic, for lack of a better word.
      zh: 那感觉，姑且说像魔法吧。
    - en: We need more, for lack of a better word, soul.
      zh: 我们需要多一点，怎么说呢，灵魂。
- number: 207
  phrase: '..., no strings attached'
  spoken: It's yours, no strings attached.
  spokenZh: 送你了，没有任何条件。
  pronunciation: strings attached 连读，结尾是 /tʃt/。
  shadowing: 三个重拍放平，像摊开双手。
  literal: “上面没拴线”，不会被人牵着。
  situation: 送礼、资助或试用时打消顾虑。
  emotion: 坦荡，力求取信。
  examples:
    - en: Try it for a month, no strings attached.
      zh: 试用一个月，没有附加条件。
    - en: She lent me the money, no strings attached.
      zh: 她借钱给我，什么条件都没提。
    - en: I'll help, no strings attached.
      zh: 我帮你，不图回报。
- number: 208
  phrase: For better or worse, ...
  spoken: For better or worse, phones have changed us.
  spokenZh: 不论好坏，手机已经改变了我们。
  pronunciation: better or 的两个 /ər/ 连着卷过去。
  shadowing: better 升，worse 降，像天平两端。
  literal: “无论更好还是更坏”，也见于婚礼誓词。
  situation: 承认既成事实而不作评判。
  emotion: 接受，心情复杂。
  examples:
    - en: For better or worse, I'm like my father.
      zh: 好也罢坏也罢，我像我爸。
    - en: For better or worse, it's decided.
      zh: 不管是好是坏，已经定了。
    - en: We're a team, for better or worse.
      zh: 不论顺逆，我们都是一队的。
- number: 209
  phrase: With all due respect, ...
  spoken: With all due respect, I disagree.
  spokenZh: 恕我直言，我不同意。
  pronunciation: due 美音同 do，respect 重音在后。
  shadowing: 语速放慢、音量不加，才显得稳。
  literal: “带着一切应有的尊重”，却预告着反驳。
  situation: 正式场合顶撞上级或权威；不是用来表达敬意的。
  emotion: 客气的外壳，强硬的态度。
  examples:
    - en: With all due respect, that's not true.
      zh: 恕我直言，事实并非如此。
    - en: With all due respect, you weren't there.
      zh: 恕我冒昧，您当时并不在场。
    - en: With all due respect, we've tried that.
      zh: 恕我直言，那办法我们试过了。
- number: 210
  phrase: Far be it from me to ...
  spoken: Far be it from me to judge.
  spokenZh: 我可没资格评判。
  pronunciation: be it 之间带 /j/，be 不能换成 is。
  shadowing: Far 拖长，端着一点架子说。
  literal: “愿此事离我远远的”，即我岂敢。
  situation: 先声明不想干涉，紧接着 but 就干涉了。
  emotion: 文绉绉的假谦虚。
  examples:
    - en: Far be it from me to complain, but it's cold.
      zh: 不是我爱抱怨，可这也太冷了。
    - en: Far be it from me to tell you how to live.
      zh: 我哪敢教你怎么过日子。
    - en: Far be it from me to stop you.
      zh: 我可不敢拦你。
- number: 211
  phrase: At the risk of ...
  spoken: At the risk of sounding rude, how old are you?
  spokenZh: 冒昧问一句，您多大了？
  pronunciation: risk of 连成 /ˈrɪskəv/，k 不送气。
  shadowing: rude 先降后升，停一下再问。
  literal: “冒着……的风险”，抢先说出别人可能的批评。
  situation: 多接 sounding 加形容词，为敏感的话垫一步。
  emotion: 自知不妥仍想说。
  examples:
    - en: At the risk of sounding old, I miss letters.
      zh: 不怕显老，我怀念写信。
    - en: At the risk of repeating myself, save your work.
      zh: 别嫌我啰嗦，记得保存。
    - en: At the risk of stating the obvious, we're late.
      zh: 说句明摆着的，我们迟到了。
- number: 212
  phrase: To play devil's advocate, ...
  spoken: To play devil's advocate, what if it fails?
  spokenZh: 我来唱个反调，万一失败呢？
  pronunciation: advocate 作名词，结尾是 /kət/ 而非 /keɪt/。
  shadowing: dev 与 ad 重读，口气要友好。
  literal: “扮演魔鬼的辩护人”，故意站到反方。
  situation: 检验一个想法，同时表明未必是本人立场。
  emotion: 对事不对人。
  examples:
    - en: To play devil's advocate, do we need an office?
      zh: 我唱个反调，我们真需要办公室吗？
    - en: Just to play devil's advocate, maybe he's right.
      zh: 姑且站在反方说，也许他是对的。
    - en: To play devil's advocate, why not wait?
      zh: 反过来问一句，为什么不等等？
- number: 213
  phrase: Say what you will about ...
  spoken: Say what you will about him, he works hard.
  spokenZh: 不管你怎么说他，他干活是真卖力。
  pronunciation: what you 融成 /ˈwʌtʃə/，will 在此重读。
  shadowing: 前半句让一步，works hard 顶回来。
  literal: will 是“愿意”：随你怎么说。
  situation: 为口碑不佳的对象指出一个不可否认的优点。
  emotion: 不情愿也得服气。
  examples:
    - en: Say what you will about fast food, it's fast.
      zh: 随你怎么说快餐，它确实快。
    - en: Say what you will about my car, it never breaks down.
      zh: 别管怎么说我的车，它从不抛锚。
    - en: Say what you will about her, she's honest.
      zh: 不管怎么说，她很诚实。
- number: 214
  phrase: There's something to be said for ...
  spoken: There's something to be said for a quiet life.
  spokenZh: 平静的生活也自有好处。
  pronunciation: to be 极轻，said 的 d 不爆破。
  shadowing: some 与 said 稍重，像在慢慢点头。
  literal: “有些话可以替它说”，即有可取之处。
  situation: 肯定被人看轻的老办法、慢办法。
  emotion: 成熟，有保留的欣赏。
  examples:
    - en: There's something to be said for paper books.
      zh: 纸质书自有它的好。
    - en: There's something to be said for waiting.
      zh: 等一等也不无道理。
    - en: There's something to be said for small towns.
      zh: 小城也有小城的好。
- number: 215
  phrase: I wouldn't put it past ...
  spoken: I wouldn't put it past him.
  spokenZh: 这种事他干得出来。
  pronunciation: past him 的 h 脱落，读 /ˈpæstɪm/。
  shadowing: past 重读，眯着眼说。
  literal: “我不会把它放在他的限度之外”。
  situation: 认为某人做得出坏事或出格事，不用来夸能力。
  emotion: 不信任，或太了解对方。
  examples:
    - en: I wouldn't put it past her to read my diary.
      zh: 偷看我日记这事她做得出来。
    - en: I wouldn't put it past them to raise the rent.
      zh: 他们涨房租我一点不意外。
    - en: I wouldn't put it past the cat.
      zh: 我看那只猫干得出来。
- number: 216
  phrase: I know better than to ...
  spoken: I know better than to argue with her.
  spokenZh: 我才不会傻到跟她争。
  pronunciation: than to 两个词都弱：/ðəntə/。
  shadowing: better 上带一丝得意。
  literal: 不是比谁懂得多，而是“我明白不该”。
  situation: 凭经验避开蠢事；形式肯定，意思却是不做。
  emotion: 学乖了的精明。
  examples:
    - en: I know better than to trust that forecast.
      zh: 我才不会信那个预报。
    - en: I know better than to ask his age.
      zh: 我可不会傻到问他年龄。
    - en: I know better than to shop hungry.
      zh: 我知道不能饿着肚子买东西。
- number: 217
  phrase: I wouldn't be caught dead ...
  spoken: I wouldn't be caught dead in that hat.
  spokenZh: 打死我也不戴那顶帽子。
  pronunciation: caught 的 t 收住，dead in 连读。
  shadowing: dead 夸张地砸下去。
  literal: “死了也不愿被人撞见那样”。
  situation: 嫌某种穿着或场合丢脸，与危险无关。
  emotion: 戏剧化的嫌弃。
  examples:
    - en: I wouldn't be caught dead wearing pink socks.
      zh: 打死我也不穿粉袜子。
    - en: I wouldn't be caught dead at that club.
      zh: 那家夜店我死也不去。
    - en: I wouldn't be caught dead dancing in public.
      zh: 我说什么也不当众跳舞。
- number: 218
  phrase: I can't for the life of me ...
  spoken: I can't for the life of me remember her name.
  spokenZh: 我死活想不起她的名字。
  pronunciation: life of me 读 /ˈlaɪfəmi/。
  shadowing: life 是爆发点，整段插入语别断开。
  literal: “就算拿命来换也不能”。
  situation: 多接 remember、understand，事情往往很小。
  emotion: 急得抓头。
  examples:
    - en: I can't for the life of me find my passport.
      zh: 我怎么都找不到护照。
    - en: I can't for the life of me see why.
      zh: 我死活不明白为什么。
    - en: I can't for the life of me open this jar.
      zh: 这罐子我怎么都拧不开。
- number: 219
  phrase: Would it kill you to ...?
  spoken: Would it kill you to say thanks?
  spokenZh: 说声谢谢能要你命吗？
  pronunciation: Would it 连读，kill 是短 /ɪ/。
  shadowing: kill 狠狠挑起，句尾上扬。
  literal: 和中文“……会死啊”如出一辙。
  situation: 埋怨亲近的人连小事都不肯做，绝不是礼貌请求。
  emotion: 积怨已久的讽刺。
  examples:
    - en: Would it kill you to smile?
      zh: 笑一下会死啊？
    - en: Would it kill you to call once in a while?
      zh: 偶尔打个电话就那么难吗？
    - en: Would it kill you to be on time?
      zh: 准时一回能要你命吗？
- number: 220
  phrase: Who's to say ...?
  spoken: Who's to say it won't work?
  spokenZh: 谁说就一定行不通呢？
  pronunciation: Who's 与 whose 同音，to 一带而过。
  shadowing: Who 高起，句尾下降，因为不等回答。
  literal: “谁有资格断言”，即谁也说不准。
  situation: 质疑定论，为另一种可能留门。
  emotion: 开放，略带不服。
  examples:
    - en: Who's to say what's normal?
      zh: 什么叫正常，谁说了算？
    - en: Who's to say he won't do it again?
      zh: 谁能保证他不再犯？
    - en: Who's to say you're too old?
      zh: 谁说你年纪太大了？
- number: 221
  phrase: The jury is still out on ...
  spoken: The jury is still out on that idea.
  spokenZh: 那个主意好不好还没定论。
  pronunciation: jury 读 /ˈdʒʊri/，still out on 三词相连。
  shadowing: out 最重，句尾略悬。
  literal: “陪审团还在庭外商议”，裁决未出。
  situation: 证据不足，或自己还没想好喜不喜欢。
  emotion: 观望。
  examples:
    - en: The jury is still out on the new manager.
      zh: 新经理怎么样还不好说。
    - en: The jury is still out on whether it works.
      zh: 它是否有效尚无定论。
    - en: The jury is still out on my haircut.
      zh: 我这发型好不好看还难说。
- number: 222
  phrase: Take ... with a grain of salt
  spoken: Take those reviews with a grain of salt.
  spokenZh: 那些评价别全信。
  pronunciation: grain of 连读，salt 读 /sɔːlt/；英式常把 grain 换成 pinch。
  shadowing: reviews 后小停，后半一口气到 salt。
  literal: “加一粒盐再吞”，听的时候打个折扣。
  situation: 提醒消息来源可能夸大或有偏见。
  emotion: 清醒的怀疑。
  examples:
    - en: Take what he says with a grain of salt.
      zh: 他的话听听就好。
    - en: Take my advice with a grain of salt.
      zh: 我的建议你别全当真。
    - en: I'd take that number with a grain of salt.
      zh: 那个数字我看得打个折扣。
- number: 223
  phrase: Give ... the benefit of the doubt
  spoken: Let's give him the benefit of the doubt.
  spokenZh: 咱们姑且相信他吧。
  pronunciation: doubt 的 b 不发音，give him 读 /ˈɡɪvɪm/。
  shadowing: ben 与 doubt 之间的小音节快速滚过。
  literal: “把疑点的好处给他”，拿不准就往好处想。
  situation: 虽有怀疑但没证据，选择先信任。
  emotion: 宽厚，却非毫无戒心。
  examples:
    - en: Give her the benefit of the doubt.
      zh: 先把她往好处想吧。
    - en: I'll give you the benefit of the doubt this time.
      zh: 这次我姑且信你。
    - en: I try to give people the benefit of the doubt.
      zh: 我尽量不把人往坏处想。
- number: 224
  phrase: '... is a far cry from ...'
  spoken: This is a far cry from my first apartment.
  spokenZh: 这跟我的第一间公寓真是天差地别。
  pronunciation: is a 连读，cry 的 /kr/ 一气呵成。
  shadowing: far 拉得越远，差距越大。
  literal: cry 是“呼喊”，远得喊不到，与哭无关。
  situation: 对比今昔、宣传与现实，变好变坏均可。
  emotion: 感慨或失望。
  examples:
    - en: The room is a far cry from the photos.
      zh: 房间和照片差远了。
    - en: City life is a far cry from the farm.
      zh: 城里的生活和农场大不相同。
    - en: Good is a far cry from perfect.
      zh: 不错离完美还远着呢。
- number: 225
  phrase: '... leaves a lot to be desired'
  spoken: The service leaves a lot to be desired.
  spokenZh: 这服务实在不敢恭维。
  pronunciation: leaves a 连读，desired 的 s 读 /z/。
  shadowing: lot 稍拖，其余保持礼貌的平淡。
  literal: “留下许多可期望之处”，其实就是很差。
  situation: 投诉或评论时体面地批评，别误听成“令人期待”。
  emotion: 冷冷的不满。
  examples:
    - en: My handwriting leaves a lot to be desired.
      zh: 我的字实在拿不出手。
    - en: His timing leaves a lot to be desired.
      zh: 他挑的时机真不怎么样。
    - en: The design leaves a lot to be desired.
      zh: 这设计差得还远。
- number: 226
  phrase: When push comes to shove, ...
  spoken: When push comes to shove, she'll back you.
  spokenZh: 真到紧要关头，她会挺你的。
  pronunciation: push 是 /ʊ/，shove 与 love 押韵。
  shadowing: push 轻推，shove 重推，力度递增。
  literal: “轻推变成猛搡”，局面逼人表态。
  situation: 谈压力之下的真实选择。
  emotion: 严肃，见真章。
  examples:
    - en: When push comes to shove, family comes first.
      zh: 真到关键时刻，家人第一。
    - en: When push comes to shove, he always delivers.
      zh: 到了节骨眼上，他从不掉链子。
    - en: When push comes to shove, will they pay?
      zh: 真到那一步，他们肯掏钱吗？
- number: 227
  phrase: I'd be lying if I said ...
  spoken: I'd be lying if I said I wasn't scared.
  spokenZh: 要说不害怕，那是假的。
  pronunciation: lying 是两个音节 /ˈlaɪɪŋ/，if I 连读。
  shadowing: ly 重读，scared 放轻，像终于承认。
  literal: “我若这么说就是撒谎”，真意与后半句相反。
  situation: 访谈中承认不太好意思直说的感受。
  emotion: 坦诚，露出柔软的一面。
  examples:
    - en: I'd be lying if I said it didn't hurt.
      zh: 说不难过是骗人的。
    - en: I'd be lying if I said I understood.
      zh: 要说我听懂了，那是假话。
    - en: I'd be lying if I said money didn't matter.
      zh: 说钱不重要，那是违心话。
