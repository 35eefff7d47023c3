id: ship-of-theseus
category: ideas
title: "Are You Still the Same Person?"
titleZh: "你还是原来的你吗"
reason: "An ancient ship and a wooden shrine put identity to the test."
reasonZh: "一艘古船和一座木造神宫，拷问什么才算“同一个”。"
speed: 1.05
voices: { host: am_fenrir, guest: bf_emma }
scenes:
  - picture: { layout: "cover" }
    lines:
      - { voice: host, en: "Philosophers have been quarreling about one wooden boat for two thousand years, so what exactly is the fuss?", zh: "哲学家为一条木船争了两千年，到底有什么好争的？" }
      - { voice: guest, en: "According to Plutarch, the Athenians preserved the ship of their hero Theseus as a kind of monument.", zh: "据普鲁塔克记载，雅典人把英雄忒修斯的船当作纪念物保存了下来。" }
  - picture:
      layout: steps
      title: "Plank by plank"
      steps:
        - { icon: "boat", label: "All old" }
        - { icon: "hammer", label: "Repairs" }
        - { icon: "sparkles", label: "All new" }
    lines:
      - { voice: guest, en: "Whenever a plank decayed, they took it out and substituted sound timber.", zh: "每当有木板朽坏，他们就把它拆下来，换上结实的木料。" }
      - { voice: guest, en: "Suppose that eventually not a single original splinter remains; is it still the same vessel?", zh: "假设到最后连一根原来的木刺都不剩了，它还是同一艘船吗？" }
      - { voice: host, en: "I'm inclined to say yes, since the change was gradual and there's no obvious threshold.", zh: "我倾向于说是，因为变化是渐进的，并没有明显的分界点。" }
  - picture:
      layout: compare
      title: "Which is the real ship?"
      sides:
        - { icon: "boat", label: "Repaired", note: "same history" }
        - { icon: "construct", label: "Reassembled", note: "same wood" }
    lines:
      - { voice: guest, en: "Then Thomas Hobbes has an ingenious trap for you.", zh: "那托马斯·霍布斯给你准备了一个巧妙的陷阱。" }
      - { voice: guest, en: "Imagine that someone hoarded every discarded plank, and painstakingly put them all back together.", zh: "想象有人把每块废弃的木板都囤了起来，再费尽心思把它们拼回原样。" }
      - { voice: host, en: "So now there are two contenders, each with a perfectly legitimate claim.", zh: "这下就有两个竞争者了，而且各自的理由都完全站得住。" }
      - { voice: guest, en: "Exactly, and our intuitions about continuity and substance, which normally coincide, are suddenly pulled apart.", zh: "没错。我们关于“延续”和“材料”的直觉平时是一致的，这下突然被拆开了。" }
  - picture: { layout: "speakers", question: "Is it only a word game?" }
    lines:
      - { voice: host, en: "Forgive my skepticism, but doesn't this boil down to a trivial dispute over vocabulary?", zh: "恕我多疑，这说到底不就是无关紧要的字眼之争吗？" }
      - { voice: guest, en: "Perhaps, but the answer determines what a culture considers worth preserving.", zh: "也许吧，但答案决定了一种文化认为什么才值得保存。" }
  - picture: { layout: "number", icon: "hammer", figure: "20 years", note: "Then the Ise shrine is built again" }
    lines:
      - { voice: guest, en: "At Ise, in Japan, the main shrine is rebuilt from scratch every twenty years.", zh: "在日本伊势，神宫的正殿每二十年就要从头重建一次。" }
      - { voice: guest, en: "The tradition stretches back some thirteen centuries, with interruptions, so the building is simultaneously ancient and brand new.", zh: "这个传统虽有中断，却已延续了约十三个世纪，所以那座建筑既古老又崭新。" }
      - { voice: guest, en: "What gets handed down is the craftsmanship, rather than the perishable material.", zh: "代代相传的是手艺，而不是会朽坏的材料。" }
  - picture: { layout: "number", icon: "water", figure: "120 days", note: "The life of a red blood cell" }
    lines:
      - { voice: host, en: "I have an uneasy suspicion that you're about to bring up my body.", zh: "我隐隐觉得不妙，你是不是要说到我的身体了。" }
      - { voice: guest, en: "Inevitably, because your red blood cells last about four months, and the lining of your gut mere days.", zh: "躲不掉的，因为你的红细胞大约只能活四个月，肠道内壁更是只有几天。" }
      - { voice: guest, en: "Most of your neurons endure for life, but even their components are perpetually being replenished.", zh: "你的大多数神经元会伴你一生，但就连它们的组成部分也在不停地更新。" }
  - picture: { layout: "quote", text: "You are more like a song than a stone." }
    lines:
      - { voice: host, en: "Then what entitles me to call that child in the old photographs myself?", zh: "那我凭什么说老照片里的那个孩子就是我？" }
      - { voice: guest, en: "Arguably, you are a pattern that persists, much as a melody survives a change of instrument.", zh: "可以说，你是一种延续着的模式，就像旋律换了乐器依然是那段旋律。" }
      - { voice: guest, en: "And I find that rather consoling, because it means you can change profoundly without ever being lost.", zh: "我倒觉得这很令人宽慰，因为这意味着你可以脱胎换骨，却不会失去自己。" }
