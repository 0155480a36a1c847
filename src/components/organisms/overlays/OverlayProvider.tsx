import {useCallback, useRef, useState, type PropsWithChildren, type ReactNode} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {
  DismissOverlayContext,
  OverlayContext,
  type OverlayKind,
  type ShowOverlay,
} from '@context/OverlayContext';
import {OverlayModal} from './OverlayModal';

interface OverlayRequest {
  readonly id: number;
  readonly kind: OverlayKind;
  readonly content: ReactNode;
  readonly dismiss: () => void;
  /** Set once the overlay is closing. */
  readonly resolveResult?: () => void;
}

/** Shows one overlay at a time, because overlapping modals freeze iOS. */
export function OverlayProvider({children}: PropsWithChildren) {
  const [requests, setRequests] = useState<readonly OverlayRequest[]>([]);
  const nextRequestId = useRef(0);
  const [activeRequest] = requests;

  const showOverlay = useCallback<ShowOverlay>((kind, render) => {
    Keyboard.dismiss();
    const id = nextRequestId.current++;
    return new Promise(resolve => {
      const close: Parameters<typeof render>[0] = result =>
        setRequests(current =>
          // The first result stands: a second tap during the exit animation changes nothing.
          current.map(request =>
            request.id === id ? {resolveResult: () => resolve(result), ...request} : request,
          ),
        );
      const request = {id, kind, content: render(close), dismiss: () => close()};
      setRequests(current => [...current, request]);
    });
  }, []);

  function finishActiveRequest() {
    setRequests(current => current.slice(1));
    activeRequest?.resolveResult?.();
  }

  return (
    <OverlayContext value={showOverlay}>
      <View aria-hidden={activeRequest !== undefined} collapsable={false} style={styles.screens}>
        {children}
      </View>
      {activeRequest && (
        <DismissOverlayContext value={activeRequest.dismiss}>
          <OverlayModal
            key={activeRequest.id}
            kind={activeRequest.kind}
            isVisible={!activeRequest.resolveResult}
            onDismiss={activeRequest.dismiss}
            onHidden={finishActiveRequest}>
            {activeRequest.content}
          </OverlayModal>
        </DismissOverlayContext>
      )}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  screens: {flex: 1},
});
