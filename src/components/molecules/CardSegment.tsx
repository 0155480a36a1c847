import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {GAP, RADIUS} from '@constants/metrics';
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
      {!isFirst && <Divider inset={66} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  segment: {backgroundColor: colors.surface},
  first: {borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card},
  last: {
    marginBottom: GAP,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
