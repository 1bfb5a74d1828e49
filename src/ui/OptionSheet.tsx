import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { layout } from './layout';
import { Sheet, type SheetVisibility } from './Sheet';
import { Text } from './Text';
import { RADIUS, SPACING, useColors } from './theme';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface OptionSheetProps<Value> extends SheetVisibility {
  title: string;
  options: Option<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  searchField?: ReactNode;
  /** Shown below the options. */
  children?: ReactNode;
}

export function OptionSheet<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  searchField,
  children,
  ...visibility
}: OptionSheetProps<Value>) {
  const colors = useColors();
  const header = (
    <>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {searchField}
    </>
  );

  return (
    <Sheet header={header} isFullHeight={searchField !== undefined} {...visibility}>
      {options.map(({ value, label, detail }) => (
        <Touchable
          key={String(value)}
          role="radio"
          aria-checked={value === selectedValue}
          onPress={() => onSelect(value)}
          style={[layout.row, styles.option, value === selectedValue && { backgroundColor: colors.primaryContainer }]}
        >
          <View style={styles.texts}>
            <Text variant="headline">{label}</Text>
            {detail !== undefined && (
              <Text variant="caption" color="textMuted" numberOfLines={2} style={styles.detail}>
                {detail}
              </Text>
            )}
          </View>
          {value === selectedValue && <Icon source={Check} color="primary" />}
        </Touchable>
      ))}
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: 56, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, borderRadius: RADIUS.tile },
  texts: { flex: 1, alignItems: 'flex-start' },
  detail: { maxWidth: '100%' },
});
