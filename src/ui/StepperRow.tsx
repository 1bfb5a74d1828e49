import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { layout } from './layout';
import { Row } from './Row';
import { useAnnouncement } from './useAnnouncement';
import { useHasLargeText } from './useHasLargeText';

interface StepperRowProps {
  title: string;
  valueLabel: string;
  value: number;
  range: { min: number; max: number; step: number };
  onChange: (value: number) => void;
}

export function StepperRow({ title, valueLabel, value, range, onChange }: StepperRowProps) {
  const { t } = useTranslation();
  const buttonColors = { color: 'primary', background: 'primaryContainer' } as const;
  const hasLargeText = useHasLargeText();
  const [requestedValue, setRequestedValue] = useState<number | null>(null);
  // The screen reader's focus stays on the button, which does not name the value.
  useAnnouncement(value === requestedValue ? valueLabel : undefined);

  function changeValue(newValue: number) {
    setRequestedValue(newValue);
    onChange(newValue);
  }

  return (
    <Row
      title={title}
      subtitle={valueLabel}
      trailing={
        <View style={[layout.row, hasLargeText && styles.stacked]}>
          <IconButton
            label={t('common.decrease', { title })}
            icon={Minus}
            isDisabled={value <= range.min}
            onPress={() => changeValue(Math.max(range.min, value - range.step))}
            {...buttonColors}
          />
          <IconButton
            label={t('common.increase', { title })}
            icon={Plus}
            isDisabled={value >= range.max}
            onPress={() => changeValue(Math.min(range.max, value + range.step))}
            {...buttonColors}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  stacked: { flexDirection: 'column-reverse' },
});
