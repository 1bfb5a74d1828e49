import type { ReplacementRule, ReplacementRules, TermList } from './languageRules';

export const SHARED_FILLERS: TermList = 'hm, hmm, hmmm, mhm, mmm, uh, uhm, umm, ehm';

export const SHARED_NEGATION_PREFIXES: TermList =
  'a, an, anti, de, des, dez, dis, dys, il, im, in, ir, non, а, ан, анти, де, дез, дис, им, ин, ир';

/** Greek and Latin word parts of medicine and science, in their Latin and Cyrillic spellings. */
export const SHARED_OPPOSITES: TermList = [
  'hyper/hypo, iper/ipo, ипер/ипо, іпер/іпо',
  'tach/brad, taqu/brad, tah/brad, tak/brad, тах/брад',
  'micro/macro/mili/milli, mikro/makro/mili/milli, микро/макро, мікро/макро, kilo/mega/giga/tera',
  'intra/inter/extra/ekstra, интра/интер/экстра/екстра, endo/exo/ekso/egzo/ecto/ekto/epi/peri/myo/mio',
  'эндо/экзо, ендо/екзо, sub/super/supra/infra, infer/super, anter/poster, pre/post, pré/post, prä/post, пре/пост',
  'in/ex/eks, im/ex/eks, им/экс/екс, ин/экс/екс, ab/ad, аб/ад, aff/eff, afer/efer, homo/hetero, гомо/гетеро',
  'mono/di/poly/poli, uni/bi/tri/multi, sys/dia, sis/dia, сис/диа, min/max/maks, мин/макс, benig/malig, olig/poly/poli',
  'posit/negat, posit/négat, pozit/negat, pozyt/negat, позит/негат',
  'pico/piko/nano/micro/mikro/milli/centi/zenti/senti/deci/dezi/desi/deca/deka/hecto/hekto/kilo',
].join(', ');

export const METRIC_PREFIXES: Record<string, TermList> = {
  k: 'kilo',
  d: 'deci, desi',
  c: 'centi, senti',
  m: 'milli, mili',
  μ: 'micro, mikro',
};

/** Other ways to write a symbol. */
export const SYMBOL_ABBREVIATIONS: Record<string, TermList> = {
  kg: 'кг',
  g: 'gr, г, гр',
  mg: 'мг',
  μg: 'mcg, мкг',
  l: 'л',
  ml: 'мл',
  km: 'км',
  m: 'м',
  cm: 'см',
  mm: 'мм',
  h: 'ч',
  min: 'мин',
  s: 'sec, sek, сек',
};

/** Matches a whole word that is the symbol of a unit. */
export const UNIT_SYMBOL_PATTERN =
  /^(?:[khdcmµμn]?[glm]|mcg|[mµμn]?mol|meq|k?cal|hr?|min|m?s|sec|i[eu]|(?:[ксм]|мк)?[глм]|ммоль|мин)[²³]?$/i;

export const STRESS_MARK_PATTERN = /[\u0300\u0301]/g;

export const CYRILLIC_DEVOICING_RULES: ReplacementRules = {
  finalB: [/б(?=ь?$)/, 'п'],
  finalV: [/в(?=ь?$)/, 'ф'],
  finalG: [/г$/, 'к'],
  finalD: [/д(?=ь?$)/, 'т'],
  finalZh: [/ж$/, 'ш'],
  finalZ: [/з(?=ь?$)/, 'с'],
};

export const CZECH_SLOVAK_DEVOICING_RULES: ReplacementRules = {
  finalB: [/b$/, 'p'],
  finalD: [/d$/, 't'],
  finalSoftD: [/ď$/, 'ť'],
  finalZ: [/z$/, 's'],
  finalZh: [/ž$/, 'š'],
};

/** For the languages that write a time of day as "8.30". */
export const DOTTED_TIME_RULE: ReplacementRule = [/(?<=(?:^| )(?:0?[1-9]|[12]\d))\.(?=[0-5]\d\.?$)/, ':'];
