import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppPressable} from '@components/atoms/AppPressable';
import {AppText} from '@components/atoms/AppText';
import {Icon} from '@components/atoms/Icon';
import {RADIUS} from '@constants/metrics';
import {RACE_TYPE_ICONS} from '@constants/raceTypeIcons';
import {createThemedStyles} from '@context/ThemeContext';
import {RACE_TYPES, type RaceType} from '@ledger/types';

interface RaceTypeTilesProps {
  selectedRaceType: RaceType;
  onSelect: (raceType: RaceType) => void;
}

export const RaceTypeTiles = memo(function RaceTypeTiles({
  selectedRaceType,
  onSelect,
}: RaceTypeTilesProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('ledger.raceType')} style={styles.row}>
      {RACE_TYPES.map(raceType => {
        const isSelected = raceType === selectedRaceType;
        return (
          <AppPressable
            key={raceType}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(raceType)}
            style={[styles.tile, isSelected && styles.selectedTile]}>
            <Icon
              icon={RACE_TYPE_ICONS[raceType]}
              color={isSelected ? 'onSelected' : raceType}
              size={23}
            />
            <AppText variant="detailStrong" color={isSelected ? 'onSelected' : 'text'}>
              {t(`ledger.raceTypes.${raceType}`)}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', gap: 8},
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 1,
    paddingTop: 10,
    paddingBottom: 7,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
  selectedTile: {backgroundColor: colors.selected},
}));
