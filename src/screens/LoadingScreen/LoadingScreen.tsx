import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {BrandMark} from '@components/atoms/BrandMark';
import {LIGHT_THEME} from '@constants/colors';

// The native launch screens have this colour and mark size in both themes.
const {brand, onBrandMuted} = LIGHT_THEME.colors;
const MARK_SIZE = 240;

export function LoadingScreen() {
  const {t} = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('failure.loading')} style={styles.screen}>
      <View>
        <BrandMark size={MARK_SIZE} />
        <ActivityIndicator aria-hidden color={onBrandMuted} style={styles.indicator} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: brand},
  indicator: {position: 'absolute', bottom: 0, left: 0, right: 0},
});
