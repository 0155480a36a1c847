import {faCalendarWeek} from '@fortawesome/free-solid-svg-icons/faCalendarWeek';
import {faCircleHalfStroke} from '@fortawesome/free-solid-svg-icons/faCircleHalfStroke';
import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import {faFileCsv} from '@fortawesome/free-solid-svg-icons/faFileCsv';
import {faGaugeHigh} from '@fortawesome/free-solid-svg-icons/faGaugeHigh';
import {faLanguage} from '@fortawesome/free-solid-svg-icons/faLanguage';
import {faLocationDot} from '@fortawesome/free-solid-svg-icons/faLocationDot';
import {faYenSign} from '@fortawesome/free-solid-svg-icons/faYenSign';
import {useTranslation} from 'react-i18next';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {ScrollingScreen} from '@components/templates/ScrollingScreen';
import {APP_VERSION} from '@constants/appInfo';
import {useFormatter} from '@context/FormatterContext';
import {useRootNavigation} from '@hooks/useRootNavigation';
import {formatNumber} from '@utils/numberFormat';
import {BackupCard} from './partials/BackupCard';
import {useSettingsScreen} from './useSettingsScreen';

const DISPLAY_SETTINGS = [
  {name: 'language', icon: faLanguage},
  {name: 'appearance', icon: faCircleHalfStroke},
  {name: 'weekStart', icon: faCalendarWeek},
] as const;

export function SettingsScreen() {
  const {t} = useTranslation();
  const {formatMoney} = useFormatter();
  const navigation = useRootNavigation();
  const {settings, venueCount, exportCsv, editMonthlyLimit, editDisplaySetting, editCurrencyLabel} =
    useSettingsScreen();

  return (
    <ScrollingScreen title={t('settings.title')} onBack={navigation.goBack}>
      <BackupCard />
      <RowGroup title={t('settings.ledgerSection')}>
        <ListRow
          icon={faLocationDot}
          label={t('venues.title')}
          value={formatNumber(venueCount)}
          onPress={() => navigation.navigate('Venues')}
        />
        <ListRow
          icon={faYenSign}
          label={t('settings.currencyLabel')}
          value={settings.currencyLabel}
          onPress={editCurrencyLabel}
        />
        <ListRow
          icon={faGaugeHigh}
          label={t('limit.title')}
          value={
            settings.monthlyLimit === null ? t('limit.none') : formatMoney(settings.monthlyLimit)
          }
          onPress={editMonthlyLimit}
        />
        <ListRow icon={faFileCsv} label={t('csv.exportTitle')} value="CSV" onPress={exportCsv} />
      </RowGroup>
      <RowGroup title={t('settings.displaySection')}>
        {DISPLAY_SETTINGS.map(({name, icon}) => (
          <ListRow
            key={name}
            icon={icon}
            label={t(`settings.${name}`)}
            value={t(`settings.values.${settings[name]}`)}
            onPress={() => editDisplaySetting(name)}
          />
        ))}
      </RowGroup>
      <RowGroup title={t('settings.aboutSection')}>
        <ListRow
          icon={faCircleInfo}
          label={t('privacy.title')}
          value={APP_VERSION}
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowGroup>
    </ScrollingScreen>
  );
}
