import { createRoot } from 'react-dom/client';
import { colors } from '../../src/theme/tokens';
import { FIRST_PHONE, phoneSettings } from '../standIns/phoneSettings';

const narrow = matchMedia('(width < 900px)');

async function showApp(root: HTMLElement, phone: string) {
  const { phoneApp } = await import('./phoneApp');
  document.body.className = 'alone';
  root.className = 'phone-screen';
  createRoot(root).render(phoneApp(phone));
}

async function show(root: HTMLElement) {
  // `?phone=name` is the app alone at any width, and is what each frame loads.
  const phone = new URLSearchParams(location.search).get('phone');
  if (phone) return showApp(root, phone);

  narrow.addEventListener('change', () => location.reload());
  if (narrow.matches) {
    // There is no switch here to turn it off with.
    phoneSettings(FIRST_PHONE).set('airplane', null);
    return showApp(root, FIRST_PHONE);
  }
  const { Workbench } = await import('./workbench/Workbench');
  createRoot(root).render(<Workbench />);
}

for (const [name, color] of Object.entries(colors)) {
  document.documentElement.style.setProperty(`--${name}`, color);
}
const container = document.getElementById('root');
if (container) void show(container);
