import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {GUTTER} from '@constants/metrics';
import {AppText} from '../atoms/AppText';
import {Card} from '../atoms/Card';

export function TitledCard({title, children}: PropsWithChildren<{title: string}>) {
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="subheading">
        {title}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 10, padding: GUTTER},
});
