import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';

import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';

export function PreviewHeader({ onCancel }: { onCancel: () => void }) {
  const { t } = useTranslation();
  return (
    <Header title={t('import.title')} isModal>
      <IconButton label={t('import.startOver')} icon={RotateCcw} onPress={onCancel} />
    </Header>
  );
}
