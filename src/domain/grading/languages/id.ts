import type { LanguageRules } from './languageRules';
import { DOTTED_TIME_RULE } from './sharedRules';

const RUPIAH_AMOUNT_PATTERN = /\brp\.? ?(\d+(?:[.,]\d+)*)/g;
const RINGGIT_AMOUNT_PATTERN = /\brm ?(\d+(?:[.,]\d+)*)/g;

export const INDONESIAN_RULES: LanguageRules = {
  correctPhrase: 'Benar',
  commands: {
    SKIP: 'lewati, lewat, lanjut, berikutnya, selanjutnya',
    REPEAT: 'ulangi, ulang, sekali lagi',
    PAUSE: 'jeda, tunggu, sebentar',
    STOP: 'berhenti, hentikan, selesai, setop',
    DONT_KNOW: 'tidak tahu, saya tidak tahu, aku tidak tahu, nggak tahu, gak tahu, gak tau',
    REGRADE: 'saya benar, aku benar, tadi benar, jawaban saya benar',
  },
  courtesyWords: 'tolong, silakan, sila, terima kasih',
  fillers: 'eh, em, emm, ee, anu',
  clauseOpeners: 'saya, aku, anda, kamu, awak, ini, itu, apa, siapa, di mana, tetapi, tapi, karena, kerana, kalau, dan',
  replyWords: 'ya, tidak',
  expansionRules: [
    [RUPIAH_AMOUNT_PATTERN, '$1 rupiah'],
    [RINGGIT_AMOUNT_PATTERN, '$1 ringgit'],
    DOTTED_TIME_RULE,
    [/\bke-?(\d+)/g, '$1º'],
  ],
  wordVariants: { tak: 'tidak', nggak: 'tidak', gak: 'tidak' },
  negations: 'tidak, bukan, belum, jangan, tanpa, tiada, takkan',
  negationPrefixes: 'nir, tuna, ketidak',
  opposites: 'atas/bawah, dalam/luar, sebelum/sesudah/setelah/selepas, tinggi/rendah, kiri/kanan',
  cardinals: { 0: 'nol, kosong, sifar', 1000000: 'sejuta' },
  multiples: 'sekali, separuh',
  units: {
    g: 'gram',
    kg: 'kilo',
    l: 'liter',
    m: 'meter',
    h: 'jam',
    min: 'menit, minit',
    s: 'detik, saat',
    '%': 'persen, peratus',
    '°': 'derajat, darjah',
    c: 'Celsius, Celcius',
    '€': 'euro',
    $: 'dolar',
  },
  symbols: {
    '&': 'dan',
    '.': 'koma, perpuluhan',
    '~': 'sampai, hingga',
    '+': 'tambah, plus',
    '−': 'minus, negatif',
    '×': 'kali',
    '/': 'per, bagi, bahagi',
    '=': 'sama dengan',
    '1 /2': 'setengah',
    '1 /3': 'sepertiga',
    '1 /4': 'seperempat, suku',
  },
  clockTimes: {
    '{h} {m}': 0,
    'setengah {h}': -30,
    '{h} lewat {m}': 0,
    '{h} lewat seperempat': 15,
    '{h} kurang {-m}': 0,
    '{h} kurang seperempat': -15,
  },
};
