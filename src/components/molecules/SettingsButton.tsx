import {faGear} from '@fortawesome/free-solid-svg-icons/faGear';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../atoms/IconButton';

export function SettingsButton({onPress}: {onPress: () => void}) {
  const {t} = useTranslation();
  return <IconButton icon={faGear} label={t('settings.title')} onPress={onPress} />;
}
