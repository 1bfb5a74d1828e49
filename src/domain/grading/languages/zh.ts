import { getSimplifiedByTraditionalCharacter } from '../lexicon/generatedTables';

import type { LanguageRules, ReplacementRules } from './languageRules';

const CHINESE_CHARACTER_PATTERN = /[一-鿿]/g;

/** A final digit counts in the next lower scale: 一百五 is 150, whereas 105 is 一百零五. */
const OMITTED_SCALE_RULES: ReplacementRules = {
  omittedThousand: [/万[一二两三四五六七八九](?![十百千])/g, '$&千'],
  omittedHundred: [/千[一二两三四五六七八九](?![十百])/g, '$&百'],
  omittedTen: [/百[一二三四五六七八九](?!十)/g, '$&十'],
  oneBeforeTen: [/一十/g, '十'],
};

function convertToSimplified(text: string): string {
  const simplifiedByTraditional = getSimplifiedByTraditionalCharacter();
  return text.replace(
    CHINESE_CHARACTER_PATTERN,
    (character) => simplifiedByTraditional.get(character)?.[0] ?? character,
  );
}

export const CHINESE_RULES: LanguageRules = {
  correctPhrase: '正确',
  commands: {
    SKIP: '跳过, 下一个, 下一题, 略过',
    REPEAT: '重复, 再说一遍, 再说一次, 再来一次, 重复一遍',
    PAUSE: '暂停, 等一下, 等等',
    STOP: '停止, 结束, 停',
    DONT_KNOW: '不知道, 我不知道, 不会, 我不会, 忘了, 我忘了',
    REGRADE: '我答对了, 我说对了, 我是对的',
  },
  courtesyWords: '请, 谢谢, 吧',
  fillers: '嗯, 呃, 唔, 啊, 那个, 那個',
  clauseOpeners: '我, 你, 您, 他, 她, 这, 请, 但是',
  replyWords: '是的, 对, 不',
  isUnspaced: true,
  convertScript: convertToSimplified,
  spellingRules: { circleZero: [/〇/g, '零'] },
  expansionRules: {
    fraction: [/([二三四五六七八九十]{1,3})分之([一二三四五六七八九十]{1,3})/g, '$2/$1'],
    ...OMITTED_SCALE_RULES,
  },
  negationAffixes: '不, 没, 别, 无, 非, 未, 勿, 否, 莫',
  opposites: '高/低, 上/下, 内/外, 前/后, 入/进/出, 左/右, 增/减, 开/关, 大/小, 东/西, 南/北, 阴/阳',
  hasDecimalPoint: true,
  cardinals: { 1: '幺' },
  numberConnectors: '零',
  multiples: '半, 双',
  timeUnitStems: '秒, 分钟, 小时, 天, 日, 周, 星期, 月, 年',
  units: {
    g: '克',
    kg: '公斤',
    l: '升',
    m: '米',
    km: '公里',
    h: '小时',
    min: '分钟',
    '%': '百分之',
    '°': '度',
    '° c': '摄氏度',
    '€': '欧元',
    $: '美元',
    '¥': '元, 块',
  },
  metricPrefixes: { k: '千', c: '厘', m: '毫', μ: '微' },
  symbols: { '.': '点', '~': '到, 至', '+': '加', '−': '减, 负, 零下', '×': '乘, 乘以', '/': '除以, 每', '=': '等于' },
  clockTimes: {
    '{h}点': 0,
    '{h}点钟': 0,
    '{h}点{m}分': 0,
    '{h}点零{m}分': 0,
    '{h}点{m}': 0,
    '{h}点半': 30,
    '{h}点一刻': 15,
    '{h}点三刻': 45,
  },
};
