import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorToast } from './useErrorToast';
import { useRuntime } from './useRuntime';
import { RuleError } from '../domain/errors';

/** Returns a function that tells the user about a failure, in the user's language. */
export function useShowError(): (error: unknown) => void {
  const { t } = useTranslation();
  const { adapters } = useRuntime();
  const showToast = useErrorToast();

  return useCallback(
    (error) => {
      if (!(error instanceof RuleError)) adapters.logError(error);
      showToast(t(`errors.${error instanceof RuleError ? error.code : 'unexpected'}`));
    },
    [adapters, showToast, t],
  );
}
