export default `
我不常上這裡，加我賴聊吧
加 L I N E：sweet888
我們換到ＬＩＮＥ聊比較方便
妳有賴嗎
加我微信，这里不方便
我的會員快到期了，line搜尋 amy520
Add me on LINE, I rarely use this app
Let's move to WhatsApp
What's your Telegram?
這個軟體通知都不會跳，我們去賴上面聊好嗎
哈囉～覺得你很有眼緣，ＩＤ：ｃｏｃｏ７７８８ 加我ㄌㄞˋ
方便給個 Line 嗎？想多認識你
我等等就要把這裡刪了，想找我的話 l-i-n-e 搜 vivi0921
平常工作忙都用WhatsApp，你留個號碼給我
咱们加个微信吧
可以跟你要賴嗎
這是我的 https://line.me/ti/p/abc123 點一下就能加
I'm deleting my profile tonight, find me on Telegram @lucy88
Do you have LINE? It's much better for chatting
This site is so slow, shall we continue on WeChat?
這邊訊息我常漏看，你的ＬＩＮＥ給我，我加你
嗨帥哥，加賴聊 kiki0857
我明天就不玩這個了，有緣的話賴我：mm5209
要不要改用 Telegram？比較有隱私
不习惯用这个，你有微信吗
掃我照片裡的QR code加我好友
我們 l.i.n.e 上面說
留個賴吧，傳照片比較快
I don't get notifications here, my LINE is jenny_tw
Can we take this to WhatsApp?
Hit me up on line, ID kevin1988
我很少開這個耶，要不要加個 line
這裡不能傳語音，來賴找我 ID 是 yoyo168
你好呀～可以交換一下ＬＩＮＥ嗎
我朋友幫我註冊的，我自己都用賴，你加我 qq5566
方便的话加下我的微信号
我們私下用 TG 聊，這裡會被看到
加 我 的 賴 ： a n n a 0 1
等等要下線了，line 給你 tina_0303
I'm hardly ever on this app, what's your LINE?
Message me on WhatsApp, my number is in my photo
Let's chat on Telegram instead
可以加你的LINE嗎？這邊我不太會用
我的賴是 happy0214，加一下
這個app好難用，我們去line聊
你有在用 WhatsApp 嗎？我人在國外
加个微信呗，聊天方便
ｌｉｎｅ\u3000ｉｄ：ｂｅｌｌａ９９
我帳號快被停了，之後用賴聯絡
想看更多照片就加我 Telegram
Add my LINE, it's sunny_888
I prefer WhatsApp, what's your number?
Let's switch to WeChat, I'm closing this account
這裡常常收不到訊息，你搜尋 amy5520 就找得到我
我們換個地方聊吧，這邊有人在看
我今天就要把這個刪了，想繼續的話來綠色的那個找我
加瀨 kk8899
有 l1ne 嗎
方便留個聯絡方式嗎？我很少開這個
+我 vx：lily_0909
私我 TG @sweetcat
我會員要到期了，你的賴給我
下載這個聊天軟體，我都在那邊
可以用飛機聊嗎，比較隱密
My subscription ends today, write to me on Google Chat
Let's get off this app, I'm on Telegram as @mark_eng
Send me your number so we can text somewhere more private
Do you have Hangouts or Signal?
I'm hardly ever here, email me instead
嗨你好，我比較少用這個，加個賴吧 yoyo0321
你有LINE嗎？在那邊聊比較方便
我等等要下線了，ID留給你：nina_tw88
我們用 Telegram 好不好，這裡不能傳影片
這個軟體一直當，你加我微信
想多認識你，我的 L I N E 是 joy777
我不喜歡在交友軟體上聊，給我你的WhatsApp
追蹤我IG然後私訊我，這裡我不會再上了
这里说话不方便，加我QQ
I'm deleting my profile tonight, add me on WhatsApp
Do you use LINE? It's easier for me there
Let's carry on over Telegram, this app keeps crashing
Give me your LINE ID, I don't get notifications here
`;
