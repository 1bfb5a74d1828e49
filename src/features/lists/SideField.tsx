import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseCardText } from '../../domain/grading/parseCardText';
import type { List } from '../../domain/lists/list';
import { MAX_SIDE_LENGTH, type PairDraft } from '../../domain/lists/pair';
import { createSideContexts, type SideKey } from '../../domain/session/sessionItem';
import { useFormatters } from '../../i18n/useFormatters';
import { useServices } from '../../services';
import { FormTextField } from '../../ui/FormTextField';

interface SideFieldProps {
  control: Control<PairDraft>;
  list: List;
  side: SideKey;
  autoFocus?: boolean;
  onSubmitEditing: () => void;
}

export function SideField({ control, list, side, ...inputProps }: SideFieldProps) {
  const { t } = useTranslation();
  const { formatLanguage } = useFormatters();
  const { deviceLocale } = useServices();
  const text = useWatch({ control, name: side });
  const sideName = t(side === 'a' ? 'common.sideA' : 'common.sideB');
  const language = side === 'a' ? list.langA : list.langB;
  const context = createSideContexts(list, deviceLocale)[side];
  const acceptedForms = text.length <= MAX_SIDE_LENGTH ? parseCardText(text, context).acceptedForms : [];

  return (
    <FormTextField
      control={control}
      name={side}
      label={language ? `${sideName} · ${formatLanguage(language)}` : sideName}
      hint={acceptedForms.length > 1 ? t('pairForm.acceptedForms', { forms: acceptedForms.join(' · ') }) : undefined}
      placeholder={t(`pairForm.placeholders.${side}`)}
      requiredMessage={t('pairForm.sideRequired')}
      lengthLimit={MAX_SIDE_LENGTH}
      isSerif
      multiline
      // The keyboard's dictionary is rarely in this side's language.
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="next"
      submitBehavior="submit"
      {...inputProps}
    />
  );
}
