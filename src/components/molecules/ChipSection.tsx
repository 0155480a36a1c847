import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../atoms/AppText';
import {ChipGroup} from './ChipGroup';

/** Wrapping chips under a title. */
export function ChipSection({title, children}: PropsWithChildren<{title: string}>) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="overline" color="textMuted">
        {title}
      </AppText>
      <ChipGroup overflow="wrap">{children}</ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: 9},
});
