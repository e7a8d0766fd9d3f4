import { MEDIA_TYPES } from '../../../../domain/media';
import type { FilePicker } from '../files.types';
import { listen } from './listen';
import type { LooseFiles } from './looseFiles';

const ACCEPTED = {
  attachment: MEDIA_TYPES.join(),
  csv: '.csv,.tsv,.txt,text/*',
};

export function createPicker(looseFiles: LooseFiles): FilePicker {
  return {
    async pick(kind) {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: ACCEPTED[kind],
        hidden: true,
      });
      // Safari reports no choice to an input that is outside the page.
      document.body.append(input);
      await new Promise(resolve => {
        listen(input, ['change', 'cancel'], resolve);
        input.click();
      });
      input.remove();
      const file = input.files?.[0];
      return (
        file && { uri: looseFiles.add(file), name: file.name, bytes: file.size }
      );
    },
  };
}
