// Finds many phrases in one pass, whatever spacing, punctuation or symbols come between their letters.

// Pairs of traditional and simplified characters, for those that the cues use.
const SIMPLIFIED = [
  '資资幣币虛虚擬拟貨货匯汇黃黄約约槓杠桿杆鏈链礦矿質质權权彈弹盤盘運运賭赌賽赛娛娱樂乐獲获',
  '報报賺赚潤润穩稳賠赔證证風风險险內内線线帶带單单飆飙導导師师專专顧顾問问後后數数據据規规',
  '點点進进場场開开戶户註注冊册載载連连結结網网員员額额機机會会錯错過过試试學学財财產产務务',
  '遊游戲戏軟软體体統统託托轉转帳账賬账錢钱給给這这個个號号銀银櫃柜設设訂订複复誤误動动級级',
  '認认簽签議议協协監监凍冻檢检詐诈騙骗續续費费稅税關关禮礼遞递郵邮國国際际貴贵鑽钻繳缴罰罚',
  '墊垫領领見见來来經经紀纪贖赎確确買买蘋苹儲储條条碼码張张萬万塊块幾几週周應应還还醫医療疗',
  '術术車车禍祸媽妈親亲兒儿債债討讨難难湊凑夠够幫帮驗验簡简訊讯傳传發发訴诉唸念圖图摺折換换',
  '賴赖裡里邊边較较聯联絡络繫系尋寻掃扫刪删筆笔現现漲涨擔担購购時时間间雙双實实話话頭头電电',
  '狀状態态門门們们說说對对為为無无沒没讓让請请隊队團团組组參参與与莊庄總总準准備备錄录護护',
  '軍军遺遗臨临緊紧繼继鐘钟將将納纳辦办異异櫥橱飛飞歡欢愛爱寶宝貝贝陸陆視视頻频羣群啟启獎奖',
  '輸输習习慣惯嗎吗鐵铁獄狱鎖锁盜盗丟丢窮穷貸贷贏赢噴喷節节誠诚倉仓標标業业調调贊赞藥药傷伤',
  '壞坏離离職职違违畫画檯台長长搶抢價价儘尽償偿兩两別别則则勝胜勢势區区喪丧夾夹寫写層层屬属',
  '廂厢憑凭掛挂撈捞撐撑擇择擋挡攔拦斷断東东樣样檔档殼壳毀毁沖冲滯滞滾滚濟济瀨濑灣湾災灾煩烦',
  '燒烧營营當当盡尽種种積积籌筹籟籁籤签紅红紓纾細细紹绍綠绿績绩聽听腎肾興兴薦荐處处虧亏補补',
  '裝装計计記记診诊詞词課课講讲讀读貼贴賞赏賣卖贈赠趕赶辭辞達达選选釋释銷销鋪铺錶表鍊链鍰锾',
  '鍵键鑰钥閉闭閒闲闆板隱隐頁页頂顶項项須须顆颗題题願愿飯饭養养饋馈馬马駕驾驟骤麼么齒齿著着',
  '輔辅螢萤預预遠远紙纸農农靈灵創创貶贬覺觉慮虑嬸婶樓楼驚惊義义誰谁獸兽綁绑戰战齊齐臺台',
].join('');

const variants = new Map([['你', '妳您']]);
for (let index = 0; index < SIMPLIFIED.length; index += 2)
  variants.set(SIMPLIFIED[index], SIMPLIFIED[index + 1]);

/** `a(b|c|)|d` is ab, ac, a and d. Groups do not nest. */
function expand(pattern) {
  return pattern.split(/\|(?![^(]*\))/).flatMap((phrase) => {
    const [group, choices] = phrase.match(/\((.*?)\)/) ?? [];
    if (!group) return phrase;
    return choices.split('|').flatMap((choice) => expand(phrase.replace(group, choice)));
  });
}

const isLatin = (code) => code >= 97 && code <= 122;
const isDigit = (code) => code >= 48 && code <= 57;
const isHan = (code) => code >= 0x4e00 && code <= 0x9fff;
const counts = (code) => isHan(code) || isLatin(code) || isDigit(code);

const isInsideWord = (text, index) =>
  index > 0 &&
  index < text.length &&
  isLatin(text.charCodeAt(index)) &&
  isLatin(text.charCodeAt(index - 1));

// The trie's nodes are numbers, and one map holds every edge: an object each takes far more memory.
const ROOT = 0;
const UTF16_UNITS = 0x10000;
const edgeKey = (node, code) => node * UTF16_UNITS + code;
const bitOf = (code) => 1 << (code % 32);

function buildTrie(cues) {
  const edges = new Map();
  const endings = [undefined];

  function add(phrase, cue) {
    let node = ROOT;
    for (const letter of phrase) {
      if (!counts(letter.charCodeAt(0))) continue;
      const child = edges.get(edgeKey(node, letter.charCodeAt(0))) ?? endings.push(undefined) - 1;
      for (const spelling of letter + (variants.get(letter) ?? ''))
        edges.set(edgeKey(node, spelling.charCodeAt(0)), child);
      node = child;
    }
    const ending = { cue, isStem: phrase.endsWith('*'), words: phrase.trim().split(' ').length };
    endings[node] = [...(endings[node] ?? []), ending];
  }

  for (const [cue, patterns] of Object.entries(cues))
    for (const phrase of patterns.flatMap(expand)) add(phrase, cue);
  // Every character of every message takes the first step, so that one is a table.
  const firstSteps = Uint32Array.from({ length: UTF16_UNITS }, (_, code) => edges.get(code));
  // Most second steps lead nowhere, and these bits say so without a look in the map.
  const onward = new Int32Array(endings.length);
  for (const key of edges.keys()) onward[Math.floor(key / UTF16_UNITS)] |= bitOf(key);
  const step = (node, code) => onward[node] & bitOf(code) && edges.get(edgeKey(node, code));
  return { endings, firstSteps, step };
}

/**
 * `cues` is { cue: [pattern] }. A Latin phrase matches whole words, unless it ends in `*`.
 * Gives a function from text in its search form to the set of cues found.
 */
export function phraseFinder(cues) {
  const { endings, firstSteps, step } = buildTrie(cues);

  return (text) => {
    const found = new Set();
    for (let start = 0; start < text.length; start++) {
      let node = firstSteps[text.charCodeAt(start)];
      if (!node || isInsideWord(text, start)) continue;
      let pieces = 1;
      for (let end = start + 1; node; end++) {
        if (endings[node]) {
          // Counting pieces keeps "online" from being read as "on LINE".
          for (const { cue, isStem, words } of endings[node])
            if (pieces >= words && (isStem || !isInsideWord(text, end))) found.add(cue);
        }
        if (end < text.length && !counts(text.charCodeAt(end))) pieces++;
        while (end < text.length && !counts(text.charCodeAt(end))) end++;
        node = end < text.length && step(node, text.charCodeAt(end));
      }
    }
    return found;
  };
}
