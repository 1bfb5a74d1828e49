import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_LIST_NAME_LENGTH, type ListDraft } from '../domain/lists/list';
import { FormTextField } from '../ui/FormTextField';
import { layout } from '../ui/layout';

import { LanguageField } from './LanguageField';

const LANGUAGE_FIELD_NAMES = ['langA', 'langB'] as const;

/** The name and the two languages of a list. */
export function ListFields({ control, shouldFocusName }: { control: Control<ListDraft>; shouldFocusName?: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('listForm.name')}
        placeholder={t('listForm.namePlaceholder')}
        requiredMessage={t('listForm.nameRequired')}
        lengthLimit={MAX_LIST_NAME_LENGTH}
        autoFocus={shouldFocusName}
        returnKeyType="done"
      />
      <View style={layout.columns}>
        {LANGUAGE_FIELD_NAMES.map((name) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => (
              <LanguageField label={t(`listForm.${name}`)} value={field.value} onChange={field.onChange} isOptional />
            )}
          />
        ))}
      </View>
    </>
  );
}
