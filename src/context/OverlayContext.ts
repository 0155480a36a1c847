import {createContext, type ReactNode} from 'react';
import {useRequiredContext} from './useRequiredContext';

export type OverlayKind = 'sheet' | 'dialog';

/**
 * Shows a sheet or dialog once any earlier one has closed. Resolves after its exit animation,
 * with the result passed to `close`, or undefined when the user dismisses it.
 */
export type ShowOverlay = <Result = void>(
  kind: OverlayKind,
  render: (close: (result?: Result) => void) => ReactNode,
) => Promise<Result | undefined>;

export const OverlayContext = createContext<ShowOverlay | null>(null);

/** Dismisses the overlay that contains the consumer. */
export const DismissOverlayContext = createContext<(() => void) | null>(null);

export function useShowOverlay(): ShowOverlay {
  return useRequiredContext(OverlayContext, 'OverlayContext');
}

export function useDismissOverlay(): () => void {
  return useRequiredContext(DismissOverlayContext, 'DismissOverlayContext');
}
