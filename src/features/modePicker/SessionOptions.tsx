import { useTranslation } from 'react-i18next';

import type { SessionLength } from '../../domain/scheduling/selectSessionPairs';
import { MAX_AMBIENT_PAUSE_SECONDS, MIN_AMBIENT_PAUSE_SECONDS, type Settings } from '../../domain/settings/settings';
import { RowGroup } from '../../ui/RowGroup';
import { SectionHeading } from '../../ui/SectionHeading';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { StepperRow } from '../../ui/StepperRow';
import { Text } from '../../ui/Text';

interface SessionOptionsProps {
  length: SessionLength;
  dueCount: number;
  /** Null unless the mode is Ambient. */
  ambientPause: number | null;
  onChange: (changes: Partial<Settings>) => void;
}

export function SessionOptions({ length, dueCount, ambientPause, onChange }: SessionOptionsProps) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('modePicker.length')} />
      <SegmentedControl<SessionLength>
        label={t('modePicker.length')}
        segments={[
          { value: 10, label: '10' },
          { value: 20, label: '20' },
          { value: 'ALL', label: t('modePicker.allDue', { count: dueCount }), isDisabled: dueCount === 0 },
        ]}
        selectedValue={length}
        onSelect={(sessionLength) => onChange({ sessionLength })}
      />
      {dueCount === 0 && (
        <Text variant="caption" color="textMuted">
          {t('modePicker.nothingDue')}
        </Text>
      )}
      {ambientPause !== null && (
        <RowGroup>
          <StepperRow
            title={t('modePicker.recallPause')}
            valueLabel={t('modePicker.seconds', { seconds: ambientPause })}
            value={ambientPause}
            range={{ min: MIN_AMBIENT_PAUSE_SECONDS, max: MAX_AMBIENT_PAUSE_SECONDS, step: 1 }}
            onChange={(seconds) => onChange({ ambientPause: seconds })}
          />
        </RowGroup>
      )}
    </>
  );
}
