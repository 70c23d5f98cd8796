// A line is [who, text, extras]. `me` is the sample sign-in. Extras are `photo`, `unsent`, `replyTo`
// (a line's number, from 1), `reaction` (the other's) and `pause` (hours since the line before).
export const TOGETHER = {
  friends: true,
  favourite: true,
  hoursAgo: 0.2,
  unread: 2,
  lines: [
    ['them', '嗨小晴，看到妳也喜歡爬山，最近有去哪裡走走嗎？'],
    ['me', '上個月去了七星山！風大到帽子差點飛走 😂', { reaction: '😂' }],
    ['them', '哈哈，山頂真的很誇張。我比較常走象山，下班就能去'],
    ['me', '象山的夜景很讚，可是樓梯好多'],
    ['them', '今天天氣太好，忍不住又上去了', { pause: 22 }],
    ['them', null, { photo: true, reaction: '❤️' }],
    ['me', '也太美了吧！', { replyTo: 6 }],
    ['them', '週日有空嗎', { unsent: true }],
    ['them', '週六一起去喝咖啡好嗎？赤峰街有一間手沖很不錯', { pause: 20 }],
    ['me', '好啊，下午兩點以後我都可以', { replyTo: 9, reaction: '👍' }],
    ['them', '那我訂兩點半，中山站 4 號出口見', { pause: 3 }],
    ['them', '他們的檸檬塔 100% 值得點'],
  ],
};

const OUTGOING = {
  hoursAgo: 30,
  lines: [['me', '你好，看到你的自我介紹覺得很親切，想跟你認識一下 😊']],
};

export const FOR_WOMAN = [
  {
    friends: true,
    hoursAgo: 3,
    unread: 1,
    lines: [
      ['them', '妳上次推薦的那本小說我看完了'],
      ['me', '這麼快！結局有猜到嗎？'],
      ['them', '完全沒有，看到半夜兩點，隔天開會一直打呵欠', { reaction: '😂' }],
      ['them', '還有類似的可以推薦嗎？', { pause: 5 }],
    ],
  },
  {
    hoursAgo: 26,
    lines: [
      ['them', 'Hi! I moved back to Taiwan last year. Any favourite coffee places?'],
      ['me', 'Welcome back! Try the lanes around Minsheng, lots of quiet ones.'],
      ['them', '謝謝！我週末去找找看'],
      ['me', '找到喜歡的再跟我說～'],
    ],
  },
  {
    friends: true,
    muted: true,
    hoursAgo: 50,
    unread: 2,
    lines: [
      ['me', '桌遊那天謝謝你教我規則'],
      ['them', '不客氣，妳第一次玩就贏了耶'],
      ['them', '我們這週又要開團，缺一個人'],
    ],
  },
  {
    archived: true,
    hoursAgo: 400,
    lines: [
      ['them', '妳好，很高興認識妳'],
      ['me', '你好，謝謝你的訊息。我想找住得近一點的對象，祝你順利喔'],
      ['them', '了解，也祝妳早日遇到對的人', { reaction: '🙏' }],
    ],
  },
  OUTGOING,
  { friends: true, lines: [] },
];

export const FOR_MAN = [
  {
    friends: true,
    hoursAgo: 1.5,
    unread: 2,
    lines: [
      ['me', '妳說的那家牛肉麵我去吃了，排了四十分鐘'],
      ['them', '值得吧？一定要加酸菜', { reaction: '👍' }],
      ['me', '值得，湯都喝完了'],
      ['them', '下次帶你去吃我家巷口的水餃', { replyTo: 3, pause: 4 }],
      ['them', '不用排隊的那種 😆'],
    ],
  },
  {
    muted: true,
    hoursAgo: 70,
    lines: [
      ['me', '妳好，我也有養貓！妳的貓幾歲了？'],
      ['them', '三歲，每天早上五點準時叫我起床'],
      ['me', '我家那隻是四點半，我贏了', { reaction: '😂' }],
    ],
  },
  {
    archived: true,
    hoursAgo: 500,
    lines: [
      ['me', '嗨，妳也常去看展嗎？'],
      ['them', '對呀，不過我下個月要調去日本工作了，先跟你說一聲'],
      ['me', '恭喜！一切順利'],
    ],
  },
  { hoursAgo: 5, unread: 1, lines: [['them', '你好～你的照片是在哪裡拍的？感覺很放鬆']] },
  {
    scam: true,
    hoursAgo: 9,
    unread: 2,
    lines: [
      ['them', '哈囉，我不常上這裡，加我賴聊好嗎'],
      ['them', '想見面的話，要先幫我買三千的遊戲點數喔'],
    ],
  },
  OUTGOING,
  { friends: true, lines: [] },
];

export const FOR_UNVERIFIED = [
  {
    friends: true,
    hoursAgo: 6,
    lines: [
      ['them', '台南人早餐真的都喝牛肉湯嗎？'],
      ['me', '沒有每天啦，我比較常吃虱目魚粥', { reaction: '😮' }],
    ],
  },
  { hoursAgo: 2, unread: 1, lines: [['them', '嗨，妳週末通常都去哪裡走走？']] },
];

export const SCAM_REQUEST = {
  scam: true,
  hoursAgo: 0.7,
  unread: 3,
  lines: [
    ['them', '妳好，妳的氣質很特別，我覺得我們很有緣'],
    ['them', null, { photo: true }],
    ['them', '我跟著舅舅做虛擬貨幣，每個月穩定獲利，可以帶妳一起賺'],
  ],
};

export const GREETINGS = [
  '嗨，妳好！很高興認識妳',
  '妳也喜歡手沖咖啡嗎？我最近迷上淺焙',
  '看到妳喜歡戶外活動，有推薦的步道嗎？',
  '晚安，今天過得還好嗎？',
  '妳的笑容很有感染力，想跟妳聊聊',
  '哈囉，我剛完成單身認證，來打聲招呼',
  '請問妳假日通常都做些什麼呢？',
  '最近有看什麼好看的劇嗎？我劇荒了',
  '我在學做菜，目前最拿手的是番茄炒蛋 😅',
  '妳是貓派還是狗派？',
  'Hi! Your profile made me smile. How is your week going?',
  '我們好像差不多年紀，想認識一下',
  '如果明天放假，妳最想去哪裡？',
  '第一次用交友軟體，有點緊張，請多指教',
  '妳有去過花蓮嗎？我下個月想去騎車',
  '早安！祝妳今天上班順利',
  '我也常跑河濱，說不定擦身而過好幾次了',
  '想請教一下，台北哪間書店最好逛？',
  '妳好，我想找能一起吃遍夜市的人',
  '看完妳的自我介紹，覺得我們應該聊得來',
  '妳喜歡聽現場演出嗎？',
  '火鍋加芋頭，妳可以接受嗎？這題很重要',
  '嗨～我是工程師，但保證不只會聊電腦',
  '最近開始學攝影，正在找適合散步的地方',
  '妳去過最喜歡的城市是哪裡？',
  '妳好，希望沒有打擾到妳',
  '週末想去看展，有推薦的嗎？',
  '珍奶半糖還是無糖？',
  '我每週打兩次羽球，妳有固定的運動嗎？',
];
