import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getAnswer, getPrompt } from '../../domain/session/sessionItem';
import { layout } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useIsSmallScreen } from '../../ui/useIsSmallScreen';

import { PauseCard } from './PauseCard';
import { PhaseView } from './PhaseView';
import { Prompt } from './Prompt';
import { RegradeButton } from './RegradeButton';
import { SessionControls } from './SessionControls';
import { ModePill, SessionProgressBar } from './SessionProgress';
import type { SessionViewProps } from './sessionView';

/** A constant height keeps the prompt still while the phases below it change. */
const PHASE_HEIGHT_FRACTION = 0.36;

export function SpokenSession(props: SessionViewProps) {
  const { t } = useTranslation();
  const { session, snapshot, item } = props;
  const { mode, deck, items } = session.plan;
  const minHeight = PHASE_HEIGHT_FRACTION * useWindowDimensions().height;
  const isPaused = snapshot.state === 'PAUSED';
  // A small screen has no room for a long prompt above a card.
  const isPromptShortened = useIsSmallScreen() && (isPaused || snapshot.phase.kind === 'feedback');

  const header = (
    <>
      <View style={[layout.row, styles.header]}>
        <ModePill mode={mode} label={t(`modes.${mode}.name`)} />
        <Text aria-hidden variant="headline">
          {snapshot.itemIndex + 1}
          <Text variant="headline" color="textMuted">{` / ${items.length}`}</Text>
        </Text>
      </View>
      <SessionProgressBar {...props} />
    </>
  );

  return (
    <Screen header={header} footer={<SessionControls {...props} />}>
      {mode === 'FOLLOW' ? (
        <Prompt key={snapshot.itemIndex} side={getAnswer(deck, item)} caption={getPrompt(deck, item).text} />
      ) : (
        <Prompt
          key={snapshot.itemIndex}
          side={getPrompt(deck, item)}
          numberOfLines={isPromptShortened ? 2 : undefined}
        />
      )}
      <View style={[styles.phase, { minHeight }]}>
        {isPaused ? <PauseCard {...props} /> : <PhaseView {...props} />}
        {!isPaused && mode === 'ACTIVE' && <RegradeButton {...props} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
  phase: { justifyContent: 'center', gap: SPACING.sm },
});
