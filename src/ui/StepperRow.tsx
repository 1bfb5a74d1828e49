import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { layout } from './layout';
import { Row } from './Row';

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
  return (
    <Row
      title={title}
      subtitle={valueLabel}
      trailing={
        <View style={layout.row}>
          <IconButton
            label={t('common.decrease', { title })}
            icon={Minus}
            isDisabled={value <= range.min}
            onPress={() => onChange(Math.max(range.min, value - range.step))}
            {...buttonColors}
          />
          <IconButton
            label={t('common.increase', { title })}
            icon={Plus}
            isDisabled={value >= range.max}
            onPress={() => onChange(Math.min(range.max, value + range.step))}
            {...buttonColors}
          />
        </View>
      }
    />
  );
}
