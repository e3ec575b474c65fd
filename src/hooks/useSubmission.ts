import { useRef, useState } from 'react';
import { getErrorBody, getErrorMessage } from '../api/errors';

export interface SubmissionFailure {
  message: string;
  /** A message for each invalid field, by field name. */
  fields?: Record<string, string>;
}

export interface Submission<Values> {
  isPending: boolean;
  failure?: SubmissionFailure;
  submit(values: Values): Promise<void>;
}

export function describeFailure(error: unknown): SubmissionFailure {
  return { message: getErrorMessage(error), fields: getErrorBody(error)?.fields };
}

/** Tracks one form's request. `submit` never rejects, and ignores calls while one is pending. */
export function useSubmission<Values = void>(
  sendValues: (values: Values) => Promise<unknown>,
  describeError: (error: unknown) => SubmissionFailure = describeFailure,
): Submission<Values> {
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<SubmissionFailure>();
  // A second tap can arrive before `isPending` has rendered.
  const isLocked = useRef(false);

  async function submit(values: Values) {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsPending(true);
    setFailure(undefined);
    try {
      await sendValues(values);
    } catch (error) {
      setFailure(describeError(error));
    } finally {
      isLocked.current = false;
      setIsPending(false);
    }
  }

  return { isPending, failure, submit };
}
