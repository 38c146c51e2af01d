export {
  createFirstUseCheck,
  isFlagged,
  isRetestDue,
  listAllergyDetails,
  listReactions,
  listSupersededDetails,
} from './clientHistory';
export {
  findAllergyMention,
  hasAllergyWord,
  isAffirmativeAnswer,
  isFailedPatchTest,
  isNegativeAnswer,
} from './importRules';
export {listWarnings, listWarningSources} from './matcher';
