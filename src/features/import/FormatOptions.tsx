import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '../../ui/layout';
import { OptionField } from '../../ui/OptionField';
import { RowGroup } from '../../ui/RowGroup';
import { SectionHeading } from '../../ui/SectionHeading';
import { SwitchRow } from '../../ui/SwitchRow';
import { TextField } from '../../ui/TextField';

import { ColumnField, type ImportOptionsProps } from './ColumnFields';

const DELIMITER_BY_NAME = {
  tab: '\t',
  comma: ',',
  semicolon: ';',
  pipe: '|',
  dash: ' - ',
  lineBreak: '\n',
  blankLine: '\n\n',
};

export function FormatOptions({ preview, onChange }: ImportOptionsProps) {
  const { t } = useTranslation();
  const { delimiter, rowDelimiter, hasHeader, isHtml } = preview.options;
  return (
    <>
      <SectionHeading title={t('import.format')} />
      <View style={layout.columns}>
        <ColumnField label={t('import.noteColumn')} optionName="noteColumn" preview={preview} onChange={onChange} />
      </View>
      {delimiter !== null && (
        <DelimiterField
          label={t('import.delimiter')}
          presetNames={['tab', 'comma', 'semicolon', 'pipe', 'dash', 'lineBreak']}
          value={delimiter}
          onChange={(value) => onChange({ delimiter: value })}
        />
      )}
      {rowDelimiter !== null && (
        <DelimiterField
          label={t('import.rowDelimiter')}
          presetNames={['lineBreak', 'blankLine', 'semicolon']}
          value={rowDelimiter}
          onChange={(value) => onChange({ rowDelimiter: value })}
        />
      )}
      <RowGroup>
        {hasHeader !== null && (
          <SwitchRow
            title={t('import.header.title')}
            subtitle={t('import.header.message')}
            value={hasHeader}
            onChange={(value) => onChange({ hasHeader: value })}
          />
        )}
        {isHtml !== null && (
          <SwitchRow
            title={t('import.html.title')}
            subtitle={t('import.html.message')}
            value={isHtml}
            onChange={(value) => onChange({ isHtml: value })}
          />
        )}
      </RowGroup>
    </>
  );
}

interface DelimiterFieldProps {
  label: string;
  presetNames: (keyof typeof DELIMITER_BY_NAME)[];
  value: string;
  onChange: (delimiter: string) => void;
}

function DelimiterField({ label, presetNames, value, onChange }: DelimiterFieldProps) {
  const { t } = useTranslation();
  const presets = presetNames.map((name) => ({
    value: DELIMITER_BY_NAME[name],
    label: t(`import.delimiters.${name}`),
  }));
  const customOption = { value: null, label: t('import.delimiters.custom') };
  // Null until the user chooses or edits a custom delimiter.
  const [customText, setCustomText] = useState<string | null>(null);
  const selectedOption = (customText === null && presets.find((preset) => preset.value === value)) || customOption;

  function selectOption(presetValue: string | null) {
    setCustomText(presetValue === null ? '' : null);
    if (presetValue !== null) onChange(presetValue);
  }

  function changeCustomText(text: string) {
    setCustomText(text);
    if (text !== '') onChange(text);
  }

  return (
    <>
      <View style={layout.columns}>
        <OptionField<string | null>
          label={label}
          value={selectedOption.value}
          valueLabel={selectedOption.label}
          options={[...presets, customOption]}
          onChange={selectOption}
        />
      </View>
      {selectedOption === customOption && (
        <TextField
          label={t('import.customDelimiter', { label })}
          value={customText ?? value}
          onChangeText={changeCustomText}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </>
  );
}
