import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ChoiceSheet, type Choice} from '@components/organisms/overlays/ChoiceSheet';
import {Dialog, type DialogProps} from '@components/organisms/overlays/Dialog';
import {MenuSheet, type MenuItem} from '@components/organisms/overlays/MenuSheet';
import {TextPromptDialog, type TextPrompt} from '@components/organisms/overlays/TextPromptDialog';
import {useShowOverlay} from '@context/OverlayContext';
import type {ErrorDescription} from '@utils/describeImportError';

interface Confirmation extends Omit<DialogProps, 'buttons'> {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** The app's standard dialogs and sheets. Each resolves once it has closed. */
export function useDialogs() {
  const {t} = useTranslation();
  const showOverlay = useShowOverlay();

  return useMemo(() => {
    async function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
      const {
        confirmLabel,
        cancelLabel = t('common.cancel'),
        isDestructive,
        ...content
      } = confirmation;
      const isConfirmed = await showOverlay<boolean>('dialog', close => (
        <Dialog
          tone={isDestructive ? 'loss' : 'action'}
          {...content}
          buttons={[
            {label: cancelLabel, variant: 'secondary', onPress: close},
            {
              label: confirmLabel,
              variant: isDestructive ? 'danger' : 'primary',
              onPress: () => close(true),
            },
          ]}
        />
      ));
      return isConfirmed ?? false;
    }

    function showError(description: ErrorDescription): Promise<void> {
      return showOverlay('dialog', close => (
        <Dialog
          icon={faTriangleExclamation}
          tone="loss"
          {...description}
          buttons={[{label: t('common.ok'), onPress: close}]}
        />
      ));
    }

    function requestText(prompt: TextPrompt): Promise<string | undefined> {
      return showOverlay<string>('dialog', close => (
        <TextPromptDialog {...prompt} onSubmit={close} />
      ));
    }

    function requestChoice<Value extends string>(
      choice: Choice<Value>,
    ): Promise<Value | undefined> {
      return showOverlay<Value>('sheet', close => <ChoiceSheet {...choice} onSelect={close} />);
    }

    async function showMenu(title: string, items: readonly MenuItem[]): Promise<void> {
      const selectedItem = await showOverlay<MenuItem>('sheet', close => (
        <MenuSheet title={title} items={items} onSelect={close} />
      ));
      selectedItem?.onSelect();
    }

    return {requestConfirmation, showError, requestText, requestChoice, showMenu};
  }, [showOverlay, t]);
}
