import FileDown from 'lucide-react-native/icons/file-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { RowGroup } from '../../ui/RowGroup';
import { SectionHeading } from '../../ui/SectionHeading';
import { Sheet } from '../../ui/Sheet';
import { SheetMessage } from '../../ui/SheetMessage';

const SOURCE_APPS = ['anki', 'quizlet', 'spreadsheet', 'googleTranslate', 'pleco'] as const;
type SourceApp = (typeof SOURCE_APPS)[number];

export function ExportHelp() {
  const { t } = useTranslation();
  const [selectedApp, setSelectedApp] = useState<SourceApp>('anki');
  const [isOpen, setIsOpen] = useState(false);

  function openHelp(sourceApp: SourceApp) {
    setSelectedApp(sourceApp);
    setIsOpen(true);
  }

  return (
    <>
      <SectionHeading title={t('import.helpTitle')} />
      <RowGroup>
        {SOURCE_APPS.map((sourceApp) => (
          <Row key={sourceApp} title={t(`import.help.${sourceApp}.name`)} onPress={() => openHelp(sourceApp)} />
        ))}
      </RowGroup>
      <Sheet isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <SheetMessage
          icon={FileDown}
          tint="primary"
          title={t(`import.help.${selectedApp}.name`)}
          message={t(`import.help.${selectedApp}.steps`)}
        >
          <Button label={t('common.done')} variant="tonal" onPress={() => setIsOpen(false)} />
        </SheetMessage>
      </Sheet>
    </>
  );
}
