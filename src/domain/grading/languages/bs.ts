import { CROATIAN_RULES } from './hr';
import type { LanguageRules } from './languageRules';

export const BOSNIAN_RULES: LanguageRules = {
  ...CROATIAN_RULES,
  correctPhrase: 'Tačno',
  commands: { ...CROATIAN_RULES.commands, REGRADE: 'bilo je tačno, bio sam u pravu, bila sam u pravu' },
};
