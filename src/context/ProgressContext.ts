import {createContext} from 'react';
import type {ProgressListener} from '@ledger/timeSlicing';
import {useRequiredContext} from './useRequiredContext';

/** Blocks input and shows `label` with the reported progress until `task` has finished. */
export type RunWithProgress = <Result>(
  label: string,
  task: (onProgress: ProgressListener) => Promise<Result>,
) => Promise<Result>;

export const ProgressContext = createContext<RunWithProgress | null>(null);

export function useRunWithProgress(): RunWithProgress {
  return useRequiredContext(ProgressContext, 'ProgressContext');
}
