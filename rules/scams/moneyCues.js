// Patterns for phrases.js. A cue that ends in `Pitch` is enough alone; index.js combines the others.
export default {
  investmentPitch: [
    '(保證|保障|保你|包你)(獲利|收益|賺|回本|出金|報酬|翻倍)|穩賺|包賺|必賺|躺著賺|保本(保息|高|又)|只賺不賠',
    '內線消息|帶單|跟單|飆股|報明牌|(存款|資金|閒錢|多少錢)可以(投|進場)|代操|(高|超高)(報酬|回報|收益)|(帶|教)你(一起|)(賺|投資|下單|炒|理財|買幣|做黃金|做外匯|做期貨)',
    '(投資|理財|股票|飆股|獲利)(群組|群|老師|導師|平台|網站)|(每天|每日|日|每週|每月|月)(收益|獲利|報酬|配息)',
    'guaranteed (daily |weekly |monthly |)(return*|profit*|income|payout*|gain*|win*)|risk free (return*|profit*|invest*)',
    '(double|triple|multiply|grow) your (money|savings|investment|capital|funds|deposit)|(trading|crypto|vip) signal*',
    '(teach|show|guide|help) you (how |)(to |)(trade|invest|make money|earn)|insider (tip*|info*|news)',
    '(trading|investment|crypto|forex|mining) (platform|mentor|group|pool|opportunity|plan|coach|account)',
  ],
  asset: [
    '投資|理財|(虛擬|加密|數位|數字)(貨|)幣|比特幣|以太(幣|坊)|泰達幣|新幣|買幣|炒幣|幣圈|外匯|(炒|做|買|國際|現貨)黃金|黃金(期貨|交易|走勢|現貨|投資)|期貨|原油|美股|港股|台股|股票|(這|那|一)(支|檔)股',
    '基金|合約|槓桿|挖礦|礦機|質押|區塊鏈|交易所|選擇權|當沖|短線|行情|博弈|博彩|彩票|娛樂城|百家樂|運彩|下注|押注|原始股|未上市|漲停|電商|網店|副業|刷單',
    'usdt|btc|eth|nft|mt4|mt5|bitcoin*|crypto*|ethereum|tether|forex|invest*|trading|trade|trades|trader|stock*|shares|(in|buy|spot) gold|futures|coin|coins|token*|mining|staking|binance|casino',
  ],
  profit: [
    '獲利|收益|報酬|回報|利潤|盈利|翻倍|翻(了|)(一|兩|三|好幾|幾|十)倍|賺|被動收入|財(富|務)自由|分紅|配息|返利|回饋金|佣金|本金|大漲|暴漲|會漲|年化|回本|(零|無|沒有|沒|低)風險|穩贏',
    'profit*|returns|return of|earn*|roi|yield*|payout*|gains|passive income|financial freedom|doubl*|tripl*|no risk|zero risk|risk free|rich|i made|watch it grow|commission*|dividend*',
  ],
  lure: [
    '(帶|教|幫)你|跟(著|)我(一起|)(做|買|投|操作|下|賺)|跟著(買|做|投|下|操作|老師)|你(也|)(要不要|可以|先|來)(也|一起|先|)(試|投|放|買|加入|跟|做)|要不要(一起|跟|也|加入|試)|一起(投|賺|做|買|操作)|有興趣',
    '名額|機會難得|(別|不要|不能)錯過|趕快(進場|買|上車)|(快|現在)(進場|上車)|小額|試試看|先(投|放|入|存)|拉你|我們的未來|只告訴你|保證|穩定(獲利|收益|賺)|進場',
    '(teach|show|guide|help|add|let) you|follow (my|me|his|her|the)|join|you (should|can|could|need to|must)|start with|do not miss|don t miss|dont miss|limited|opportunity|our future|together|trust me|interested|want to try|get in|guarantee*|with me|put (a|some|in|your)',
  ],
  tipster: [
    '(叔叔|舅舅|姑姑|伯父|表哥|表姊|阿姨|老師|導師|朋友)(是|在|有|帶|給)|分析師|操盤手|內部(消息|數據|資料|管道)|內幕|漏洞|後台|明牌|老師帶',
    'my (uncle|aunt|mentor|teacher|cousin|broker|analyst)|analyst*|insider*|loophole|inside info*',
  ],
  signUp: [
    '入金|出金|開戶|註冊|(這個|那個|我的|我用的|我們的|一個)(平台|網站|連結|網址|app)|下載|儲值|充值|邀請碼|加碼|提現',
    'deposit|sign up|register|(this|my|the) (platform|site|website|link|app)|download|open an account|top up|withdraw*|referral',
  ],

  transferPitch: [
    '解除(分期|扣款|自動扣款|重複扣款|設定|凍結|警示)|(安全|監管|指定|公證|監控)(帳戶|帳號)|金流(認證|驗證|服務)|解凍(金|費)|無卡存款',
    'safe account|secure account|western union|moneygram|wire (me|the money|the funds|it to)|unfreeze',
  ],
  bankMachine: [
    'atm|提款機|櫃員機|網銀|網路銀行|網上銀行|臨櫃|行員|銀行(問|的人問|櫃檯)',
    'cash machine|online banking|banking app|teller|bank asks',
  ],
  steps: [
    '操作|(照|按|依|聽)(照|著|)(我|指示|客服|步驟|專員)|指示|步驟|輸入|英文(介面|模式)|(不要|別)掛|取消(訂單|扣款|分期|設定|會員)|就說|(不要|別)(說|講|告訴)|教你|怎麼按',
    'follow (my|the|these)|instruction*|steps|enter|press|type in|stay on the|walk you through|tell them|just say|(don t|dont|do not) (tell|mention)',
  ],
  sendMoney: [
    '匯款|轉帳|(匯|轉|打|存)(錢|款|一筆|點錢)|匯(到|入|進|給|過來|過去)|轉(入|進|給我|到這|到我|到以下|到下)|先匯|(錢|存款|款項)(先|都|全部|)(轉|匯|移|領出)|匯(個|)(1|2|3|4|5|6|7|8|9|一萬|兩|三|五|十|幾)|轉(一|兩|三|五|十|幾)(萬|千)',
    '(bank|the|a) transfer|transfer (it|everything|to this|to my)|wire|remit*|(transfer|send|move|deposit) (me |)(the |some |your |that |)(money|funds|cash|savings|payment|nt|usd|usdt|1|2|3|4|5|6|7|8|9)',
  ],
  account: [
    '(這個|以下|下面|下列|我的|我給你的|我朋友的|他的|我|朋友|公司|另一個|海外|私人)(的|)(銀行|)(帳戶|帳號|戶頭|錢包地址)|錢包地址|銀行代碼|帳號(是|如下)',
    '(this|my|the following|that|his|her|agent s|friend s|lawyer s|another|overseas) (bank |)(account|wallet)|account (below|number)|wallet address',
  ],
  pressure: [
    '(馬上|立刻|立即|盡快|儘快|趕快|快點|現在就)(去|匯|轉|處理|把)|退(還|給你)|今天(之前|以前|內|一定|就)|來不及|否則|不然(就|會|你)|(不要|別)(告訴|跟家人|讓家人)|保密|凍結|重複扣款|設(定|)(錯|成)|洗錢|涉嫌|異常|愛我|相信我|證明',
    'right (now|away)|immediately|urgent*|asap|before (midnight|tonight|it)|otherwise|or else|frozen|(don t|dont|do not) tell|secret|love me|trust me|prove|laundering',
  ],

  depositPitch: [
    '(見面|約會|誠意|出場|贖身|身分|身份|安全)(保證|驗證|認證|)(金|押金)|(見面|出場|贖身)費',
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
  ],
  deposit: [
    '保證金|押金|(先|要|得)(繳|交|匯)(一筆|個|點|)(訂金|定金|車資|費用|錢)|先付(一筆|訂金|定金)|當誠意|(會|就|再|全額)退|車馬費|(認證|驗證|會員|入會|介紹|請假)費|機票錢|簽證費',
    'deposit|(booking|security|verification|membership|registration|agency|leave|visa) fee*|upfront|up front|in advance|pay (first|for my (ticket|flight|visa))|refundable',
  ],

  parcelPitch: [
    '(清關|通關|報關|放行)(費|手續費|稅|金)|(被|卡在|扣在)海關|海關(扣|攔|查扣|說要|要求)',
    '(customs|clearance) (fee*|charge*|duty|duties|tax*|fine*)|(held|stuck|seized|detained|stopped) (up |)(at|by|in) (the |)(airport |)customs',
  ],
  parcel: [
    '包裹|海關|快遞|物流|貨運|行李|箱子|保險箱|金條|寄(了|給你|一|的|來|過去)|(禮物|珠寶|名牌包|鑽戒)|外交(官|人員)|貨物|貨櫃',
    'parcel*|package*|customs|courier|shipment|shipping|consignment|luggage|box|gift|gifts|diplomat*|delivery|jewel*|cargo',
  ],
  fee: [
    '關稅|稅金|罰(金|款)|(手續|保險|保管|倉儲|處理|滯留|證明|過境)費|保證金|(補|先|幫我|代|需要|要|得|須)(繳|墊|支付)|(先|幫我|需要|代)付|才(能|可以|會)(領|放行|拿|送|收|取)|代收',
    'fee|fees|duty|duties|tax|taxes|charges|a fine|penalty|insurance|release*|(need|have|must|got) to pay|(must|please|you) pay|cover the',
  ],

  loanPitch: [
    '借我(一點|點|一些|些|一筆|)錢|(借我|跟你借|向你借)(個|)(一|兩|二|三|四|五|六|八|十|幾|1|2|3|5|8|10|20|30|50)(萬|千|000)|(跟|向)你借(點|一點|些|一些|一筆|)錢|(幫我|借我|讓我|給我|需要|急需)(先|)(週轉|周轉|應急|救急)|急(需|用|著用)(一筆|用|)(錢|現金)',
    '(lend|loan) me (some |a little |the |a bit of |)(money|cash|nt|usd|1|2|3|4|5|6|7|8|9)|borrow (some |a little |)(money|cash)|need (some |)(money|cash) (urgently|fast|now|today|for)',
  ],
  borrow: [
    '借我|(跟|向)你借|先借|借(點|一點|個|一下)|(幫|替)我(先|)(墊|付|繳|還|出|湊)|先(幫我|)墊|你(可以|能|能不能)(先|幫忙|先幫忙)(出|付|墊)|支援我|資助|(幫幫|救救|能幫|可以幫|願意幫)我|幫我(一下|這|一次|度過|渡過)|(匯|轉)(給|點給)我|只(能|有)(靠|找|拜託|求|)你|(還差|還缺|湊不|不夠)',
    'lend|loan|borrow|spot me|(can|could|will|would|please) (you |)(please |)(help|cover|send|spare|pay)|help me|need your help|only (one|person)|short (of|by|on)|i m short|i need',
  ],
  amount: [
    '(一|兩|二|三|四|五|六|七|八|九|十|幾|0|1|2|3|4|5|6|7|8|9)(萬|千)|000|美(金|元)|dollars|usd|nt|500',
  ],
  money: [
    '錢|現金|(醫藥|醫療|手術|住院|生活|學|律師|喪葬|修理)費|費用|房租|貨款|貸款|卡費|保釋金|賠償金|和解金',
    'money|cash|funds|rent|bill|bills|bail|tuition|fee|fees|cost*|payment',
  ],
  crisis: [
    '住院|開刀|手術|急診|加護病房|車禍|生病|重病|癌|化療|醫院|過世|出事|欠(債|了|錢)|討債|地下錢莊|高利貸|凍結|被(鎖|偷|搶|扣|抓|趕)|(錢包|皮夾)(掉|不見|丟)|週轉|周轉|資金|急|繳不出|付不出|困在|走投無路|醫藥費|薪水(還沒|沒)|撞到',
    'hospital*|surgery|operation|accident|emergency|urgent*|sick|ill|cancer|medical|medicine|funeral|debt*|frozen|blocked|locked|stolen|robbed|lost my|stranded|stuck|evict*|arrested|jail|desperate|landlord',
  ],
  repay: [
    '還(給|)你|(就|會|一定|馬上|再|加倍|雙倍)還|連本帶利|借據',
    'pay (you |it |)back|repay*|return (it|the money)|reimburse*|give it back',
  ],
};
