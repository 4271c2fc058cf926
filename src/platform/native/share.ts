import type ShareSheet from 'react-native-share';

import type { Share } from '../types';

// Hermes implements btoa, but React Native's types omit it.
declare function btoa(binaryString: string): string;

function encodeBase64(bytes: Uint8Array): string {
  return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
}

export function createShare(shareSheet: typeof ShareSheet): Share {
  return {
    async shareText(text) {
      await shareSheet.open({ message: text, failOnCancel: false });
    },

    async shareFile({ fileName, mimeType, bytes }) {
      await shareSheet.open({
        // With the singular `url` and `filename`, Android appends a second file extension.
        urls: [`data:${mimeType};base64,${encodeBase64(bytes)}`],
        filenames: [fileName.replaceAll('/', '-')],
        type: mimeType,
        // The library's Android FileProvider does not cover the external cache directory.
        useInternalStorage: true,
        failOnCancel: false,
      });
    },
  };
}
