import { localDate, localInstant, localTime } from '@pilates/core';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable } from 'react-native';
import type { PickerProps } from './types';

export function Picker({ mode, value, onChange, label, children }: PickerProps): ReactNode {
  const { i18n } = useTranslation();
  const [active, setActive] = useState(false);
  // Android's picker is a dialog that closes itself, and the iPhone's wheels stay under the control.
  const isDialog = Platform.OS === 'android';
  const today = localDate(Date.now());
  const shown = mode === 'date' ? localInstant(value || today, '12:00') : localInstant(today, value || '09:00');
  return (
    <>
      <Pressable role="button" aria-label={label} aria-valuetext={value} onPress={() => setActive(!active)}>
        {children({ active })}
      </Pressable>
      {active && (
        <DateTimePicker
          mode={mode}
          value={new Date(shown)}
          locale={i18n.language}
          display={isDialog ? 'default' : 'spinner'}
          onDismiss={() => setActive(false)}
          onValueChange={(_event, picked) => {
            if (isDialog) setActive(false);
            onChange(mode === 'date' ? localDate(picked) : localTime(picked));
          }}
        />
      )}
    </>
  );
}
