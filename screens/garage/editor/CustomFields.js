import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { Card } from '../../../components/display/Card';
import { TextField } from '../../../components/fields/TextField';

/** The owner's own named fields. */
export function CustomFields({ control }) {
  const { t } = useTranslation();
  const { fields: rows, append, remove } = useFieldArray({ control, name: 'customFields' });
  return (
    <>
      {rows.map((row, index) => (
        <Card key={row.id} variant="plain">
          <TextField
            control={control}
            name={`customFields.${index}.label`}
            label={t('bike.customFields.label')}
            accessory={
              <IconButton
                icon="trash-outline"
                label={t('bike.customFields.remove')}
                onPress={() => remove(index)}
              />
            }
          />
          <TextField
            control={control}
            name={`customFields.${index}.value`}
            label={t('bike.customFields.value')}
          />
        </Card>
      ))}
      <Button
        variant="outlined"
        icon="add"
        isCompact
        label={t('bike.customFields.add')}
        onPress={() => append({ label: '', value: '' })}
      />
    </>
  );
}
