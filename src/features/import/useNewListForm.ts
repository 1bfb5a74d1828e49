import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ImportPreview } from '../../domain/import/importPreview';
import { listDraftSchema, type ListDraft } from '../../domain/lists/list';

/** The form of the list that an import creates. A field follows the suggestion until the user changes it. */
export function useNewListForm({ suggestedName, suggestedLangA, suggestedLangB }: ImportPreview) {
  const { t } = useTranslation();
  const { control, handleSubmit, getValues, setValue } = useForm<ListDraft>({
    resolver: valibotResolver(listDraftSchema),
    values: {
      name: suggestedName ?? t('import.defaultName'),
      langA: suggestedLangA,
      langB: suggestedLangB,
      direction: 'AB',
    },
    resetOptions: { keepDirtyValues: true },
  });

  /** Keeps a language that the user has chosen with its column. The suggestions follow the columns by themselves. */
  function swapChosenLanguages() {
    const { langA, langB } = getValues();
    if (langA === suggestedLangA && langB === suggestedLangB) return;
    setValue('langA', langB, { shouldDirty: true });
    setValue('langB', langA, { shouldDirty: true });
  }

  return { control, handleSubmit, swapChosenLanguages };
}
