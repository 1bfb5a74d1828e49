import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { SheetMessage } from './SheetMessage';

interface DestructiveConfirmationProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** The content of a Sheet that asks before something is lost. */
export function DestructiveConfirmation({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DestructiveConfirmationProps) {
  const { t } = useTranslation();
  return (
    <SheetMessage icon={Trash} tint="error" title={title} message={message}>
      <Button label={confirmLabel} variant="destructive" onPress={onConfirm} />
      <Button label={cancelLabel ?? t('common.cancel')} variant="text" onPress={onCancel} />
    </SheetMessage>
  );
}
