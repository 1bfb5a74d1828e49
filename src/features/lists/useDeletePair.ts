import { useTranslation } from 'react-i18next';

import { findListSummary } from '../../database/lists';
import { deletePair, restorePair, type DeletedPair } from '../../database/pairMutations';
import { MAX_LIST_PAIR_COUNT } from '../../domain/lists/list';
import { useAction } from '../../queries/useAction';
import { useServices } from '../../services';
import { useShowToast } from '../../ui/Toast';

/** Returns a function that deletes a pair and offers Undo. */
export function useDeletePair(onDeleted?: () => void): (pairId: string) => void {
  const { t } = useTranslation();
  const { database, clock } = useServices();
  const showToast = useShowToast();

  // The toast outlasts its screen, so the list can have changed since the deletion.
  const undo = useAction(async (deletedPair: DeletedPair) => {
    const list = await findListSummary(database, deletedPair.pair.listId, clock.getCurrentTime());
    if (!list) return showToast({ message: t('list.undoWithoutList') });
    if (list.pairCount >= MAX_LIST_PAIR_COUNT) {
      return showToast({ message: t('common.listFull', { limit: MAX_LIST_PAIR_COUNT }) });
    }
    await restorePair(database, deletedPair);
  });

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
