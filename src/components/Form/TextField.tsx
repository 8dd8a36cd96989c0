import type { ReactElement } from 'react';
import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { RADIUS } from '../../constants/tokens';
import { themedStyles } from '../../hooks/useTheme';
import { Field } from './Field';
import { Input, type InputProps } from './Input';
import { useFocusRing } from './useFocusRing';

export function TextField({
  error,
  style,
  onBlur,
  ...props
}: InputProps & { error?: string }): ReactElement {
  const styles = useStyles();
  const [focusRing, setFocused] = useFocusRing();
  return (
    <Field isNamed label={props.label} error={error}>
      <Input
        {...props}
        aria-invalid={error !== undefined}
        onFocus={() => setFocused(true)}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.box,
          focusRing,
          error !== undefined && styles.invalid,
          style,
        ]}
      />
    </Field>
  );
}

type FormTextProps<Values extends FieldValues, Output> = InputProps &
  Pick<
    UseControllerProps<Values, FieldPath<Values>, Output>,
    'control' | 'name'
  >;

/** A TextField tied to one value of a form. */
export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={String(field.value)}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

const useStyles = themedStyles(colors => ({
  box: {
    minHeight: 48,
    paddingHorizontal: 14,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },

  invalid: {
    borderColor: colors.error,
    boxShadow: `0 0 0 1px ${colors.error}`,
  },
}));
