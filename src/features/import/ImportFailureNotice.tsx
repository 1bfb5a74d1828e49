import { useTranslation } from 'react-i18next';

import { Notice } from '../../ui/Notice';

import type { ImportFailure } from './readImportInput';

const BYTES_PER_MEGABYTE = 1_000_000;

export function ImportFailureNotice({ failure }: { failure: ImportFailure }) {
  const { t } = useTranslation();

  function describeFailure(): string {
    switch (failure.kind) {
      case 'too-many-rows':
        return t('importErrors.too-many-rows.message', { rowCount: failure.rowCount, limit: failure.maxRowCount });
      case 'file-too-large':
      case 'package-too-large':
      case 'decompressed-too-large':
        return t(`importErrors.${failure.kind}.message`, { megabytes: failure.maxByteCount / BYTES_PER_MEGABYTE });
      case 'spreadsheet-workbook':
      case 'other-app-archive':
        return t(`importErrors.${failure.kind}.message`, { appName: failure.appName });
      default:
        return t(`importErrors.${failure.kind}.message`);
    }
  }

  return <Notice tint="error" title={t(`importErrors.${failure.kind}.title`)} message={describeFailure()} />;
}
