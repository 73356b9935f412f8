import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getFailureMessage, showFailureToast } from '../api/failureMessages';
import type { RequestFailure } from '../api/requestResult';

/**
 * Returns the submit handler of a form that is sent directly, not through the write queue.
 * A failure becomes the form's root error, and a timeout shows a toast with a retry button.
 */
export function useRequestSubmit<Values extends FieldValues, Output, Data>(
  form: UseFormReturn<Values, unknown, Output>,
  startMutation: (values: Output) => { unwrap: () => Promise<Data> },
  onSuccess: (data: Data, values: Output) => unknown,
): () => void {
  const { t } = useTranslation();

  function handleFailure(failure: RequestFailure): void {
    if (failure.code === 'timeout') {
      showFailureToast(failure, t, submitForm);
    } else {
      form.setError('root', { message: getFailureMessage(failure.code, t) });
    }
  }

  function sendValues(values: Output): Promise<unknown> {
    return startMutation(values)
      .unwrap()
      .then((data) => onSuccess(data, values), handleFailure);
  }

  function submitForm(): void {
    void form.handleSubmit(sendValues)();
  }

  return form.formState.isSubmitting ? () => undefined : submitForm;
}
