import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {EntryLimitError} from '@ledger/entries';
import {describeEntryLimit, type ErrorDescription} from '@utils/describeImportError';
import {useDialogs} from './useDialogs';

/** Resolves with the task's result, or with null when it failed and the user did not retry. */
type RunWithRetry = <Result>(
  task: () => Promise<Result>,
  failureDescription?: ErrorDescription,
) => Promise<{result: Result} | null>;

/** Runs a write, and offers Retry each time that it fails. */
export function useRunWithRetry(): RunWithRetry {
  const {t} = useTranslation();
  const {requestConfirmation, showError} = useDialogs();

  return useCallback<RunWithRetry>(
    async (task, failureDescription) => {
      const retryConfirmation = {
        icon: faTriangleExclamation,
        tone: 'loss' as const,
        title: t('failure.writeTitle'),
        message: t('failure.writeMessage'),
        confirmLabel: t('common.retry'),
        ...failureDescription,
      };
      do {
        try {
          return {result: await task()};
        } catch (error) {
          if (error instanceof EntryLimitError) {
            await showError(describeEntryLimit(t));
            return null;
          }
        }
      } while (await requestConfirmation(retryConfirmation));
      return null;
    },
    [requestConfirmation, showError, t],
  );
}
