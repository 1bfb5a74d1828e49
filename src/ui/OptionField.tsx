import { useState, type ReactNode } from 'react';

import { OptionSheet, type Option } from './OptionSheet';
import { SelectField } from './SelectField';

interface OptionFieldProps<Value> {
  label: string;
  valueLabel: string;
  value: Value;
  options: Option<Value>[];
  onChange: (value: Value) => void;
  onOpen?: () => void;
  searchField?: ReactNode;
  /** Shown below the options. */
  children?: ReactNode;
}

/** A SelectField with the OptionSheet that it opens. */
export function OptionField<Value>({
  label,
  valueLabel,
  value,
  onChange,
  onOpen,
  ...sheetProps
}: OptionFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);

  function openSheet() {
    onOpen?.();
    setIsOpen(true);
  }

  function selectOption(selectedValue: Value) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <SelectField label={label} valueLabel={valueLabel} onPress={openSheet} />
      <OptionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        selectedValue={value}
        onSelect={selectOption}
        {...sheetProps}
      />
    </>
  );
}
