import { valibotResolver } from '@hookform/resolvers/valibot';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { addPairs, updatePair } from '../../database/pairMutations';
import { MAX_LIST_PAIR_COUNT, type List } from '../../domain/lists/list';
import { MAX_NOTE_LENGTH, pairDraftSchema, type Pair, type PairDraft } from '../../domain/lists/pair';
import { useAction } from '../../queries/useAction';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { FormTextField } from '../../ui/FormTextField';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useDiscardGuard } from '../../ui/useDiscardGuard';
import { useGoBack } from '../../ui/useGoBack';

import { SideField } from './SideField';
import { useDeletePair } from './useDeletePair';

export function PairForm({ list, pair }: { list: List; pair: Pair | undefined }) {
  const { t } = useTranslation();
  const { database, clock } = useServices();
  const goBack = useGoBack();
  const [lastSavedDraft, setLastSavedDraft] = useState<PairDraft | null>(null);
  const { control, handleSubmit, formState, reset, setError, setFocus } = useForm<PairDraft>({
    resolver: valibotResolver(pairDraftSchema),
    defaultValues: { a: pair?.a ?? '', b: pair?.b ?? '', note: pair?.note ?? '' },
  });
  const { discardSheet, allowLeaving } = useDiscardGuard(formState.isDirty);
  const hasJustSaved = lastSavedDraft !== null && !formState.isDirty;

  function closeEditor() {
    allowLeaving();
    goBack();
  }

  function startNextPair(savedDraft: PairDraft) {
    setLastSavedDraft(savedDraft);
    setFocus('a');
    reset();
  }

  /** Returns the reason if `draft` was not stored. */
  async function storeDraft(draft: PairDraft): Promise<string | null> {
    const now = clock.getCurrentTime();
    if (pair) return (await updatePair(database, pair.id, draft, now)) === 'duplicate' ? t('pairForm.duplicate') : null;
    const result = await addPairs(database, list.id, [draft], now);
    if (result.kind === 'list-full') return t('common.listFull', { limit: MAX_LIST_PAIR_COUNT });
    return result.addedCount === 0 ? t('pairForm.duplicate') : null;
  }

  const save = useAction((onSaved: (draft: PairDraft) => void) =>
    handleSubmit(async (draft) => {
      const message = await storeDraft(draft);
      if (message) setError('a', { message });
      else onSaved(draft);
    })(),
  );
  const deletePair = useDeletePair(closeEditor);

  return (
    <Screen
      header={
        <Header
          title={pair ? t('pairForm.editTitle') : t(hasJustSaved ? 'pairForm.nextTitle' : 'pairForm.newTitle')}
          isModal
        >
          {pair && (
            <IconButton label={t('pairForm.delete')} icon={Trash} color="error" onPress={() => deletePair(pair.id)} />
          )}
        </Header>
      }
      footer={
        <ButtonRow>
          {!pair && (
            <Button label={t('pairForm.saveAndNext')} variant="tonal" onPress={() => save.run(startNextPair)} />
          )}
          <Button label={t('common.save')} onPress={() => (hasJustSaved ? closeEditor() : save.run(closeEditor))} />
        </ButtonRow>
      }
    >
      <SideField control={control} list={list} side="a" autoFocus={!pair} onSubmitEditing={() => setFocus('b')} />
      <SideField control={control} list={list} side="b" onSubmitEditing={() => setFocus('note')} />
      <FormTextField
        control={control}
        name="note"
        label={t('pairForm.note')}
        placeholder={t('pairForm.notePlaceholder')}
        lengthLimit={MAX_NOTE_LENGTH}
        multiline
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => save.run(pair ? closeEditor : startNextPair)}
      />
      {hasJustSaved && (
        <Notice
          tint="primary"
          icon={Check}
          message={t('pairForm.saved', { a: lastSavedDraft.a, b: lastSavedDraft.b })}
        />
      )}
      {discardSheet}
    </Screen>
  );
}
