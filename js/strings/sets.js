import {formatCount} from './formatCount';

export const sets = {
  types: {classic: 'Classic', hybrid: 'Hybrid', volume: 'Volume', mega: 'Mega', lift: 'Lift', other: 'Other'},
  defaultTitles: {
    classic: 'Classic set',
    hybrid: 'Hybrid set',
    volume: 'Volume set',
    mega: 'Mega set',
    lift: 'Lash lift',
    liftAndTint: 'Lift and tint',
    removal: 'Lash removal',
    other: 'Lash set',
  },
  visitTypes: {full: 'Full set', infill: 'Infill', removal: 'Removal'},
  patchTestSummaries: {
    pending: 'Patch test pending since',
    passed: 'Patch test passed',
    reacted: 'Reacted to patch test',
    declined: 'Patch test declined',
    unknown: 'Patch test',
  },
  lastSet: 'Last set',
  formatDaysAgo: dayCount => `${dayCount} days ago`,
  noMap: 'No lash map',
  mapChanged: 'Map changed',
  nextTime: 'For next time',
  formatRetention: percent => `${percent}%\u00A0kept`,
  formatMinutes: minutes => `${minutes}\u00A0min`,
  lift: {
    shield: 'Shield',
    otherShield: 'Other shield',
    shieldPlaceholder: 'Size or name',
    lifting: 'Lifting',
    setting: 'Setting',
    shade: 'Shade',
    shadePlaceholder: 'Colour',
    tintTime: 'Time',
    tinted: 'Tinted',
    remove: 'Remove lift',
    noValue: '–',
    formatShield: shieldSize => `Shield ${shieldSize}`,
    formatBothTimes: (liftingMin, settingMin) => `${liftingMin} + ${settingMin}\u00A0min`,
    formatLiftingTime: minutes => `Lifting ${minutes}\u00A0min`,
    formatSettingTime: minutes => `Setting ${minutes}\u00A0min`,
    formatDecrease: name => `Shorter ${name.toLowerCase()} time`,
    formatIncrease: name => `Longer ${name.toLowerCase()} time`,
  },
  formatRepeatConfirmation: clientName => ({
    title: 'Add a second set today?',
    message: `${clientName} already has a set today. To change that one, open it and tap Edit instead.`,
    confirmLabel: 'Add another set',
  }),
  allergyCheck: {
    label: 'Last asked about allergies',
    notChecked: 'Allergies not checked',
    confirm: 'Mark as none known',
    formatChecked: date => `No known allergies · asked ${date}`,
  },
  editor: {
    newTitle: 'New set',
    editTitle: 'Edit set',
    editMap: 'Edit map',
    removeMap: 'Remove map',
    mapRemoval: {
      title: 'Remove this map?',
      message: 'Its lengths, layers and drawing are taken off this set. The rest of the set stays.',
      confirmLabel: 'Remove',
      cancelLabel: 'Keep map',
    },
    formatDroppedFields: labels =>
      `Saving removes the ${labels.join(' and ').toLowerCase()}, which this kind of visit doesn’t have.`,
    formatLastTime: age => `Last time · ${age}`,
    preferences: 'Preferences',
    formatThicknessOffer: (typeLabel, thickness) => `${typeLabel} sets usually take ${thickness} lashes.`,
    formatUseThickness: thickness => `Use ${thickness}`,
    formatBatchOffer: batch => `Batch ${batch}`,
    formatAddFields: labels => `Add ${labels.join(', ').toLowerCase()}`,
    save: 'Save set',
    delete: 'Delete this set',
    formatDiscardMessage: photoCount =>
      photoCount > 0
        ? `What you changed here won’t be saved, and the ${formatCount(photoCount, 'photo')} you added will be deleted.`
        : 'What you changed in this set won’t be saved.',
    loadFailed: 'Couldn’t open this set',
    deleted: {title: 'No longer in your book', message: 'This set or its client was deleted on another device.'},
    backToClients: 'Back to clients',
  },
  errors: {
    futureDate: 'Choose today or an earlier day.',
    formatOutOfRange: (minimum, maximum) => `Enter ${minimum} to ${maximum}.`,
    notInteger: 'Use a whole number.',
  },
  draftConflict: {
    title: 'Finish your last set?',
    formatMessage: (clientName = 'another client', photoCount) => {
      const photos = photoCount > 0 ? ` and its ${formatCount(photoCount, 'new photo')}` : '';
      return `Your set for ${clientName} isn’t saved yet. Continue it, or discard it${photos} to work on this one.`;
    },
    continueDraft: 'Continue that set',
    discard: 'Discard it',
    formatConfirmation: (clientName = 'that client', photoCount) => {
      const photos = photoCount > 0 ? `, and the ${formatCount(photoCount, 'photo')} you added will be deleted` : '';
      return {
        title: 'Discard the unfinished set?',
        message: `What you entered for ${clientName} and haven’t saved will be lost${photos}. It can’t be undone.`,
        confirmLabel: 'Discard set',
        cancelLabel: 'Keep it',
      };
    },
  },
  formatDeleteConfirmation: (date, photoCount) => {
    const photos = photoCount > 0 ? ` and its ${formatCount(photoCount, 'photo')}` : '';
    return {
      title: 'Delete this set?',
      message: `This deletes the set of ${date}${photos} from all your devices. It can’t be undone.`,
      confirmLabel: 'Delete set',
      cancelLabel: 'Keep set',
    };
  },
  draft: {
    title: 'Unfinished set',
    continue: 'Continue',
  },
};
