id: older-head
category: science
title: "Your Head Is Older Than Your Feet"
titleZh: "你的头比脚更老"
reason: "Time runs faster upstairs, and your phone's map depends on it."
reasonZh: "楼上的时间走得更快，而手机导航离不开这一点。"
speed: 1.05
voices: { host: bm_george }
scenes:
  - picture: { layout: "cover" }
    lines:
      - { voice: host, en: "Assuming you have spent most of your life upright, your head is fractionally older than your feet.", zh: "假如你这辈子大部分时间是直立的，那你的头就比脚老那么一丁点。" }
      - { voice: host, en: "That is neither a metaphor nor a riddle, but a measurable consequence of living on a planet.", zh: "这既不是比喻，也不是谜语，而是生活在行星上的一个可以测量的后果。" }
  - picture:
      layout: compare
      title: "Gravity slows time"
      sides:
        - { icon: "arrow-down", label: "Lower down", note: "clocks run slower" }
        - { icon: "arrow-up", label: "Higher up", note: "clocks run faster" }
    lines:
      - { voice: host, en: "Intuition insists that time flows uniformly, indifferent to whatever happens within it.", zh: "直觉坚称时间均匀流逝，对其中发生的一切无动于衷。" }
      - { voice: host, en: "Einstein overturned that assumption, predicting that the closer you are to a massive object, the more slowly time elapses.", zh: "爱因斯坦推翻了这个假设，他预言：离大质量物体越近，时间流逝得越慢。" }
      - { voice: host, en: "The clocks are not malfunctioning; every process, from chemical reactions to daydreams, is equally affected.", zh: "并不是钟出了故障；从化学反应到白日梦，一切过程都同样受影响。" }
  - picture: { layout: "number", icon: "stopwatch", figure: "33 cm", note: "Enough to change a clock's rate" }
    lines:
      - { voice: host, en: "For decades, the discrepancy across everyday distances was far too minuscule to detect.", zh: "几十年里，日常距离上的这种差异都微小到无法探测。" }
      - { voice: host, en: "Then, in twenty ten, physicists in Colorado compared two exquisitely precise atomic clocks, and raised one by thirty-three centimeters.", zh: "到了二〇一〇年，科罗拉多州的物理学家比较了两台极其精密的原子钟，并把其中一台抬高了三十三厘米。" }
      - { voice: host, en: "Sure enough, the elevated clock pulled ahead, just as the equations stipulated.", zh: "果然，抬高的那台走快了，正如方程所预言的那样。" }
  - picture: { layout: "hero", icon: "bed", headline: "Don't move downstairs", note: "You would gain almost nothing" }
    lines:
      - { voice: host, en: "Before you retreat to the basement in pursuit of longevity, bear in mind that the benefit is negligible.", zh: "先别为了长寿躲进地下室，要知道这点好处微不足道。" }
      - { voice: host, en: "Over an entire lifetime, that difference in height adds up to about ninety billionths of a second.", zh: "这点高度差，一辈子累积下来也只有大约九十纳秒。" }
  - picture:
      layout: bars
      title: "Satellite clocks: microseconds a day"
      bars:
        - { label: "Gravity", amount: 45, figure: "+45" }
        - { label: "Speed", amount: 7, figure: "−7" }
        - { label: "Net gain", amount: 38, figure: "+38" }
    lines:
      - { voice: host, en: "For navigation satellites, however, orbiting twenty thousand kilometers overhead, the implications are anything but academic.", zh: "然而，对于在头顶两万公里处运行的导航卫星，这可绝不只是理论问题。" }
      - { voice: host, en: "Weaker gravity makes their clocks gain forty-five millionths of a second daily, while their tremendous velocity cancels out seven.", zh: "较弱的引力让星上的钟每天快四十五微秒，而极高的速度又抵消掉七微秒。" }
  - picture: { layout: "number", icon: "navigate", figure: "11 km", note: "How far light goes in 38 microseconds" }
    lines:
      - { voice: host, en: "The remainder sounds trivial, until you recall that your phone infers its position by timing signals traveling at light speed.", zh: "剩下的差值听着不起眼，可别忘了，手机是靠给光速传播的信号计时来推算位置的。" }
      - { voice: host, en: "In that sliver of time, light covers more than eleven kilometers.", zh: "就在这一丁点时间里，光能跑十一公里多。" }
      - { voice: host, en: "Engineers compensate by deliberately tuning the clocks to run slow before launch, so that they keep in step once aloft.", zh: "工程师的对策是在发射前故意把钟调慢，这样上天之后就正好同步了。" }
  - picture: { layout: "quote", text: "There is no master clock." }
    lines:
      - { voice: host, en: "So the universe has no master clock, only innumerable local ones, each entirely correct.", zh: "所以宇宙中并没有一座标准钟，只有无数座各处的钟，而且每一座都完全正确。" }
      - { voice: host, en: "And you rely on that outrageous fact whenever you look up the way to a restaurant.", zh: "而你每次查去餐馆的路线，靠的都是这个匪夷所思的事实。" }
