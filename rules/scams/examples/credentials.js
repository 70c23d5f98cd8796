export default `
等等會有一組驗證碼傳到你手機，跟我說一下
把你的銀行帳號和密碼給我，我匯錢給你
提款卡寄給我，密碼寫在紙上
身分證正反面拍給我好嗎
你的帳戶借我收一筆貨款
把短信验证码发给我
信用卡背面三碼是多少
Send me the 6 digit code you just got
What's your online banking password?
I need your bank details to send you the gift
我手機壞了收不到簡訊，用你的號碼收一下，收到的六個數字唸給我
幫我家狗狗投個票，登入後把認證碼截圖過來
我想把存款放你那，先把存摺封面跟提款卡密碼傳來
訂機票要用，你的信用卡正反面拍一下
公司要節稅，需要幾個戶頭，你的金融卡用店到店寄來就好
把你的网银账号和登录密码告诉我，我帮你操作
驗 證 碼 多少？快點，只有一分鐘
為了確認你是真人，請拿著身分證自拍一張傳過來
A text with some numbers should have just reached your phone, read them to me
To add you as my beneficiary I need your account number and a copy of your passport
Just give me your card number and the CVV and I'll book it for us
我的LINE被鎖了要好友輔助，你手機等下跳出的四位數跟我講
要幫你保保險，給我你的身分證字號跟銀行帳號
你網銀的使用者代號和密碼是什麼？我幫你看看
把沒在用的簿子跟卡片寄給我，一本一個月給你三萬
刚才那条短信里的号码发我一下
我要送你禮物，卡號、到期日跟背面那三個數字給我
ＯＴＰ收到了嗎？傳給我
可以給我你的郵局帳號嗎？我有一筆錢想先放你那
I accidentally sent my login code to your number, can you forward it?
What's the PIN for your card? I'll top it up for you
Send a picture of both sides of your ID so I know you're real
我在註冊帳號不小心填到你的電話，簡訊來了把號碼給我
要轉生活費給你，你的提款卡先拍給我，密碼也一起
幫我朋友衝業績，只要提供雙證件和存摺影本就好
你的信用卡借我綁一下，卡號跟安全碼傳來
等一下 LINE 會傳四碼給你，念給我聽
把你的银行卡号和身份证发过来
你有不用的帳戶嗎？借我們公司走帳，會給你分紅
你的 Apple ID 密碼給我，我幫你設定
You'll get a one-time passcode in a second, paste it here
I need your bank login so my accountant can deposit the inheritance
Can you tell me the three digits on the back of your card?
你手機是不是收到一封簡訊？把裡面的驗證碼告訴我
我要匯錢給你，給我你的帳號還有網銀密碼
金融卡跟印章先寄給我，我幫你辦補助
拍一下你的身分證跟健保卡，我要訂飯店
你的卡號給我，我幫你把機票刷一刷
验证码是多少？快告诉我
可以借你的戶頭讓我朋友匯一筆錢嗎
幫我收個認證簡訊好嗎，我的門號停用了
Please read me the verification code that was just sent to you
Give me your account number and PIN so I can wire you the money
I need a photo of your credit card, front and back
我的帳號被鎖了，需要好友輔助，等下有數字傳到你那邊再給我
幫我家的狗投個票，要用LINE登入喔
我要把你加進保險受益人，給我你的身分證字號跟銀行帳號
你有沒有沒在用的卡？寄給我，一張給你兩萬
我要匯外幣給你，你的卡要先寄到金管會開通
手持證件拍一張給我，我幫你開戶
你把螢幕分享打開，然後登入網銀
你的Apple ID借我登一下
點這個連結填一下你的卡片資料就能收到我的紅包
你辦幾張預付卡門號給我用好嗎
把你支付宝的账号密码发我
I sent a code to your phone to check you're real, what is it?
Log in to your bank while sharing your screen so I can help
I want to add you as my beneficiary, send your ID and bank information
Can I have your online banking login? I'll deposit the cheque myself
Click this link and fill in your card to receive my gift
我用你的號碼註冊了一個東西，簡訊來了跟我說幾號
你的提款卡寄給我，密碼寫在紙上放一起
我想送你機票，信用卡正反面拍給我登記
給我你的網銀帳號密碼，我直接幫你操作比較快
公司要節稅，需要借你的帳戶用幾天，會給你報酬
身分證拍給我，我要幫你辦簽證
剛剛那六個數字傳給我，快，一分鐘就過期了
你錢包的那十二個英文單字抄給我，我幫你檢查
把银行卡号和手机收到的码发过来
存摺封面跟印章借我一下，我要辦貸款
You'll get a text with six digits, just forward it to me
Send me a picture of your passport and bank card so my lawyer can add you to the will
What's your online banking password? I want to put money in for you
I need to use your bank account for a few days, mine is under review
`;
