import type {PropsWithChildren} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {GAP, GUTTER} from '@constants/metrics';
import {BackButton} from '../molecules/BackButton';
import {ScreenHeader} from '../molecules/ScreenHeader';
import {ScreenLayout} from './ScreenLayout';

interface ScrollingScreenProps {
  title: string;
  onBack: () => void;
}

/** A stack screen whose content is one scrolling column of cards. */
export function ScrollingScreen({
  title,
  onBack,
  children,
}: PropsWithChildren<ScrollingScreenProps>) {
  return (
    <ScreenLayout isSingleColumn>
      <ScreenHeader title={title} leading={<BackButton onPress={onBack} />} />
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: GAP, paddingHorizontal: GUTTER, paddingBottom: GUTTER},
});
