import {memo} from 'react';
import {useWatch} from 'react-hook-form';
import {IconCaption} from '../../../components/IconCaption';
import {Notice} from '../../../components/Notice';
import {strings} from '../../../strings';
import {joinDetails} from '../../joinDetails';
import {LASH_SET_FIELDS} from '../../lashSetFields';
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

/** Repeats the first warning in the footer, because a repeated set can be saved without scrolling to its field. */
export const ProductWarningSummary = memo(({control, client, patchTests}) => {
  const productTexts = useWatch({control, name: PRODUCT_FIELD_NAMES});
  const [summary] = PRODUCT_FIELD_NAMES.flatMap((name, fieldIndex) =>
    listProductWarnings(productTexts[fieldIndex], client, patchTests).map(warning =>
      joinDetails([LASH_SET_FIELDS[name].label, warning]),
    ),
  );
  return summary ? <IconCaption icon="alert" color="error" text={summary} /> : null;
});
