import {createContext} from 'react';
import {useRequiredContext} from './useRequiredContext';

export interface ToastContent {
  readonly message: string;
  readonly action?: {readonly label: string; readonly onPress: () => void};
}

export const ToastContext = createContext<((toast: ToastContent) => void) | null>(null);

export function useShowToast(): (toast: ToastContent) => void {
  return useRequiredContext(ToastContext, 'ToastContext');
}
