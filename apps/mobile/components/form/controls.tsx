import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { SwitchRow, type SwitchRowProps } from '../rows';
import { MultipleChoice, SingleChoice, type GroupProps } from './ChoiceGroup';
import { Field, type FieldProps } from './Field';

// The kit's inputs, bound to a field of a react-hook-form form.

interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output> & FieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function FormSingleChoice<Values extends FieldValues, Output>({
  control,
  name,
  optional,
  ...props
}: Bound<Values, Output> & GroupProps<string> & { optional?: boolean }) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <SingleChoice
      {...props}
      value={value}
      onChange={onChange}
      onClear={optional ? () => onChange(null) : undefined}
      error={fieldState.error?.message}
    />
  );
}

export function FormMultipleChoice<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output> & GroupProps<string> & { max?: number }) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <MultipleChoice {...props} value={value ?? []} onChange={onChange} error={fieldState.error?.message} />
  );
}

export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output> & Omit<SwitchRowProps, 'value' | 'onChange'>) {
  const {
    field: { value, onChange },
  } = useController({ control, name });
  return <SwitchRow {...props} value={Boolean(value)} onChange={onChange} />;
}
