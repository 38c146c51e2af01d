import {describeReaction} from '../allergies/describeReaction';
import {isFlagged, listAllergyDetails, listReactions} from '../domain/allergies';
import {CLIENT_FIELDS, listClientFields} from '../domain/clientFields';
import {formatLongDate} from '../domain/dates';
import {strings} from '../strings';
import {html} from './html';
import {renderFields} from './renderFields';

function renderWarning(title, lines) {
  return html`
    <section class="allergy flagged">
      <h4>${title}</h4>
      ${lines.map(line => html`<p>${line}</p>`)}
    </section>
  `;
}

function renderAllergyStatus(client, reactions) {
  const {allergyCheckedDate, allergyDetails} = client;
  if (isFlagged(client)) {
    const {title, noDetails} = strings.common.allergy;
    const detailsList = listAllergyDetails(client);
    return renderWarning(title, detailsList.length > 0 ? detailsList : [noDetails]);
  }
  const {notChecked, formatChecked, noWarning, formatPreviousDetails} = strings.clientRecord.allergyStatus;
  const checkStatus = allergyCheckedDate ? formatChecked(formatLongDate(allergyCheckedDate)) : notChecked;
  return html`
    <section class="allergy">
      <h4>${reactions.length > 0 ? noWarning : checkStatus}</h4>
      ${allergyDetails && html`<p>${formatPreviousDetails(allergyDetails)}</p>`}
    </section>
  `;
}

function renderReactions(reactions) {
  const lines = reactions.map(reaction => [describeReaction(reaction), reaction.details].filter(Boolean).join(': '));
  return lines.length > 0 ? renderWarning(strings.clientRecord.reactions, lines) : null;
}

function renderConsultation(client) {
  const fields = renderFields(listClientFields(client, 'consultation'));
  return (
    fields &&
    html`<h2>${strings.clientRecord.consultation}</h2>
      ${fields}`
  );
}

/**
 * @param {import('../Types').Client} client
 * @param {import('../domain/allergies/clientHistory').History} history
 * @returns {import('./html').HtmlFragment} Allergies and reactions, contact details, notes and the consultation.
 */
export function renderClient(client, history) {
  const reactions = listReactions(history);
  const fieldRows = [
    listClientFields(client, 'contact'),
    listClientFields(client, 'lashes'),
    [{label: CLIENT_FIELDS.notes.label, value: client.notes}],
  ];
  return html`${renderAllergyStatus(client, reactions)} ${renderReactions(reactions)} ${fieldRows.map(renderFields)}
  ${renderConsultation(client)}`;
}
