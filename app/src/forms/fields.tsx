import { localDate, localInstant } from '@pilates/core';
import { useField, useFormikContext } from 'formik';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInputProps } from 'react-native';
import { useFormat } from '../i18n/useFormat';
import { Picker } from '../platform/Picker';
import { Button } from '../ui/Button';
import { Choices, type Option } from '../ui/choices';
import { Input, useInputStyles } from '../ui/Input';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/Text';

interface FieldProps {
  name: string;
  label: string;
  hint?: string;
}

/** The error at a path or under it, once she has tried to save. */
export function useFieldError(path: string): string | undefined {
  const { errors, submitCount } = useFormikContext<Record<string, string>>();
  if (submitCount === 0) return undefined;
  return Object.entries(errors).find(([key]) => key === path || key.startsWith(`${path}.`))?.[1];
}

export function Field({ name, label, hint, children }: FieldProps & { children: ReactNode }): ReactNode {
  const error = useFieldError(name);
  return (
    <Column gap="xs">
      <Text variant="strong">{label}</Text>
      {children}
      {!!error && (
        <Text variant="caption" color="danger" role="alert">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

export function TextField({
  name,
  label,
  hint,
  submits,
  ...input
}: FieldProps & TextInputProps & { submits?: boolean }): ReactNode {
  const [{ value }, , { setValue }] = useField<string>(name);
  const { submitForm } = useFormikContext();
  const invalid = !!useFieldError(name);
  return (
    <Field name={name} label={label} hint={hint}>
      <Input
        {...input}
        label={label}
        invalid={invalid}
        value={value}
        onChangeText={(text) => void setValue(text)}
        onSubmitEditing={submits ? () => void submitForm() : undefined}
      />
    </Field>
  );
}

/** An optional choice is cleared by tapping it again. */
export function ChoiceField<T extends string | number>({
  options,
  optional,
  ...field
}: FieldProps & { options: readonly Option<T>[]; optional?: boolean }): ReactNode {
  const [{ value }, , { setValue }] = useField<T | T[] | ''>(field.name);
  const toggled = (pressed: T): T | T[] | '' => {
    if (Array.isArray(value))
      return value.includes(pressed) ? value.filter((each) => each !== pressed) : [...value, pressed];
    return optional && value === pressed ? '' : pressed;
  };
  return (
    <Field {...field}>
      <Choices
        label={field.label}
        options={options}
        chosen={value === '' ? undefined : value}
        onPress={(pressed) => setValue(toggled(pressed))}
      />
    </Field>
  );
}

/** Holds `YYYY-MM-DD` or `HH:mm`, or empty text. `errorPath` names the record's field when the form's differs. */
export function PickerField({
  mode,
  optional,
  errorPath,
  ...field
}: FieldProps & { mode: 'date' | 'time'; optional?: boolean; errorPath?: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useInputStyles();
  const [{ value }, , { setValue }] = useField<string>(field.name);
  const shown =
    value &&
    (mode === 'date' ? format.date(value, 'fullWithWeekday') : format.time(localInstant(localDate(Date.now()), value)));
  return (
    <Field {...field} name={errorPath ?? field.name}>
      <Row>
        <Column grow>
          <Picker mode={mode} label={field.label} value={value} onChange={(picked) => void setValue(picked)}>
            {({ active }) => (
              <View style={[styles.box, active && styles.active]}>
                <Text color={shown ? 'text' : 'muted'}>{shown || t('common.notSet')}</Text>
              </View>
            )}
          </Picker>
        </Column>
        {optional && !!value && (
          <Button
            look="bare"
            iconOnly
            icon={X}
            label={t('common.clear', { label: field.label })}
            onPress={() => setValue('')}
          />
        )}
      </Row>
    </Field>
  );
}
