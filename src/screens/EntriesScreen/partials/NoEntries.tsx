import {faFlagCheckered} from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import {faListUl} from '@fortawesome/free-solid-svg-icons/faListUl';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {ADD_BUTTON_CLEARANCE} from '@components/molecules/AddEntryButton';
import {StatusMessage, type StatusMessageProps} from '@components/molecules/StatusMessage';
import {useFilterCommands} from '@hooks/useFilterCommands';
import {useImportFiles} from '@hooks/useImportFiles';

interface NoEntriesProps {
  isLedgerEmpty: boolean;
  /** Undefined when the list has no scope. */
  onClearScope: (() => void) | undefined;
}

export function NoEntries({isLedgerEmpty, onClearScope}: NoEntriesProps) {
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
    const link = onClearScope
      ? {label: t('entries.showAll'), onPress: onClearScope}
      : {label: t('filter.change'), onPress: openFilterSheet};
    return {icon: faListUl, title: t('entries.noMatches'), link};
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <StatusMessage {...getMessage()} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center', paddingBottom: ADD_BUTTON_CLEARANCE},
});
