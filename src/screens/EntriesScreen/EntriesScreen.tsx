import {faFlagCheckered} from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import {faListUl} from '@fortawesome/free-solid-svg-icons/faListUl';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip} from '@components/atoms/Chip';
import {AddEntryButton} from '@components/molecules/AddEntryButton';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {SettingsButton} from '@components/molecules/SettingsButton';
import {StatusMessage} from '@components/molecules/StatusMessage';
import {EntryList} from '@components/organisms/EntryList';
import {ScreenLayout} from '@components/templates/ScreenLayout';
import {GAP, GUTTER} from '@constants/metrics';
import {useFormatter} from '@context/FormatterContext';
import {useEntryCommands} from '@hooks/useEntryCommands';
import {useImportFiles} from '@hooks/useImportFiles';
import {useOpenSettings} from '@hooks/useOpenSettings';
import {useEntriesScreen} from './useEntriesScreen';

export function EntriesScreen() {
  const {t} = useTranslation();
  const {formatPeriodLabel} = useFormatter();
  const {ledger, today, scope, listKey, days, raiseRowLimit, clearScope} = useEntriesScreen();
  const {addEntry, editEntry, deleteEntry} = useEntryCommands();
  const importFiles = useImportFiles();
  const openSettings = useOpenSettings();
  const scopeLabel = scope && formatPeriodLabel(scope.key);

  const emptyMessage = scope
    ? {
        icon: faListUl,
        title: t('entries.noMatches'),
        link: {label: t('entries.showAll'), onPress: clearScope},
      }
    : {
        icon: faFlagCheckered,
        title: t('entries.empty'),
        link: {label: t('entries.importRecords'), onPress: importFiles},
      };

  return (
    <ScreenLayout hasTabBar isSingleColumn>
      <ScreenHeader title={t('entries.title')}>
        <SettingsButton onPress={openSettings} />
      </ScreenHeader>
      {scopeLabel && (
        <View style={styles.chips}>
          <Chip
            role="button"
            label={scopeLabel}
            accessibilityLabel={t('common.remove', {name: scopeLabel})}
            trailingIcon={faXmark}
            isSelected
            onPress={clearScope}
          />
        </View>
      )}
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
        <View style={styles.empty}>
          <StatusMessage {...emptyMessage} />
        </View>
      )}
      <AddEntryButton onPress={() => addEntry(today)} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', paddingHorizontal: GUTTER, paddingBottom: GAP},
  empty: {flex: 1, justifyContent: 'center', paddingBottom: 80},
});
