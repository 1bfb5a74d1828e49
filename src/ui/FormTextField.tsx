import { useController, type FieldError, type FieldValues, type UseControllerProps } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues>
  extends TextFieldProps, Pick<UseControllerProps<Values>, 'control' | 'name'> {
  /** The schema's limit, for the error message. `maxLength` would truncate pasted text silently. */
  lengthLimit: number;
  requiredMessage?: string;
}

/** A TextField in a form that a valibot schema validates. */
export function FormTextField<Values extends FieldValues>(props: FormTextFieldProps<Values>) {
  const { control, name, lengthLimit, requiredMessage, ...textFieldProps } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const text: string = value ?? '';

  function describeError(error: FieldError) {
    if (error.type === 'non_empty') return requiredMessage;
    if (error.type === 'max_length') return t('common.tooLong', { length: text.trim().length, limit: lengthLimit });
    return error.message;
  }

  return (
    <TextField
      ref={ref}
      value={text}
      onChangeText={onChange}
      errorMessage={fieldState.error && describeError(fieldState.error)}
      {...textFieldProps}
    />
  );
}
