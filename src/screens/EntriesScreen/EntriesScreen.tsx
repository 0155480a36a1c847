import {useTranslation} from 'react-i18next';
import {AddEntryButton} from '@components/molecules/AddEntryButton';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {EntryList} from '@components/organisms/EntryList';
import {ScreenLayout} from '@components/templates/ScreenLayout';
import {useFormatter} from '@context/FormatterContext';
import {useEntryCommands} from '@hooks/useEntryCommands';
import {formatScopeLabel} from '@utils/scopeLabel';
import {ActiveFilterChips} from '../common/ActiveFilterChips';
import {FilterButton} from '../common/FilterButton';
import {SettingsButton} from '../common/SettingsButton';
import {NoEntries} from './partials/NoEntries';
import {useEntriesScreen} from './useEntriesScreen';

export function EntriesScreen() {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {ledger, today, scope, listKey, days, raiseRowLimit, clearScope} = useEntriesScreen();
  const {addEntry, editEntry, deleteEntry} = useEntryCommands();
  const scopeCondition = scope && {
    label: formatScopeLabel(scope, ledger.venues, t, formatter),
    onRemove: clearScope,
  };

  return (
    <ScreenLayout hasTabBar isSingleColumn>
      <ScreenHeader title={t('entries.title')}>
        <FilterButton />
        <SettingsButton />
      </ScreenHeader>
      <ActiveFilterChips scopeCondition={scopeCondition} />
      {days.length > 0 ? (
        <EntryList
          key={listKey}
          testID="entry-list"
          days={days}
          venues={ledger.venues}
          dateStyle="short"
          onEdit={editEntry}
          onDelete={deleteEntry}
          onEndReached={raiseRowLimit}
        />
      ) : (
        <NoEntries
          isLedgerEmpty={ledger.entriesByMonth.size === 0}
          onClearScope={scope && clearScope}
        />
      )}
      <AddEntryButton onPress={() => addEntry(today)} />
    </ScreenLayout>
  );
}
