import { useTranslation } from 'react-i18next';

import { removeItem, replaceItem } from './listEdits';
import { Button } from '../../../components/Button';
import { Pill, PillRow } from '../../../components/Pill';
import { TextField } from '../../../components/TextField';

interface CheckListEditorProps {
  checks: string[];
  getError(text: string): string | undefined;
  onChange(checks: string[]): void;
}

export function CheckListEditor({
  checks,
  getError,
  onChange,
}: CheckListEditorProps) {
  const { t } = useTranslation();
  return (
    <>
      {checks.map((check, index) => (
        <TextField
          key={index}
          label={t('consent.editor.check', { checkNumber: index + 1 })}
          value={check}
          placeholder={
            index === 0 ? t('consent.editor.checkExample') : undefined
          }
          error={getError(check)}
          multiline
          onChangeText={text => onChange(replaceItem(checks, index, text))}
          trailing={
            <Button
              variant="dangerText"
              icon="trash-can-outline"
              iconOnly
              label={t('consent.editor.removeCheck', {
                checkNumber: index + 1,
              })}
              onPress={() => onChange(removeItem(checks, index))}
            />
          }
        />
      ))}
      <PillRow>
        <Pill
          label={t('consent.editor.add.check')}
          onPress={() => onChange([...checks, ''])}
        />
      </PillRow>
    </>
  );
}
