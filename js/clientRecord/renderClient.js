import {listClientFields} from '../domain/clientFields';
import {formatLongDate} from '../domain/dates';
import {strings} from '../strings';
import {html} from './html';
import {renderFields} from './renderFields';

function renderAllergyWarning({allergyDetails}) {
  const {title, noDetails} = strings.common.allergy;
  return html`
    <section class="allergy flagged">
      <h4>${title}</h4>
      <p>${allergyDetails ?? noDetails}</p>
    </section>
  `;
}

function renderAllergyCheck({allergyCheckedDate, allergyDetails}) {
  const {notChecked, formatChecked} = strings.sets.allergyCheck;
  return html`
    <section class="allergy">
      <h4>${allergyCheckedDate ? formatChecked(formatLongDate(allergyCheckedDate)) : notChecked}</h4>
      ${allergyDetails && html`<p>${strings.clientRecord.formatPreviousAllergyDetails(allergyDetails)}</p>`}
    </section>
  `;
}

/**
 * @param {import('../Types').Client} client
 * @returns {import('./html').HtmlFragment} Contact details, allergy status and preferences. `notes` stay private.
 */
export function renderClient(client) {
  const contactFields = listClientFields(client, 'contact');
  const lashFields = listClientFields(client, 'lashes');
  const allergyStatus = client.hasAllergy ? renderAllergyWarning(client) : renderAllergyCheck(client);
  return html`${allergyStatus} ${renderFields(contactFields)} ${renderFields(lashFields)}`;
}
