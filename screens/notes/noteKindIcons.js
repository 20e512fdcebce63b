export const NOTE_KIND_ICONS = {
  insurance: 'shield-outline',
  leasing: 'briefcase-outline',
  contact: 'person-outline',
  membership: 'id-card-outline',
  assistance: 'help-buoy-outline',
};
