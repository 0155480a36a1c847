import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useDialogs} from '@hooks/useDialogs';
import {useRootNavigation} from '@hooks/useRootNavigation';

/**
 * Asks before the screen closes with unsaved changes, also on Android Back and the iOS swipe.
 * Returns a function that closes it without asking.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {requestConfirmation} = useDialogs();
  const isGuardDisabled = useRef(false);

  usePreventRemove(hasChanges, async ({data}) => {
    const canClose =
      isGuardDisabled.current ||
      (await requestConfirmation({
        icon: faTriangleExclamation,
        title: t('editor.discardTitle'),
        message: t('editor.discardMessage'),
        confirmLabel: t('editor.discard'),
        cancelLabel: t('editor.keepEditing'),
        isDestructive: true,
      }));
    if (canClose) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isGuardDisabled.current = true;
    navigation.goBack();
  };
}
