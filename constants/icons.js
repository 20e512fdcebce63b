// Ionicons names for the enums that several areas show.
export const DOCUMENT_CATEGORY_ICONS = {
  invoice: 'document-text-outline',
  receipt: 'receipt-outline',
  warranty: 'ribbon-outline',
  insurance: 'shield-outline',
  leasing: 'briefcase-outline',
  manual: 'book-outline',
  other: 'document-outline',
};

export const SERVICE_TYPE_ICONS = {
  inspection: 'search-outline',
  repair: 'build-outline',
  tyres: 'ellipse-outline',
  chain: 'link-outline',
  brakes: 'disc-outline',
  battery: 'battery-charging-outline',
  other: 'construct-outline',
};

export const INCIDENT_KIND_ICONS = { damage: 'bandage-outline', theft: 'lock-open-outline' };
