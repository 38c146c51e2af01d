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
 * @param {object} client
 * @returns {import('./html').HtmlFragment} Contact details, allergy status and preferences. `notes` stay private.
 */
export function renderClient(client) {
  const {fields, eyeShapes, lashConditions} = strings.clients;
  const contactFields = [
    {label: fields.phone, value: client.phone},
    {label: fields.email, value: client.email},
    {label: fields.handle, value: client.handle && `@${client.handle}`},
  ];
  const lashFields = [
    {label: fields.eyeShape, value: eyeShapes[client.eyeShape] ?? client.eyeShape},
    {label: fields.lashCondition, value: lashConditions[client.lashCondition] ?? client.lashCondition},
    {label: fields.preferences, value: client.preferences},
  ];
  const allergyStatus = client.hasAllergy ? renderAllergyWarning(client) : renderAllergyCheck(client);
  return html`${allergyStatus} ${renderFields(contactFields)} ${renderFields(lashFields)}`;
}
