import { useTranslation } from 'react-i18next';
import { DataRow } from '../../components/display/DataRow';
import { buildEmailUrl, buildPhoneUrl } from '../../domain/notes/contactUrls';
import { useOpenUrl } from '../../services/system.service';

const LINKS_BY_TYPE = {
  phone: { buildUrl: buildPhoneUrl, icon: 'call-outline', labelKey: 'notes.call' },
  email: { buildUrl: buildEmailUrl, icon: 'mail-outline', labelKey: 'notes.write' },
};
const COPYABLE_TYPES = ['identifier', 'address', 'phone', 'email'];

/** A row of listNoteRows. A tap dials, writes an email or copies, depending on its type. */
export function NoteRow({ row: { label, value, type } }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const link = LINKS_BY_TYPE[type];
  const url = link?.buildUrl(value);
  if (!url) {
    return <DataRow label={label} value={value} isCopyable={COPYABLE_TYPES.includes(type)} />;
  }

  const action = {
    icon: link.icon,
    label: t(link.labelKey, { label, value }),
    onPress: () => openUrl.mutate(url),
  };
  return <DataRow label={label} value={value} action={action} />;
}
