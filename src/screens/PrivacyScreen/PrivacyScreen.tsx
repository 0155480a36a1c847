import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {BrandMark} from '@components/atoms/BrandMark';
import {Card} from '@components/atoms/Card';
import {TitledCard} from '@components/molecules/TitledCard';
import {ScrollingScreen} from '@components/templates/ScrollingScreen';
import {APP_NAME, APP_VERSION} from '@constants/appInfo';
import {useRootNavigation} from '@hooks/useRootNavigation';
import {CREDITS, LIBRARY_NAMES} from './credits';

const POLICY_PARAGRAPHS = ['collection', 'files', 'deletion'] as const;

export function PrivacyScreen() {
  const {t} = useTranslation();
  const navigation = useRootNavigation();

  return (
    <ScrollingScreen title={t('privacy.title')} onBack={navigation.goBack}>
      <Card variant="hero" style={styles.identity}>
        <BrandMark size={84} />
        <View style={styles.name}>
          <AppText variant="heading" color="onBrand">
            {APP_NAME}
          </AppText>
          <AppText variant="detail" color="onBrandMuted">
            {t('privacy.version', {version: APP_VERSION})}
          </AppText>
        </View>
      </Card>
      <TitledCard title={t('privacy.policyTitle')}>
        {POLICY_PARAGRAPHS.map(paragraph => (
          <AppText key={paragraph} color="textMuted">
            {t(`privacy.policy.${paragraph}`)}
          </AppText>
        ))}
      </TitledCard>
      <TitledCard title={t('privacy.fontsAndIcons')}>
        {CREDITS.map(({name, copyright, license}) => (
          <View key={name} accessible>
            <AppText variant="bodyStrong">{name}</AppText>
            <AppText variant="caption" color="textMuted">{`${copyright}\n${license}`}</AppText>
          </View>
        ))}
      </TitledCard>
      <TitledCard title={t('privacy.software')}>
        <AppText variant="detail" color="textMuted">
          {t('privacy.softwareMessage', {names: LIBRARY_NAMES.join(', ')})}
        </AppText>
      </TitledCard>
    </ScrollingScreen>
  );
}

const styles = StyleSheet.create({
  identity: {flexDirection: 'row', alignItems: 'center', paddingHorizontal: 0, paddingVertical: 4},
  name: {flex: 1},
});
