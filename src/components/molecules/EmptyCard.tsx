import {ScrollView, StyleSheet} from 'react-native';
import {GAP, GUTTER} from '@constants/metrics';
import {Card} from '../atoms/Card';
import {StatusMessage, type StatusMessageProps} from './StatusMessage';

/** Fills the space of a list or chart that has nothing to show. */
export function EmptyCard(props: StatusMessageProps) {
  return (
    <Card style={styles.card}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <StatusMessage {...props} />
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, marginHorizontal: GUTTER, marginBottom: GAP},
  content: {flexGrow: 1, justifyContent: 'center'},
});
