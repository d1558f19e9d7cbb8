import { zodResolver } from '@hookform/resolvers/zod';
import { invalidInput, Refusal, type FieldMessages } from '@topoff/core/refusal';
import { useEffect } from 'react';
import { useForm, type DefaultValues, type FieldPath, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { t } from '../../i18n/i18n';
import { useSinglePress } from '../useSinglePress';
import { useToast } from '../useToast';
import { fieldsOnScreen } from './useBinding';

interface Options<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  /** Let a failure through: the form shows it and keeps what was entered. */
  onSubmit(values: NoInfer<Output>): unknown;
}

/** Stands in for zod's own wording wherever a schema has none. */
const plainWording = {
  error(issue: z.core.$ZodRawIssue) {
    if (issue.code === 'invalid_value') return t('forms.chooseOne');
    return t((issue.input ?? '') === '' ? 'forms.required' : 'forms.invalid');
  },
};

export function useSchemaForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
}: Options<Values, Output>) {
  const toast = useToast();
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema, plainWording),
    defaultValues,
  });
  const fields = fieldsOnScreen(form.control);
  const isOnScreen = (name: string): name is FieldPath<Values> => fields.has(name);

  // The library rechecks on each change only after a submit, but a step's errors come sooner.
  const { watch, getFieldState, trigger } = form;
  const { isSubmitted } = form.formState;
  useEffect(() => {
    if (isSubmitted) return;
    return watch((_, { name }) => name && getFieldState(name).invalid && trigger(name)).unsubscribe;
  }, [isSubmitted, watch, getFieldState, trigger]);

  /** Makes sure that no error goes unseen, whether it has no field or is scrolled out of view. */
  function pointOut(messages: FieldMessages = {}) {
    const errors = Object.entries(messages);
    const [, homeless] = errors.find(([name]) => !isOnScreen(name)) ?? [];
    if (homeless) toast.error(homeless);
    else if (!errors.some(([name]) => fields.get(name) === 'typed'))
      toast.error(t('forms.checkMarked'));
  }

  async function save(values: Output) {
    try {
      await onSubmit(values);
      form.reset(form.getValues());
    } catch (error) {
      if (!(error instanceof Refusal && error.fields)) throw error;
      for (const [name, message] of Object.entries(error.fields)) {
        if (isOnScreen(name)) form.setError(name, { message }, { shouldFocus: true });
      }
      pointOut(error.fields);
    }
  }

  function explain() {
    const { error } = schema.safeParse(form.getValues(), plainWording);
    pointOut(error && invalidInput(error.issues).fields);
  }

  const { press: submit, running: saving } = useSinglePress(() =>
    form.handleSubmit(save, explain)(),
  );
  // Not dirty while saving, so that `onSubmit` can leave the screen without a question.
  return { ...form, submit, saving, dirty: form.formState.isDirty && !saving };
}
