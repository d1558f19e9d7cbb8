import type { LocalNotification } from '../../src/services/adapters/notifications';
import { element } from './element';

const SHOWN_MS = 10_000;
const MOST_SHOWN = 3;

export function createBanners(onTap: (notification: LocalNotification) => void) {
  const tray = element('section', {
    className: 'system-banners',
    ariaLabel: 'Phone notifications',
    ariaLive: 'polite',
  });
  document.body.append(tray);

  return {
    clear: () => tray.replaceChildren(),
    show(notification: LocalNotification) {
      const id = `notification-${notification.id}`;
      const banner: HTMLElement = element(
        'article',
        { id, onclick: () => banner.remove() },
        element(
          'button',
          { onclick: () => onTap(notification) },
          element('strong', {}, notification.title),
          element('span', {}, notification.body),
        ),
        element('button', { ariaLabel: 'Dismiss notification' }, '×'),
      );
      document.getElementById(id)?.remove();
      tray.prepend(banner);
      tray.children[MOST_SHOWN]?.remove();
      setTimeout(() => banner.remove(), SHOWN_MS);
    },
  };
}
