import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {LIGHT_THEME} from '@constants/colors';

// The native launch screen has this colour in both themes.
const {brand, accent} = LIGHT_THEME.colors;

export function LoadingScreen() {
  const {t} = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('failure.loading')} style={styles.screen}>
      <ActivityIndicator aria-hidden color={accent} size="large" />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: brand},
});
