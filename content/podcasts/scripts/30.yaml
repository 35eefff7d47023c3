title: The Wrong Party
titleZh: 走错的聚会
patterns:
  - 58
  - 69
  - 71
  - 86
  - 101
  - 110
  - 119
lines:
  - speaker: A
    en: Come in, come in! You must be cold. Help yourself to some food.
    zh: 快进来，快进来！你一定冻坏了。吃的自己拿。
  - speaker: B
    en: Thank you. What a feast! I've never seen so many dishes.
    zh: 谢谢。真丰盛！我从没见过这么多菜。
  - speaker: A
    en: Good thing you came early. My relatives eat fast, especially my uncles.
    zh: 幸好你来得早。我家亲戚吃得可快了，尤其是那几个叔叔。
  - speaker: B
    en: These dumplings are delicious. May I have another plate?
    zh: 这饺子真好吃。我能再来一盘吗？
  - speaker: A
    en: Take two. You're much too thin. Have you tried the fish?
    zh: 来两盘。你太瘦了。鱼尝过了吗？
  - speaker: B
    en: Three times. Your aunt keeps putting it in my bowl.
    zh: 尝了三回了。您姑姑一直往我碗里夹。
  - speaker: A
    en: Of course. So, do you know the bride? Did you work with her before the wedding?
    zh: 当然。对了，你认识新娘吗？婚礼之前你们是同事？
  - speaker: B
    en: No, I've never met her.
    zh: 不，我从没见过她。
  - speaker: A
    en: Then you're a friend of the groom, the man she's marrying.
    zh: 那你就是新郎的朋友了，她要嫁的那位。
  - speaker: B
    en: Believe it or not, I don't know him either.
    zh: 说来您可能不信，他我也不认识。
  - speaker: A
    en: Come to think of it, why are you wearing a helmet? Did you come by motorcycle?
    zh: 这么一想，你怎么还戴着头盔？骑摩托车来的？
  - speaker: B
    en: Yes. My visit has nothing to do with the wedding. I tried to tell you at the door.
    zh: 对。我来这儿跟婚礼没关系。在门口我就想跟您说了。
  - speaker: A
    en: But you've danced with my mother! You're in all the family photos!
    zh: 可你都跟我妈跳过舞了！每张全家福里都有你！
  - speaker: B
    en: She insisted. She wouldn't let me say no. Long story short, I have a package for number twelve.
    zh: 是她非要拉着我，不让我推辞。长话短说，我有个包裹要送到十二号。
  - speaker: A
    en: This is number twenty. Well, you'd better go, then.
    zh: 这儿是二十号。那你还是快去吧。
  - speaker: B
    en: I can't leave yet. Your father has asked me to give a speech.
    zh: 我还走不了。您父亲请我上台致辞呢。
