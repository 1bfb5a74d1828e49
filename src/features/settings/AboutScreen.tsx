import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { Card } from '../../ui/Card';
import { Header } from '../../ui/Header';
import { layout } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme';

const SECTIONS = ['privacy', 'microphone', 'payment', 'library', 'credits'] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('about.title')} />}>
      <View style={[layout.centered, styles.identity]}>
        <Image aria-hidden source={require('../../../assets/images/lock-screen-artwork.png')} style={styles.icon} />
        <ScreenTitle
          title={t('common.appName')}
          subtitle={t('about.version', { version: Constants.expoConfig?.version ?? '' })}
          isCentered
        />
      </View>
      {SECTIONS.map((section) => (
        <Card key={section} style={layout.stack}>
          <Text role="heading" variant="headline">
            {t(`about.${section}.title`)}
          </Text>
          <Text color="textMuted" selectable>
            {t(`about.${section}.message`)}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { paddingVertical: SPACING.md },
  icon: { width: 88, height: 88, borderRadius: RADIUS.card },
});
