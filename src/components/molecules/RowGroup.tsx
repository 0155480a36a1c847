import {Children, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../atoms/AppText';
import {Card} from '../atoms/Card';
import {Divider} from '../atoms/Divider';

/** A card of rows with dividers between them, under an optional title. */
export function RowGroup({title, children}: PropsWithChildren<{title?: string}>) {
  return (
    <View>
      {title !== undefined && (
        <AppText role="heading" variant="overline" color="textMuted" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card>
        {Children.map(children, (row, index) => (
          <>
            {index > 0 && <Divider inset={62} />}
            {row}
          </>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  title: {marginTop: 2, marginBottom: 7, marginLeft: 4},
});
