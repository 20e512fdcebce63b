// Each item key names a text under `checklists.templates.<kind>.items`. Templates list things to
// own or to record, and give no repair or safety advice.
export const CHECKLIST_TEMPLATES = {
  accessories: {
    icon: 'bag-handle-outline',
    itemKeys: ['lock', 'lights', 'helmet', 'bags', 'pump', 'computer', 'tools'],
  },
  trailer: {
    icon: 'cart-outline',
    itemKeys: ['model', 'serialNumber', 'coupling', 'extras', 'photo', 'receipt', 'manual'],
  },
  transport: {
    icon: 'train-outline',
    itemKeys: ['booking', 'reference', 'size', 'photosBefore', 'removedParts', 'photosAfter'],
  },
  diy: {
    icon: 'hammer-outline',
    itemKeys: ['photosBefore', 'settings', 'partNumbers', 'receipts', 'photosAfter', 'entry'],
  },
  custom: { icon: 'list-outline', itemKeys: [] },
};
