title: The Music Upstairs
titleZh: 楼上的琴声
patterns:
  - 59
  - 63
  - 74
  - 105
  - 133
  - 134
  - 152
lines:
  - speaker: B
    en: Sorry to bother you, but I live in the apartment below yours.
    zh: 打扰一下，我住在你家楼下。
  - speaker: A
    en: Oh, hello! We've never met. Is something wrong?
    zh: 哦，你好！我们还没见过呢。有什么事吗？
  - speaker: B
    en: I'm having trouble sleeping. Someone plays the violin every night at eleven.
    zh: 我最近睡不好。每天晚上十一点都有人拉小提琴。
  - speaker: A
    en: I know the sound you mean. Is it very loud in your bedroom?
    zh: 我知道你说的那个声音。在你卧室里听着很响吗？
  - speaker: B
    en: Let's just say my cat has moved into the bathroom.
    zh: 这么说吧，我家的猫已经搬进卫生间了。
  - speaker: A
    en: Poor thing. It is a dreadful noise. Really, really bad.
    zh: 真可怜。那声音是够可怕的，实在太难听了。
  - speaker: B
    en: No offense, but it's like a door that needs oil. It just squeaks.
    zh: 你别介意啊，那就像一扇缺油的门，光是吱吱响。
  - speaker: A
    en: I agree completely. I can't stand it either.
    zh: 我完全同意。我也受不了。
  - speaker: B
    en: Then is there any chance you could practice in the afternoon?
    zh: 那你有没有可能改到下午练？
  - speaker: A
    en: Me? I don't play. I wear earplugs to keep the sound out of my ears.
    zh: 我？我不会拉琴。我都是戴着耳塞挡那个声音的。
  - speaker: B
    en: Then who is it? I'd appreciate it if you gave me a name.
    zh: 那是谁？麻烦你告诉我名字。
  - speaker: A
    en: It's a lady who rehearses on the roof. She's getting ready for her son's birthday.
    zh: 是一位在楼顶排练的女士。她在为儿子的生日做准备。
  - speaker: B
    en: On the roof? In this weather? How long has she been learning?
    zh: 在楼顶？这种天气？她学了多久了？
  - speaker: A
    en: Three weeks. She wants to play for two hours.
    zh: 三个星期。她打算拉两个小时。
  - speaker: B
    en: Well, I feel sorry for her son. When is the big day?
    zh: 那我真同情她儿子。是哪一天？
  - speaker: A
    en: This Saturday. She's small, with gray hair and a red coat.
    zh: 这周六。她个子小小的，头发花白，穿件红大衣。
  - speaker: B
    en: Oh. That's my mother. She said she was taking out the trash.
    zh: 哦。那是我妈。她说她是去倒垃圾的。
