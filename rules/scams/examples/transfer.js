export default `
請你到ATM照我說的操作，就可以解除分期付款
把錢先轉到這個帳戶，我晚點再跟你解釋
你的帳戶涉嫌洗錢，要把存款移到安全帳戶
行員問的話就說是裝潢要用的
今天之前一定要匯款，不然就來不及了
请到提款机按照我的指示输入代码
開網銀，我一步一步教你怎麼按
你先匯五萬過來，我這邊處理好就退給你
Go to the A T M and follow my instructions
Please wire the money to this account today
Transfer it right now and don't tell your family
客服說你的訂單被誤設成批發商，要去自動櫃員機取消，不然每個月都會扣
你等下去郵局，把那二十萬匯到我傳給你的戶頭
我的網銀今天額度滿了，你先替我轉帳給廠商，帳號是 812 開頭那個
檢察官說要把你名下的錢交付監管，這件事不能跟任何人講
到了提款機前面打給我，先切到英文畫面再照我唸的按
櫃檯如果問你用途，你就說是買家具，千萬別提到我
把钱打到我财务的账户上，她会帮你处理
賣貨便要先完成金流驗證，你開ＡＴＭ或網路銀行我帶你弄
有一筆錢會進你戶頭，你領出來再存到另一個帳號就好
Send the 3,000 to my lawyer's account, he will take care of the rest
Your savings aren't safe, the officer says to move them to a protected account today
When you get to the cash machine call me and I'll tell you which buttons to press
Could you do a bank transfer to this account before five? It's important
我朋友的公司戶頭給你，你中午前把十五萬打進去
系統把你設成每月自動扣款了，帶著卡去最近的提款機我請專員幫你解
先去把我的帳號設成約定轉帳，銀行問就說是親戚
你分三次匯，每次不要超過五萬，才不會被關切
警察說你的戶頭被盜用，要把錢全部領出來交給他們保管
你现在打开手机银行，跟着我说的一步步点
我客戶的款項先進你那邊，你再幫我轉出去好嗎
匯好了把明細拍給我，帳號我再貼一次
Please send 40,000 to the account I texted, and don't mention me to the bank
I'll have a client pay into your account and you forward it to my partner
Open your banking app and do exactly what I say
你的會員被工讀生設錯了，等等銀行會打給你，照他說的在ATM按就可以取消
這是我助理的帳號，你先轉八萬過去，備註不要寫東西
去臨櫃辦的時候，就說是要還朋友錢，不要講是網路認識的
你的資金要先轉到法院的戶頭清查，三天後會退回
快點，三點半以前沒入帳就麻煩了，你現在去匯
麻烦你把这笔钱转到下面这个卡号
我的帳戶不能收台幣，先匯到你那，你再領出來交給我朋友
你把網銀的非約定轉帳額度調到最高，我再告訴你下一步
I need you to move the funds to a new account before they get taken
At the ATM choose transfer and key in the number I give you
Wire 6,000 to my business partner today and keep it between us
銀行的人等一下會教你用ATM解除設定，你照做就對了
你把錢匯到這個帳號，戶名是我表妹，不用擔心
如果行員多問，你就講是付貨款的
你的帳戶有異常，請立即將餘額轉入我們提供的帳戶
今天先轉五萬，明天再轉五萬，分開比較不會被擋
你登录网银以后别挂电话，我告诉你点哪里
有人會匯二十萬給你，你收到馬上轉給我
你人到提款機了嗎？先插卡，然後輸入我給你的數字
Transfer the 2,000 to this account and send me the receipt
If the teller asks, say the money is for a relative
Go to the nearest ATM now, I'll guide you over the phone
你先到超商的機器前面，到了打給我
等一下有人會去你家收現金，你交給他就好
銀行打來問的話就說我們是親戚，錢是要裝潢的
你去把這三個帳號設成約定帳戶
我的客戶會把貨款打給你，你領出來幫我買成幣
（822）1234567890123 弄好跟我說
我不小心多匯了三萬給你，你快退到這個戶頭
系統把你設成高級會員了，每個月會扣一萬二，要取消得配合銀行操作
你的賣場沒有簽署保障協議，所以我付不了款，你聯絡一下客服
錢先放我這邊比較安全，等事情過了再還你
你把定存解掉，先匯到我律師那邊
打開你的LINE Pay，照我給的數字輸入，那只是驗證不會扣錢
你名下的帳戶被捲進洗錢案，要把錢交出來監管
用无卡取款，把序号发我就行
你匯了沒？對方一直在催
My accountant will move some money through your account, just pass it on
Take the cash out and hand it to the courier I send
Use the bitcoin machine at the store and scan this code
I overpaid you by mistake, please send the difference to this account
Don't tell the bank what it is for, they'll only block it
Have you sent the money yet? They are waiting
帳號我等等給你，你下午三點半以前匯進去就可以
你到銀行不要說認識我，說是買家具的錢
客服會打給你，你帶著提款卡去ATM照他講的按
我公司的錢不方便走我的戶頭，先進你那邊再轉出去
一次轉不了那麼多的話，你就分三天轉
你的資料外洩了，存款要先移到我們的帳戶保護
收款人名字跟我不一樣沒關係，那是我們會計
錢領出來用紙袋裝好，我同事會去跟你拿
你把网银的转账额度调到最高，然后告诉我
轉好了把明細拍給我
Send it by bank transfer to my agent's account, the details are below
Split it into three payments so the bank doesn't flag it
A client will pay 20,000 into your account, keep 500 and wire the rest on
Go to the cash machine and call me, I'll tell you which buttons to press
`;
