import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** Calls `onChange` after each change to the values of a form. */
export function useFormListener<Values extends FieldValues>(
  { subscribe }: UseFormReturn<Values>,
  onChange: (values: Values) => void,
): void {
  const handleChange = useEffectEvent(onChange);

  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values }) => handleChange(values) }),
    [subscribe],
  );
}
