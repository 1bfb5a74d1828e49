import { INDONESIAN_RULES } from './id';
import type { LanguageRules } from './languageRules';

export const MALAY_RULES: LanguageRules = {
  ...INDONESIAN_RULES,
  correctPhrase: 'Betul',
  commands: {
    SKIP: 'langkau, seterusnya, lepas',
    REPEAT: 'ulang, ulangi, ulang semula, sekali lagi',
    PAUSE: 'jeda, tunggu, sekejap',
    STOP: 'berhenti, hentikan, tamat',
    DONT_KNOW: 'tidak tahu, saya tidak tahu, tak tahu, saya tak tahu, entah',
    REGRADE: 'saya betul, tadi betul, jawapan saya betul',
  },
  hasDecimalPoint: true,
  clockTimes: { '{h} {m}': 0, '{h} setengah': 30, '{h} suku': 15 },
};
