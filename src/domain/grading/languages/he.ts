import type { LanguageRules, ReplacementRule } from './languageRules';

const VOWEL_POINT_PATTERN = /[\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7]/g;
const ABBREVIATION_MARK_PATTERN = /(?<=[א-ת])["״](?=[א-ת])/g;
/** Matches "and" where it is attached to a number word. */
const ATTACHED_CONNECTOR_PATTERN = /(?<= )ו(?=אח[דת]|ש[נת]י|שלוש|ארבע|חמי?ש|שי?ש|שבע|שמונ|תשע|עשר|מא[הת]|חצי|רבע)/g;

const HIRIQ_BEFORE_DAGESH_PATTERN = /\u05b4(?=[\u05bc-\u05c2]*[א-טך-ת][\u05b0-\u05bb]?\u05bc)/g;
const KUBUTZ_OR_BARE_HOLAM_PATTERN = /\u05bb|(?<!ו)\u05b9(?![\u05bc-\u05c2]*[אה])/g;

/** Text without vowel points spells some vowels with an extra letter. */
const FULL_SPELLING_RULES: ReplacementRule[] = [
  [HIRIQ_BEFORE_DAGESH_PATTERN, 'י'],
  [KUBUTZ_OR_BARE_HOLAM_PATTERN, 'ו'],
];

export const HEBREW_RULES: LanguageRules = {
  correctPhrase: 'נכון',
  commands: {
    SKIP: 'דלג, דלגי, לדלג, תדלג, הבא, הלאה, סקיפ',
    REPEAT: 'שוב, חזור, חזרי, תחזור, תחזרי, עוד פעם',
    PAUSE: 'הפסקה, השהה, רגע, חכה, חכי',
    STOP: 'עצור, עצרי, תעצור, סיום, סטופ',
    DONT_KNOW: 'אין לי מושג, לא יודע, לא יודעת, אני לא יודע, אני לא יודעת',
    REGRADE: 'צדקתי, אני צדקתי, זה היה נכון',
  },
  courtesyWords: 'בבקשה, תודה',
  fillers: 'אה, אהה, אמ, אממ, המ',
  clauseOpeners: 'אני, אתה, את, הוא, היא, זה, לא, מה, איך, איפה, אבל, כי',
  replyWords: 'כן, לא',
  genderEndings: '/ה, /ת, /ית',
  spellingRules: [
    [VOWEL_POINT_PATTERN, ''],
    [ABBREVIATION_MARK_PATTERN, ''],
    [/׳/g, "'"],
  ],
  unmarkedSpellingRules: FULL_SPELLING_RULES,
  expansionRules: [[ATTACHED_CONNECTOR_PATTERN, 'ו ']],
  wordVariants: { דר: 'דוקטור', שתים: 'שתיים', שנים: 'שניים' },
  negations: 'לא, ולא, שלא, אל, בלי, ללא, בלתי, אי, אף, מעולם, כלום',
  negationPrefixes: 'אין, אינ, ואין, שאין',
  opposites: 'לפני/אחרי, יתר/תת, מעל/מתחת, פנימ/חיצונ, ימין/ימנ/שמאל',
  hasDecimalPoint: true,
  cardinals: { 12: 'שתיים עשרה' },
  multiples: 'יים',
  units: {
    g: 'גרם',
    kg: 'קילו, ק״ג',
    mg: 'מ״ג',
    l: 'ליטר',
    ml: 'מ״ל',
    m: 'מטר',
    km: 'ק״מ',
    cm: 'ס״מ',
    h: 'שעה, שעות',
    min: 'דקה, דקות',
    s: 'שניות',
    '%': 'אחוז',
    '°': 'מעלה, מעלות',
    c: 'צלזיוס',
    '€': 'אירו, יורו',
    $: 'דולר',
    '₪': 'שקל, ש״ח',
  },
  unitEndings: 'ים',
  metricPrefixes: { k: 'קילו', c: 'סנטי', m: 'מילי', μ: 'מיקרו' },
  symbols: {
    '&': 'ו',
    '.': 'נקודה',
    '~': 'עד',
    '+': 'פלוס, ועוד',
    '−': 'מינוס',
    '×': 'כפול',
    '/': 'חלקי',
    '=': 'שווה',
    '/2': 'חצי',
    '/3': 'שליש',
    '/4': 'רבע',
  },
  clockTimes: { '{h} {m}': 0, '{h} ו {m}': 0, '{h} ו חצי': 30, '{h} ו רבע': 15 },
};
