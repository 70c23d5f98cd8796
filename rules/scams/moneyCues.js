// Patterns for phrases.js. A cue that ends in `Pitch` is enough alone; index.js combines the others.
export default {
  transferPitch: [
    '解除(分期|扣款|自動扣款|重複扣款|設定|凍結|警示)|(安全|監管|指定|公證|監控)(帳戶|帳號)|金流(認證|驗證|服務)|解凍(金|費)|無卡存款',
    'safe account|secure account|western union|moneygram|wire (me|the money|the funds|it to)|unfreeze',
    '交付監管|(protected|holding|government) account',
  ],
  bankMachine: [
    'atm|提款機|櫃員機|網銀|網路銀行|網上銀行|臨櫃|行員|銀行(問|的人問|櫃檯)',
    'cash machine|online banking|banking app|teller|bank asks',
    '櫃(檯|台|員)|郵局|銀行|超商機台',
    'bank|officer|machine',
  ],
  steps: [
    '操作|(照|按|依|聽)(照|著|)(我|指示|客服|步驟|專員)|指示|步驟|輸入|英文(介面|模式)|(不要|別)掛|取消(訂單|扣款|分期|設定|會員)|就說|(不要|別)(說|講|告訴)|教你|怎麼按',
    'follow (my|the|these)|instruction*|steps|enter|press|type in|stay on the|walk you through|tell them|just say|(don t|dont|do not) (tell|mention)',
    '用途|(別|不要)提|照我|按(鍵|下)|畫面|打給我|帶你(弄|做|用)|代碼|約定(帳|轉)|設定|更正|取消',
    'button*|call me|what to (do|say)|cancel|say it s|say it is',
  ],
  sendMoney: [
    '匯款|轉帳|(匯|轉|打|存)(錢|款|一筆|點錢)|匯(到|入|進|給|過來|過去)|轉(入|進|給我|到這|到我|到以下|到下)|先匯|(錢|存款|款項)(先|都|全部|)(轉|匯|移|領出)|匯(個|)(1|2|3|4|5|6|7|8|9|一萬|兩|三|五|十|幾)|轉(一|兩|三|五|十|幾)(萬|千)',
    '(bank|the|a) transfer|transfer (it|everything|to this|to my)|wire|remit*|(transfer|send|move|deposit) (me |)(the |some |your |that |)(money|funds|cash|savings|payment|nt|usd|usdt|1|2|3|4|5|6|7|8|9)',
    '打到|存(到|入|進)|領出來|提領|代收|轉(出|走|過來|過去|一下)|幫我(轉|匯)|匯',
    'move (it|them|everything)|send it|forward (it|the)|withdraw*|pay (it |)into|paypal|zelle',
  ],
  account: [
    '(這個|以下|下面|下列|我的|我給你的|我朋友的|他的|我|朋友|公司|另一個|海外|私人)(的|)(銀行|)(帳戶|帳號|戶頭|錢包地址)|錢包地址|銀行代碼|帳號(是|如下)',
    '(this|my|the following|that|his|her|agent s|friend s|lawyer s|another|overseas) (bank |)(account|wallet)|account (below|number)|wallet address',
    '帳戶|戶頭|帳號|名下',
    'account|accounts|iban|swift',
  ],
  pressure: [
    '(馬上|立刻|立即|盡快|儘快|趕快|快點|現在就)(去|匯|轉|處理|把)|退(還|給你)|今天(之前|以前|內|一定|就)|來不及|否則|一定要|不然(就|會|你)|(不要|別)(告訴|跟家人|讓家人)|保密|凍結|重複扣款|設(定|)(錯|成)|洗錢|涉嫌|異常|愛我|相信我|證明',
    'right (now|away)|immediately|urgent*|asap|before (midnight|tonight|it)|otherwise|or else|frozen|(don t|dont|do not) tell|secret|love me|trust me|prove|laundering',
    '檢察官|警官|地檢|金管會|法院|任何人|千萬(別|不)|截止|最後|只剩|今晚|今天|明天(就|前|之前)|扣款|誤設|警示',
    'today|tonight|tomorrow|police|prosecutor|not safe|aren t safe|isn t safe|hurry|quickly|anyone|deadline',
  ],
  depositPitch: [
    '(見面|約會|誠意|出場|贖身|身分|身份|安全)(保證|驗證|認證|)(金|押金)|(見面|出場|贖身)費',
    '誠意金|(送|給|買給)我(一點|一些|點|幾張|)(遊戲點|點數|點卡)',
  ],
  points: [
    '點數|點卡|遊戲(點|幣|卡)|(禮品|禮物|儲值|蘋果|充值)卡|gash|mycard|my card點|itunes|貝殼幣|(apple|google|steam|razer|amazon) (store |play |gift |gold |)(卡|card*|點)|google play',
    'gift card*|game (point*|card*|credit*)|prepaid card*|voucher*|points card*',
  ],
  buyForMe: [
    '(幫|替|給)我(去|)(超商|便利商店|)(買|儲|刷)|先(去|幫我|)(超商|便利商店|)買|(去|到)(超商|便利商店|全家|小七|711|7 11)(幫我|)買|序號|卡號|拍(給我|照給我|照傳|下來)|刮開|買(個|張|)(1|2|3|5|一|兩|三|五|幾)',
    '(buy|get|grab|send|purchase|pick up) me|for me|i need|serial|scratch|code*|(photo|picture|pic) of|(please|you|go|just|first) (buy|purchase|get)',
  ],
  meeting: [
    '見面|見你|見我|碰面|約會|約我|出來|出場|赴約|過去找你|來找你|去找你|陪你|經紀(人|)|(不是|是不是)(警察|條子)|確認(你的|)(身分|身份)|誠意',
    'meet*|see (you|me)|date|visit*|come (to|over)|not a cop|not police|my (manager|agency|boss)|serious',
    '視訊|見個面|碰個面|看你|出去|約|飛(去|來|過)|來台灣|媽媽桑|店裡|規矩|規定|老闆|會所|新客|第一次|休假',
    'video call|fly|come|club|first time|policy|rule*|leave',
  ],
  deposit: [
    '保證金|押金|(先|要|得)(繳|交|匯)(一筆|個|點|)(訂金|定金|車資|費用|錢)|先付(一筆|訂金|定金)|當誠意|(會|就|再|全額)退|車馬費|(認證|驗證|會員|入會|介紹|請假)費|機票錢|簽證費',
    'deposit|(booking|security|verification|membership|registration|agency|leave|visa) fee*|upfront|up front|in advance|pay (first|for my (ticket|flight|visa))|refundable',
    '訂金|定金|開通|升級會員|(包廂|鐘點|服務|交通|計程車|違約)(費|錢|金)|擔保|押(個|一|五|三|兩)|退還',
    'guarantee|(taxi|gas|petrol|ticket|travel) (money|fare)|refund*|get it back',
  ],
  parcelPitch: [
    '(清關|通關|報關|放行)(費|手續費|稅|金)|(被|卡在|扣在)海關|海關(扣|攔|查扣|說要|要求)',
    '(customs|clearance) (fee*|charge*|duty|duties|tax*|fine*)|(held|stuck|seized|detained|stopped) (up |)(at|by|in) (the |)(airport |)customs',
  ],
  parcel: [
    '包裹|海關|快遞|物流|貨運|行李|箱子|保險箱|金條|寄(了|給你|一|的|來|過去)|(禮物|珠寶|名牌包|鑽戒)|外交(官|人員)|貨物|貨櫃',
    'parcel*|package*|customs|courier|shipment|shipping|consignment|luggage|box|gift|gifts|diplomat*|delivery|jewel*|cargo',
    '運送|派送|宅配|寄(出|到|給|過來)|一箱|貨到|機場|轉運|清關|通關',
    'mailed|sent you|posted|carrier|dhl|fedex|ups|airport|suitcase|present',
  ],
  fee: [
    '關稅|稅金|罰(金|款)|(手續|保險|保管|倉儲|處理|滯留|證明|過境)費|保證金|(補|先|幫我|代|需要|要|得|須)(繳|墊|支付)|(先|幫我|需要|代)付|才(能|可以|會)(領|放行|拿|送|收|取)|代收',
    'fee|fees|duty|duties|tax|taxes|charges|a fine|penalty|insurance|release*|(need|have|must|got) to pay|(must|please|you) pay|cover the',
    '(交|繳|補|付|課)稅|(一筆|付|繳|補)運費|繳完|超重|扣(住|留|押|下)|卡(住|在)|被(扣|攔)|贖|領取|放行',
    'handling|payment|settle|held|holding|stuck|seized|clear|clearance',
  ],
  loanPitch: [
    '借我(一點|點|一些|些|一筆|)錢|(借我|跟你借|向你借)(個|)(一|兩|二|三|四|五|六|八|十|幾|1|2|3|5|8|10|20|30|50)(萬|千|000)|(跟|向)你借(點|一點|些|一些|一筆|)錢|(幫我|借我|讓我|給我|需要|急需)(先|)(週轉|周轉|應急|救急)|急(需|用|著用)(一筆|用|)(錢|現金)',
    '(lend|loan) me (some |a little |the |a bit of |)(money|cash|nt|usd|1|2|3|4|5|6|7|8|9)|borrow (some |a little |)(money|cash)|need (some |)(money|cash) (urgently|fast|now|today|for)',
    '(borrow|lend me|loan me|spot me) (nt|usd|a few hundred|a few thousand|1|2|3|4|5|6|7|8|9)',
  ],
  borrow: [
    '借我|(跟|向)你借|先借|借(點|一點|個|一下)|(幫|替)我(先|)(墊|付|繳|還|出|湊)|先(幫我|)墊|你(可以|能|能不能)(先|幫忙|先幫忙)(出|付|墊)|支援我|資助|(幫幫|救救|能幫|可以幫|願意幫)我|幫我(一下|這|一次|度過|渡過)|(匯|轉)(給|點給)我|只(能|有)(靠|找|拜託|求|)你|(還差|還缺|湊不|不夠)',
    'lend|loan|borrow|spot me|(can|could|will|would|please) (you |)(please |)(help|cover|send|spare|pay)|help me|need your help|only (one|person)|short (of|by|on)|i m short|i need',
    '先(幫我|調|挪|給我|拿)|調(個|一點|頭寸)|贊助|幫(個|這個|我個)忙|幫我(嗎|好|想辦法)|還少|差(一點|了|一|兩|三|五|八|十|幾)|缺|手頭|開(這個|)口|不好意思(跟|麻煩)|想辦法|救|借',
    'hate to ask|ashamed|embarrass*|(no one|nobody) else|turn to|(send|spare) (me |)(some|any)*|to cover|chip in|support me|favour|favor|tide me|can t afford|cannot afford',
  ],
  amount: [
    '(一|兩|二|三|四|五|六|七|八|九|十|幾|0|1|2|3|4|5|6|7|8|9)(萬|千)|000|美(金|元)|dollars|usd|nt|500',
    '(1|2|3|4|5|6|7|8|9)00|0k|5k|百萬|(一|兩|三|五|八)百|一筆',
    'hundred|thousand|grand|bucks|euro*',
  ],
  money: [
    '錢|現金|(醫藥|醫療|手術|住院|生活|學|律師|喪葬|修理)費|費用|房租|貨款|貸款|卡費|保釋金|賠償金|和解金',
    'money|cash|funds|rent|bill|bills|bail|tuition|fee|fees|cost*|payment',
    '住宿費|旅費|金額|款項|薪水|費',
    'hotel|ticket|expenses',
  ],
  crisis: [
    '住院|開刀|手術|急診|加護病房|車禍|生病|重病|癌|化療|醫院|過世|出事|欠(債|了|錢)|討債|地下錢莊|高利貸|凍結|被(鎖|偷|搶|扣|抓|趕)|(錢包|皮夾)(掉|不見|丟)|週轉|周轉|資金|急|繳不出|付不出|困在|走投無路|醫藥費|薪水(還沒|沒)|撞到',
    'hospital*|surgery|operation|accident|emergency|urgent*|sick|ill|cancer|medical|medicine|funeral|debt*|frozen|blocked|locked|stolen|robbed|lost my|stranded|stuck|evict*|arrested|jail|desperate|landlord',
    '和解|賠|發不出|刷不過|不能用|休學|截止|業績|離職|違約|贖身|保釋|律師|工程款|貨款|倒閉|破產|失業|被騙|催|斷(電|水)|壞(了|掉)|受傷|喪|治療|藥|國外',
    'chemo*|treatment|due|broke|broken|declined|injur*|crash*|lawyer|overdue|lost|fired|laid off|abroad|rig|died|trouble|cut off',
  ],
  repay: [
    '還(給|)你|(就|會|一定|馬上|再|加倍|雙倍)還|連本帶利|借據',
    'pay (you |it |)back|repay*|return (it|the money)|reimburse*|give it back',
    '(馬上|就|再)給你|發(薪|工資)|領(薪|到錢)',
    'payday|until (my|i|next)|as soon as',
  ],
  pay: ['付|繳|墊|支付|交(錢|個|一)|出錢|收(一筆|費)', 'pay|paying|cover|settle|send'],
  ask: [
    '你(先|能|可以|可不可以|願意|方便|得|要|再|去|就|那邊)|幫我|替我|請你|拜託|麻煩|能不能|可不可以|好不好|好嗎|需要|必須|才(能|可以|肯|會)|跟你收|要先|得先',
    '(can|could|will|would) you|can i|please|you (need|have|must|just)|need*|require*|want*|for me',
  ],
  sweetTalk: [
    '親愛的|寶貝|老公|老婆|哥哥|北鼻',
    'honey|darling|babe|baby|dear|my love|sweetheart|sweetie',
  ],
};
