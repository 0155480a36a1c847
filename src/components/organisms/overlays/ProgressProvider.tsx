import {useCallback, useState, type PropsWithChildren} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {ANIMATION_DURATION_MS, GAP, RADIUS} from '@constants/metrics';
import {ProgressContext, type RunWithProgress} from '@context/ProgressContext';
import {createThemedStyles, useTheme} from '@context/ThemeContext';
import {yieldToEventLoop} from '@ledger/timeSlicing';
import {AnnouncedText} from '../../atoms/AnnouncedText';
import {Meter} from '../../atoms/Meter';

// A task that finishes within the delay never shows the indicator.
const INDICATOR_DELAY_MS = 200;

interface Progress {
  label: string;
  /** Undefined until the task reports progress. */
  fraction?: number;
}

function ProgressIndicator({label, fraction}: Progress) {
  const styles = useStyles();
  const {colors} = useTheme();

  return (
    <View onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill}>
      <Animated.View
        entering={FadeIn.delay(INDICATOR_DELAY_MS).duration(ANIMATION_DURATION_MS)}
        style={styles.backdrop}>
        <View accessible role="progressbar" aria-label={label} aria-busy style={styles.card}>
          <View style={styles.titleRow}>
            <ActivityIndicator aria-hidden color={colors.action} />
            <AnnouncedText variant="bodyStrong" color="text" style={styles.fill}>
              {label}
            </AnnouncedText>
          </View>
          {fraction !== undefined && <Meter fraction={fraction} color="action" />}
        </View>
      </Animated.View>
    </View>
  );
}

export function ProgressProvider({children}: PropsWithChildren) {
  const styles = useStyles();
  const [progress, setProgress] = useState<Progress | null>(null);

  const runWithProgress = useCallback<RunWithProgress>(async (label, task) => {
    setProgress({label});
    try {
      await yieldToEventLoop();
      return await task(fraction => setProgress({label, fraction}));
    } finally {
      setProgress(null);
    }
  }, []);

  return (
    <ProgressContext value={runWithProgress}>
      <View aria-hidden={progress !== null} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {progress && <ProgressIndicator {...progress} />}
    </ProgressContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  fill: {flex: 1},
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
  card: {
    width: 272,
    gap: 16,
    padding: 22,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: GAP},
}));
