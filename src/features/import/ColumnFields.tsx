import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ImportOptions, ImportPreview } from '../../domain/import/importPreview';
import type { ColumnMapping } from '../../domain/import/importTable';
import { IconButton } from '../../ui/IconButton';
import { layout } from '../../ui/layout';
import { OptionField } from '../../ui/OptionField';

export interface ImportOptionsProps {
  preview: ImportPreview;
  onChange: (changes: Partial<ImportOptions>) => void;
}

interface ColumnFieldProps extends ImportOptionsProps {
  label: string;
  optionName: keyof ColumnMapping;
}

export function ColumnField({ label, optionName, preview, onChange }: ColumnFieldProps) {
  const { t } = useTranslation();
  const selectedIndex = preview.options[optionName];

  function getColumnLabel(columnIndex: number | null): string {
    if (columnIndex === null) return t('import.noColumn');
    return (
      preview.columns.find(({ index }) => index === columnIndex)?.name ||
      t('import.column', { number: columnIndex + 1 })
    );
  }

  const columnOptions = preview.columns.map(({ index, sample }) => ({
    value: index,
    label: getColumnLabel(index),
    detail: sample || undefined,
  }));
  return (
    <OptionField<number | null>
      label={label}
      value={selectedIndex}
      valueLabel={getColumnLabel(selectedIndex)}
      options={
        optionName === 'noteColumn' ? [{ value: null, label: getColumnLabel(null) }, ...columnOptions] : columnOptions
      }
      onChange={(columnIndex) => onChange({ [optionName]: columnIndex })}
    />
  );
}

export function SideColumnFields({ onSwap, ...fieldProps }: ImportOptionsProps & { onSwap: () => void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <ColumnField label={t('common.sideA')} optionName="columnA" {...fieldProps} />
      <View style={layout.centered}>
        <IconButton
          label={t('import.swapSides')}
          icon={ArrowLeftRight}
          color="primary"
          background={null}
          onPress={onSwap}
        />
      </View>
      <ColumnField label={t('common.sideB')} optionName="columnB" {...fieldProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
