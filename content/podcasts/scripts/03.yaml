title: The Easy Bookshelf
titleZh: 简单的书架
patterns:
  - 10
  - 13
  - 27
  - 36
  - 42
  - 43
  - 45
  - 46
lines:
  - speaker: A
    en: How come you're not answering your phone?
    zh: 你怎么不接电话？
  - speaker: B
    en: I'm in the middle of building our new bookshelf.
    zh: 我正在装咱们的新书架呢。
  - speaker: A
    en: Still? You started right after breakfast.
    zh: 还在装？你吃完早饭就开始了。
  - speaker: B
    en: It took me two hours to open all the little bags.
    zh: 光是拆那些小袋子，我就花了两个小时。
  - speaker: A
    en: The man in the shop said it was simple to assemble.
    zh: 店里的人说组装起来很简单啊。
  - speaker: B
    en: Yes. He said, all you have to do is put the pieces together.
    zh: 是啊。他说，你只要把零件拼起来就行。
  - speaker: A
    en: Did you read the manual? That little book with the pictures?
    zh: 你看说明书了吗？就是那本带图的小册子。
  - speaker: B
    en: I'm using it. It's under the short leg.
    zh: 我正用着呢。垫在短的那条腿下面了。
  - speaker: A
    en: You're supposed to read it first! Why is the whole thing so wobbly?
    zh: 那是要先看的！这东西怎么摇摇晃晃的？
  - speaker: B
    en: It only moves when you touch it. Or when you breathe.
    zh: 只有碰它的时候才会晃。喘气的时候也会。
  - speaker: A
    en: And what are these six pieces on the floor?
    zh: 那地上这六个零件是怎么回事？
  - speaker: B
    en: Those are spare parts. I ended up with a few extra ones.
    zh: 那些是备用件。我装到最后多出来几个。
  - speaker: A
    en: It's also very wide. And where do the books go?
    zh: 而且它也太宽了。书往哪儿放呢？
  - speaker: B
    en: On top, I think. There's room for hundreds, if they all lie down.
    zh: 放上面吧。要是都平着放，能放好几百本呢。
  - speaker: A
    en: Why don't we take it apart and start again?
    zh: 要不咱们拆了重装吧？
  - speaker: B
    en: All right. I should have waited for you. Pass me the box.
    zh: 好吧。我真该等你一起装。把箱子递给我。
  - speaker: A
    en: Hold on. Did you look at the picture on this box?
    zh: 等一下。你看过箱子上的图吗？
  - speaker: B
    en: No. Why do you ask?
    zh: 没有。问这个干什么？
  - speaker: A
    en: Because the bookshelf is still in the car. You've been building our bed.
    zh: 因为书架还在车里。你装了半天的是咱们的床。
