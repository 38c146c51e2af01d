export {createFirstUseCheck, isFlagged, isRetestDue, listAllergyDetails, listReactions} from './clientHistory';
export {
  findAllergyMention,
  hasAllergyWord,
  isAffirmativeAnswer,
  isFailedPatchTest,
  isNegativeAnswer,
} from './importRules';
export {listWarnings, listWarningSources} from './matcher';
