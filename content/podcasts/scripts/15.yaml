title: The Perfect Plant
titleZh: 完美的盆栽
patterns:
  - 77
  - 79
  - 90
  - 98
  - 132
  - 144
  - 169
  - 181
lines:
  - speaker: A
    en: Welcome back! Before you go into your office, you might want to sit down.
    zh: 欢迎回来！进办公室之前，你还是先坐下吧。
  - speaker: B
    en: Why? I only asked you to keep an eye on my desk.
    zh: 怎么了？我只是请你帮我照看一下办公桌啊。
  - speaker: A
    en: It's your little tree. I can't bring myself to look at it.
    zh: 是你那棵小树。我都不忍心看它。
  - speaker: B
    en: My tree? What happened?
    zh: 我的树？出什么事了？
  - speaker: A
    en: I read that, as a rule of thumb, plants need water twice a week.
    zh: 我看书上说，一般来讲，植物一周要浇两次水。
    say: { read: red }
  - speaker: B
    en: You watered it? For the whole month?
    zh: 你给它浇水了？浇了整整一个月？
  - speaker: A
    en: Yes, but no matter how much I gave it, it didn't grow. The soil is soaked.
    zh: 对，可不管浇多少它都不长。土都湿透了。
  - speaker: B
    en: So that's why the carpet is wet. Did you do anything else?
    zh: 怪不得地毯是湿的。你还做什么了？
  - speaker: A
    en: I managed to carry it up to the roof for some sun. Then the leaves began to fade.
    zh: 我好不容易把它搬到楼顶晒太阳。结果叶子开始褪色了。
  - speaker: B
    en: They lost their color? I don't blame you for trying. That was kind.
    zh: 颜色都没了？我不怪你，你也是好心。
  - speaker: A
    en: I even sang to it. I said, you'll be strong again before you know it.
    zh: 我还给它唱歌。我说，你很快就会好起来的。
  - speaker: B
    en: Did the singing help at all?
    zh: 唱歌管用吗？
  - speaker: A
    en: No, but the people next door asked to change offices.
    zh: 不管用，不过隔壁的同事申请换办公室了。
  - speaker: B
    en: Listen, that tree is artificial. It's made of plastic. I bought it at the supermarket.
    zh: 听我说，那棵树是假的，塑料做的。我在超市买的。
  - speaker: A
    en: Plastic? Oh, what a relief! So I didn't kill anything.
    zh: 塑料的？哎呀，那我就放心了！我什么都没养死。
  - speaker: B
    en: No. And how is the real one, the small one behind my computer?
    zh: 没有。那盆真的怎么样了？电脑后面那盆小的。
  - speaker: A
    en: There's one behind your computer?
    zh: 你电脑后面还有一盆？
