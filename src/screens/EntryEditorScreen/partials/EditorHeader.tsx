import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, type ButtonProps} from '@components/atoms/Button';
import {IconButton} from '@components/atoms/IconButton';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {useRootNavigation} from '@hooks/useRootNavigation';

interface EditorHeaderProps {
  isNewEntry: boolean;
  buttons: readonly ButtonProps[];
  onDelete: () => void;
}

export function EditorHeader({isNewEntry, buttons, onDelete}: EditorHeaderProps) {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  return (
    <ScreenHeader
      title={t(isNewEntry ? 'editor.newTitle' : 'editor.editTitle')}
      leading={<IconButton icon={faXmark} label={t('common.close')} onPress={navigation.goBack} />}>
      {!isNewEntry && (
        <IconButton
          icon={faTrashCan}
          color="danger"
          label={t('common.delete')}
          onPress={onDelete}
        />
      )}
      {buttons.map(button => (
        <Button key={button.label} {...button} size="small" style={styles.button} />
      ))}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  button: {minWidth: 68, marginRight: 10},
});
