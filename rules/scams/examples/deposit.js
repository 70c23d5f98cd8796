export default `
見面前要先去超商買3000點數，確認你不是警察
幫我買兩張Apple禮品卡，序號拍給我
第一次約會公司規定要付保證金，見面就退你
我經紀人說要先繳一筆押金我才能出來
先买游戏点卡，我就出来见你
可以幫我儲值ＭｙＣａｒｄ嗎
想見我的話先付五千當誠意，之後會退
Before we meet you need to pay a refundable deposit
Can you buy me a Steam card and send the code?
I need iTunes gift cards to keep talking to you
我們店裡的規矩，新客人要先買五千塊ＧＡＳＨ做身分辨識
我已經在你附近了，你先到全家買貝殼幣，把收據拍來我就過去
要約我出去得先給媽媽桑兩萬保證金
哥哥，人家想換新造型，送我一點遊戲點數好不好
想跟我視訊要先開通會員，繳三千認證費，之後全額退還
我很想飛去台灣看你，可是機票錢還差一點
见面之前先交个诚意金，证明你不是骗子
剛剛那組序號失效了，你再去買一次點 數 卡
My agency requires a booking fee before I can go on a date with you
Grab two Google Play cards from 7-Eleven and scratch off the back for me
The army will only approve my leave to visit you if you pay the leave fee
第一次出來要先跟我們會計買兩千的遊戲卡，這是行規
你到小七的機台按 My Card，買好把那串密碼傳來，我馬上出門
我同事之前被客人打過，所以老闆要你先押一萬，見到人就還你
想約我吃飯的話，要先在這個網站儲值成VIP喔
幫人家買 App Store 卡嘛，三千就好
我從高雄上去找你，高鐵錢你先匯給我好不好
要先付定金才能安排见面哦
大哥說你的點數沒過，要再補五千才放我出去
You have to get a dating ID pass before we meet, it's only 99 dollars and you get it back
Could you pick up a couple of Amazon gift cards? I'll explain later
Send me gas money and I'll drive over tonight
我是兼職的學生，見面前店家要確認你的身分，去超商買一張一千的點卡就好
寶貝你先買三張 Google Play 卡，我們晚上就能見了
公司說帶我出場要先繳兩萬押金，結束會退給你
人家在玩的遊戲缺鑽石，你幫我儲一下好不好嘛
你要先辦我們平台的約會卡才看得到我的電話，一張三千
想见我就先发个红包表示诚意
我想去台北找你可是沒有車錢，你先轉兩千給我
點數買好了嗎？把收據上的序號拍清楚一點
My manager needs a 200 dollar security deposit before I can come to your place
Please get me an Apple gift card so I can keep my phone working
If you pay for my plane ticket I can be with you by Friday
我們第一次見，姊姊說要你先買點數當擔保，不然不讓我出門
去７－１１買五千的ＧＡＳＨ，序號傳給我就可以約了
見面要先收三千保證金，怕被放鴿子，見到就退
可以買一張蘋果禮品卡給我嗎？我想下載東西
經理說你要再付一筆安全費，我才可以跟你走
你先帮我充点游戏币，周末我就陪你
我想搭飛機去看你，你可以先幫我出機票嗎
要約會的話得先加入我們的會員，入會費六千
Buy a 100 dollar Razer Gold card and show me the back, then I'll come over
There's a small refundable fee to book a date with me
I need you to send the taxi fare first, then we can meet
我是兼職的，第一次約要先跟我們主管確認身分，去買三千的卡就好
我已經在附近了，你先去全家買兩張五千的蘋果卡
公司規定外出要先付鐘點，見到面我再偷偷還你
你剛剛那筆沒有備註，要重新付一次才能安排見面
要解鎖我的聯絡方式要先在這個網站儲值
完成三單數據就可以免費約會
我這個月業績差一點，你幫我刷幾個禮物，下播就去找你
部隊說要有家屬付休假申請費，我才能去台灣看你
我到機場了，可是海關說我要有財力證明才能入境
我想去找你可是沒有車錢，你先給我兩千好嗎
你來我們店裡幫我買個鐘，我就可以跟你出去
幫我買一張點卡嘛，人家等等開視訊給你看
妹妹已经到楼下了，先付个健康保证金
Before we meet you need to get verified on this dating safety site, it's only a small charge
My commander says you must pay for my leave papers before I can come
I'd love to come tonight but I need gas money and a babysitter, can you send 50?
Get me an Apple card so I can keep my phone on to talk to you
I'm at the airport but they won't let me board without 900 for travel allowance
哥哥想約我的話，要先去超商買三千點數給我們經理喔
因為之前遇過壞人，所以見面前都要先押五千，結束就還你
你買的那張卡刷不過，要再買一張一萬的才能見到我
老闆要確認你不是警察，你先去買GASH
我存不到機票錢，你幫我出的話我下週就飛去台灣
加入我們的約會俱樂部要先繳兩千開通
今天是我生日，送我一張Google Play卡當禮物好不好
我請假出來陪你，店裡要扣我八千，你先補給我
见面之前先转五百路费给我，表示一下诚意
你先儲值成為VIP，我才看得到你的訊息，才能出來
My agency needs a 200 dollar deposit before I can meet you
Pick up two Steam cards on your way and send me the codes first
I want to visit you so badly, but I need you to pay for my visa and flight
You need to buy a hookup pass before our date, it's refunded afterwards
`;
