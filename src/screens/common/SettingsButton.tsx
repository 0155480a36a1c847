import {faGear} from '@fortawesome/free-solid-svg-icons/faGear';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/atoms/IconButton';
import {useRootNavigation} from '@hooks/useRootNavigation';

export function SettingsButton() {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  return (
    <IconButton
      icon={faGear}
      label={t('settings.title')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
