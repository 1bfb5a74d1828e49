// Usage: npm run generate:grading -- [EDICT_PATH]
import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createPinyinRows, createSimplifiedCharacterRows } from './chineseTables';
import { createAmericanSpellingRows, createHomophoneRows } from './englishTables';
import { createReadingRows } from './japaneseTables';
import { createMonthNameTable } from './monthNameTable';
import { createNumberWordTables } from './numberWordTables';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/grading');
const DEFAULT_EDICT_PATH = '/usr/share/edict/edict';

function writeTable(fileName: string, table: unknown): void {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), `${JSON.stringify(table, null, 1)}\n`);
}

const edictPath = process.argv[2] ?? DEFAULT_EDICT_PATH;
if (!existsSync(edictPath)) {
  throw new Error(`EDICT_PATH ${edictPath} does not exist; pass the EUC-JP file of the Debian package "edict"`);
}

writeTable('numberWords.json', createNumberWordTables());
writeTable('monthNames.json', createMonthNameTable());
writeTable('englishHomophones.json', createHomophoneRows());
writeTable('englishSpellings.json', createAmericanSpellingRows());
writeTable('chinesePinyin.json', createPinyinRows());
writeTable('chineseSimplified.json', createSimplifiedCharacterRows());
writeTable('japaneseReadings.json', createReadingRows(edictPath));
