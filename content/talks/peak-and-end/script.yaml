id: peak-and-end
category: psychology
title: "Why We Sometimes Choose More Pain"
titleZh: "为什么我们有时宁愿多受点罪"
reason: "Memory keeps the peak and the ending, and throws away the clock."
reasonZh: "记忆只留下高峰和结尾，却把时长抛在脑后。"
speed: 1.05
voices: { host: af_heart }
scenes:
  - picture: { layout: "cover" }
    lines:
      - { voice: host, en: "Offered a choice between some pain and the same pain with extra discomfort attached, no rational person would hesitate.", zh: "一边是一份痛苦，一边是同样的痛苦外加一段不适，理性的人选起来都不会犹豫。" }
      - { voice: host, en: "Yet under the right circumstances, most of us will cheerfully volunteer for the worse deal.", zh: "然而在特定情形下，我们大多数人会欣然选择更吃亏的那个。" }
  - picture: { layout: "number", icon: "snow", figure: "14°C", note: "One hand, sixty seconds" }
    lines:
      - { voice: host, en: "The psychologist Daniel Kahneman and his colleagues demonstrated this with nothing more elaborate than a tub of cold water.", zh: "心理学家丹尼尔·卡尼曼和同事只用一盆冷水就证明了这一点。" }
      - { voice: host, en: "In one trial, participants immersed a hand for sixty seconds at fourteen degrees Celsius, which is unpleasant but tolerable.", zh: "在一轮试验中，参与者把手在十四摄氏度的水里浸六十秒，难受，但还能忍。" }
  - picture:
      layout: bars
      title: "Seconds in cold water"
      bars:
        - { label: "Short trial", amount: 60, figure: "60" }
        - { label: "Long trial", amount: 90, figure: "60 + 30" }
    lines:
      - { voice: host, en: "In the other, they endured that identical minute, followed by thirty additional seconds as the water was warmed ever so slightly.", zh: "在另一轮中，他们先熬过同样的一分钟，再多泡三十秒，其间水温稍稍升高。" }
      - { voice: host, en: "It rose by only about one degree, so it still hurt, just marginally less.", zh: "水温只升了一度左右，所以还是疼，只是略微轻了一点。" }
  - picture: { layout: "number", icon: "people", figure: "69%", note: "chose to repeat the longer trial" }
    lines:
      - { voice: host, en: "Asked which ordeal they would rather go through again, more than two thirds opted for the longer one.", zh: "被问到愿意重来哪一轮时，超过三分之二的人选了更长的那一轮。" }
      - { voice: host, en: "Objectively it contained more suffering, but in retrospect it seemed milder.", zh: "客观上它包含更多痛苦，可回想起来却显得更温和。" }
  - picture:
      layout: steps
      title: "What memory keeps"
      steps:
        - { icon: "flame", label: "The peak" }
        - { icon: "flag", label: "The end" }
        - { icon: "film", label: "The story" }
    lines:
      - { voice: host, en: "Memory, it turns out, is less a diligent accountant than a ruthless film editor.", zh: "原来，记忆与其说是勤勉的会计，不如说是无情的剪辑师。" }
      - { voice: host, en: "It preserves the most intense moment and the closing scene, while largely disregarding duration.", zh: "它保留最强烈的一刻和最后一幕，至于持续了多久，则基本不予理会。" }
      - { voice: host, en: "This tendency, known as the peak-end rule, helps explain how a bitter quarrel at the airport can taint a glorious holiday.", zh: "这种倾向叫作峰终定律，它有助于解释为什么机场的一场激烈争吵能毁掉整个美好的假期。" }
  - picture:
      layout: compare
      title: "You have two selves"
      sides:
        - { icon: "pulse", label: "Experiencing", note: "lives each moment" }
        - { icon: "images", label: "Remembering", note: "makes the choices" }
    lines:
      - { voice: host, en: "Kahneman concluded that each of us effectively harbors two selves, whose interests frequently diverge.", zh: "卡尼曼由此认为，我们每个人身上其实住着两个自我，而它们的利益常常不一致。" }
      - { voice: host, en: "The experiencing self lives through every second, but has no say in what happens next.", zh: "“体验自我”亲历每一秒，却对接下来的事毫无发言权。", say: { lives: livz } }
      - { voice: host, en: "The remembering self clings to a few distorted snapshots, and makes all the decisions.", zh: "“记忆自我”抓着几张失真的快照不放，却包揽了所有决定。" }
  - picture: { layout: "quote", text: "Look after your endings." }
    lines:
      - { voice: host, en: "That is unsettling, but you can also turn it to your advantage.", zh: "这令人不安，但你也可以反过来利用它。" }
      - { voice: host, en: "Wind down a grueling workout gently, or round off a tedious study session with something you relish.", zh: "艰苦的锻炼不妨舒缓地收尾，枯燥的学习不妨用你喜欢的内容来结束。", say: { Wind: Wined } }
      - { voice: host, en: "You won't have erased the effort, but you may have persuaded the editor to commission a sequel.", zh: "辛苦并不会因此抹去，但你也许已经说服了那位剪辑师再拍一部续集。" }
