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
    '量化|套利|新股|認購|申購|抽中|掛牌|上市|賠率|賭場|投注|狗狗幣|幣安|的幣|個幣|種幣|發幣|冷錢包|外幣|匯率|指數|k線|走勢|漲跌|買漲|買跌|盤勢|大盤|看盤|操盤|建倉|加倉|做單|下單|搶單|銷量|商家|店鋪|商城|項目|標的|資產|債券|保單|交易|兼職|任務|私募|入股|股份|股權',
    'wall street|exchange|market|markets|liquidity|arbitrage|ipo|options|portfolio|fund|bet|bets|betting|odds|lottery|platform|bot|algorithm|wallet|assets|oil|project|side hustle|tasks',
  ],
  profit: [
    '獲利|收益|報酬|回報|利潤|盈利|翻倍|翻(了|)(一|兩|三|好幾|幾|十)倍|賺|被動收入|財(富|務)自由|分紅|配息|返利|回饋金|佣金|本金|大漲|暴漲|會漲|年化|回本|(零|無|沒有|沒|低)風險|穩贏',
    'profit*|returns|return of|earn*|roi|yield*|payout*|gains|passive income|financial freedom|doubl*|tripl*|no risk|zero risk|risk free|rich|i made|watch it grow|commission*|dividend*',
    '利息|利率|生息|錢滾錢|錢生錢|收入|不會(輸|賠|虧)|沒(輸|賠|虧)過|勝率|對分|分你|抽成|入帳|進帳|(一|兩|二|三|四|五|十|幾|2|3|5|0)倍|(漲|多)了|翻身|提早退休|(一天|一個月|一週|一單|每天)(就|)(有|能|可以|多)|成的|趴|百分之',
    'never (lose*|lost|fail*)|can t lose|(pays|paid|pay) (out|1|2|3|4|5|8)|turn* (it |that |)into|interest|income|percent|daily|a week|per (day|week|month)|wealth*|fortune|retire*|win rate|go up|going up|skyrocket*|moon|10x|made me|make you|bonus',
  ],
  lure: [
    '(帶|教|幫)你|跟(著|)我(一起|)(做|買|投|操作|下|賺)|跟著(買|做|投|下|操作|老師)|你(也|)(要不要|可以|先|來)(也|一起|先|)(試|投|放|買|加入|跟|做)|要不要(一起|跟|也|加入|試)|一起(投|賺|做|買|操作)|有興趣',
    '名額|機會難得|(別|不要|不能)錯過|趕快(進場|買|上車)|(快|現在)(進場|上車)|小額|試試看|先(投|放|入|存)|拉你|我們的未來|只告訴你|保證|穩定(獲利|收益|賺)|進場',
    '(teach|show|guide|help|add|let) you|follow (my|me|his|her|the)|join|you (should|can|could|need to|must)|start with|do not miss|don t miss|dont miss|limited|opportunity|our future|together|trust me|interested|want to try|get in|guarantee*|with me|put (a|some|in|your)',
    '跟我一(樣|起)|一起進場|(想|要)(做|試試|參加|玩|學|了解)(嗎|看看)|讓你也|你也(能|來|買|放|賺)|幫你留|(這|一)波|機會|內部價|只有(這|今)|聽我的|照我|推薦你|介紹(給|)你|分享給你|帶著你|補足|怎麼玩',
    'tells me|when to buy|have you (heard|tried|ever)|walk you|for us|chance|last day|spots|slot*|copy my|do as i|why not|i ll (set|turn)|you ll',
  ],
  tipster: [
    '(叔叔|舅舅|姑姑|伯父|表哥|表姊|阿姨|老師|導師|朋友)(是|在|有|帶|給)|分析師|操盤手|內部(消息|數據|資料|管道)|內幕|漏洞|後台|明牌|老師帶',
    'my (uncle|aunt|mentor|teacher|cousin|broker|analyst)|analyst*|insider*|loophole|inside info*',
    '(表|堂)(哥|姊|姐|弟)|我(姐|姊|哥|叔|舅)|團隊|專家|大師|顧問|助理|內部|消息|數據|系統|工程師',
    'expert*|advisor*|adviser*|guru|my (team|friend|brother|sister|boss)|tip|tips|strategy|system',
  ],
  signUp: [
    '入金|出金|開戶|註冊|(這個|那個|我的|我用的|我們的|一個)(平台|網站|連結|網址|app)|下載|儲值|充值|邀請碼|加碼|提現',
    'deposit|sign up|register|(this|my|the) (platform|site|website|link|app)|download|open an account|top up|withdraw*|referral',
  ],
  stake: [
    '資金|本金|閒錢|存款|積蓄|定存|投入|投(個|一點|進|多)|放(個|一點|進|在這|十|五|一|三)|錢放|進場|差額|貸款|解約|湊',
    'capital|savings|put (in|a|some|your|more)|minimum|funds|starting|start with|give me',
  ],
};
