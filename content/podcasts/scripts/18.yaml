title: The Sandwich Thief
titleZh: 谁偷了三明治
patterns:
  - 94
  - 107
  - 136
  - 153
  - 187
  - 198
  - 215
  - 223
lines:
  - speaker: A
    en: What's the deal with the camera on the office fridge?
    zh: 办公室冰箱上那个摄像头是怎么回事？
  - speaker: B
    en: My sandwich has vanished three days in a row. It's just gone.
    zh: 我的三明治连着三天不翼而飞，就那么没了。
  - speaker: A
    en: Since when are you a police officer?
    zh: 你什么时候当上警察了？
  - speaker: B
    en: Last time I checked, stealing was a crime. You can't get away with it here.
    zh: 我没记错的话，偷东西是犯法的吧。在这儿别想蒙混过关。
  - speaker: A
    en: Do you have a suspect? Who do you think did it?
    zh: 你有怀疑对象吗？你觉得是谁干的？
  - speaker: B
    en: The new manager. I wouldn't put it past him. He always looks hungry.
    zh: 新来的经理。这种事他干得出来，他总是一副很饿的样子。
  - speaker: A
    en: Give him the benefit of the doubt. You can't accuse a man without evidence.
    zh: 先别把人往坏处想。没有证据，不能随便说是人家干的。
  - speaker: B
    en: That's why I need the video. Then I can prove it.
    zh: 所以我才要录像，这样就能证明了。
  - speaker: A
    en: And what has the camera shown so far?
    zh: 那摄像头到现在拍到什么了？
  - speaker: B
    en: Only me, opening the door and looking sad.
    zh: 只拍到我打开冰箱门，一脸伤心。
  - speaker: A
    en: Let me get this straight, you make a sandwich every morning, and by noon it isn't there?
    zh: 我捋一下，你每天早上做一个三明治，到中午它就不在了？
  - speaker: B
    en: Exactly. Cheese and egg, in a green box.
    zh: 没错。奶酪鸡蛋的，装在绿色的盒子里。
  - speaker: A
    en: Correct me if I'm wrong, but didn't you start cycling to work three days ago?
    zh: 我要是没记错，你是三天前开始骑车上班的吧？
  - speaker: B
    en: Yes. I put the box on my car while I get the bike out. Why?
    zh: 对。我推自行车的时候，先把盒子放在汽车顶上。怎么了？
  - speaker: A
    en: Your wife just sent me a photo. There are three green boxes on your car.
    zh: 你太太刚给我发了张照片。你的车顶上有三个绿盒子。
  - speaker: B
    en: I see. Could you help me take a letter off the manager's desk?
    zh: 明白了。你能帮我把经理桌上的一封信拿回来吗？
