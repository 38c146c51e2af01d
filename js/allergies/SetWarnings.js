import {groupBy} from 'es-toolkit';
import {useMemo} from 'react';
import {IconCaption} from '../components/IconCaption';
import {Notice} from '../components/Notice';
import {createFirstUseCheck, listReactions, listWarnings, listWarningSources} from '../domain/allergies';
import {strings} from '../strings';
import {MAX_PINNED_WARNING_FONT_SCALE} from '../theme';
import {describeReaction} from './describeReaction';

/**
 * @typedef {object} WarningProps
 * @property {import('../Types').Client} client
 * @property {import('../domain/allergies/clientHistory').History} records
 * @property {Partial<import('../Types').LashSet>} lashSet A saved set, or the editor's values with the set's `id`.
 */

function describeSource({source: {line, reaction}}) {
  return reaction ? describeReaction(reaction) : strings.allergies.formatQuotedLine(line);
}

function getTitle({placement, impliedAllergenKey}) {
  const {implications, warningTitles} = strings.allergies;
  return impliedAllergenKey ? implications[impliedAllergenKey] : warningTitles[placement];
}

function useOtherRecords({lashSets, patchTests}, lashSetId) {
  return useMemo(
    () => ({lashSets: lashSets.filter(({id}) => id !== lashSetId), patchTests}),
    [lashSets, patchTests, lashSetId],
  );
}

/** @param {WarningProps} props */
function useWarnings({client, records, lashSet}) {
  const otherRecords = useOtherRecords(records, lashSet.id);
  const sources = useMemo(() => listWarningSources(client, listReactions(otherRecords)), [client, otherRecords]);
  return listWarnings(sources, lashSet);
}

/**
 * The allergy and reaction warnings of a set. They never block saving.
 *
 * @param {WarningProps & {placement?: 'treatment' | 'glue' | 'products'}} props Without `placement`, all of them.
 */
export function SetWarnings({placement, ...props}) {
  const warnings = useWarnings(props).filter(warning => !placement || warning.placement === placement);
  return Object.entries(groupBy(warnings, getTitle)).map(([title, titleWarnings]) => (
    <Notice key={title} icon="alert" title={title} message={titleWarnings.map(describeSource).join('\n')} />
  ));
}

/**
 * The first warning on two lines, for a footer: a repeated set can be saved without scrolling to its fields.
 *
 * @param {WarningProps} props
 */
export function SetWarningSummary(props) {
  const [warning] = useWarnings(props);
  return warning ? (
    <IconCaption
      icon="alert"
      color="error"
      maxFontScale={MAX_PINNED_WARNING_FONT_SCALE}
      text={`${getTitle(warning)}. ${describeSource(warning)}`}
    />
  ) : null;
}

/** @param {Omit<WarningProps, 'client'>} props */
export function FirstUseNotice({records, lashSet: {id, glue}}) {
  const otherRecords = useOtherRecords(records, id);
  const isFirstUse = useMemo(() => createFirstUseCheck(otherRecords), [otherRecords]);
  const {formatFirstUse, firstUseMessage} = strings.allergies;
  return isFirstUse(glue) ? (
    <Notice tone="warning" icon="test-tube" title={formatFirstUse(glue.trim())} message={firstUseMessage} />
  ) : null;
}
