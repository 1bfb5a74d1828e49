import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getAnswer, getPrompt } from '../../domain/session/sessionItem';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { HeaderBar } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { layout } from '../../ui/layout';
import { Screen } from '../../ui/Screen';

import { Prompt } from './Prompt';
import { ModePill, SessionProgressBar } from './SessionProgress';
import type { SessionViewProps } from './sessionView';
import { TapChoices } from './TapChoices';

export function TapSession(props: SessionViewProps) {
  const { t } = useTranslation();
  const { session, snapshot, item } = props;
  const { engine, plan } = session;
  const { phase, itemIndex, pauseReason } = snapshot;
  const isPaused = snapshot.state === 'PAUSED';
  const isAnswered = phase.kind === 'choice-feedback';

  const header = (
    <>
      <HeaderBar>
        <IconButton label={t('session.stop')} icon={Square} isFilled onPress={engine.stop} />
        <View style={[layout.fill, layout.centered]}>
          <ModePill mode="TAP" label={`${t('modes.TAP.name')} · ${itemIndex + 1} / ${plan.items.length}`} />
        </View>
        <IconButton
          label={t('session.pause')}
          icon={Pause}
          isFilled
          isDisabled={isPaused}
          onPress={() => engine.pause('user')}
        />
      </HeaderBar>
      <SessionProgressBar {...props} />
    </>
  );

  if (isPaused) {
    const isFailure = pauseReason !== 'user' && pauseReason !== 'interruption';
    return (
      <Screen
        header={header}
        footer={<Button label={t('session.resume')} icon={Play} isIconFilled onPress={engine.resume} />}
      >
        <EmptyState
          icon={Pause}
          title={t(`session.pauses.${pauseReason}.title`)}
          message={isFailure ? t(`session.pauses.${pauseReason}.message`) : t('session.tapPaused')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={!isAnswered}
          onPress={() => isAnswered && phase.continueSession()}
        />
      }
    >
      <Prompt key={itemIndex} side={getPrompt(plan.deck, item)} caption={isAnswered ? item.pair.note : null} />
      {(phase.kind === 'choosing' || isAnswered) && (
        <TapChoices
          choices={phase.choices}
          answer={getAnswer(plan.deck, item)}
          selectedChoice={isAnswered ? phase.response.heard : null}
          onSelect={(choice) => !isAnswered && phase.selectChoice(choice)}
        />
      )}
    </Screen>
  );
}
