import {isExtensionSet, isLift} from '../setSummary';
import {includesName, parseProductText} from './words';

/**
 * @typedef {object} Allergen
 * @property {string} key Names the explanation of an implied warning in `strings.allergies.implications`.
 * @property {string[]} names In the form that `includesName` takes.
 * @property {(lashSet: import('../../Types').LashSet) => boolean} [isImpliedBy] Whether the treatment uses the allergen
 *   although no product names it.
 * @property {'treatment' | 'glue'} [placement] Where the Set editor shows the implied warning.
 */

function hasTint({tint, styleName, products}) {
  return Boolean(tint) || [styleName, products].some(text => includesName(parseProductText(text), 'tint'));
}

// Concurrent edits can leave a lift or a map on a set of another type. Either one may be the treatment that was done.
export function mayIncludeLift(lashSet) {
  return isLift(lashSet) || Boolean(lashSet.lift);
}

function mayIncludeExtensions(lashSet) {
  return isExtensionSet(lashSet) || Boolean(lashSet.map);
}

function mayUseBlackGlue(lashSet) {
  const {words} = parseProductText(lashSet.glue);
  const isCalledClear = words.includes('clear') || words.includes('transparent');
  return mayIncludeExtensions(lashSet) && (!isCalledClear || words.includes('black'));
}

/** @type {Allergen[]} */
export const ALLERGENS = [
  {
    key: 'cyanoacrylate',
    names: ['cyano', 'acrylat', 'acrilat', 'acrylic', 'superglue', 'pmma', 'hema', 'gelnail', 'gelpolish', 'biab'],
    isImpliedBy: mayIncludeExtensions,
    placement: 'treatment',
  },
  {
    key: 'glue',
    names: ['glue', 'lashglue', 'adhesive', 'kleber', 'fume', 'extension'],
    isImpliedBy: mayIncludeExtensions,
    placement: 'treatment',
  },
  {key: 'carbonBlack', names: ['carbon', '77266', 'blackpigment'], isImpliedBy: mayUseBlackGlue, placement: 'glue'},
  {
    key: 'ppd',
    names: ['ppd', 'phenylenediamine', 'dye', 'hairdye', 'haircolo', 'henna', 'tint', 'tinting'],
    isImpliedBy: hasTint,
    placement: 'treatment',
  },
  {
    key: 'liftLotion',
    names: ['thioglycol', 'cysteamine', 'perm', 'perming', 'lift', 'lifting', 'lashlift'],
    isImpliedBy: mayIncludeLift,
    placement: 'treatment',
  },
  {key: 'silicone', names: ['silicon', 'dimethicone', 'siloxane'], isImpliedBy: mayIncludeLift, placement: 'treatment'},
  {key: 'latex', names: ['latex', 'rubber']},
  {key: 'formaldehyde', names: ['formaldehyd', 'formalin', 'methyleneglycol']},
  {key: 'pads', names: ['pad', 'gelpad', 'eyepad', 'gelpatch', 'eyepatch', 'hydrogel']},
  {key: 'tape', names: ['tape', 'plaster', 'elastoplast', 'bandaid', 'micropore', 'transpore']},
  {
    key: 'nuts',
    names: ['nut', 'almond', 'peanut', 'walnut', 'hazelnut', 'coconut', 'macadamia', 'argan', 'shea', 'arachi'],
  },
  {key: 'teaTree', names: ['teatree', 'melaleuca']},
  {key: 'lanolin', names: ['lanolin', 'wool']},
  {key: 'fragrance', names: ['fragrance', 'perfume', 'parfum']},
];

/** Words that name no product or ingredient. Any other word of three letters or more can raise a warning. */
export const COMMON_WORDS = new Set(
  [
    'the and but for from with without after when that thi then also only any all some very not non free never',
    'she her are was were has had have can cant cannot dont doesnt get got make made use used need instead avoid',
    'allergy allergie allergic reaction react reacted sensitive sensitivity patch test last time',
    'sting itch itchy swelling swollen red sore puffy water watery eye eyelid lid skin',
    'lash black brown clear oil',
  ].flatMap(line => line.split(' ')),
);
