import type { LanguageRules } from './languageRules';

/** Matches a tone mark on the first vowel of "oa", "oe" or "uy". Both "hòa" and "hoà" are standard. */
const EARLY_TONE_MARK_PATTERN = /[òóỏõọ][ae]|[ùúủũụ]y/g;

function moveToneMarks(text: string): string {
  return text.replace(EARLY_TONE_MARK_PATTERN, (vowels) => {
    const [firstVowel, toneMark, secondVowel] = vowels.normalize('NFD');
    return `${firstVowel}${secondVowel}${toneMark}`.normalize('NFC');
  });
}

export const VIETNAMESE_RULES: LanguageRules = {
  correctPhrase: 'Đúng rồi',
  commands: {
    SKIP: 'bỏ qua, tiếp theo, tiếp, câu tiếp theo',
    REPEAT: 'nhắc lại, lặp lại, nói lại, đọc lại',
    PAUSE: 'tạm dừng, chờ đã, đợi đã',
    STOP: 'dừng lại, dừng, kết thúc',
    DONT_KNOW: 'không biết, tôi không biết, em không biết, mình không biết, không nhớ',
    REGRADE: 'tôi nói đúng, tôi đã đúng, tôi đúng, em nói đúng',
  },
  courtesyWords: 'làm ơn, vui lòng, cảm ơn, ạ',
  fillers: 'ờ, ừm, ờm, à, ơ',
  clauseOpeners: 'tôi, bạn, anh, chị, em, không, nhưng, vì, nếu, và, còn',
  replyWords: 'vâng, dạ, không',
  convertScript: moveToneMarks,
  // 2,024 is read as "two thousand, zero hundred, twenty-four".
  expansionRules: { zeroHundreds: [/(?<=nghìn|ngàn|triệu) không trăm/g, ''] },
  pronunciationRules: {
    finalY: [/(?<=^[hklmst])y$/, 'i'],
    finalYWithAcute: [/(?<=^[hklmst])ý$/, 'í'],
    finalYWithGrave: [/(?<=^[hklmst])ỳ$/, 'ì'],
    finalYWithHook: [/(?<=^[hklmst])ỷ$/, 'ỉ'],
    finalYWithTilde: [/(?<=^[hklmst])ỹ$/, 'ĩ'],
    finalYWithDot: [/(?<=^[hklmst])ỵ$/, 'ị'],
    giAsD: [/^gi(?=[^mnptc])/, 'd'],
  },
  negations: 'không, chưa, chẳng, chả, đừng, chớ, vô, bất, phi',
  opposites: 'trên/dưới, trong/ngoài, nội/ngoại, trước/sau, tăng/giảm/hạ, cao/thấp, trái/phải',
  cardinals: { 4: 'tư', 24: 'hai mươi bốn', 1000: 'ngàn', 1000000000: 'tỉ' },
  numberConnectors: 'linh, lẻ',
  multiples: 'rưỡi',
  timeUnitStems: 'giây, phút, giờ, ngày, tuần, tháng, năm',
  units: {
    g: 'gam, gram',
    kg: 'ký, cân',
    l: 'lít',
    m: 'mét',
    km: 'cây số',
    h: 'giờ',
    min: 'phút',
    s: 'giây',
    '%': 'phần trăm',
    '°': 'độ',
    '€': 'euro',
    $: 'đô la',
    đ: 'đồng',
  },
  metricPrefixes: { k: 'ki lô, kilo', c: 'xen ti, xăng ti, centi' },
  symbols: {
    '&': 'và',
    '.': 'phẩy',
    '~': 'đến',
    '+': 'cộng',
    '−': 'trừ, âm',
    '×': 'nhân',
    '/': 'chia, phần, trên',
    '=': 'bằng',
    '/2': 'nửa',
  },
  clockTimes: {
    '{h} giờ': 0,
    '{h} giờ {m}': 0,
    '{h} giờ {m} phút': 0,
    '{h} giờ rưỡi': 30,
    '{h} rưỡi': 30,
    '{h} giờ kém {-m}': 0,
    '{h} giờ kém {-m} phút': 0,
  },
};
