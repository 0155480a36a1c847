import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {useState, type PropsWithChildren} from 'react';
import {ScrollView, View} from 'react-native';
import {createThemedStyles} from '@context/ThemeContext';
import {useElementSize} from '@context/useElementSize';
import {Divider} from '../../atoms/Divider';
import {Icon} from '../../atoms/Icon';

export const SHEET_PADDING = 20;
const VERTICAL_PADDING = 4;
const CHEVRON_SIZE = 11;

/** A sheet's scrolling content. A chevron shows while more of it is below the visible part. */
export function SheetBody({children}: PropsWithChildren) {
  const styles = useStyles();
  const {size, onLayout} = useElementSize();
  const [contentHeight, setContentHeight] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const hasContentBelow =
    size !== null && contentHeight - size.height - scrollOffset > VERTICAL_PADDING;

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onLayout={onLayout}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={({nativeEvent}) => setScrollOffset(nativeEvent.contentOffset.y)}
        style={styles.body}
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {hasContentBelow && (
        <View testID="overflow-indicator" style={styles.indicator}>
          <Divider />
          <View style={styles.chevron}>
            <Icon icon={faChevronDown} color="textMuted" size={CHEVRON_SIZE} />
          </View>
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  body: {flexGrow: 0},
  content: {gap: 16, paddingHorizontal: SHEET_PADDING, paddingVertical: VERTICAL_PADDING},
  // Cancels the divider's height, so that showing it does not resize the scroll view.
  indicator: {marginTop: -1, pointerEvents: 'none'},
  chevron: {
    position: 'absolute',
    top: -CHEVRON_SIZE / 2,
    alignSelf: 'center',
    paddingHorizontal: 8,
    borderRadius: CHEVRON_SIZE,
    backgroundColor: colors.surface,
  },
}));
