import type { Sharing } from '@/services/types';

async function downloadUrl(url: string, fileName: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

/** Copies text to the clipboard and downloads files, in place of the share sheet. */
export const browserSharing: Sharing = {
  shareText: (message) => navigator.clipboard.writeText(message),
  shareImage: (uri) => downloadUrl(uri, 'rallybook.png'),
  shareFile: ({ name, mimeType, content }) =>
    downloadUrl(URL.createObjectURL(new Blob([content], { type: mimeType })), name),
};
