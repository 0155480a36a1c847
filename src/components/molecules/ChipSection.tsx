import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../atoms/AppText';
import {ChipGroup} from './ChipGroup';

interface ChipSectionProps {
  title: string;
  isQuestion?: boolean;
}

/** Wrapping chips under a title. */
export function ChipSection({
  title,
  isQuestion = false,
  children,
}: PropsWithChildren<ChipSectionProps>) {
  return (
    <View style={styles.section}>
      <AppText
        role="heading"
        variant={isQuestion ? 'control' : 'overline'}
        color={isQuestion ? 'text' : 'textMuted'}>
        {title}
      </AppText>
      <ChipGroup overflow="wrap">{children}</ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: 9},
});
