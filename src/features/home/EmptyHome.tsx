import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardText } from '../../components/CardText';
import { Button } from '../../ui/Button';
import { CardsIllustration } from '../../ui/CardsIllustration';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Waveform } from '../../ui/Waveform';

import { useHomeActions } from './useHomeActions';

export function EmptyHome({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  const actions = useHomeActions();

  const illustration = (
    <CardsIllustration
      back={
        <CardText fontSize={28} color="onAccent" allowFontScaling={false}>
          {t('home.empty.backCard')}
        </CardText>
      }
      front={
        <>
          <CardText fontSize={30} allowFontScaling={false}>
            {t('home.empty.frontCard')}
          </CardText>
          <Waveform variant="short" height={26} barWidth={4} />
        </>
      }
    />
  );
  const footer = (
    <>
      <Button {...actions.library} />
      <Button variant="tonal" {...actions.newList} />
      <View style={styles.secondaryActions}>
        <Button variant="text" {...actions.import} />
        <Button variant="text" {...actions.scan} />
      </View>
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <EmptyState illustration={illustration} title={t('home.empty.title')} message={t('home.empty.message')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  secondaryActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
