import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Field } from '../../components/Field';
import { InputBox } from '../../components/InputBox';
import { Pill, PillRow } from '../../components/Pill';
import { spacing, useLayout } from '../../styles';

const PRESET_MINUTES = ['15', '30', '45', '60', '90'];

interface DurationFieldProps {
  /** Minutes, as typed. */
  value: string;
  error: string | undefined;
  onChangeText(value: string): void;
}

export function DurationField({
  value,
  error,
  onChangeText,
}: DurationFieldProps) {
  const { t } = useTranslation();
  // On a phone the unit moves to the label, so that the pills fit on one line.
  const { isCompact } = useLayout();
  const [isTyping, setIsTyping] = useState(false);
  const isCustom = isTyping || !PRESET_MINUTES.includes(value);
  return (
    <Field
      label={t(
        isCompact ? 'appointments.durationWithUnit' : 'appointments.duration',
      )}
      error={error}
    >
      <PillRow
        role="radiogroup"
        aria-label={t('appointments.duration')}
        style={isCustom && styles.aboveInput}
      >
        {PRESET_MINUTES.map(minutes => {
          const isSelected = !isCustom && minutes === value;
          return (
            <Pill
              key={minutes}
              label={
                isSelected && !isCompact
                  ? t('common.minutes', { count: Number(minutes) })
                  : minutes
              }
              selected={isSelected}
              onPress={() => {
                setIsTyping(false);
                onChangeText(minutes);
              }}
            />
          );
        })}
        <Pill
          label={t('appointments.otherDuration')}
          selected={isCustom}
          onPress={() => setIsTyping(true)}
        />
      </PillRow>
      {isCustom && (
        <InputBox
          label={t('appointments.durationInMinutes')}
          placeholder={t('appointments.durationInMinutes')}
          icon="timer-outline"
          keyboardType="number-pad"
          autoFocus={isTyping}
          selectTextOnFocus
          value={value}
          isInvalid={Boolean(error)}
          onFocus={() => setIsTyping(true)}
          onChangeText={onChangeText}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  aboveInput: { marginBottom: spacing.xs },
});
