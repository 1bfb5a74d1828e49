export const HAN_PATTERN = /\p{Script=Han}/u;
export const KANA_PATTERN = /[\p{Script=Hiragana}\p{Script=Katakana}]/u;
export const HAN_OR_KANA_PATTERN = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u;
