import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Button} from '@components/atoms/Button';
import {Card} from '@components/atoms/Card';
import {IconButton} from '@components/atoms/IconButton';
import {GAP} from '@constants/metrics';
import {useServices} from '@context/ServicesContext';
import {useExportBackup} from '@hooks/useExportBackup';
import {useUpdateSettings} from '@hooks/useUpdateSettings';

export function BackupReminder() {
  const {t} = useTranslation();
  const {clock} = useServices();
  const exportBackup = useExportBackup();
  const updateSettings = useUpdateSettings();
  const dismissReminder = () =>
    updateSettings({reminderDismissedAt: clock.getCurrentTime().toISOString()});

  return (
    <Card style={styles.banner}>
      <AppText variant="detail" style={styles.message}>
        {t('backup.reminder')}
      </AppText>
      <Button label={t('backup.export')} variant="tinted" size="small" onPress={exportBackup} />
      <IconButton
        icon={faXmark}
        color="textMuted"
        label={t('backup.dismissReminder')}
        onPress={dismissReminder}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: GAP,
    paddingLeft: 16,
    paddingVertical: 8,
  },
  message: {flex: 1, marginRight: 8},
});
