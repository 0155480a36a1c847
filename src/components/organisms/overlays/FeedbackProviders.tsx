import type {PropsWithChildren} from 'react';
import {OverlayProvider} from './OverlayProvider';
import {ProgressProvider} from './ProgressProvider';
import {ToastProvider} from './ToastProvider';

/** Draws toasts, progress, and sheets and dialogs over `children`, in that order. */
export function FeedbackProviders({children}: PropsWithChildren) {
  return (
    <OverlayProvider>
      <ProgressProvider>
        <ToastProvider>{children}</ToastProvider>
      </ProgressProvider>
    </OverlayProvider>
  );
}
