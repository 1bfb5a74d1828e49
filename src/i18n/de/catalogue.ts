import type { Catalogue } from '../catalogue';

import { GENERAL_MESSAGES } from './general';
import { LIBRARY_MESSAGES } from './library';
import { LISTS_MESSAGES } from './lists';
import { PRACTICE_MESSAGES } from './practice';
import { SETTINGS_MESSAGES } from './settings';
import { TRANSFER_MESSAGES } from './transfer';

export const GERMAN_CATALOGUE: Catalogue = {
  ...GENERAL_MESSAGES,
  ...LIBRARY_MESSAGES,
  ...LISTS_MESSAGES,
  ...PRACTICE_MESSAGES,
  ...SETTINGS_MESSAGES,
  ...TRANSFER_MESSAGES,
};
