// Patterns for phrases.js. A cue that ends in `Pitch` is enough alone; index.js combines the others.
export default {
  credentialsPitch: [
    '(帳戶|戶頭|存摺|提款卡|金融卡|銀行帳號)(先|可以|能不能|能|可不可以|)借(我|給我|用)|借(我|用|一下|)(你的|你)(銀行|)(帳戶|戶頭|提款卡|金融卡|存摺)|租(用|借|)(你的|)帳戶',
    '(use|borrow|rent) your (bank account|bank card|debit card|atm card)',
    '(不用|沒用|閒置|多)的(帳戶|戶頭|存摺)|走帳|人頭帳戶',
  ],
  secret: [
    '(驗證|認證|安全|簡訊|確認|授權|動態|檢查|登入)(密|)碼|otp|cvv|cvc|(六|6|四|4)(位數|個數字|碼)|(末|後|背面)(三|3)碼|助記詞|私鑰|簡訊(裡|上|)(的|)(數字|號碼|代碼)',
    '(網銀|銀行|提款|提款卡|金融卡|卡片|網路銀行|帳號|帳戶|登入|交易)(的|和|跟|)密碼|帳密|(銀行|郵局|網銀)(的|)(帳號|帳戶|資料)|你的(帳戶|戶頭)|卡號|信用卡(號|資料|正|背)|提款卡|金融卡|存摺|身(分|份)證(字號|號|正|照|拍|影本)|證件(照片|正)|雙證件',
    '(verification|security|sms|confirmation|login|access|digit|time|text|authentication) (code*|password*|passcode*|number)|(the|that|a) code|your (pin|password*|passcode|login*|passport|id card)|pin (number|code)|seed phrase|recovery phrase|private key',
    '(bank|banking|card|account) (details|number*|info*|login*|password*|credentials)|your (bank account|credit card|debit card|bank card|atm card)|digits',
    '身(分|份)證|健保卡|護照|信用卡|密碼|印章|簡訊|有效(期限|日期)|一組(數字|號碼|代碼)',
    'some numbers|password*|passport|pin|otp|expiry|social security|id photo',
    '簿子|卡片|短信|使用者代號|(那|三|四|六|幾)(個|組|串|位)(數字|號碼|數)|到期日|圖形鎖|自然人憑證|戶口名簿|駕照|網銀|憑證',
    'your id|of your (id|card|licen*)|driver s licen*|username|routing number|security question*|maiden name|recovery|2fa',
    'passcode',
  ],
  askFor: [
    '給我|傳我|發我|告訴我|跟我(說|講)|(傳|發|寄|拍|貼|報)(給|過來|來|一下|一張|張)|(唸|念|讀)(給|一下|出)|截圖|提供|是(多少|什麼|幾號)|幫我(收|接)|借我|(需要|要)你的|回傳|輸入|填',
    '(send|give|tell|text|read|show|forward|pass) (me|it|them|that|this|the|your|over|out|back)|share|provide|what (is|s|was|are) (your|the|it|that)|whats|(i|we) (just |only |ll |will |)need|screenshot|(photo|picture|pic) of|confirm|enter|let me (have|know)',
    '多少|自拍|拍(一下|給|張)|寄來|傳過來|交給我|轉傳|給一下|報一下',
    'read (them|it)|copy of|type (it|in)|what does it say|selfie',
    'paste|reply with',
  ],

  offPlatformPitch: [
    '(加|換|交換|留|給|私|密)(一下|個|下|)(我|你|)(的|個|一下|)(私人|)(line|賴|籟|瀨|微信|wechat|whatsapp|telegram|tg|飛機號)',
    '(line|賴|微信|wechat|whatsapp|telegram|tg)(的|)(id|帳號|號|是|給我|多少|上聊|聊|找我|聯絡|聯繫|搜尋|好友|加我|加一下)|(有|用)(line|賴)(嗎|吧|好)|line me ti',
    '(add|message|text|contact|find|reach|dm|msg|ping|hit) me (up |)(on|at|via|in) (line|whatsapp|telegram|wechat|signal|kakao*)',
    '(my|your|ur) (line|whatsapp|telegram|wechat) (id|is|number|account|handle)|(add|what s|whats|what is|give me|send me) (my|your|ur) (line|whatsapp|telegram|wechat)',
    '(move|switch|chat|talk|continue|go|this|over|there) (to|on|over to|via) (line app|whatsapp|telegram|wechat)|(move|switch|chat|talk|continue|this|over) (to|on|over to|via) line|(have|use|got|on) (line app|whatsapp|telegram|wechat)|you (have|use) line',
    'ㄌㄞ|(要|去|到|用|在|有沒有|有)(賴|line)(嗎|上|聊|啊|吧)|(你|我)的(賴|line)|加(一下|個|)好友',
    '賴我|有(微信|whatsapp|telegram|tg)|line上|加我好友|(掃|scan)(我的|一下|這個|my|the|)qr',
  ],
  messenger: [
    'line|微信|wechat|whatsapp|telegram|tg|skype|kakao*',
    'ig|instagram|qq|viber|signal|id',
    '(加|用|的|我|換|去|到|個)賴|賴(上|聊|給|我|你|號)',
  ],
  leaveHere: [
    '(不常|很少|不太|比較少|沒在|不會)(上|用|開|看)|(這裡|這邊|這個app|這軟體|這個軟體)(不|很|太|聊)|比較方便|方便(聊|聯)|(改|換|轉|移)(到|去|用)|(快|要|即將)(到期|過期|刪|關)|刪(掉|除|帳號)|搜尋|掃|qr|私下|繼續聊|加我|加好友',
    'rarely|seldom|hardly|not (often|on here|here|active)|(don t|dont) (use|check|come)|easier|convenient|(this|the) app|delet*|expir*|privately|add me|scan|instead',
    '搜|號碼|留(個|一下|給)|都用|找我|聊|加|給我|通知|聯絡|帳號|私訊',
    'number|chat*|talk*|text*|message*|username|find me|reach me|continue|do you (have|use)|are you on|add|search',
    '不習慣|不玩|隱私|有嗎|你有',
    'me on|take this',
    '給你|下線',
  ],
};
