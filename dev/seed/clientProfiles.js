// Fictional people. The phone numbers are from the range that the UK reserves for drama.
import {getDateDaysAgo} from './getDateDaysAgo';

/** Columns: name, days since the last set, set count, style name, set type, preset key. */
export const CLIENT_HISTORIES = [
  ['Mara Vint', 14, 6, 'Wispy cat', 'hybrid', 'cat'],
  ['Zoë Laurent', 0, 10, 'Soft doll', 'volume', 'doll'],
  ['Priya Nair', 1, 4, 'Natural', 'classic', 'natural'],
  ['Amara Okafor', 4, 8, 'Wispy squirrel', 'mega', 'squirrel'],
  ['Inês Carvalho', 8, 2, null, 'lift', null],
  ['Hana Sato', 11, 5, 'Open eye', 'hybrid', 'open_eye'],
  ['Davina Cole', 22, 14, 'Cat', 'volume', 'cat'],
  ['Freya Holm', 66, 3, 'Natural', 'classic', 'natural'],
  ['Tess Moreau', 158, 2, 'Wet look', 'volume', 'doll'],
  ['Lucía Ortega', 0, 0, null, null, null],
  ['Siobhán O’Connor', 16, 7, 'Fox eye', 'volume', 'cat'],
  ['Linh Nguyễn', 18, 9, 'Manga', 'hybrid', 'open_eye'],
  ['Lærke Madsen', 20, 3, 'Barely there', 'classic', 'natural'],
  ['Yasmin Rahman', 25, 12, 'Full glam', 'mega', 'doll'],
  ['Chloe Bennett', 27, 4, 'Soft squirrel', 'hybrid', 'squirrel'],
  ['Nina Kowalska', 30, 5, 'Kitten', 'classic', 'cat'],
  ['Vivian Chen', 32, 6, 'Angel', 'volume', 'open_eye'],
  ['Ruby Walsh', 35, 1, 'Holiday set', 'volume', 'doll'],
  ['Adaeze Eze', 37, 8, 'Strip look', 'mega', 'cat'],
  ['Elif Yıldız', 39, 3, 'Natural', 'classic', 'natural'],
  ['Grace Mensah', 42, 2, null, 'lift', null],
  ['Sofia Romano', 45, 6, 'Wispy doll', 'hybrid', 'doll'],
  ['Maya Cohen', 49, 4, 'Squirrel', 'volume', 'squirrel'],
  ['Isla Fraser', 53, 2, 'Brown classic', 'classic', 'natural'],
  ['Anneke Weiß', 58, 3, 'Open eye', 'classic', 'open_eye'],
  ['Bianca Popescu', 71, 7, 'Fox eye', 'volume', 'cat'],
  ['Keisha Grant', 80, 5, 'Full glam', 'mega', 'doll'],
  ['Olivia Hart', 88, 1, 'Bridal', 'hybrid', 'squirrel'],
  ['Farah Aziz', 97, 4, 'Wet look', 'volume', 'cat'],
  ['Poppy Ellis', 110, 2, null, 'lift', null],
  ['Camila Souza', 124, 6, 'Wispy cat', 'hybrid', 'cat'],
  ['Ji-woo Park', 139, 3, 'Manga', 'classic', 'open_eye'],
  ['Erin Doyle', 171, 2, 'Natural', 'classic', 'natural'],
  ['Thandi Dlamini', 196, 4, 'Soft doll', 'volume', 'doll'],
  ['Renée Dubois', 223, 1, 'Kitten', 'hybrid', 'cat'],
  ['Aisha Bello', 260, 3, 'Squirrel', 'volume', 'squirrel'],
  ['Megan Price', 305, 2, 'Holiday set', 'hybrid', 'doll'],
  ['Katya Ivanova', 390, 5, 'Strip look', 'mega', 'cat'],
  ['Beth Turner', 455, 1, null, 'lift', null],
  ['Wren Abbott', 0, 0, null, null, null],
];

/** Further fields of some clients, by name. */
export const CLIENT_DETAILS = {
  'Mara Vint': {
    phone: '+44 7700 900142',
    email: 'mara@example.com',
    handle: 'mara.v',
    hasAllergy: true,
    allergyDetails: 'Latex. Gel pads sting.',
    preferences: 'Wispy, never over 14 mm.',
    notes: 'Sleeps on her left side.',
    eyeShape: 'almond',
    lashCondition: 'average',
    healthConditions: ['contact_lenses'],
    birthDate: '1995-04-03',
    consentDate: getDateDaysAgo(121),
    hasPhotoConsent: true,
  },
  'Zoë Laurent': {
    email: 'zoe@example.com',
    preferences: 'Full but soft. Likes a quiet appointment.',
    eyeShape: 'round',
    consentDate: getDateDaysAgo(191),
    hasPhotoConsent: true,
  },
  'Priya Nair': {
    preferences: 'Nothing that shows at work.',
    consentDate: getDateDaysAgo(66),
    hasPhotoConsent: false,
    lashCondition: 'fine',
  },
  'Amara Okafor': {
    handle: 'tiktok.com/@amara.ok',
    preferences: 'As dark as it gets.',
    notes: 'Swims twice a week.',
    lashCondition: 'strong',
  },
  'Inês Carvalho': {handle: 'ines.lashes', hasAllergy: true, allergyDetails: 'Tape'},
  'Hana Sato': {
    email: 'hana@example.com',
    healthConditions: ['contact_lenses', 'watery_eyes'],
    healthDetails: 'Takes her lenses out first.',
    consentDate: getDateDaysAgo(97),
    hasPhotoConsent: true,
    eyeShape: 'monolid',
    formPhotoIndexes: [8, 9],
  },
  'Tess Moreau': {handle: 'vintage.tess'},
  'Ruby Walsh': {
    birthDate: getDateDaysAgo(17 * 365 + 100),
    consentDate: getDateDaysAgo(37),
    hasPhotoConsent: false,
    notes: 'Her mum signed the form and comes with her.',
  },
  'Lucía Ortega': {patchTests: [{date: getDateDaysAgo(1), result: 'pending', productName: 'Fast black glue'}]},
  'Katya Ivanova': {isArchived: true, notes: 'Moved to Leeds.'},
  'Grace Mensah': {hasAllergy: true, allergyDetails: 'Cyanoacrylate. Lifts only.'},
  'Isla Fraser': {hasAllergy: true, allergyDetails: 'Carbon black', preferences: 'Brown lashes, clear glue.'},
};

/** The note for next time on the last set of some clients, by name. */
export const LAST_SET_NOTES = {
  'Mara Vint': 'Go 1 mm shorter on the outer corners.',
  'Amara Okafor': 'Lost more than usual after swimming. Add a sealant.',
  'Inês Carvalho': 'Try one shield size up.',
  'Hana Sato': 'Left eye waters, so start with the right.',
  'Davina Cole': 'Wants a softer inner corner for the wedding.',
  'Grace Mensah': 'Lifted well. Same times again.',
};

/** The reaction to the last set of some clients, by name. */
export const LAST_SET_REACTIONS = {'Tess Moreau': 'Puffy, itchy lids the next morning. Took the set off that day.'};

/** The lift clients who also have a tint, by name. */
export const TINT_SHADES = {'Inês Carvalho': 'Blue-black', 'Poppy Ellis': 'Brown'};
