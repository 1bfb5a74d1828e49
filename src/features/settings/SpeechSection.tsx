import { useTranslation } from 'react-i18next';

import { MAX_SPEECH_RATE, MIN_SPEECH_RATE, type Settings } from '../../domain/settings/settings';
import { useAllowOnlineRecognition } from '../../queries/useAllowOnlineRecognition';
import { useEditableSettings } from '../../queries/useEditableSettings';
import { RowGroup } from '../../ui/RowGroup';
import { StepperRow } from '../../ui/StepperRow';
import { SwitchRow } from '../../ui/SwitchRow';

const RATE_PERCENT_RANGE = { min: 100 * MIN_SPEECH_RATE, max: 100 * MAX_SPEECH_RATE, step: 10 };

export function SpeechSection({ storedSettings }: { storedSettings: Settings }) {
  const { t } = useTranslation();
  const { settings, changeSettings } = useEditableSettings(storedSettings);
  const allowOnlineRecognition = useAllowOnlineRecognition();
  const ratePercent = Math.round(100 * settings.speechRate);

  return (
    <RowGroup>
      <StepperRow
        title={t('settings.speechRate')}
        valueLabel={t('common.percent', { percent: ratePercent })}
        value={ratePercent}
        range={RATE_PERCENT_RANGE}
        onChange={(percent) => changeSettings({ speechRate: percent / 100 })}
      />
      <SwitchRow
        title={t('settings.onlineRecognition.title')}
        subtitle={t('settings.onlineRecognition.message')}
        value={settings.isOnlineRecognitionAllowed}
        onChange={(isAllowed) =>
          isAllowed ? allowOnlineRecognition() : changeSettings({ isOnlineRecognitionAllowed: false })
        }
      />
    </RowGroup>
  );
}
