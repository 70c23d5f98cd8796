export default `
我寄給你的禮物被海關扣住了，要繳清關費
包裹裡有美金和珠寶，快遞公司說要先付保險費
物流會聯絡你，你先幫我墊關稅
我的行李卡在機場，需要三萬才能放行
包裹被海关扣了，需要交手续费
The parcel I sent is stuck at customs, you have to pay the fee
The courier needs 800 dollars to release the box
我從敘利亞寄了一箱退休金給你保管，運送公司會跟你收一筆運費
親愛的，那個名牌包已經到桃園機場了，只是超重要補繳四萬五
海關發現箱子裡有現金，要辦反洗錢證明，費用是八萬
外交官明天帶著我的金條到台北，你得先付他的過境費用
快递说你的礼物要交税才能派送
貨運公司寄信給你了嗎？照上面的金額繳完東西就會送到
I mailed you a surprise with a necklace and some cash inside, the delivery company just needs a small handling payment
Customs is holding my luggage and wants 2,500 in duties
Darling, the diplomat with my box is at the airport, please settle his charges
我在英國買了手錶和項鍊寄過去了，到時候貨運行跟你要的錢你先給一下
你的國際包裹因為申報不實被查扣，請於今日繳納罰鍰
我把全部家當裝箱運到台灣，現在卡在馬來西亞，需要六千美金的文件費
老婆，快遞員說沒有繳保管費就要把禮物退回去
联合国的朋友帮我带箱子给你，你只要付他的通关费用
我人在機場被攔下來，帶太多現金，要交罰款才能入境
The shipping agent will email you about the import tax for the gifts I sent
They won't deliver my trunk to you until the insurance is paid
Your package is on hold, a 350 dollar clearance payment is required
我寄了一支手機和一些美金給你當驚喜，快遞聯絡你的時候要先付一筆稅
東西現在在海關那邊，他們說不繳六萬就要沒收
我退伍的獎金用軍方包裹寄給你，你幫我付個運費就好
船公司說貨櫃要補保險才能出港，我這邊匯不出去，你能代墊嗎
你好，這裡是國際物流，您有一件禮品待領，請先支付手續費
我给你寄的首饰被扣了，要交一笔罚款才放
The box with my medals and savings has reached Taiwan, you just need to settle the storage charge
Customs found the cash I hid in your present and they're asking for a penalty
The courier says there's a 900 dollar fee to get it out of the airport
親愛的，我寄的包裹到台灣了，可是要付三萬塊的關稅才能領
快遞公司說箱子裡的現金沒申報，要罰款，你先處理一下
我把遺產文件跟金飾託人帶過去，他在機場被扣住，需要一筆錢
禮物已經在路上了，運費到付，大概兩萬，你先墊
物流通知你了嗎？那個保險費一定要今天繳
你的包裹涉嫌违禁品，需要缴纳保证金
I shipped you a laptop and some jewellery, you only have to cover the customs charge
The delivery agent needs 1,500 for an anti-terrorism certificate before he hands over the box
My parcel to you is being held until someone pays the duty
我退休金都裝在一個箱子裡，想先寄到你家，你幫我收
運輸公司會寫信給你，你照他們說的付就可以了
我買了包包跟手機要給你驚喜，裡面還藏了五萬美金，你收的時候要付一點費用
東西到馬來西亞被攔下來了，要三千美金才肯放
我在敘利亞找到一批金子，只信得過你，可以用你的地址收嗎
你再不繳的話他們會告你走私
那个包裹再不交钱就要被没收了
I'm sending my savings to you in a sealed case, the security company will contact you for their charges
They scanned the parcel and found cash, now they want 3,000
I have a surprise coming for you, you'll just need to take care of the local fees
The agent is at Taoyuan with my trunk and needs money for the yellow tag
我從英國寄了一份禮物給你，貨運公司會跟你收一筆清關的錢
海關打開箱子看到美金，說要繳十五萬才不會沒收
我的行李先寄到你那邊，運費你幫我付，我回台灣再給你
外交官已經帶著包裹到桃園了，他需要五千美金辦文件
快遞說地址有問題，你點這個網址補繳運費
那箱東西是我全部的財產，拜託你把罰款繳了
亲爱的，礼物卡在深圳了，要交八千块税
貨運那邊說每多放一天就要多收倉租，你快處理
I've posted you a gold watch and some cash, the courier will ask for a small clearance payment
Customs opened my box and they're demanding 4,000 from the receiver
Please pay the shipping company today or I lose everything in that package
The diplomat carrying my luggage is stuck in Bangkok and needs 2,000
`;
