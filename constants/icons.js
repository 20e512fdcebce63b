// Ionicons names for the enums that several screens show.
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

export const SOURCE_ICONS = {
  camera: 'camera-outline',
  library: 'images-outline',
  files: 'folder-open-outline',
};

export const NOTE_KIND_ICONS = {
  insurance: 'shield-outline',
  leasing: 'briefcase-outline',
  contact: 'person-outline',
  membership: 'id-card-outline',
  assistance: 'help-buoy-outline',
};
