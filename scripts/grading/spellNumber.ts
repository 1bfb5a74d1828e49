import { readFileSync } from 'node:fs';
import path from 'node:path';

/** The rules of each CLDR rule set, as `[base value, rule text]` in ascending order. */
export type RuleSets = Record<string, [string, string][]>;

const RULES_DIRECTORY = path.join(path.dirname(require.resolve('cldr-rbnf/package.json')), 'rbnf');

const BASE_VALUE_PATTERN = /^\d/;
const RULE_DELIMITER_PATTERN = /^'|;$/g;
const OPTIONAL_TEXT_PATTERN = /\[([^|\]]*)\|?([^\]]*)\]/g;
const PLURAL_SELECTOR_PATTERN = /\$\(\w+,(.*?)\)\$/g;
const PLURAL_FORM_PATTERN = /(\w+)\{(.*?)\}/g;
const SUBSTITUTION_PATTERN = /([←→=])([^←→=]*)\1/g;

export function readRuleSets(locale: string): RuleSets {
  const filePath = path.join(RULES_DIRECTORY, `${locale}.json`);
  return JSON.parse(readFileSync(filePath, 'utf8')).rbnf.rbnf.SpelloutRules;
}

function selectPluralForm(formsText: string, count: number, locale: string): string {
  const forms = new Map([...formsText.matchAll(PLURAL_FORM_PATTERN)].map(([, category, form]) => [category, form]));
  return forms.get(new Intl.PluralRules(locale).select(count)) ?? forms.get('other') ?? '';
}

/** Spells a non-negative integer with CLDR's rule-based number format, which Intl does not expose. */
export function spellNumber(value: number, ruleSetName: string, ruleSets: RuleSets, locale: string): string {
  const rule = ruleSets[ruleSetName]?.findLast(([base]) => BASE_VALUE_PATTERN.test(base) && parseInt(base) <= value);
  if (!rule) return String(value);

  const [baseValue = 0, radix = 10] = rule[0].split('/').map(Number);
  let divisor = 1;
  while (divisor * radix <= baseValue) divisor *= radix;
  const quotient = Math.floor(value / divisor);
  const remainder = value % divisor;
  const operands = { '←': quotient, '→': remainder, '=': value };

  return rule[1]
    .replace(RULE_DELIMITER_PATTERN, '')
    .replace(OPTIONAL_TEXT_PATTERN, remainder === 0 ? '$2' : '$1')
    .replace(PLURAL_SELECTOR_PATTERN, (_, formsText: string) => selectPluralForm(formsText, quotient, locale))
    .replace(SUBSTITUTION_PATTERN, (_, operator: '←' | '→' | '=', name: string) =>
      spellNumber(operands[operator], name || ruleSetName, ruleSets, locale),
    );
}
