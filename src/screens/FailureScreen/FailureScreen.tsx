import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Button} from '@components/atoms/Button';
import {LinkButton} from '@components/atoms/LinkButton';
import {StatusMessage} from '@components/molecules/StatusMessage';
import {ScreenLayout} from '@components/templates/ScreenLayout';
import {GUTTER} from '@constants/metrics';
import {useSaveStoredData} from './useSaveStoredData';

export function FailureScreen({cause, onRetry}: {cause: 'load' | 'render'; onRetry: () => void}) {
  const {t} = useTranslation();
  const saveStoredData = useSaveStoredData();
  return (
    <ScreenLayout>
      <ScrollView contentContainerStyle={styles.content}>
        <StatusMessage
          icon={faTriangleExclamation}
          tone="loss"
          title={t(`failure.${cause}Title`)}
          message={t('failure.nothingChanged')}
        />
        <Button label={t('common.retry')} onPress={onRetry} style={styles.retryButton} />
        <LinkButton label={t('failure.saveStoredData')} onPress={saveStoredData} />
      </ScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: GUTTER,
    padding: GUTTER,
  },
  retryButton: {width: 260},
});
