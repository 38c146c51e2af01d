export const allergies = {
  warningTitles: {glue: 'Check this glue', products: 'Check these products'},
  implications: {
    cyanoacrylate: 'Extension glues contain cyanoacrylate, sensitive ones too',
    glue: 'Every extension set uses glue',
    carbonBlack: 'Black glues usually contain carbon black',
    ppd: 'Tints usually contain PPD or a related hair dye',
    liftLotion: 'A lift uses a perming lotion',
    silicone: 'Lift shields are usually silicone',
  },
  formatQuotedLine: line => `Her allergy details say “${line}”`,
  formatFirstUse: glue => `First time with ${glue}`,
  firstUseMessage: 'It isn’t in her passed patch tests or earlier sets.',
  reacted: 'Reacted',
  formatReaction: {
    patchTest: (productName, date) => `Reacted to ${productName ? `${productName} in ` : ''}a patch test on ${date}`,
    lashSet: (glue, date) => `Reacted to the set of ${date}${glue ? `, with ${glue}` : ''}`,
  },
  retestDue: 'Retest due',
  retestMessage: 'She hasn’t had a set or passed a patch test in six months.',
  patchTestChip: {
    none: 'Patch test',
    pending: () => 'Patch test pending',
    passed: date => `Patch test ${date}`,
    reacted: date => `Reacted ${date}`,
    declined: () => 'Patch test declined',
  },
  reactionForm: {
    title: 'Reaction',
    label: 'What happened?',
    placeholder: 'What she felt, when it started, and what you did',
    required: 'Say what happened',
    hint: 'It stays on her page and warns you about these products.',
    save: 'Save reaction',
    remove: 'Remove reaction',
    formatBatch: batch => `batch ${batch}`,
    removal: {
      title: 'Remove this reaction?',
      message: 'What you wrote is deleted from all your devices. The set stays.',
      confirmLabel: 'Remove reaction',
      cancelLabel: 'Keep reaction',
    },
  },
  offer: {
    turnOn: {title: 'Turn on the allergy warning?', confirmLabel: 'Turn on warning'},
    extend: {title: 'Add this to the allergy warning?', confirmLabel: 'Add to warning'},
    treatmentNames: {lift: 'lash lift', liftAndTint: 'lash lift and tint'},
    formatLine: productName => `Reacted to ${productName}`,
    formatMessage: (clientName, productName) =>
      productName
        ? `You’ll see a red warning about ${productName} whenever you open ${clientName}.`
        : `You’ll see a red warning whenever you open ${clientName}.`,
    cancel: 'Not now',
    failed: 'The reaction is saved, but the allergy warning isn’t. Add it in Edit client.',
  },
  review: {
    title: 'Update the allergy warning too?',
    formatMessage: (clientName, details) =>
      `That reaction is gone, but ${clientName} still has a red warning${details ? `: “${details}”` : '.'}`,
    confirmLabel: 'Edit warning',
    cancelLabel: 'Keep warning',
  },
};
