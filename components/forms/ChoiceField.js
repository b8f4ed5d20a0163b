import { useController } from 'react-hook-form';

import { ChoiceChips } from '../ui/ChoiceChips';
import { Field } from './Field';

export function ChoiceField({ form, name, label, hint, ...chipsProps }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <ChoiceChips
        label={label}
        selectedValues={[field.value]}
        disabled={form.isLocked}
        onSelect={field.onChange}
        {...chipsProps}
      />
    </Field>
  );
}
