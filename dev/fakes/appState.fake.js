import {createEmitter} from '../../js/utilities/createEmitter';

/** `setState` takes 'active', 'inactive' or 'background'. */
export function createFakeAppState() {
  const {subscribe, emit} = createEmitter();
  return {subscribe, setState: emit};
}
