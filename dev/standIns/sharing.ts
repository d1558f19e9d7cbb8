import type { Sharing } from '../../src/services/adapters';
import { element } from './element';
import { systemPrompt } from './systemPrompt';

export const sharing: Sharing = {
  async text(title, text) {
    const copy = await systemPrompt({
      title,
      message: text,
      choices: [
        { label: 'Copy', answer: true },
        { label: 'Close', answer: false },
      ],
    });
    if (copy) await navigator.clipboard.writeText(text);
  },

  async file({ name, mimeType, content }) {
    const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    element('a', { href, download: name }).click();
    URL.revokeObjectURL(href);
  },
};
