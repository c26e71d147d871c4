import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { createBrowserPlatform } from './platform/createBrowserPlatform';

export async function renderApp(container: HTMLElement): Promise<void> {
  const platform = await createBrowserPlatform();
  createRoot(container).render(<App platform={platform} apiUrl={import.meta.env.VITE_API_URL} />);
}
