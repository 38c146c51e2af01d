export {createFirstUseCheck, isFlagged, isRetestDue, listAllergyDetails, listReactions} from './clientHistory';
export {listWarnings, listWarningSources} from './matcher';
