import { View } from 'react-native';
import { MenuGroup } from '../controls/MenuGroup';
import { MenuRow } from '../controls/MenuRow';
import { Icon } from '../display/Icon';
import { Sheet } from './Sheet';

/** Picks one of `{ value, label, description?, icon? }` options, then dismisses itself. */
export function OptionSheet({ title, options, value, onChange, onDismiss }) {
  function selectOption(optionValue) {
    onDismiss();
    onChange(optionValue);
  }

  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <View role="radiogroup" aria-label={title}>
        <MenuGroup>
          {options.map(({ value: optionValue, ...rowProps }) => (
            <MenuRow
              key={String(optionValue)}
              role="radio"
              aria-checked={optionValue === value}
              accessory={optionValue === value && <Icon name="checkmark-circle" />}
              onPress={() => selectOption(optionValue)}
              {...rowProps}
            />
          ))}
        </MenuGroup>
      </View>
    </Sheet>
  );
}
