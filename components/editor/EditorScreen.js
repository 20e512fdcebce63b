import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { Screen } from '../layout/Screen';

function SaveButton({ editor }) {
  const { t } = useTranslation();
  const { isSubmitting } = useFormState({ control: editor.control });
  return <Button label={t('common.save')} isBusy={isSubmitting} onPress={editor.submit} />;
}

/** A Screen with the Save button of `editor`, the result of useEditor. */
export function EditorScreen({ editor, ...screenProps }) {
  return <Screen footer={<SaveButton editor={editor} />} {...screenProps} />;
}
