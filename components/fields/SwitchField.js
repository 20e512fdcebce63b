import { useController } from 'react-hook-form';
import { SwitchRow } from '../controls/SwitchRow';

/** A SwitchRow bound to a form. Put it in a MenuGroup. */
export function SwitchField({ control, name, ...rowProps }) {
  const { field } = useController({ control, name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...rowProps} />;
}
