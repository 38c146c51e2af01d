export const setDetail = {
  edit: 'Edit set',
  repeat: 'Repeat this set',
  delete: 'Delete set',
  formatVisit: (typeLabel, visitTypeLabel) =>
    visitTypeLabel ? `${typeLabel} ${visitTypeLabel.toLowerCase()}` : typeLabel,
  orientation: 'Map view',
  facingClient: 'Facing client',
  fromBehind: 'From behind',
  trays: 'Trays',
  details: 'Details',
  noMap: {
    title: 'No lash map for this set',
    message: 'Add one to see its lengths and trays here.',
    action: 'Add a map',
  },
  share: {
    action: 'Share map',
    message: 'The image shows no name, notes or photos.',
    submit: 'Share image',
    fileName: 'Lash map.png',
    failed: 'Couldn’t share the image. Try again.',
  },
  deleted: {
    title: 'This set was deleted',
    message: 'It was deleted on another device, along with its map and photos.',
    action: 'Go back',
  },
};
