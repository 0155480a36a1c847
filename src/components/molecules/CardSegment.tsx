import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {RADIUS} from '@constants/metrics';
import {createThemedStyles} from '@context/ThemeContext';
import {Divider} from '../atoms/Divider';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a card whose rows are separate items of a virtualised list. */
export function CardSegment({isFirst, isLast, children}: PropsWithChildren<CardSegmentProps>) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && (
        <View style={styles.divider}>
          <Divider inset={66} />
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  segment: {backgroundColor: colors.surface},
  // Takes no space, so that the first row has the height of the others.
  divider: {position: 'absolute', top: 0, left: 0, right: 0},
  first: {borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card},
  last: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
