import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

import type { ImportOptionsProps } from './ColumnFields';

/** Says why the source can be read in two ways, and offers the other reading. */
export function AmbiguityNotice({ preview: { ambiguity, options }, onChange }: ImportOptionsProps) {
  const { t } = useTranslation();
  if (!ambiguity) return null;

  if (ambiguity.kind === 'romanization') {
    return (
      <AlternativeReadingNotice
        message={t('import.ambiguity.romanization.message')}
        actionLabel={t('import.ambiguity.romanization.action')}
        onPress={() => onChange({ columnB: options.noteColumn ?? undefined, noteColumn: options.columnB })}
      />
    );
  }

  const delimiter = ambiguity.alternativeDelimiter;
  const messageKey = delimiter === '\n' ? 'lineBreak' : 'delimiter';
  return (
    <AlternativeReadingNotice
      message={t(`import.ambiguity.${messageKey}.message`, { delimiter })}
      actionLabel={t(`import.ambiguity.${messageKey}.action`, { delimiter })}
      onPress={() => onChange({ delimiter })}
    />
  );
}

interface AlternativeReadingProps {
  message: string;
  actionLabel: string;
  onPress: () => void;
}

function AlternativeReadingNotice({ message, actionLabel, onPress }: AlternativeReadingProps) {
  const { t } = useTranslation();
  return (
    <Notice tint="warning" title={t('import.ambiguity.title')} message={message}>
      <Button label={actionLabel} variant="text" isCompact onPress={onPress} />
    </Notice>
  );
}
