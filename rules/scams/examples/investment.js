export default `
我最近跟著老師做虛擬貨幣，每天都有穩定獲利，要不要一起？
我舅舅在香港金融圈，有內線消息，這支股票下週一定漲
你先小額入金三萬試試看，賺了隨時可以出金
這個平台有漏洞，照我說的時間下注穩贏
寶貝，為了我們的未來，我想帶你做黃金外匯
保 證 獲 利，一個月翻倍
我带你做数字货币，稳赚不赔
下載這個ＡＰＰ註冊，買ＵＳＤＴ放著就有利息
昨天短線又賺了八萬，你也可以跟著我操作
我在做跨境電商，不用囤貨，開個店鋪儲值就能抽成
有個群組每天分享股票，老師很準，我拉你進去
現在進場剛剛好，你手上有多少存款可以投？
My uncle is an analyst and his gold trades never lose, I can show you
I made 12,000 USD on crypto last week, you should try it
Just download this app and deposit 500 USDT to start
Guaranteed returns of 8% a week, no risk at all
Put a little into bitcoin with me and watch it grow
親愛的，我表哥在新加坡做量化交易，他的系統幾乎不會輸，你放十萬進去一個月就有兩萬
其實我的收入大部分不是薪水，是靠以太幣，改天教你怎麼玩
今晚九點有一波很好的行情，你準備好資金，我們一起進場
這檔未上市的生技股明年掛牌，現在認購至少賺三倍，我幫你留了十張
我把連結傳給你，辦好帳號以後找客服儲值就可以開始了，利潤很不錯
錢放銀行只會變薄，不如跟我一樣放在這個交易所生利息
我是博彩公司的工程師，可以從後台改賠率，你幫我下注我們對分
每天動動手指幫商家衝銷量，一單就有三百佣金，想做嗎
系统显示你已经盈利了，不过提现前要再充值百分之二十
穩．賺．不．賠的啦，我自己都放了兩百萬
抽中的新股要補足差額才能賣，你再想辦法湊一下
我姐在做普洱茶的期貨，內部價只有這個月，想讓你也賺一點
My aunt works on Wall Street and tells me exactly when to buy, we could build something for us
Have you heard of liquidity mining? It pays 2% daily and your coins never leave your wallet
Open an account on the exchange I use and I'll walk you through your first trade
Honey, the more capital you put in tonight the bigger our profit will be
I never lose on forex. Give me 1,000 and I'll turn it into 5,000
跟你說個祕密，我這兩年買房的頭期款都是做美股期權來的，你想學我可以手把手教
我乾爹是券商高層，他說禮拜三之前買這檔，閉著眼睛都賺
先拿一萬塊體驗就好，看到錢進來你就會相信我了
你去幣安買五千顆U，再提到我給你的網址，剩下的我來
老師今天晚上會在群裡公布下一檔標的，我幫你報名了
這個節點一天配百分之一點五，複利下去一年不得了
我不想你上班那麼辛苦，跟我做石油，半年就能辭職
澳門那邊的線上牌桌我有必勝的算法，你開個號我帶你玩
亲爱的，这次的活动存十万送两万，错过就没有了
我們一起經營一間網路商店好不好，有訂單你先墊貨款，利潤兩成
你帳上已經有八十萬獲利了，繳完百分之十的稅就能領
靈骨塔位現在買很划算，明年有買家會用三倍收
比 特 幣 要 噴 了，快跟我買
I've been doing short-term gold contracts for three years, let me be your teacher
There's a presale for a new token tonight and I can get you an allocation
My financial coach turned my 5k into 60k, I'll introduce you
Why leave your savings in the bank when this app pays 30% a month?
Buy some Ethereum and move it to the site I sent, I'll handle the trades
我每天晚上都會花半小時看盤做外匯，上個月多了四十萬，你想不想也有第二份收入
我有個學長在投顧，他報的牌沒有不漲的，你要不要跟一張
你先辦一個錢包，換一點泰達幣，我帶你做第一單
這是我們公司給員工的認股額度，我想用你的名字買，賺的都算你的
放心啦，虧了算我的，賺了是你的，你只要出五萬
那個網站半夜維護的時候數據會延遲，這時候押大一定中
想跟你有個家，所以希望你也學著讓錢自己長大，我用的平台很安全
現在加入會員送體驗金，跟著助理的單子做就好
我给你看我的收益截图，这个月已经翻了两番
ＡＩ自動交易，每週固定領５％，本金隨時能拿回來
客服說你再補二十萬升級，之前的獲利就可以一次提出來
幫電影按讚做任務就能領錢，儲越多返越多
You're too smart to live on a salary, let me show you how I trade Bitcoin options
My cousin runs a private fund, minimum is 2,000 and it has never had a losing month
Tonight's window is perfect, top up your balance and copy my orders
I withdrew 30k from the platform yesterday, want me to set up an account for you?
This coin lists next week and will go 20x, get in early with me
我下班都在研究加密貨幣，最近抓到一個規律，你拿兩萬出來我幫你滾
我嬸嬸在香港的投行，她說這支下個月會被收購，你趕快買
你有在理財嗎？我用的那個平台一個月差不多有兩成，可以介紹你
先註冊就送五百，跟著我買漲買跌，十分鐘就看得到獲利
寶貝我們一人出三十萬投進去，年底就有錢結婚了
這個線上娛樂城的程式被我們破解了，照著押就會贏
我不方便登入，你幫我用我的帳號操作一下黃金，順便學學怎麼賺
老师说今晚有大行情，你把能动用的资金都准备好
低 風 險 高 報 酬，很適合你這種上班族
把保單解約拿來買這個幣，利息比銀行高十倍
我朋友的新創要上市了，現在入股一股才二十塊
你那筆獲利被風控了，再入金一次就能解開
I make most of my income from forex, and I'd love to help you do the same
Put 500 into this trading app tonight and you'll see the profit by morning
My uncle has inside knowledge of the gold market, we shouldn't waste it
Stake your USDT in this pool and collect 3% every day
Baby, if we both invest now we can buy our house next year
我每天晚上花半小時看盤，這個月的房貸就有著落了，你想不想知道怎麼弄
我們公司有個員工才能參加的方案，放半年多三成，我可以用我的名義幫你弄
你那些錢放銀行只會越來越薄，不如放到我這邊
我師父看得很準，上次跟他的人都換車了，這次我幫你問到一個位子
今晚九點有一波非農數據，你先把錢準備好
你看這是我今天的截圖，十分鐘三千美金
我在維護一個博奕網站，發現每天兩點到三點怎麼押都會中
不用懂，我說買你就買，我說賣你就賣
客服說要再補百分之二十的稅金才能把獲利提出來
我幫你在帳戶裡放了五千U，你再補一萬就能升級
開一間跨境網店不用囤貨，有訂單你先墊成本就好
只要幫影片按讚，一天就能領八百
我阿姨在澳門賭場當主管，她有辦法讓我們穩穩拿錢
這批普洱茶三年後至少翻一番，我想留幾餅給你
我們一起存一筆結婚基金吧，放在我用的那個錢包裡每天會生利息
你有幣託或MAX的帳號嗎？沒有的話我教你辦
你先去跟幣商面交，換好再打到我給你的地址
這檔還沒上櫃，現在拿貨以後就是好幾倍
你可以去辦信貸啊，利息才幾趴，我們一個禮拜就賺回來了
我不希望你那麼辛苦上班，我有一個方法可以讓你多一份收入
助理會把你加到VIP群，裡面每天都有報股票
我把我的帳密給你，你幫我買一下黃金，我在開會不方便
这个盘很稳，我姐已经提了八十万出来了
现在充十万送两万，活动今晚十二点结束
你平常有在碰股票或虛擬幣嗎？我可以給你一點方向
我上禮拜放了十萬，今天已經變十四萬了，你真的不考慮嗎
有個AI程式會自己幫你買賣，睡覺也有錢進來
你的信用分不足，要再儲值才可以提領
這次的新股你中了二十張，要在明天前補足款項
靈骨塔現在很缺，買主我都找好了，你再加購兩個就能一起賣
I've been doing short-term gold trades with my aunt's data, want to see how it works?
Money in the bank just loses value, let me show you where I keep mine
Look at my screenshot, 4,200 in twenty minutes. You could do this too
Just follow my instructions and buy when I say buy
You have to pay the 15% tax before the platform lets you withdraw
I'll put in 10k for you and you only add 5k, we split whatever we make
Do you own any crypto? I can point you to a better place for it
Open a store on this site, you just front the cost of each order and keep the margin
I found a flaw in the betting site I maintain, we can't lose
Connect your wallet to this node and it pays you every six hours
I don't want you working so hard, I know a way to get you a second income
Take out a loan if you must, you will get it back in a week of trading
其實我的主要收入不是薪水，是做黃金短線，有空可以帶你看看
你先拿一萬塊玩玩看，輸了算我的，贏了都是你的
我大伯在新加坡管基金，他給的點位從來沒錯過
今天以太幣的行情很漂亮，不進場真的可惜
我把連結給你，你註冊好找客服說要入金
我是想跟你有未來，才把這個賺錢的管道告訴你
群組裡的同學上個月平均都賺了四十趴
平台現在有情侶活動，兩個人存滿一百萬就送八萬八
你的單子被鎖住了，要再放同樣的金額進去才能一起領出來
我們公司在收購土地，現在放五十萬，每個月固定領兩萬
寶貝你把房子拿去增貸，這次的機會十年才一次
我在這個購物網站搶優惠券再賣回去，一張就有幾百塊價差
這是澳門那邊的內部名額，中獎號碼是先排好的
我每個月固定買一個海外的理財商品，年息十八趴，你也辦一個
跟着我操作了三天的朋友，本金已经回来了
你先下载这个交易所，我一步步教你买U
虛 擬 貨 幣 現 在 是 低 點，你 要 不 要 跟
我剛剛又平倉了，小賺六千美金，你真的該學一下
你把閒置的錢交給我打理，我每個月給你分紅
這個礦池是官方的，幣放在你自己的錢包就會有收益
I trade Bitcoin options in the evening, it's how I paid for my apartment. I could mentor you
Start small, maybe 300 USDT, and withdraw whenever you like
My aunt's team has predicted tonight's move, don't sit this one out
The exchange has frozen your profit until you top up another 5,000
I only share this investment with people I truly care about
We could retire in five years if you put your savings in with mine
Sign up through my link and I'll place the first trade for you
It's a private fund that pays 8% a month, and I can get you in
`;
