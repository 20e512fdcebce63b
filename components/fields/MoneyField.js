import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { resolveTypedCurrency } from '../../domain/input/parseAmount';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { CurrencySheet } from '../overlays/CurrencySheet';
import { TextField } from './TextField';

/** An amount beside the field `currencyName`. Typing a currency symbol selects that currency. */
export function MoneyField({ currencyName = 'currency', ...fieldProps }) {
  const { control, name } = fieldProps;
  const { t } = useTranslation();
  const { field: amountField } = useController({ control, name });
  const { field: currencyField } = useController({ control, name: currencyName });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function setAmountText(text) {
    amountField.onChange(text);
    currencyField.onChange(resolveTypedCurrency(text, currencyField.value));
  }

  const currencyButton = (
    <Touchable
      aria-label={t('forms.currencyValue', { currency: currencyField.value })}
      onPress={() => setIsSheetOpen(true)}
      style={styles.currencyButton}
    >
      <Text variant="label" color="accent">
        {currencyField.value}
      </Text>
      <Icon name="chevron-down" size={16} />
    </Touchable>
  );
  return (
    <>
      <TextField
        icon="pricetag-outline"
        inputMode="decimal"
        onChangeText={setAmountText}
        accessory={currencyButton}
        {...fieldProps}
      />
      {isSheetOpen && (
        <CurrencySheet
          value={currencyField.value}
          onChange={currencyField.onChange}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  currencyButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
});
