import {
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import type { ShareOutcome } from './Device';

const FILE_NAME = 'stroke-scale-assessment';
const FOLDER = `${CachesDirectoryPath}/reports`;
const A4_POINTS = { width: 595, height: 842 };

export async function deleteCachedPdfs(): Promise<void> {
  if (await exists(FOLDER)) {
    await unlink(FOLDER);
  }
}

/** The file outlives the call, because on Android the receiver may not have read it yet. */
export async function sharePdf(html: string): Promise<ShareOutcome> {
  await deleteCachedPdfs();
  await mkdir(FOLDER);
  const { filePath } = await generatePDF({
    html,
    fileName: FILE_NAME,
    ...A4_POINTS,
    bgColor: '#FFFFFF',
  });
  const cachedPath = `${FOLDER}/${FILE_NAME}.pdf`;
  await moveFile(filePath, cachedPath);
  await Share.open({
    url: `file://${cachedPath}`,
    type: 'application/pdf',
    failOnCancel: false,
  });
  return 'opened';
}
