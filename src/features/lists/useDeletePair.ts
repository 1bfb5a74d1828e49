import { useTranslation } from 'react-i18next';

import { deletePair, restorePair, type DeletedPair } from '../../database/pairMutations';
import { useAction } from '../../queries/useAction';
import { useServices } from '../../services';
import { useShowToast } from '../../ui/Toast';

/** Returns a function that deletes a pair and offers Undo. */
export function useDeletePair(onDeleted?: () => void): (pairId: string) => void {
  const { t } = useTranslation();
  const { database, clock } = useServices();
  const showToast = useShowToast();
  const undo = useAction((deletedPair: DeletedPair) => restorePair(database, deletedPair));

  return useAction(async (pairId: string) => {
    const deletedPair = await deletePair(database, pairId, clock.getCurrentTime());
    if (!deletedPair) return;
    showToast({
      message: t('list.pairDeleted'),
      action: { label: t('common.undo'), onPress: () => undo.run(deletedPair) },
    });
    onDeleted?.();
  }).run;
}
