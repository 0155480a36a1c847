import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faInfo} from '@fortawesome/free-solid-svg-icons/faInfo';
import {useTranslation} from 'react-i18next';
import {useDismissOverlay} from '@context/OverlayContext';
import type {ImportPlan} from '@ledger/importPlan';
import {StatusMessage} from '../../molecules/StatusMessage';
import {Sheet} from '../overlays/Sheet';
import {ImportCounts} from './ImportCounts';
import {SkippedDatesNote} from './SkippedDatesNote';

interface ImportSummarySheetProps {
  fileNames: readonly string[];
  plan: ImportPlan;
}

export function ImportSummarySheet({fileNames, plan}: ImportSummarySheetProps) {
  const {t} = useTranslation();
  const dismiss = useDismissOverlay();
  const hasAddedEntries = plan.addedEntries.length > 0;
  return (
    <Sheet buttons={[{label: t('common.done'), onPress: dismiss}]}>
      <StatusMessage
        icon={hasAddedEntries ? faCheck : faInfo}
        tone={hasAddedEntries ? 'profit' : 'action'}
        title={t(hasAddedEntries ? 'importing.completeTitle' : 'importing.nothingAddedTitle')}
        message={fileNames.join(', ')}
      />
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
