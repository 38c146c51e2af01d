import {LIMITS} from '../../js/api/generated/constants';
import {CLIENT_DETAILS, CLIENT_HISTORIES, LAST_SET_NOTES, LAST_SET_REACTIONS, TINT_SHADES} from './clientProfiles';
import {createSampleMap} from './createSampleMap';
import {getDateDaysAgo} from './getDateDaysAgo';

const INFILL_INTERVAL_DAYS = 21;
const LIFT_INTERVAL_DAYS = 56;
// Earlier sets have a shorter map, so that the history shows a change.
const CURRENT_MAP_SET_COUNT = 2;
// The sample photos come in pairs that show one person.
const FIRST_PHOTO_INDEX_BY_CLIENT_INDEX = [0, 4, 6, 2, 6, 6, 2, 4];

/** The newest set has a pair of photos, and the two before it have one each. */
function selectPhotoIndexes(clientIndex, setIndex) {
  const firstIndex = FIRST_PHOTO_INDEX_BY_CLIENT_INDEX[clientIndex];
  if (firstIndex === undefined) {
    return [];
  }
  return [[firstIndex, firstIndex + 1], [firstIndex + 1], [firstIndex]][setIndex] ?? [];
}

function createExtensionFields({type, presetKey, styleName, hasAllergy, isFullSet, setIndex}) {
  return {
    visitType: isFullSet ? 'full' : 'infill',
    map: createSampleMap({type, presetKey: setIndex < CURRENT_MAP_SET_COUNT ? presetKey : 'natural', styleName}),
    glue: hasAllergy ? 'Clear sensitive glue' : 'Fast black glue',
    glueBatch: `B-${240 - setIndex}`,
    products: 'Foam cleanser, primer, bonder',
    durationMin: isFullSet ? 120 : 75,
    retentionPercent: isFullSet ? null : 60 - (setIndex % 3) * 10,
    humidityPercent: 48 + (setIndex % 5),
  };
}

function createLiftFields({tintShade, setIndex}) {
  return {
    lift: {shieldSize: setIndex === 0 ? 'M1' : 'M', liftingDurationMin: 9 - setIndex, settingDurationMin: 7},
    tint: tintShade ? {shade: tintShade, durationMin: 6} : null,
    products: 'Lifting lotion, setting lotion',
    durationMin: tintShade ? 60 : 50,
  };
}

function createClient([name, lastSetAgeDays, setCount, styleName, type, presetKey], clientIndex) {
  const details = CLIENT_DETAILS[name] ?? {};
  const client = {name, phone: `+44 7700 900${200 + clientIndex * 7}`, ...details};
  if (setCount === 0) {
    return client;
  }

  const isLift = type === 'lift';
  const intervalDays = isLift ? LIFT_INTERVAL_DAYS : INFILL_INTERVAL_DAYS;
  const lashSets = Array.from({length: setCount}, (_, setIndex) => {
    const isFullSet = setIndex === setCount - 1 || setIndex % 4 === 1;
    return {
      date: getDateDaysAgo(lastSetAgeDays + setIndex * intervalDays),
      styleName,
      type,
      notes: setIndex === 0 ? LAST_SET_NOTES[name] : undefined,
      reactionDetails: setIndex === 0 ? LAST_SET_REACTIONS[name] : undefined,
      photoIndexes: selectPhotoIndexes(clientIndex, setIndex),
      ...(isLift
        ? createLiftFields({tintShade: TINT_SHADES[name], setIndex})
        : createExtensionFields({type, presetKey, styleName, hasAllergy: details.hasAllergy, isFullSet, setIndex})),
    };
  });
  const patchTestDate = getDateDaysAgo(lastSetAgeDays + (setCount - 1) * intervalDays + 2);
  const patchTests = [{date: patchTestDate, result: 'passed', productName: lashSets[0].glue ?? 'Lifting lotion'}];
  return {...client, allergyCheckedDate: patchTestDate, lashSets, patchTests};
}

/** @returns {import('./flattenSeedData').SeedData} A Pro account with a year of history. */
export function createStudioSeedData() {
  return {
    isPro: true,
    clients: CLIENT_HISTORIES.map(createClient),
    savedMaps: [
      {name: 'Mega squirrel', map: createSampleMap({type: 'mega', presetKey: 'squirrel'})},
      {name: 'Manga', map: createSampleMap({type: 'hybrid', presetKey: 'open_eye', styleName: 'Manga'})},
    ],
  };
}

/** @returns {import('./flattenSeedData').SeedData} A free account at the client limit, with one client at the set limit. */
export function createFreePlanSeedData() {
  return {clients: CLIENT_HISTORIES.slice(0, LIMITS.freeClientCount).map(createClient)};
}
