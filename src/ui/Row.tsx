import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { SPACING, type ColorRole } from './theme';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';

interface RowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorRole;
  /** Decoration, which large text hides. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function Row({ title, subtitle, titleColor, leading, trailing, onPress }: RowProps) {
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {!hasLargeText && leading}
      <View style={layout.fill}>
        <Text variant="headline" color={titleColor}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && <Icon source={ChevronRight} color="textMuted" size={20} />)}
    </>
  );

  if (!onPress) return <View style={[layout.row, styles.row]}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={[layout.row, styles.row]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, gap: 14, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
