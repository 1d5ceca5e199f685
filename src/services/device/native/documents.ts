import {
  CachesDirectoryPath,
  MainBundlePath,
  mkdir,
  readFile,
  readFileAssets,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { base64 } from '@scure/base';
import { AppState, Platform } from 'react-native';
import Share from 'react-native-share';
import { v4 as generateUuid } from 'uuid';

import type { DocumentServices } from '../DocumentServices';
import { deleteIfPresent } from './files';

// react-native-share's Android file provider exposes the cache directory.
const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared-pdfs`;

function waitForForeground(): Promise<void> {
  return new Promise(resolve => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

export const documents: DocumentServices = {
  readPdfFont: async fileName =>
    base64.decode(
      Platform.OS === 'android'
        ? await readFileAssets(`pdf-fonts/${fileName}`, 'base64')
        : await readFile(`${MainBundlePath}/${fileName}`, 'base64'),
    ),
  appendPdfPart: (form, name, base64Pdf) =>
    form.append(name, {
      uri: `data:application/pdf;base64,${base64Pdf}`,
      name: 'consent.pdf',
      type: 'application/pdf',
    }),
  async sharePdf(fileName, pdf) {
    const directory = `${SHARE_DIRECTORY}/${generateUuid()}`;
    const path = `${directory}/${fileName}`;
    try {
      await mkdir(directory);
      await writeFile(path, base64.encode(pdf), 'base64');
      await Share.open({
        url: `file://${path}`,
        type: 'application/pdf',
        failOnCancel: false,
      });
      // Android resolves when the target app is chosen, before that app has read the file.
      if (Platform.OS === 'android' && AppState.currentState !== 'active') {
        await waitForForeground();
      }
    } finally {
      await deleteIfPresent(directory);
    }
  },
  deleteSharedPdfs: () => deleteIfPresent(SHARE_DIRECTORY),
};
