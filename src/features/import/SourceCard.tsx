import FileCheck from 'lucide-react-native/icons/file-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Row';
import { RowGroup } from '../../ui/RowGroup';

interface SourceCardProps {
  title: string;
  subtitle: string;
  onCancel: () => void;
}

export function SourceCard({ title, subtitle, onCancel }: SourceCardProps) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Row
        title={title}
        subtitle={subtitle}
        leading={<IconTile icon={FileCheck} />}
        trailing={<IconButton label={t('import.startOver')} icon={Undo2} background="background" onPress={onCancel} />}
      />
    </RowGroup>
  );
}
