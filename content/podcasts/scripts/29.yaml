title: The Band Is Back
titleZh: 乐队回来了
patterns:
  - 82
  - 83
  - 115
  - 130
  - 138
  - 174
  - 195
  - 220
lines:
  - speaker: A
    en: Grandpa, whatever happened to your old rock band?
    zh: 爷爷，您以前那支摇滚乐队后来怎么样了？
  - speaker: B
    en: We stopped when we got jobs. But now that we're retired, we're playing again.
    zh: 大家上班以后就散了。不过现在都退休了，我们又玩起来了。
  - speaker: A
    en: I can't get over this photo. Look at that hair! Were you famous?
    zh: 这张照片太让我吃惊了。瞧这头发！你们当时有名吗？
  - speaker: B
    en: I wouldn't go so far as to say famous. Our biggest audience was nine people.
    zh: 有名还谈不上。观众最多的一场有九个人。
  - speaker: A
    en: Aren't you a little old for rock music?
    zh: 您玩摇滚，年纪是不是大了点？
  - speaker: B
    en: Who's to say what's old? The more we play, the more alive I feel.
    zh: 多大算老，谁说了算？我们越玩，我越觉得有活力。
  - speaker: A
    en: Is everyone from the photo still in the band?
    zh: 照片上的人都还在乐队里吗？
  - speaker: B
    en: All four of us. We practice every night until nearly eight o'clock.
    zh: 四个都在。我们每晚都排练，一直练到快八点呢。
  - speaker: A
    en: Do you still remember the lyrics? All the words to the songs?
    zh: 歌词您还记得吗？每首歌的词都记得？
  - speaker: B
    en: No, so we improvise. We make up new ones every time. Mostly about our knees.
    zh: 不记得，所以我们即兴发挥，每次现编。多半是唱我们的膝盖。
  - speaker: A
    en: Well, you never know who might be listening. Maybe you'll be stars.
    zh: 嗯，说不准谁会听到呢。没准你们能成明星。
  - speaker: B
    en: We already have a gig. A real show, this Friday, at the old people's home.
    zh: 我们已经接到演出了。正式的，这周五，在养老院。
  - speaker: A
    en: That's great! Are you nervous?
    zh: 太棒了！您紧张吗？
  - speaker: B
    en: No. Take it from me, the secret is choosing the right crowd. We played there last week, too.
    zh: 不紧张。听我的，秘诀是选对观众。我们上周也在那儿演过。
  - speaker: A
    en: And they asked you back? They must love your music.
    zh: 他们还请你们再去？那一定很喜欢你们的音乐。
  - speaker: B
    en: They smiled the whole time. The nurse says they all turned off their hearing aids.
    zh: 他们从头笑到尾。护士说，他们全都把助听器关了。
