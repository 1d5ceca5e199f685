import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { InputBox } from '../../components/InputBox';
import { Pill, PillRow } from '../../components/Pill';
import { spacing } from '../../styles';

interface AlertsFieldProps {
  /** Null means not asked; an empty array means none known. */
  value: string[] | null;
  onChange(alerts: string[] | null): void;
  error?: string;
}

export function AlertsField({ value, onChange, error }: AlertsFieldProps) {
  const { t } = useTranslation();
  // Restored when the user returns to "Has alerts", so that a mistaken tap loses no text.
  const [hiddenAlerts, setHiddenAlerts] = useState(['']);
  const alerts = value ?? [];
  const hasAlerts = alerts.length > 0;

  function hideAlerts(nextValue: [] | null) {
    if (hasAlerts) {
      setHiddenAlerts(alerts);
    }
    onChange(nextValue);
  }

  function setAlert(index: number, text: string) {
    onChange(
      alerts.map((alert, otherIndex) => (otherIndex === index ? text : alert)),
    );
  }

  function removeAlert(index: number) {
    const remaining = alerts.filter(
      (_alert, otherIndex) => otherIndex !== index,
    );
    // "None known" is a clinical statement, so only its own pill sets it.
    onChange(remaining.length > 0 ? remaining : ['']);
  }

  return (
    <Field label={t('customers.alerts.label')} error={error}>
      <View style={styles.content}>
        <PillRow role="radiogroup" aria-label={t('customers.alerts.label')}>
          <Pill
            label={t('customers.alerts.notAsked')}
            selected={value === null}
            onPress={() => hideAlerts(null)}
          />
          <Pill
            label={t('customers.alerts.noneKnown')}
            selected={value?.length === 0}
            onPress={() => hideAlerts([])}
          />
          <Pill
            label={t('customers.alerts.present')}
            selected={hasAlerts}
            onPress={() => onChange(hasAlerts ? alerts : hiddenAlerts)}
          />
        </PillRow>
        {alerts.map((alert, index) => (
          <InputBox
            key={index}
            label={t('customers.alerts.item', { number: index + 1 })}
            icon="alert-circle-outline"
            placeholder={t('customers.alerts.placeholder')}
            value={alert}
            autoFocus={alert === ''}
            isInvalid={Boolean(error)}
            onChangeText={text => setAlert(index, text)}
            trailing={
              <Button
                variant="text"
                icon="close"
                iconOnly
                label={t('customers.alerts.remove', { number: index + 1 })}
                onPress={() => removeAlert(index)}
              />
            }
          />
        ))}
        {alerts.at(-1)?.trim() ? (
          <Button
            variant="text"
            icon="plus"
            label={t('customers.alerts.add')}
            onPress={() => onChange([...alerts, ''])}
            style={styles.add}
          />
        ) : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  add: { alignSelf: 'flex-start', paddingHorizontal: spacing.md },
});
