import { Switch } from 'react-native';

import { Row } from './Row';
import { useColors } from './theme';

interface SwitchRowProps {
  title: string;
  subtitle: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps) {
  const colors = useColors();
  const trackColor = { false: colors.textMuted, true: colors.primaryMuted };
  return (
    <Row
      title={title}
      subtitle={subtitle}
      trailing={<Switch aria-label={title} value={value} onValueChange={onChange} trackColor={trackColor} />}
    />
  );
}
