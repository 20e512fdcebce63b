import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useLocale, useSettings } from '../../context/SettingsContext';
import { createObjectRule, createRuleBuilders } from '../../domain/input/formRules';
import { showErrorToast } from '../../services/toast.service';

function buildFormDefinition({ defineRules, checkValues, record, locale, unit }) {
  const rules = defineRules(createRuleBuilders({ locale, unit }));
  const formRule = createObjectRule(rules);
  const objectSchema = formRule.createSchema(record);
  return {
    rules,
    fieldSchemas: objectSchema.shape,
    schema: checkValues ? objectSchema.superRefine(checkValues) : objectSchema,
    defaultValues: formRule.toInput(record),
  };
}

/**
 * A form over `record`, which is read once, on mount.
 * - `defineRules(rule)` returns a rule per field; `checkValues` is an optional zod superRefine.
 * - `saveValues(values)` receives the parsed values; `onSaved(result)` follows its success.
 */
export function useRecordForm({ record, defineRules, checkValues, saveValues, onSaved }) {
  const { locale } = useLocale();
  const { unit } = useSettings();
  const [{ rules, fieldSchemas, schema, defaultValues }] = useState(() =>
    buildFormDefinition({ defineRules, checkValues, record, locale, unit }),
  );
  const form = useForm({ resolver: zodResolver(schema), defaultValues, mode: 'onTouched' });
  // A ref, because the second tap of a double tap arrives before any state update renders.
  const isLockedRef = useRef(false);

  async function saveOnce(values) {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    try {
      onSaved(await saveValues(values));
    } catch (error) {
      isLockedRef.current = false;
      showErrorToast(error);
    }
  }

  /** Fills fields from values in their stored form, such as `{ date: '2026-03-01' }`. */
  function setValues(values) {
    for (const [name, value] of Object.entries(values)) {
      form.setValue(name, rules[name].toInput(value), { shouldDirty: true, shouldValidate: true });
    }
  }

  return {
    control: form.control,
    fieldSchemas,
    setValues,
    submit: () => form.handleSubmit(saveOnce)(),
    submitTo: (handleValues) => form.handleSubmit(handleValues)(),
  };
}

/** Watches the fields `names` of a record form, parsed. An empty or invalid field is null. */
export function useParsedValues({ control, fieldSchemas }, names) {
  const inputs = useWatch({ control, name: names });
  return Object.fromEntries(
    names.map((name, index) => [name, fieldSchemas[name].safeParse(inputs[index]).data ?? null]),
  );
}
