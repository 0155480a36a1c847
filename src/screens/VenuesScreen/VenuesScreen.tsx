import {faLocationDot} from '@fortawesome/free-solid-svg-icons/faLocationDot';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {RowGroup} from '@components/molecules/RowGroup';
import {StatusMessage} from '@components/molecules/StatusMessage';
import {ScrollingScreen} from '@components/templates/ScrollingScreen';
import {useRootNavigation} from '@hooks/useRootNavigation';
import {VenueRow} from './partials/VenueRow';
import {useVenuesScreen} from './useVenuesScreen';

export function VenuesScreen() {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {groups, countVenueEntries, renameVenue, toggleHidden} = useVenuesScreen();

  return (
    <ScrollingScreen title={t('venues.title')} onBack={navigation.goBack}>
      {groups.length > 0 ? (
        <AppText variant="detail" color="textMuted" style={styles.description}>
          {t('venues.description')}
        </AppText>
      ) : (
        <View style={styles.empty}>
          <StatusMessage
            icon={faLocationDot}
            title={t('venues.empty')}
            message={t('venues.emptyMessage')}
          />
        </View>
      )}
      {groups.map(({raceType, venues}) => (
        <RowGroup key={raceType} title={t(`ledger.raceTypes.${raceType}`)}>
          {venues.map(venue => (
            <VenueRow
              key={venue.id}
              venue={venue}
              entryCount={countVenueEntries(venue)}
              onRename={() => renameVenue(venue)}
              onToggleHidden={() => toggleHidden(venue)}
            />
          ))}
        </RowGroup>
      ))}
    </ScrollingScreen>
  );
}

const styles = StyleSheet.create({
  description: {marginHorizontal: 4},
  empty: {flexGrow: 1, justifyContent: 'center', paddingBottom: 56},
});
