import type { ENGLISH_CATALOGUE } from './en/catalogue';

type Translation<Messages> = {
  [Key in keyof Messages]: Messages[Key] extends string ? string : Translation<Messages[Key]>;
};

/** Has every key of the English catalogue. */
export type Catalogue = Translation<typeof ENGLISH_CATALOGUE>;

// Makes `t` check its key and its placeholders.
declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ENGLISH_CATALOGUE };
  }
}
