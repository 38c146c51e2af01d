import {getProfileUrl} from '../../domain/socialProfiles';
import {getDigits} from '../search/phoneDigits';

function getDialString(phone) {
  return /^[^\d]*\+/.test(phone) ? `+${getDigits(phone)}` : getDigits(phone);
}

/**
 * Each field is reduced to digits or percent-encoded, so that its text cannot add a path or a parameter.
 *
 * @param {{phone?: string | null, email?: string | null, handle?: string | null}} client
 * @returns {{call?: string, text?: string, email?: string, profile?: string}} No entry for an empty field.
 */
export function getContactUrls({phone, email, handle}) {
  return {
    ...(phone && {call: `tel:${getDialString(phone)}`, text: `sms:${getDialString(phone)}`}),
    ...(email && {email: `mailto:${email.split('@').map(encodeURIComponent).join('@')}`}),
    ...(handle && {profile: getProfileUrl(handle)}),
  };
}
