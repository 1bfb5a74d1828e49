import { valibotResolver } from '@hookform/resolvers/valibot';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { List } from '../../domain/lists/list';
import { MAX_NOTE_LENGTH, pairDraftSchema, type Pair, type PairDraft } from '../../domain/lists/pair';
import { useAction } from '../../queries/useAction';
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
import { useStorePair } from './useStorePair';

export function PairForm({ list, pair }: { list: List; pair: Pair | undefined }) {
  const { t } = useTranslation();
  const storePair = useStorePair(list.id, pair?.id);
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

  const save = useAction((onSaved: (draft: PairDraft) => void) =>
    handleSubmit(async (draft) => {
      const message = await storePair(draft);
      if (message) setError('a', { message });
      else onSaved(draft);
    })(),
  );
  const deletePair = useDeletePair(closeEditor);
  const saveAndClose = () => (hasJustSaved ? closeEditor() : save.run(closeEditor));
  const saveAndContinue = () => (hasJustSaved ? setFocus('a') : save.run(startNextPair));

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
          {!pair && <Button label={t('pairForm.saveAndNext')} variant="tonal" onPress={saveAndContinue} />}
          <Button label={t('common.save')} onPress={saveAndClose} />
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
        onSubmitEditing={pair ? saveAndClose : saveAndContinue}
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
