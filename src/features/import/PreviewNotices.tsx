import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportPreview } from '../../domain/import/importPreview';
import { MAX_NOTE_LENGTH, MAX_SIDE_LENGTH } from '../../domain/lists/pair';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

import { ImportFailureNotice } from './ImportFailureNotice';

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_STEP = 50;

/** Names everything of the source that will not be imported, with the reason. */
export function PreviewNotices({ preview }: { preview: ImportPreview }) {
  const { t } = useTranslation();
  const { error, skippedRows, omittedNoteRowNumbers, duplicateCount } = preview;
  return (
    <>
      {error && <ImportFailureNotice failure={error} />}
      <RowNotice
        title={t('import.skipped', { count: skippedRows.length })}
        rows={skippedRows}
        describeRow={({ rowNumber, reason }) =>
          t(`import.skipReasons.${reason}`, { rowNumber, limit: MAX_SIDE_LENGTH })
        }
      />
      <RowNotice
        title={t('import.notesOmitted', { count: omittedNoteRowNumbers.length })}
        rows={omittedNoteRowNumbers}
        describeRow={(rowNumber) => t('import.noteTooLong', { rowNumber, limit: MAX_NOTE_LENGTH })}
      />
      {duplicateCount > 0 && <Notice tint="blue" message={t('import.duplicates', { count: duplicateCount })} />}
    </>
  );
}

interface RowNoticeProps<Row> {
  title: string;
  rows: Row[];
  describeRow: (row: Row) => string;
}

function RowNotice<Row>({ title, rows, describeRow }: RowNoticeProps<Row>) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  if (rows.length === 0) return null;
  return (
    <Notice tint="warning" title={title} message={rows.slice(0, visibleCount).map(describeRow).join('\n')}>
      {rows.length > visibleCount && (
        <Button
          label={t('import.showMoreRows')}
          variant="text"
          isCompact
          onPress={() => setVisibleCount(visibleCount + ROW_COUNT_STEP)}
        />
      )}
    </Notice>
  );
}
