title: A Room with a View
titleZh: 海景房
patterns:
  - 103
  - 127
  - 142
  - 143
  - 150
  - 222
  - 224
  - 225
lines:
  - speaker: B
    en: Here we are! A cozy apartment, small and warm, in the heart of the city.
    zh: 到了！温馨的公寓，小巧又暖和，就在市中心。
  - speaker: A
    en: This is a far cry from the pictures. The ad said it was spacious.
    zh: 这跟照片差得也太远了。广告上说很宽敞。
  - speaker: B
    en: You should take our ads with a grain of salt.
    zh: 我们的广告嘛，您不能全信。
  - speaker: A
    en: There's no room for a chair, let alone a bed.
    zh: 连椅子都放不下，更别说床了。
  - speaker: B
    en: The bed comes out of the wall. Keep in mind that you'll never need to walk far.
    zh: 床是从墙里拉出来的。您要想到，住这儿永远不用走远路。
  - speaker: A
    en: And the kitchen leaves a lot to be desired. Why is the shower in it?
    zh: 厨房也实在不敢恭维。淋浴怎么装在厨房里？
  - speaker: B
    en: To be fair, you can wash yourself and the dishes together. It's efficient. It saves time.
    zh: 说句公道话，您可以连人带碗一起洗。效率高，省时间。
  - speaker: A
    en: It's dark, not to mention noisy. And where is the sea view?
    zh: 这儿又暗，而且还吵。还有，海景在哪儿？
  - speaker: B
    en: Stand on this box and look left. Do you see the fish shop?
    zh: 站到这个箱子上往左看。看见那家鱼店了吗？
  - speaker: A
    en: Yes. It has a picture of the sea on its door.
    zh: 看见了。门上有一幅大海的画。
  - speaker: B
    en: And when the wind is right, you can smell it, too.
    zh: 风向合适的时候，您还能闻到海的味道。
  - speaker: A
    en: I noticed that on the stairs.
    zh: 我在楼梯上就闻到了。
  - speaker: B
    en: There you are. So, what do you think?
    zh: 这不就是嘛。您觉得怎么样？
  - speaker: A
    en: I'm torn between laughing and crying. Why did the last tenant leave?
    zh: 我真是哭笑不得。上一个租客为什么搬走？
  - speaker: B
    en: The man who rented it? He hasn't left yet.
    zh: 租这儿的那位先生？他还没搬呢。
  - speaker: A
    en: Then where is he?
    zh: 那他人呢？
  - speaker: B
    en: Please speak softly. I closed the bed a little too quickly.
    zh: 请小声点。我刚才收床收得有点急。
