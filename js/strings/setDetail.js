export const setDetail = {
  edit: 'Edit set',
  repeat: 'Repeat this set',
  delete: 'Delete set',
  reaction: {record: 'Record a reaction', edit: 'Edit reaction', editShort: 'Edit'},
  move: {
    action: 'Move to another client',
    pickerTitle: 'Move this set to…',
    formatTitle: clientName => `Move to ${clientName}?`,
    formatMessage: (date, clientName) =>
      `The set of ${date} leaves ${clientName}’s history. Its details and photos move with it.`,
    confirm: 'Move set',
    formatMoved: clientName => `Moved to ${clientName}`,
  },
  formatVisit: (typeLabel, visitTypeLabel) =>
    visitTypeLabel ? `${typeLabel} ${visitTypeLabel.toLowerCase()}` : typeLabel,
  orientation: 'Map view',
  facingClient: 'Facing client',
  fromBehind: 'From behind',
  details: 'Details',
  searchHint: 'Finds who else had this',
  noMap: {
    title: 'No lash map for this set',
    message: 'Add one to see its lengths and trays here.',
    action: 'Add a map',
  },
  share: {
    action: 'Share map',
    message: 'The image shows no client name, notes or photos.',
    submit: 'Share image',
    fileName: 'Lash map.png',
    failed: 'Couldn’t share the image. Try again.',
  },
  deleted: {
    title: 'This set is no longer here',
    message: 'It was deleted, or moved to another client.',
    action: 'Go back',
  },
};
