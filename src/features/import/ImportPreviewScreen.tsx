import { valibotResolver } from '@hookform/resolvers/valibot';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListFields } from '../../components/ListFields';
import { QueryScreen } from '../../components/QueryScreen';
import { getAllLists, insertList } from '../../database/lists';
import { addPairs } from '../../database/pairMutations';
import type { ImportSource } from '../../domain/import/importSource';
import { listDraftSchema, MAX_LIST_PAIR_COUNT, type List, type ListDraft } from '../../domain/lists/list';
import { useAction } from '../../queries/useAction';
import { useDatabaseQuery } from '../../queries/useDatabaseQuery';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { OptionField } from '../../ui/OptionField';
import { Screen } from '../../ui/Screen';
import { SectionHeading } from '../../ui/SectionHeading';
import { useShowToast } from '../../ui/Toast';

import { SideColumnFields } from './ColumnFields';
import { FormatOptions } from './FormatOptions';
import { PairSample } from './PairSample';
import { PreviewHeader } from './PreviewHeader';
import { PreviewNotices } from './PreviewNotices';
import { SourceCard } from './SourceCard';
import { useImportPreview } from './useImportPreview';

interface ImportPreviewProps {
  source: ImportSource;
  sourceName: string;
  /** The list to add the pairs to, unless the user chooses another. */
  initialListId?: string;
  onCancel: () => void;
  /** Called before the navigation to the saved list. */
  onSaved?: () => void;
}

export function ImportPreviewScreen(props: ImportPreviewProps) {
  const query = useDatabaseQuery(['lists'], getAllLists);
  return <QueryScreen query={query}>{(lists) => <ImportPreviewForm lists={lists} {...props} />}</QueryScreen>;
}

function ImportPreviewForm({
  lists,
  source,
  sourceName,
  initialListId,
  onCancel,
  onSaved,
}: ImportPreviewProps & { lists: List[] }) {
  const { t } = useTranslation();
  const router = useRouter();
  const showToast = useShowToast();
  const { database, clock } = useServices();
  const [targetList, setTargetList] = useState(lists.find(({ id }) => id === initialListId));
  const { preview, changeOptions, swapSides, alignSidesWith } = useImportPreview(source, targetList);
  const { pairs, suggestedName, suggestedLangA, suggestedLangB } = preview;
  const isSharedList = source.table.cellFormat === 'verbatim';

  const { control, handleSubmit } = useForm<ListDraft>({
    resolver: valibotResolver(listDraftSchema),
    values: {
      name: suggestedName ?? t('import.defaultName'),
      langA: suggestedLangA,
      langB: suggestedLangB,
      direction: 'AB',
    },
    resetOptions: { keepDirtyValues: true },
  });

  function openSavedList(listId: string) {
    onSaved?.();
    if (listId === initialListId) router.back();
    else router.replace(`/lists/${listId}`);
  }

  const creation = useAction(
    async (draft: ListDraft) => openSavedList(await insertList(database, { draft, pairs }, clock.getCurrentTime())),
    {
      repeatPolicy: 'ignore-after-success',
    },
  );

  const addition = useAction(async (listId: string) => {
    const result = await addPairs(database, listId, pairs, clock.getCurrentTime());
    if (result.kind === 'list-full')
      return showToast({ message: t('common.listFull', { limit: MAX_LIST_PAIR_COUNT }) });
    const existingCount = pairs.length - result.addedCount;
    const addedMessage = t('import.added', { count: result.addedCount });
    showToast({
      message:
        existingCount > 0 ? `${addedMessage} ${t('import.alreadyInList', { count: existingCount })}` : addedMessage,
    });
    openSavedList(listId);
  });

  function selectTargetList(listId: string | undefined) {
    const list = lists.find(({ id }) => id === listId);
    setTargetList(list);
    alignSidesWith(list);
  }

  const createLabel = isSharedList ? t('common.save') : t('import.create', { count: pairs.length });
  const footer = (
    <Button
      label={targetList ? t('import.add', { count: pairs.length }) : createLabel}
      isDisabled={pairs.length === 0}
      isBusy={creation.isPending || addition.isPending}
      onPress={targetList ? () => addition.run(targetList.id) : handleSubmit(creation.run)}
    />
  );
  const counts = t('import.counts', {
    count: preview.rowCount,
    importedCount: pairs.length,
    skippedCount: preview.skippedRows.length,
  });

  return (
    <Screen header={<PreviewHeader onCancel={onCancel} />} footer={footer}>
      <SourceCard title={sourceName} subtitle={isSharedList ? t('common.pairs', { count: pairs.length }) : counts} />
      {!isSharedList && <SideColumnFields preview={preview} onChange={changeOptions} onSwap={swapSides} />}
      <PairSample pairs={pairs} />
      <PreviewNotices preview={preview} />

      <SectionHeading title={t('import.destination')} />
      {lists.length > 0 && (
        <View style={layout.columns}>
          <OptionField
            label={t('import.saveTo')}
            value={targetList?.id}
            valueLabel={targetList?.name ?? t('import.newList')}
            options={[
              { value: undefined, label: t('import.newList') },
              ...lists.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            onChange={selectTargetList}
          />
        </View>
      )}
      {!targetList && <ListFields control={control} />}
      {!isSharedList && <FormatOptions preview={preview} onChange={changeOptions} />}
    </Screen>
  );
}
