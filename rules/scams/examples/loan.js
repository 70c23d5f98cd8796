export default `
我媽突然住院要開刀，可以先借我五萬嗎
公司資金卡住了，幫我週轉一下，下週就還你
錢包被偷了人在國外，你能幫我付飯店的錢嗎
房租繳不出來，還差八千，只能靠你了
我爸出车祸急需用钱
可以借我兩萬嗎
我真的不知道該找誰了，弟弟的醫藥費你可以先出嗎
My daughter needs surgery and my account is frozen, can you help with the bill?
Could you lend me 2000? I'll pay you back on Friday
I'm stranded at the airport and need money for a ticket
不好意思開這個口，阿嬤在加護病房，保證金還缺六萬
我騎車撞到人，對方要我今天賠三萬才肯和解，你能不能先幫我
工程款下個月才下來，工人的薪水發不出去，你那邊方便先調個二十萬嗎
討債的人已經到我家門口了，拜託你救救我，十萬就好
我的卡在國外刷不過，可以先幫我繳一下住宿費嗎，回台灣馬上給你
手头有点紧，能借我点钱吗，发工资就还
學費明天截止，我還少一萬二，不然就要休學了
我家狗狗要動手術，身上的錢不夠，你可以贊助一點嗎
店裡要我做滿業績才能離職，差八萬，你願意幫我嗎
Babe I hate to ask but the rig's equipment broke and I need 5,000 until my contract pays out
My wallet got stolen in Istanbul, could you send something to cover the hotel?
Mum's chemo bill is due tomorrow and I have no one else to turn to, can you help?
Can I borrow 800 until payday?
真的很難啟齒，我妹被詐騙欠了三十萬，你能先拉我一把嗎
房東說今天再不給錢就要我搬走，你有沒有一萬五可以先擋一下
奶奶走了，喪葬費我一個人扛不起來，可以跟你周轉嗎
我在杜拜的工地出了意外，醫院要先收錢才肯治療，只有你能幫我
這個月卡費繳不出來，你先幫我還，下個月領獎金給你
我已經三天沒吃飯了，可以匯一千給我嗎
生意上临时缺一笔款，你那儿有多少先给我顶一下
你可不可以用你的名字幫我辦信貸，利息我來付
小孩發高燒要住院，我身上只剩兩百塊，能不能先跟你拿一點
I'm so embarrassed, but my card was declined and I need 1,200 for the hospital deposit
My son was arrested and bail is 3,000, you're the only one I trust
The bank froze my funds while I'm offshore, can you pay my supplier and I'll refund you?
Would you be able to help with my rent just this once?
我爸昨天中風送急診，我戶頭的錢不夠，你可以先支援三萬嗎
對不起這時候找你，我被公司倒了薪水，這個月的房貸過不了，能借一點嗎
前男友用我的名字借錢，現在錢莊天天來鬧，我只差七萬就能解決
我在韓國出差護照跟錢都被扒了，拜託先匯一點讓我買機票
如果你真的在乎我，就幫我度過這一次，十五萬而已
弟弟闖禍被關，交保要五萬，我下禮拜一定還你
我妈做手术还差两万块，你能不能帮帮我
手機費沒繳快被停話了，這樣就不能跟你聊天了，你幫我繳好嗎
我的貨被卡住，急需一筆現金，一週後連利息還你
My little girl is in the ICU and they won't operate without 4,000 upfront, please help me
I can't access my bank from the ship, could you loan me a bit until I'm back?
They'll evict me on Monday unless I find 900, I didn't know who else to ask
I just need 300 for my medication, I swear I'll return it
我真的走投無路了，媽媽的看護費還欠四萬，你可以幫我嗎
不小心把客人的車刮到，老闆要我賠兩萬，先借我好不好
我的薪水下週才進來，這幾天可以先跟你拿五千嗎
我在越南的工廠失火了，急著要一筆錢付給工人
阿公的手術排在明天，醫院要先繳十萬，我湊不到
可以先幫我繳這期的車貸嗎？下個月一定還
亲爱的我钱包丢了，能先给我转两千吗
我不想再做這行了，可是還欠店裡二十萬，你願意幫我還嗎
我的戶頭被凍結，連吃飯的錢都沒有了
I've been in a car accident abroad and the clinic wants 2,500 before they treat me
Could you lend me something for groceries? My pay is late
My business will collapse unless I get 10,000 by Friday, can you help me?
I hate asking, but can you cover my phone bill this month?
房東說今天再不給就要把我的東西丟出去，我只差八千
我弟在外面闖了禍，對方要三十萬才肯放人
我的卡在這邊刷不了，飯店不讓我走，你先幫我處理好嗎
鑽油平台的機器壞了，零件要兩萬美金，我的帳戶在海上登不進去
女兒在寄宿學校生病了，我在船上沒辦法付錢
家裡的茶園快撐不下去了，你可以幫我買幾斤嗎
我三天沒吃東西了，可以給我一千塊嗎
爸爸的喪事還沒有錢辦，我不知道還能找誰
繼承遺產要先繳一筆稅，拿到以後我分你一半
我的貓要開刀，獸醫說要四萬，我真的拿不出來
你手邊方便嗎？我想跟你調兩萬，月底給你
手機快被停話了，幫我繳一下不然沒辦法跟你聊
如果你真的愛我，就不會連這五萬都不肯
可以用你的名字幫我貸款嗎，我來繳
老公我看上一個包，你轉三萬給我好不好
我店里进货还差点钱，你那能挪多少
前夫欠的債都找到我頭上，他們說明天要來砸店
學費還差一萬八，繳不出來就要被退學了
My daughter needs her medicine and I can't access my account from the ship
The machine on the rig broke and I need 8,000 for the part until my contract pays
If you really loved me you'd help me with this 3,000
I'm about to be thrown out of my flat, I only need 600 more
My inheritance is ready but the lawyer wants his fee first, can you pay it?
Is there any way you could advance me a little? I'm good for it
I haven't eaten in two days, anything you can send would help
They won't let me leave the hotel until the bill is paid and my card isn't working
我媽剛剛送急診，醫院要先收保證金，你可以先借我三萬嗎
這個月貨款收不回來，員工薪水發不出去，你能幫我撐一下嗎
我騎車撞到人，對方要我今天拿六萬出來和解
我真的不想開口，可是小孩的奶粉錢都沒有了
我人在杜拜，皮夾跟護照都被偷了，可以先匯一點給我嗎
地下錢莊的人找到我家了，再不還五萬他們不會放過我
我想離開酒店，可是要付違約金，你願意幫我嗎
等我的工程款下來就加倍還你，現在只需要二十萬
你能不能先幫我付這個月房租，我十號領薪水
奶奶的藥不能斷，我身上只剩兩百塊
我的網路快被切了，可以贊助我一千嗎
弟弟考上大學了，可是家裡付不起註冊費，我好煩
哥，我这两天手头紧，借我三千应应急
我爸的手术费还差五万，亲戚都借遍了
我的帳戶被法院扣住，請律師要八萬，只有你能救我
My son was in an accident and the hospital won't operate without 5,000
I'm stuck in Istanbul and my cards are blocked, could you send something for the hotel?
I'll pay you back double when my contract ends, I just need 3,000 for now
The bank is taking my house on Monday unless I find the money
Babe, I'm so embarrassed, but can I borrow 400 until Friday?
My workers haven't been paid and they're threatening me, please help me with whatever you have
`;
