import { Refusal, type FieldProblems } from '@pilates/core';
import { FormikProvider, useFormik, type FormikErrors, type FormikValues } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage, problemMessage } from '../i18n/messages';
import { Button } from '../ui/Button';
import { Banner } from '../ui/notices';
import { Screen, type ScreenProps } from '../ui/Screen';

export interface FormScreenProps<Values> extends Omit<ScreenProps, 'footer' | 'scroll'> {
  initialValues: Values;
  validate: (values: Values) => FieldProblems | undefined;
  onSubmit: (values: Values) => Promise<unknown>;
  submitLabel?: string;
  danger?: boolean;
}

/** A form whose errors are keyed by dotted path. Whatever goes wrong, what she typed stays. */
export function FormScreen<Values extends FormikValues>({
  initialValues,
  validate,
  onSubmit,
  submitLabel,
  danger,
  ...screen
}: FormScreenProps<Values>): ReactNode {
  const { t } = useTranslation();
  const worded = (problems: FieldProblems = {}): FormikErrors<Values> =>
    Object.fromEntries(
      Object.entries(problems).map(([path, problem]) => [path, problemMessage(t, problem)]),
    ) as FormikErrors<Values>;

  const form = useFormik<Values>({
    initialValues,
    validate: (values) => worded(validate(values)),
    async onSubmit(values, { setErrors, setStatus }) {
      setStatus(undefined);
      try {
        await onSubmit(values);
      } catch (error) {
        if (error instanceof Refusal && error.fields) setErrors(worded(error.fields));
        else setStatus(errorMessage(t, error));
      }
    },
  });
  const failure = form.submitCount > 0 && !form.isValid ? t('error.invalid') : (form.status as string | undefined);

  return (
    <FormikProvider value={form}>
      <Screen
        {...screen}
        footer={
          <>
            {!!failure && <Banner tone="danger" message={failure} />}
            <Button
              look={danger ? 'danger' : 'primary'}
              label={submitLabel ?? t('common.save')}
              disabled={form.isSubmitting}
              onPress={form.submitForm}
            />
          </>
        }
      />
    </FormikProvider>
  );
}
