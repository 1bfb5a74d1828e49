import { valibotResolver } from '@hookform/resolvers/valibot';
import { useController, useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListFields } from '../../components/ListFields';
import { DIRECTIONS, isTranslationList, listDraftSchema, type ListDraft } from '../../domain/lists/list';
import { useFormatters } from '../../i18n/useFormatters';
import { useAction } from '../../queries/useAction';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { layout } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { SectionHeading } from '../../ui/SectionHeading';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { useDiscardGuard } from '../../ui/useDiscardGuard';

interface ListFormProps<Result> {
  title: string;
  submitLabel: string;
  initialDraft: ListDraft;
  shouldFocusName: boolean;
  saveDraft: (draft: ListDraft) => Promise<Result>;
  onSaved: (result: Result) => void;
}

export function ListForm<Result>({
  title,
  submitLabel,
  initialDraft,
  shouldFocusName,
  saveDraft,
  onSaved,
}: ListFormProps<Result>) {
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(listDraftSchema),
    defaultValues: initialDraft,
  });
  const { discardSheet, allowLeaving } = useDiscardGuard(formState.isDirty);

  function closeForm(result: Result) {
    allowLeaving();
    onSaved(result);
  }

  const save = useAction(saveDraft, { repeatPolicy: 'ignore-after-success', navigate: closeForm, onRetry: submitForm });

  function submitForm(): void {
    void handleSubmit(save.run)();
  }

  return (
    <Screen header={<Header title={title} isModal />} footer={<Button label={submitLabel} onPress={submitForm} />}>
      <ListFields control={control} shouldFocusName={shouldFocusName} />
      <DirectionField control={control} />
      {discardSheet}
    </Screen>
  );
}

function DirectionField({ control }: { control: Control<ListDraft> }) {
  const { t } = useTranslation();
  const { formatLanguage } = useFormatters();
  const { value, onChange } = useController({ control, name: 'direction' }).field;
  const [langA, langB] = useWatch({ control, name: ['langA', 'langB'] });
  const hasTwoLanguages = langA !== null && langB !== null && isTranslationList({ langA, langB });
  const sideNames = hasTwoLanguages
    ? { sideA: formatLanguage(langA), sideB: formatLanguage(langB) }
    : { sideA: t('common.sideA'), sideB: t('common.sideB') };

  return (
    <View style={layout.stack}>
      <SectionHeading title={t('listForm.direction')} />
      <SegmentedControl
        label={t('listForm.direction')}
        segments={DIRECTIONS.map((direction) => ({ value: direction, label: t(`listForm.directions.${direction}`) }))}
        selectedValue={value}
        onSelect={onChange}
      />
      <Text variant="caption" color="textMuted">
        {value === 'MIXED' ? t('listForm.directionHints.MIXED') : t(`listForm.directionHints.${value}`, sideNames)}
      </Text>
    </View>
  );
}
