import { useTranslation } from 'react-i18next';

import { addPairs, updatePair } from '../../database/pairMutations';
import { MAX_LIST_PAIR_COUNT } from '../../domain/lists/list';
import type { PairDraft } from '../../domain/lists/pair';
import { useServices } from '../../services';

/**
 * Returns a function that adds a draft to the list, or writes it to `pairId` if that is given.
 * It resolves with null, or with a message that says why the draft was refused.
 */
export function useStorePair(listId: string, pairId: string | undefined): (draft: PairDraft) => Promise<string | null> {
  const { t } = useTranslation();
  const { database, clock } = useServices();

  return async (draft) => {
    const now = clock.getCurrentTime();
    if (pairId !== undefined) {
      return (await updatePair(database, pairId, draft, now)) === 'duplicate' ? t('pairForm.duplicate') : null;
    }
    const result = await addPairs(database, listId, [draft], now);
    if (result.kind === 'list-full') return t('common.listFull', { limit: MAX_LIST_PAIR_COUNT });
    return result.addedCount === 0 ? t('pairForm.duplicate') : null;
  };
}
