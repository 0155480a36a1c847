import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faInfo} from '@fortawesome/free-solid-svg-icons/faInfo';
import {useTranslation} from 'react-i18next';
import {useDismissOverlay} from '@context/OverlayContext';
import {useWindowLayout} from '@context/useWindowLayout';
import type {ImportPlan} from '@ledger/importPlan';
import {AppText} from '../../atoms/AppText';
import {StatusMessage} from '../../molecules/StatusMessage';
import {Sheet} from '../overlays/Sheet';
import {ImportCounts} from './ImportCounts';
import {SkippedDatesNote} from './SkippedDatesNote';

interface ImportSummarySheetProps {
  filesLabel: string;
  plan: ImportPlan;
}

export function ImportSummarySheet({filesLabel, plan}: ImportSummarySheetProps) {
  const {t} = useTranslation();
  const {isLandscape} = useWindowLayout();
  const dismiss = useDismissOverlay();
  const hasAddedEntries = plan.addedEntries.length > 0;
  const title = t(hasAddedEntries ? 'importing.completeTitle' : 'importing.nothingAddedTitle');

  return (
    <Sheet
      title={isLandscape ? title : undefined}
      buttons={[{label: t('common.done'), onPress: dismiss}]}>
      {isLandscape ? (
        <AppText color="textMuted">{filesLabel}</AppText>
      ) : (
        <StatusMessage
          icon={hasAddedEntries ? faCheck : faInfo}
          tone={hasAddedEntries ? 'profit' : 'action'}
          title={title}
          message={filesLabel}
        />
      )}
      <ImportCounts
        counts={[
          {label: t('importing.datesAdded'), count: plan.addedDates.length},
          {label: t('importing.datesSkipped'), count: plan.skippedDates.length},
          {label: t('importing.entriesAdded'), count: plan.addedEntries.length},
        ]}
      />
      <SkippedDatesNote skippedDates={plan.skippedDates} />
    </Sheet>
  );
}
