import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { updateSettings } from '../../database/settings';
import type { TimeOfDay } from '../../domain/settings/reminderScheduler';
import { useAction } from '../../queries/useAction';
import { useServices } from '../../services';
import { OptionSheet } from '../../ui/OptionSheet';
import { Row } from '../../ui/Row';
import { RowGroup } from '../../ui/RowGroup';
import { SectionHeading } from '../../ui/SectionHeading';
import { SwitchRow } from '../../ui/SwitchRow';
import { useShowToast } from '../../ui/Toast';

const DEFAULT_TIME = { hour: 8, minute: 0 };
const FIRST_HOUR = 5;

/** Every half hour of the day, starting at FIRST_HOUR. */
const TIMES = Array.from({ length: 24 }, (_hour, hourIndex) => (FIRST_HOUR + hourIndex) % 24).flatMap((hour) => [
  { hour, minute: 0 },
  { hour, minute: 30 },
]);

export function ReminderSection({ reminderTime }: { reminderTime: TimeOfDay | null }) {
  const { t } = useTranslation();
  const { database, reminderScheduler, openSystemSettings } = useServices();
  const showToast = useShowToast();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = t('settings.reminder.title');
  const formatTime = ({ hour, minute }: TimeOfDay) =>
    t('settings.reminder.timeValue', { time: new Date(2000, 0, 1, hour, minute) });

  /** The transaction keeps the setting and the scheduled notification consistent if either change fails. */
  function saveReminder(time: TimeOfDay | null) {
    return database.transaction().execute(async (transaction) => {
      await updateSettings(transaction, { reminderTime: time });
      if (time === null) return reminderScheduler.cancelReminder();
      return reminderScheduler.scheduleDailyReminder({
        ...time,
        title: t('settings.reminder.notificationTitle'),
        body: t('settings.reminder.notificationBody'),
      });
    });
  }

  const scheduling = useAction(async (time: TimeOfDay) => {
    setIsPickerOpen(false);
    if (!(await reminderScheduler.requestPermission(title))) {
      showToast({
        message: t('settings.reminder.denied'),
        action: { label: t('common.settings'), onPress: openSystemSettings },
      });
      return;
    }
    await saveReminder(time);
  });
  const cancellation = useAction(() => saveReminder(null));

  return (
    <>
      <SectionHeading title={t('settings.reminder.section')} />
      <RowGroup>
        <SwitchRow
          title={title}
          subtitle={t('settings.reminder.message')}
          value={reminderTime !== null}
          onChange={(isEnabled) => (isEnabled ? scheduling.run(DEFAULT_TIME) : cancellation.run())}
        />
        {reminderTime && (
          <Row
            title={t('settings.reminder.time')}
            subtitle={formatTime(reminderTime)}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </RowGroup>
      <OptionSheet
        isVisible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('settings.reminder.time')}
        options={TIMES.map((time, timeIndex) => ({ value: timeIndex, label: formatTime(time) }))}
        selectedValue={TIMES.findIndex(
          ({ hour, minute }) => hour === reminderTime?.hour && minute === reminderTime.minute,
        )}
        onSelect={(timeIndex) => scheduling.run(TIMES[timeIndex] ?? DEFAULT_TIME)}
      />
    </>
  );
}
