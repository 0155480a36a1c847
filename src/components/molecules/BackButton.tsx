import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../atoms/IconButton';

export function BackButton({onPress}: {onPress: () => void}) {
  const {t} = useTranslation();
  return <IconButton icon={faChevronLeft} label={t('common.back')} onPress={onPress} />;
}
