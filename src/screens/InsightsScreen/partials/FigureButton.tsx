import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {AppPressable} from '@components/atoms/AppPressable';
import {AppText} from '@components/atoms/AppText';
import type {ButtonProps} from '@components/atoms/Button';
import {Sheet} from '@components/organisms/overlays/Sheet';
import {useShowOverlay} from '@context/OverlayContext';
import {useOpenEntries} from '@hooks/useOpenEntries';
import type {EntryScope} from '@ledger/entryScope';
import {joinPhrases} from '@utils/descriptions';
import type {Figure} from '../Figure';
import {FigureValue} from './FigureValue';

function ExplanationSheet({
  figure,
  onClose,
}: {
  figure: Figure;
  onClose: (scope?: EntryScope) => void;
}) {
  const {t} = useTranslation();
  const buttons: ButtonProps[] = [
    {label: t('common.done'), variant: 'secondary', onPress: onClose},
  ];
  if (figure.scope) {
    buttons.push({label: t('charts.viewEntries'), onPress: () => onClose(figure.scope)});
  }

  return (
    <Sheet title={figure.title} buttons={buttons}>
      <View>
        <FigureValue figure={figure} variant="display" />
        <AppText variant="detail" color="textMuted">
          {[figure.dates, figure.basis].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <AppText>{figure.explanation}</AppText>
    </Sheet>
  );
}

type FigureButtonProps = PropsWithChildren<{figure: Figure; style?: StyleProp<ViewStyle>}>;

/** Explains `figure` when tapped, and offers its entries. */
export function FigureButton({figure, style, children}: FigureButtonProps) {
  const {t} = useTranslation();
  const showOverlay = useShowOverlay();
  const openEntries = useOpenEntries();

  async function explainFigure() {
    const scope = await showOverlay<EntryScope>('sheet', close => (
      <ExplanationSheet figure={figure} onClose={close} />
    ));
    if (scope) {
      openEntries(scope);
    }
  }

  return (
    <AppPressable
      aria-label={joinPhrases([
        figure.title,
        figure.value ?? t('insights.tooLittleData'),
        figure.dates,
        figure.basis,
      ])}
      onPress={explainFigure}
      style={style}>
      {children}
    </AppPressable>
  );
}
