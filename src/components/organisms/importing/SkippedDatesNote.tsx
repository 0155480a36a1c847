import {useTranslation} from 'react-i18next';
import {useFormatter} from '@context/FormatterContext';
import type {DateKey} from '@ledger/types';
import {AppText} from '../../atoms/AppText';

export function SkippedDatesNote({skippedDates}: {skippedDates: readonly DateKey[]}) {
  const {t} = useTranslation();
  const {formatDateLabel} = useFormatter();
  const count = skippedDates.length;
  const [first, second] = skippedDates.slice(0, 2).map(date => formatDateLabel(date, 'plain'));
  if (first === undefined) {
    return null;
  }

  let dates = first;
  if (count > 2) {
    dates = t('importing.manyDates', {first, otherCount: count - 1});
  } else if (second !== undefined) {
    dates = t('importing.twoDates', {first, second});
  }
  return (
    <AppText variant="detail" color="textMuted">
      {t('importing.skippedMessage', {count, dates})}
    </AppText>
  );
}
