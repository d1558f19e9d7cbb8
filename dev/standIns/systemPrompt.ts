import { element } from './element';

interface Prompt<Answer> {
  title: string;
  message: string;
  choices: readonly { label: string; answer: Answer }[];
}

/** A dialog of the phone's own. Escape closes it with no answer. */
export function systemPrompt<const Answer>({
  title,
  message,
  choices,
}: Prompt<Answer>): Promise<Answer | undefined> {
  return new Promise(resolve => {
    function finish(answer?: Answer) {
      dialog.remove();
      resolve(answer);
    }
    const dialog = element(
      'dialog',
      { className: 'system-prompt', ariaLabel: title, onclose: () => finish() },
      element('h2', {}, title),
      element('p', {}, message),
      ...choices.map(({ label, answer }) =>
        element('button', { onclick: () => finish(answer) }, label),
      ),
    );
    document.body.append(dialog);
    dialog.showModal();
  });
}
