import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/atoms/IconButton';
import {AddEntryButton} from '@components/molecules/AddEntryButton';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {EntryList, type EntryListRef} from '@components/organisms/EntryList';
import {ScreenLayout} from '@components/templates/ScreenLayout';
import {useFormatter} from '@context/FormatterContext';
import {useEntryCommands} from '@hooks/useEntryCommands';
import {formatScopeLabel} from '@utils/scopeLabel';
import {ActiveFilterChips} from '../common/ActiveFilterChips';
import {FilterButton} from '../common/FilterButton';
import {SettingsButton} from '../common/SettingsButton';
import {MatchTotals} from './partials/MatchTotals';
import {NoEntries} from './partials/NoEntries';
import {SearchBar} from './partials/SearchBar';
import {useEntriesScreen} from './useEntriesScreen';

export function EntriesScreen() {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const entries = useEntriesScreen();
  const {ledger, scope, query, listKey, days, clearScope} = entries;
  const listRef = useRef<EntryListRef>(null);
  const {addEntry, editEntry, deleteEntry} = useEntryCommands();
  const scopeCondition = scope && {
    label: formatScopeLabel(scope, ledger.venues, t, formatter),
    onRemove: clearScope,
  };

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [listKey]);

  return (
    <ScreenLayout hasTabBar isSingleColumn>
      {entries.isSearching ? (
        <SearchBar onChange={entries.setQuery} onCancel={entries.cancelSearch} />
      ) : (
        <ScreenHeader title={t('entries.title')}>
          <IconButton
            icon={faMagnifyingGlass}
            label={t('entries.search')}
            onPress={() => entries.setQuery('')}
          />
          <FilterButton />
          <SettingsButton />
        </ScreenHeader>
      )}
      <ActiveFilterChips scopeCondition={scopeCondition} />
      {days.length > 0 ? (
        <EntryList
          ref={listRef}
          testID="entry-list"
          days={days}
          venues={ledger.venues}
          dateStyle="short"
          onEdit={editEntry}
          onDelete={deleteEntry}
          onEndReached={entries.raiseRowLimit}
          ListHeaderComponent={scope || query !== '' ? <MatchTotals total={entries.total} /> : null}
        />
      ) : (
        <NoEntries
          query={query}
          isLedgerEmpty={ledger.entriesByMonth.size === 0}
          onClearScope={scope && clearScope}
        />
      )}
      <AddEntryButton onPress={() => addEntry(entries.newEntryDate)} />
    </ScreenLayout>
  );
}
