import {memo} from 'react';
import {useWatch} from 'react-hook-form';
import {IconCaption} from '../../../components/IconCaption';
import {Notice} from '../../../components/Notice';
import {strings} from '../../../strings';
import {listProductWarnings} from '../listProductWarnings';

const PRODUCT_FIELD_NAMES = ['glue', 'products'];

/** The warning under the field `name`. It never blocks saving. */
export function ProductWarning({control, name, client, patchTests}) {
  const warnings = listProductWarnings(useWatch({control, name}), client, patchTests);
  if (warnings.length === 0) {
    return null;
  }
  return <Notice icon="alert" title={strings.sets.warnings.titles[name]} message={warnings.join('\n')} />;
}

/** Points from the footer to the first warning, because a repeated set can be saved without scrolling to it. */
export const ProductWarningSummary = memo(({control, client, patchTests}) => {
  const productTexts = useWatch({control, name: PRODUCT_FIELD_NAMES});
  const fieldName = PRODUCT_FIELD_NAMES.find(
    (_, fieldIndex) => listProductWarnings(productTexts[fieldIndex], client, patchTests).length > 0,
  );
  if (!fieldName) {
    return null;
  }
  return <IconCaption icon="alert" color="error" text={strings.sets.warnings.summaries[fieldName]} />;
});
