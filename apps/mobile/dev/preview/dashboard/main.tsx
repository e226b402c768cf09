import '../fonts.css';
import './layout.css';
import './controls.css';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { Dashboard } from './Dashboard';

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no #root element');

function scaleToWindow(element: HTMLElement): void {
  const scale = Math.min(window.innerWidth / element.offsetWidth, window.innerHeight / element.offsetHeight);
  element.style.setProperty('--scale', String(scale));
}

const resizeObserver = new ResizeObserver(() => scaleToWindow(rootElement));
resizeObserver.observe(document.documentElement);

createRoot(rootElement).render(
  <QueryClientProvider client={new QueryClient()}>
    <Dashboard />
  </QueryClientProvider>,
);
