import {useState} from 'react';
import {usePlatform} from '../context';
import {createId} from '../utilities/createId';
import {readImportFile} from './file/readImportFile';

/**
 * @returns {{status: 'idle' | 'reading' | 'failed' | 'ready', source?: object, error?: Error, pickFile: () => void}}
 *   `source` is the result of `readImportFile`, with an `id` and the `fileName`. Cancelling keeps the previous state.
 */
export function useImportFile() {
  const {documentPicker} = usePlatform();
  const [state, setState] = useState({status: 'idle'});

  async function pickFile() {
    try {
      const file = await documentPicker.pickFile();
      if (file) {
        setState({status: 'reading'});
        setState({status: 'ready', source: {id: createId(), fileName: file.name, ...(await readImportFile(file))}});
      }
    } catch (error) {
      setState({status: 'failed', error});
    }
  }

  return {...state, pickFile};
}
