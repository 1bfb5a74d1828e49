import type { UseFormHandleSubmit } from 'react-hook-form';

import { insertList } from '../../database/lists';
import type { ListDraft } from '../../domain/lists/list';
import type { PairDraft } from '../../domain/lists/pair';
import { useAction } from '../../queries/useAction';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';

interface CreateListButtonProps {
  label: string;
  pairs: PairDraft[];
  handleSubmit: UseFormHandleSubmit<ListDraft>;
  onSaved: (listId: string) => void;
}

export function CreateListButton({ label, pairs, handleSubmit, onSaved }: CreateListButtonProps) {
  const { database, clock } = useServices();
  const creation = useAction((draft: ListDraft) => insertList(database, { draft, pairs }, clock.getCurrentTime()), {
    repeatPolicy: 'ignore-after-success',
    navigate: onSaved,
    onRetry: submitForm,
  });

  function submitForm(): void {
    void handleSubmit(creation.run)();
  }

  return <Button label={label} isDisabled={pairs.length === 0} isBusy={creation.isPending} onPress={submitForm} />;
}
