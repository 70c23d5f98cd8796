export default `
週六一起去喝咖啡好嗎
我在銀行上班，平常六點下班
晚餐的錢我再轉給你
包裹到了，我去超商拿一下
我媽住院了，這週可能沒辦法見面
我有定期定額買一點ETF
今天賴床到十點
你最信賴的朋友是誰
我去ATM領個錢，馬上到
可以借我那本書嗎？下次見面還你
餐廳我訂好了，七點見
我想存錢去日本玩
生日禮物我已經寄了，記得收
你玩什麼遊戲？我最近點數都花光了
要不要一起去看黃金博物館？門票不用錢
捷運坐到台北車站再轉到板南線，馬上就到
我們在忠孝復興轉2號出口
健身房的教練教你什麼動作
我的密碼老是忘記
工作穩定之後想多賺點錢
這家店可以用LINE Pay
我剛下載這個app，還不太會用
I'll be there in ten, the line is really long
I work in online marketing
Let's meet at the station at seven
Can you help me pick a restaurant?
I got you a small gift, hope that's fine
My sister is in hospital so I may be slow to reply
I need to transfer at Taipei Main Station, be there right away
What's the dress code? Tell me so I can change
I'm at the ATM, see you in a minute
You should try the gold medal beef noodles
The treatment went well, thanks for asking
今天加班到九點，晚餐只吃了一個飯糰
上次那頓你請，這次換我付
電影票我先買好了，你到了再說
我同事最近一直在聊股票，我都聽不懂
我爸下週要開刀，我會請假回台中陪他
台北的房租真的好貴，一個月兩萬起跳
我在海關上班，輪班有點累
網購的包裹又被送錯地址了
全聯的點數可以換鍋子耶
你有看到新聞嗎？現在詐騙好多
見面的時候我會穿白色外套
露營區說要先付訂金，我已經處理好了
我在學理財，先從記帳開始
可以教你做提拉米蘇，很簡單
把餐廳地址傳給我好嗎
我的提款卡不見了，明天要去補辦
下個月想去沖繩，機票大概八千
你週末都幾點起床？我超愛賴床
這次健檢花了五千多，還好都正常
謝謝你昨天借我傘，下次還你
My flight lands at six, want to grab dinner after?
I spent way too much money on books this month
The package finally came, the mug is adorable
I teach math at a junior high school
Take the red line and get off at Daan
Tell me about your family
My rent went up again, Taipei is brutal
I had to pay a fine for parking, so annoying
Could you send me the photos from Saturday?
I'd love to meet your cat someday
我剛從銀行出來，等等打給你
今天發薪水，晚上我請你吃燒肉
你可以幫我看一下這兩件哪件好看嗎
我哥是工程師，在竹科上班
昨天去醫院看阿嬤，她精神好多了
演唱會的票一張三千八，你要的話我一起買
我對投資完全沒概念，錢都放定存
明天幾點見面？我先訂位
機場捷運很方便，四十分鐘就到了
我的手機壞了，修理要四千，心好痛
你要先吃飯還是先看電影
最近在準備多益，想換工作
我把照片傳到雲端了，你再去下載
週末市集有很多手作的東西，要不要一起去
剛剛在郵局排隊排了半小時
我養的貓生病了，這幾天都在跑獸醫
這間民宿一晚兩千五，含早餐
你平常都用什麼app記帳
謝謝你的禮物，我很喜歡
護照快過期了，得找時間去換
Do you want to check out the night market together?
I'll pay for dinner, you got it last time
My brother just had a baby, I'm an uncle now
I need to stop by the bank first, then I'm free
Could you bring the book you mentioned?
The queue at the airport took forever
I lost my umbrella again today
What time do you finish work tomorrow?
I'm saving up for a trip to Iceland
That was the best first date I've had
我到了，在二號出口的全家前面
你今天過得怎麼樣？開會還順利嗎
晚餐一共一千二，我們一人一半就好
你喜歡貓還是狗？我家有兩隻貓
我媽最近身體不太好，我常回去陪她
我在證券公司做行政，不是營業員啦
剛去超商領包裹，順便買了茶葉蛋
下次見面我帶自己烤的餅乾給你
你會打羽球嗎？我可以教你
今年的目標是存到第一桶金
這個月加班太多，終於可以休假了
你說的那部電影我找到了，週五一起看嗎
房東人很好，還送我水果
可以幫我跟店員說不要香菜嗎
昨天的球賽你有看嗎？最後竟然贏了
我們公司尾牙我抽中一台氣炸鍋
我的悠遊卡忘了儲值，差點上不了車
你的生日是幾號？跟我說一下
那家火鍋一個人八百，你可以嗎
我朋友在台南開店，下次帶你去
Did you get home okay?
I can bring snacks if you bring the picnic mat
Tickets are 350 each, shall I book two?
My dad's surgery went fine, thank you for asking
You should try the pineapple cakes from that shop
I work in finance but I promise I'm not boring
Can you send me the address of the cafe?
I'm at the airport, my luggage took ages
Want to join my friends for board games on Sunday?
I finally paid off my student loan!
早安，今天台北好冷，記得多穿一點
我週六早上要上課，下午都有空
你上次說的那家拉麵店叫什麼名字
我昨天去繳了停車費，才發現過期了
我弟剛考上研究所，全家都很開心
要不要一起去看展？門票我來買
我在醫院當護理師，常常要輪大夜
剛收到你寄的明信片，好可愛
你可以先進去坐，我在找車位
這台相機是二手的，花了一萬五
我最近在學游泳，教練說我進步很多
你有推薦的牙醫嗎
過年紅包發完，荷包都空了
今天客戶好難搞，好想下班
我們約在銀行門口好了，比較好找
你先睡吧，明天還要早起
我不太喜歡賭，連刮刮樂都不買
那天的照片可以傳給我嗎
我爸退休以後每天都去爬山
跟你聊天很開心，期待見面
Good morning! Did you sleep well?
I'm running ten minutes late, sorry
Dinner was 900 in total, don't worry about it
My mum sent me a huge box of mangoes
Do you want to try that new climbing gym with me?
I need a coffee before I can think
Could you help me practise my Mandarin?
The train was packed this morning
I'm visiting my aunt in Tainan this weekend
Let me know when you're free
我在銀行上班，每天都在數別人的錢
我對投資完全沒興趣，錢都放定存
最近股票跌好慘，我都不敢看
你是做什麼工作的？我是工程師
上次晚餐你付的，這次換我請
電影票一張三百二，我先買好了
你媽媽住院還好嗎？你也要照顧自己
我今天去郵局寄包裹給我姊
我的包裹到超商了，等等去拿
房租又漲了，一個月要一萬八
我存了三年才買這台車
你有想過以後要買房嗎
你覺得結婚以後錢要分開管嗎
我剛去ATM領錢，馬上到
我忘記密碼了，弄了好久才登入
你護照還沒過期吧？我們可以去日本
我可以教你煮義大利麵
要不要一起去健身房？我帶你練
你要不要試試看這家的布丁
我朋友在證券公司上班，超忙的
年終發了兩個月，想帶爸媽出國
我昨天接到詐騙電話，馬上掛掉
你可以幫我看一下這件好不好看嗎
可以借我那本書嗎？下次還你
我今天加班到十點，好累
週末的民宿我訂好了，含早餐
你生日想要什麼禮物
我全家都住台中，你呢
我們約七點在小七門口見面
我手機快沒電了，等等聊
我昨天發票中了兩百塊
你們公司的分紅好嗎
我在準備考試，最近比較少上線
我養的貓上個月開刀，現在好多了
下次見面我帶你去吃好吃的
我表哥下個月結婚，紅包不知道包多少
你喜歡看棒球嗎？昨天兄弟贏了
我想學潛水，你有興趣一起嗎
你的照片是在哪裡拍的
我剛繳完卡費，這個月要省一點
你不用給我錢啦，一杯咖啡而已
我自己經營一間小咖啡店，你可以來坐坐
你幫我挑一下，藍色還是白色
油價又漲了，我都改搭捷運
你一個月運動幾次
我爸以前做生意，現在退休了
高鐵票我買好了，十點到台南
你先去買飲料，我排隊
這個遊戲的點數好難集
今天教授給的任務好多，你呢
I work in finance but I'd rather talk about anything else
I'll get the tickets, you can buy the popcorn
My rent went up again, Taipei is so expensive
Can you send me the address of the restaurant?
I'm waiting in line at the bank, text you later
I can teach you to surf if you like
My sister is a doctor at the hospital near you
Do you want to join my hiking group on Sunday?
I lost my wallet yesterday but someone handed it in
What do you do for a living? I run a small business
Let me know if you need help moving
I got you a little gift, I'll bring it when we meet
Can I borrow your umbrella? I'll give it back
You should try the beef noodles, trust me
I need to pay my bills and then I'm free
Please tell me you like dogs
我們一起去看那個展好不好？門票兩百
你那邊下雨嗎？我這邊超大
我每天都去買咖啡，一個月花好多錢
你想不想知道我今天遇到什麼事
這支手機我用了五年，你呢
我最近在考慮換工作，你覺得呢
你可以幫我訂位嗎？四個人
媽媽生病了，我這週要回台南
謝謝你的禮物，真的好驚喜
我給你準備了一個驚喜，不用付錢啦
這間店要排隊，你趕快來
我們兩個的興趣好像喔，都愛爬山
我在你家樓下了，你慢慢來
我主管今天請大家喝飲料
車子壞了，修一下要兩萬，好心痛
你的電話號碼是幾號？到了打給你
我弟在新創公司上班，每天都很晚回家
你有在存錢嗎？我想存旅遊基金
我可以幫你帶一份早餐
今天的工作多了好多，你要不要先吃
我奶奶跌倒了，還好醫生說沒事，謝謝你
這家的套餐只要三百，很划算，你一定要試試
我剛轉到新的部門，還在適應
請你吃飯啦，不用還我
我在學做甜點，下次做給你吃
你的貓好可愛，可以再傳一張給我嗎
我的信用卡有電影優惠，我來訂
機票好貴，來回要一萬五
你幫我拍的照片我很喜歡
那我們一人一半，你給我三百就好
我們系統今天當機，被客戶罵慘了
你有玩這個遊戲嗎？我帶你
I'd love to talk more tonight, are you free?
Take the blue line and text me when you get there
I go to the pool every day, you should come with me
My uncle has a store near the night market, you'd love it
I have a surprise for you on Saturday
I can't afford a house in Taipei, can you?
Could you send me that photo of the sunset?
I just need ten more minutes, sorry
We both like hiking, so let me show you my favourite trail
My dog is sick so I'm taking him to the vet
I'll pay for dinner, you get the next one
Can I have a bite of yours next time?
I'd like to add you to my list of favourite people
What time do you finish work? I can pick you up
你今天過得怎麼樣？我剛下班
明天降溫，你記得帶外套
我在會計師事務所上班，五月報稅最忙
昨天那頓多少錢？我轉給你
我每個月定期定額買一點ETF，其他就不懂了
我爸下週要開刀，我可能會比較少回訊息
你喜歡海邊還是山上
演唱會的票我搶到了，一張三千八
我剛剛去超商領包裹，排超久
我覺得兩個人價值觀合比賺多少重要
要不要一起去宜蘭？我可以開車
我的學貸終於還完了
你到了跟我說，我在二號出口
可以給我你推薦的那家店的地址嗎
我阿姨在市場賣水果，改天拿芒果給你
我最近想換房子，可是頭期款還差很多
你做完單身認證了嗎？要帶身分證喔
紅娘說我們約週六下午三點
我不太會用這個表情符號，哈哈
我弟又跟我借錢，真的很受不了
你的工作需要常出國嗎
今天被主管唸了一頓，心情不好
你想吃火鍋還是燒肉？我請客
我週末要去當志工，你有興趣嗎
剛剛在捷運上差點睡過站
我以前在澳洲打工度假，存了一點錢
你生日是幾號？我想準備禮物
我家的狗很黏人，你會怕狗嗎
我朋友被投資詐騙騙了五十萬，你也要小心
晚安，明天見
我在補習班當老師，學生都很可愛
你可以教我拍照嗎？你拍得好好
這週好忙，下週再約好不好
那部電影我看了兩次，超推
健身房的會費又漲了
我今天把機車送去保養，花了一千二
你平常都幾點睡
我們先在這裡聊就好，熟一點再說
我妹寄了一箱橘子來，分你一些
你媽媽身體好一點了嗎
How was your trip to Hualien?
I'm an accountant, so I'm boring about money
Let's split the bill, it was 600 each
Sorry, my phone died. What did I miss?
I'd like to see you again, how about Thursday?
My brother is in hospital, so it's been a long week
Can you recommend a good dentist?
I bought the tickets, you owe me a coffee
Do you ever cook at home?
I have to pick up a package and then I'll head over
I teach English online in the evenings
That photo of you on the mountain is great
Tell me something nobody knows about you
It's my mum's birthday, I need to find her a gift
Are you free for lunch near the station?
這個問題我們下次開會再討論
政府應該把資料公開給大家看
如果沒有人反對，就照這個版本通過
他說的話我一句都聽不懂
台灣的夏天真的很熱
這條路晚上沒有路燈，騎車要小心
我覺得這樣的安排不太合理
請問這班公車有到市政府嗎
學校附近新開了一家早餐店
我們需要更多時間把事情做好
這個網站的設計很難用
你可以先把檔案寄給我看看
系統更新以後速度快很多
每個人都有自己的生活方式
明年的預算還沒有決定
他在公司負責管理客戶資料
這些規定已經用了二十年
可以用手機查到公車什麼時候來
銀行下午三點半就關門了
那個平台上有很多免費的課程
大家的意見都可以寫在下面
我先把重點整理出來再給你
這件事情要看法律怎麼規定
老師要我們分組做報告
今年的觀光客比去年多了三成
你說的那個方法我試過了
不好意思，我剛剛在開車
如果你有興趣可以一起來聽
這個活動不用報名，直接去就可以
我們家每個月的電費大概兩千
選舉快到了，路上都是看板
資料要先經過確認才能使用
醫院的停車場永遠都是滿的
他把所有的時間都花在工作上
這樣做對我們有什麼好處
房價這麼高，年輕人怎麼買得起
我不知道這個東西要怎麼用
颱風要來了，記得先買點吃的
你有沒有聽過這首歌
其實我也沒有想那麼多
公司下個月要搬到內湖
這是我第一次自己出國
請大家把手機關成靜音
這個帳號是我們社團在用的
我會再跟他們確認一下時間
現在很多人都用網路買東西
最重要的是大家都平安
這家店只收現金，不能刷卡
我們可以從小地方開始改
他們的服務態度一直都很好
你要先填表，然後去二樓排隊
這個計畫需要各單位一起幫忙
我的電腦又當機了
那時候我還在念國中
新聞說今天股市又跌了
你幫我跟大家說一聲謝謝
這個價格已經包含運費了
每天走一萬步對身體很好
我等一下把會議紀錄傳到群組
市場的菜比超市便宜很多
這個平台的使用者可以自己決定要不要加入
政府的補助要先申請才會撥款
新創公司要找到資金並不容易
申請帳號需要經過主管同意
這筆經費是用來修學校的屋頂
業者必須依照規定繳稅
網路交易的糾紛一年比一年多
銀行的系統今天晚上要維護
我們希望能讓更多人參加討論
這項服務的費用由市政府負擔
個人資料不可以隨便提供給別人
投資人最在意的是資訊是否透明
公司的收入有一半來自國外
線上報名的人數已經超過一千
專家建議先從小規模開始試辦
這個基金會長期幫助偏鄉的孩子
有問題的話可以打電話給客服
股東會決定明年再蓋一座工廠
你如果需要收據，可以跟櫃檯說
進口商品的關稅今年調降了
現在用手機就可以報稅，很方便
他們的團隊花了三年開發這套系統
這個案子的預算大概是五百萬
貸款的利率會跟著央行調整
`;
