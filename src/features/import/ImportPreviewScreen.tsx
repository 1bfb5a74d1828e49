import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListFields } from '../../components/ListFields';
import { QueryScreen } from '../../components/QueryScreen';
import { getAllLists } from '../../database/lists';
import type { ImportSource } from '../../domain/import/importSource';
import type { List } from '../../domain/lists/list';
import { useDatabaseQuery } from '../../queries/useDatabaseQuery';
import { layout } from '../../ui/layout';
import { OptionField } from '../../ui/OptionField';
import { Screen } from '../../ui/Screen';
import { SectionHeading } from '../../ui/SectionHeading';

import { AddPairsButton } from './AddPairsButton';
import { AmbiguityNotice } from './AmbiguityNotice';
import { SideColumnFields } from './ColumnFields';
import { CreateListButton } from './CreateListButton';
import { FormatOptions } from './FormatOptions';
import { PairSample } from './PairSample';
import { PreviewHeader } from './PreviewHeader';
import { PreviewNotices } from './PreviewNotices';
import { SourceCard } from './SourceCard';
import { useImportPreview } from './useImportPreview';
import { useNewListForm } from './useNewListForm';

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
  const [targetList, setTargetList] = useState(lists.find(({ id }) => id === initialListId));
  const { preview, changeOptions, swapSides, alignSidesWith } = useImportPreview(source, targetList);
  const { pairs } = preview;
  const isSharedList = source.table.cellFormat === 'verbatim';
  const { control, handleSubmit, swapChosenLanguages } = useNewListForm(preview);

  function openSavedList(listId: string) {
    onSaved?.();
    if (listId === initialListId) router.back();
    else router.replace(`/lists/${listId}`);
  }

  function handleSwap() {
    swapChosenLanguages();
    swapSides();
  }

  function selectTargetList(listId: string | undefined) {
    const list = lists.find(({ id }) => id === listId);
    setTargetList(list);
    alignSidesWith(list);
  }

  const createLabel = isSharedList ? t('common.save') : t('import.create', { count: pairs.length });
  const footer = targetList ? (
    <AddPairsButton listId={targetList.id} pairs={pairs} onSaved={openSavedList} />
  ) : (
    <CreateListButton label={createLabel} pairs={pairs} handleSubmit={handleSubmit} onSaved={openSavedList} />
  );
  const counts = t('import.counts', {
    count: preview.rowCount,
    importedCount: pairs.length,
    skippedCount: preview.skippedRows.length,
  });

  return (
    <Screen header={<PreviewHeader onCancel={onCancel} />} footer={footer}>
      <SourceCard title={sourceName} subtitle={isSharedList ? t('common.pairs', { count: pairs.length }) : counts} />
      <AmbiguityNotice preview={preview} onChange={changeOptions} />
      {!isSharedList && <SideColumnFields preview={preview} onChange={changeOptions} onSwap={handleSwap} />}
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
