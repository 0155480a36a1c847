import {faFlagCheckered} from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import {faListUl} from '@fortawesome/free-solid-svg-icons/faListUl';
import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {ADD_BUTTON_CLEARANCE} from '@components/molecules/AddEntryButton';
import {StatusMessage, type StatusMessageProps} from '@components/molecules/StatusMessage';
import {useFilterCommands} from '@hooks/useFilterCommands';
import {useImportFiles} from '@hooks/useImportFiles';

interface NoEntriesProps {
  isLedgerEmpty: boolean;
  query: string;
  /** Undefined when the list has no scope. */
  onClearScope: (() => void) | undefined;
}

export function NoEntries({isLedgerEmpty, query, onClearScope}: NoEntriesProps) {
  const {t} = useTranslation();
  const {openFilterSheet} = useFilterCommands();
  const importFiles = useImportFiles();

  function getMessage(): StatusMessageProps {
    if (isLedgerEmpty) {
      return {
        icon: faFlagCheckered,
        title: t('entries.empty'),
        link: {label: t('entries.importRecords'), onPress: importFiles},
      };
    }
    if (query !== '') {
      return {
        icon: faMagnifyingGlass,
        title: t('entries.noSearchMatches', {query}),
        message: t('entries.noSearchMatchesMessage'),
      };
    }
    const link = onClearScope
      ? {label: t('entries.showAll'), onPress: onClearScope}
      : {label: t('filter.change'), onPress: openFilterSheet};
    return {icon: faListUl, title: t('entries.noMatches'), link};
  }

  return (
    <ScrollView contentContainerStyle={query === '' ? styles.centered : styles.aboveKeyboard}>
      <StatusMessage {...getMessage()} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  aboveKeyboard: {padding: 24},
  centered: {flexGrow: 1, justifyContent: 'center', paddingBottom: ADD_BUTTON_CLEARANCE},
});
