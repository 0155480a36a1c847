import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {GUTTER} from '@constants/metrics';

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
