import { getHours } from 'date-fns/getHours';
import { getMinutes } from 'date-fns/getMinutes';
import { set } from 'date-fns/set';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '@platform/context';
import { Button, CentredHeading, Sheet } from '@ui/shared/components';
import { formatDateTime, formatTime } from '@ui/shared/format/dates';

import { PickerField } from './PickerField';

type TimeFieldProps = { timestamp: number; onChange: (timestamp: number) => void };

/** Edits the local time of `timestamp`, and keeps its date. */
export function TimeField({ timestamp, onChange }: TimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { timePicker } = usePlatform();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('fixtureForm.schedule.kickoff');

  function closePicker(): void {
    setIsOpen(false);
  }

  const picker = (
    <timePicker.Component
      label={label}
      value={{ hours: getHours(timestamp), minutes: getMinutes(timestamp) }}
      onChange={time => onChange(set(timestamp, time).getTime())}
      onClose={closePicker}
    />
  );

  return (
    <>
      <PickerField
        label={label}
        icon="clock-outline"
        value={formatTime(timestamp)}
        onPress={() => setIsOpen(true)}
      />
      {timePicker.presentation === 'dialog' ? (
        isOpen && picker
      ) : (
        <Sheet isOpen={isOpen} label={label} onClose={closePicker}>
          <CentredHeading title={label} message={formatDateTime(timestamp)} />
          {picker}
          <Button label={t('fixtureForm.schedule.done')} onPress={closePicker} />
        </Sheet>
      )}
    </>
  );
}
