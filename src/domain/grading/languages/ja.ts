import { convertToHiragana } from '../text/kana';

import type { LanguageRules } from './languageRules';

export const JAPANESE_RULES: LanguageRules = {
  correctPhrase: '正解',
  commands: {
    SKIP: 'スキップ, 次, 次へ, つぎ, パス, 飛ばして, とばして',
    REPEAT: 'もう一度, もう1度, もういちど, もう一回, もう1回, 繰り返して, 繰り返し, リピート',
    PAUSE: '一時停止, 待って, ちょっと待って, ポーズ',
    STOP: 'ストップ, 終了, 停止, 終わり, やめて',
    DONT_KNOW: 'わかりません, 分かりません, わからない, 分からない, わかんない, 知りません, 知らない',
    REGRADE: '合っていました, 合ってました, 合ってた, あってた, 正解でした, 正解だった',
  },
  courtesyWords: 'ください, 下さい, お願いします, おねがいします',
  fillers: 'えーっと, えーと, えっと, ええと, ええっと, えー, あのー, あのう, うーん, あー, んー',
  clauseOpeners: '私, わたし, これ, それ, そう',
  replyWords: 'はい, いいえ',
  isUnspaced: true,
  convertScript: convertToHiragana,
  spellingRules: { circleZero: [/〇/g, '零'] },
  expansionRules: {
    // Matches the optional length mark at the end of a long loanword: コンピューター and コンピュータ.
    finalLengthMark: [/(?<=[ぁ-ゖー]{3}[たださざらなばぱゃぃり])ー$/g, ''],
  },
  negationAffixes:
    'ない, なく, なかっ, なけれ, ません, ず, うな, くな, ぐな, すな, つな, ぬな, ぶな, むな, るな, いいえ, 不, 無, 非, 未',
  opposites: [
    '高/低, 上/下, 内/外, 前/後, 入/出/退, 左/右, 増/減, 開/閉, 大/小, 東/西, 南/北, 陽/陰',
    'いち/に/さん/よん/ご/ろく/なな/しち/はち/きゅう/じゅう/ひゃく/せん/まん',
    'ひと/ふた/ふつ/みっ/よっ/いつ/むっ/むい/なな/なの/やっ/よう/ここの/とお',
  ].join(', '),
  hasDecimalPoint: true,
  cardinals: { 0: '零, ゼロ' },
  multiples: '半',
  timeUnitStems: '秒, 分, 時, 日, 週, 月, 年',
  units: {
    g: 'グラム',
    kg: 'キロ',
    l: 'リットル',
    m: 'メートル',
    cm: 'センチ',
    h: '時間',
    min: '分',
    '%': 'パーセント',
    '°': '度',
    c: '摂氏',
    '€': 'ユーロ',
    $: 'ドル',
    '¥': '円',
  },
  metricPrefixes: { k: 'キロ', d: 'デシ', c: 'センチ', m: 'ミリ', μ: 'マイクロ' },
  symbols: { '.': '点', '+': 'プラス', '−': 'マイナス', '=': 'イコール' },
  clockTimes: { '{h}時': 0, '{h}時{m}分': 0, '{h}時半': 30 },
};
