import { Share } from 'react-native';
import FileShare from 'react-native-share';
import { util } from 'zod';
import type { Sharing } from '../services/adapters';

// Hermes has it, but React Native's types leave it out.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

export const sharing: Sharing = {
  async text(title, message) {
    await Share.share({ title, message }, { dialogTitle: title, subject: title });
  },
  async file({ name, mimeType, content }) {
    const base64 = util.uint8ArrayToBase64(new TextEncoder().encode(content));
    await FileShare.open({
      // Given a single `url` and `filename`, Android adds a second extension to the name.
      urls: [`data:${mimeType};base64,${base64}`],
      filenames: [name],
      type: mimeType,
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
