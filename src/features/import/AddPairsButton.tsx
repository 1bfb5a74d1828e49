import { useTranslation } from 'react-i18next';

import { addPairs, type AddPairsResult } from '../../database/pairMutations';
import { MAX_LIST_PAIR_COUNT } from '../../domain/lists/list';
import type { PairDraft } from '../../domain/lists/pair';
import { useAction } from '../../queries/useAction';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { useShowToast } from '../../ui/Toast';

interface AddPairsButtonProps {
  listId: string;
  pairs: PairDraft[];
  onSaved: (listId: string) => void;
}

export function AddPairsButton({ listId, pairs, onSaved }: AddPairsButtonProps) {
  const { t } = useTranslation();
  const { database, clock } = useServices();
  const showToast = useShowToast();

  function describeResult(result: AddPairsResult): string {
    if (result.kind === 'list-full') return t('common.listFull', { limit: MAX_LIST_PAIR_COUNT });
    const addedMessage = t('import.added', { count: result.addedCount });
    const existingCount = pairs.length - result.addedCount;
    return existingCount > 0 ? `${addedMessage} ${t('import.alreadyInList', { count: existingCount })}` : addedMessage;
  }

  const addition = useAction(
    async () => {
      const result = await addPairs(database, listId, pairs, clock.getCurrentTime());
      showToast({ message: describeResult(result) });
      return result;
    },
    { navigate: ({ kind }) => kind === 'added' && onSaved(listId) },
  );

  return (
    <Button
      label={t('import.add', { count: pairs.length })}
      isDisabled={pairs.length === 0}
      isBusy={addition.isPending}
      onPress={addition.run}
    />
  );
}
