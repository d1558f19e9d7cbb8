import { DELETION_EFFECTS, PRIVACY_SECTIONS } from '@topoff/core/privacy';
import { escapeHtml, list, page } from './layout';

const section = (title: string, points: readonly string[]) =>
  `<section><h2>${escapeHtml(title)}</h2>${list(points)}</section>`;

export const PRIVACY_PAGE = page(
  'Your privacy',
  PRIVACY_SECTIONS.map(({ title, points }) => section(title, points)).join(''),
);

export const deletionPage = ({ email = '', problem = '' } = {}) =>
  page(
    'Delete your account',
    `${problem && `<p role="alert">${escapeHtml(problem)}</p>`}
    ${section('What happens', DELETION_EFFECTS)}
    <form method="post">
      <label>Email <input name="email" type="email" autocomplete="username" required value="${escapeHtml(email)}"></label>
      <label>Password <input name="password" type="password" autocomplete="current-password" required></label>
      <button>Delete my account for good</button>
    </form>
    <p>Forgot your password? Reset it from the app's sign-in screen first.</p>`,
  );

export const DELETED_PAGE = page(
  'Your account is deleted',
  '<p>Your data is erased and you are signed out everywhere. Thanks for training with Topoff.</p>',
);
