import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BlockListEditor } from './BlockListEditor';
import { CheckListEditor } from './CheckListEditor';
import { TemplatePreview } from './TemplatePreview';
import {
  listTemplateTexts,
  removeBlankEntries,
  validateBlockText,
  validateCheckText,
} from './templateValues';
import { useTemplateForm } from './useTemplateForm';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { bindTextField, getFieldError } from '../../../components/formFields';
import { Notice } from '../../../components/Notice';
import { OfflineNotice } from '../../../components/OfflineNotice';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import type { ConsentTemplate } from '../../../services/api';
import { useIsOffline } from '../../../store/hooks';
import { colors } from '../../../styles';
import { formatCharacters } from '../formatting';

interface TemplateEditorProps {
  template?: ConsentTemplate;
  onClose(): void;
}

export function TemplateEditor({ template, onClose }: TemplateEditorProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [view, setView] = useState<'edit' | 'preview'>('edit');
  const { form, unprintableCharacters, error, reloadForm } = useTemplateForm(
    template,
    onClose,
  );
  const { values } = form;

  function describeUnprintable(text: string): string | undefined {
    const characters = unprintableCharacters.filter(character =>
      text.normalize().includes(character),
    );
    return characters.length > 0
      ? t('consent.unprintable', { characters: formatCharacters(characters) })
      : undefined;
  }

  const titleField = bindTextField(form, 'title');
  const formError =
    (titleField.error && t('consent.editor.titleInvalid')) ??
    getFieldError(form, 'blocks') ??
    getFieldError(form, 'required_checks') ??
    describeUnprintable(listTemplateTexts(values).join(''));

  return (
    <Sheet
      title={t(
        template ? 'consent.editor.editTitle' : 'consent.templates.create',
      )}
      onClose={onClose}
      isDirty={form.dirty}
      action={{
        label: t('common.save'),
        // Saving unchanged text would rewrite the desktop program's HTML and increment the version.
        onPress: template && !form.dirty ? onClose : form.submitForm,
        disabled: isOffline,
        loading: form.isSubmitting,
      }}
      notice={
        <>
          {formError !== undefined && <Notice message={formError} />}
          {isOffline ? (
            <OfflineNotice />
          ) : (
            <ErrorNotice
              error={error}
              onRetry={form.submitForm}
              onReload={reloadForm}
            />
          )}
        </>
      }
    >
      <SegmentedControl<typeof view>
        options={[
          { value: 'edit', label: t('common.edit') },
          { value: 'preview', label: t('consent.editor.preview') },
        ]}
        value={view}
        onChange={setView}
      />
      {view === 'preview' ? (
        <TemplatePreview template={removeBlankEntries(values)} />
      ) : (
        <>
          <TextField
            label={t('consent.editor.title')}
            placeholder={t('consent.editor.titleExample')}
            {...titleField}
            error={titleField.error ?? describeUnprintable(values.title)}
          />
          <BlockListEditor
            blocks={values.blocks}
            getError={text =>
              validateBlockText(text) ?? describeUnprintable(text)
            }
            onChange={blocks => form.setFieldValue('blocks', blocks)}
          />
          <View>
            <Text variant="cardTitle" role="heading">
              {t('consent.editor.checks')}
            </Text>
            <Text variant="caption" color={colors.textSecondary}>
              {t('consent.editor.checksHint')}
            </Text>
          </View>
          <CheckListEditor
            checks={values.required_checks}
            getError={text =>
              validateCheckText(text) ?? describeUnprintable(text)
            }
            onChange={checks => form.setFieldValue('required_checks', checks)}
          />
        </>
      )}
    </Sheet>
  );
}
