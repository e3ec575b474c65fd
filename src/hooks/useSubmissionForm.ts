import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { ZodType } from 'zod';
import type { Submission } from './useSubmission';

/**
 * A form that validates against `schema` before it calls `submission`. The server's field errors
 * appear under their fields; any other failure is returned as `bannerMessage`.
 */
export function useSubmissionForm<Values extends FieldValues>(
  schema: ZodType<Values, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
  { failure, submit }: Submission<NoInfer<Values>>,
) {
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });
  const { getValues, setError } = form;

  const fieldErrors = useMemo(
    () =>
      Object.entries(failure?.fields ?? {}).filter(
        (entry): entry is [Path<Values>, string] => entry[0] in getValues(),
      ),
    [failure, getValues],
  );

  useEffect(() => {
    fieldErrors.forEach(([name, message], index) =>
      setError(name, { message }, { shouldFocus: index === 0 }),
    );
  }, [fieldErrors, setError]);

  return {
    ...form,
    bannerMessage: fieldErrors.length === 0 ? failure?.message : undefined,
    submitForm: () => form.handleSubmit(values => submit(values))(),
  };
}
