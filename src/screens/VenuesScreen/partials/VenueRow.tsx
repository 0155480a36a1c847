import {faEye} from '@fortawesome/free-solid-svg-icons/faEye';
import {faEyeSlash} from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppPressable} from '@components/atoms/AppPressable';
import {AppText} from '@components/atoms/AppText';
import {Icon} from '@components/atoms/Icon';
import {IconTile} from '@components/atoms/IconTile';
import {GAP} from '@constants/metrics';
import {RACE_TYPE_ICONS} from '@constants/raceTypeIcons';
import type {Venue} from '@ledger/types';

interface VenueRowProps {
  venue: Venue;
  entryCount: number;
  onRename: () => void;
  onToggleHidden: () => void;
}

export function VenueRow({venue, entryCount, onRename, onToggleHidden}: VenueRowProps) {
  const {t} = useTranslation();
  const {name, raceType, hidden} = venue;
  const entryCountLabel = t('ledger.entryCount', {count: entryCount});

  return (
    <View style={styles.row}>
      <AppPressable
        aria-label={t('venues.rename', {name})}
        accessibilityHint={entryCountLabel}
        onPress={onRename}
        style={styles.venue}>
        <IconTile icon={RACE_TYPE_ICONS[raceType]} tone={raceType} size="small" />
        <View style={styles.text}>
          <AppText variant="bodyStrong" color={hidden ? 'textMuted' : 'text'} numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {hidden ? `${entryCountLabel} · ${t('venues.hidden')}` : entryCountLabel}
          </AppText>
        </View>
        <Icon icon={faPen} color="textMuted" size={15} />
      </AppPressable>
      <AppPressable
        role="switch"
        aria-label={t('venues.showInPicker', {name})}
        aria-checked={!hidden}
        onPress={onToggleHidden}
        style={styles.visibility}>
        <Icon icon={hidden ? faEyeSlash : faEye} color={hidden ? 'textMuted' : 'action'} />
      </AppPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  venue: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingLeft: 14,
    paddingRight: 6,
    paddingVertical: 9,
  },
  text: {flex: 1},
  visibility: {width: 56, alignItems: 'center', justifyContent: 'center'},
});
