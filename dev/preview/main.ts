import { FRAMELESS_PARAMETER } from './protocol';

const MIN_FRAMED_WIDTH_PX = 600;

/** An iframe keeps modals and `useWindowDimensions` within the phone's bounds. */
function renderPhoneFrame(container: HTMLElement): void {
  const frame = document.createElement('iframe');
  frame.className = 'phone-frame';
  frame.title = 'Classmark';
  frame.src = `?${FRAMELESS_PARAMETER}`;
  container.replaceChildren(frame);
}

async function startPreview(): Promise<void> {
  const container = document.getElementById('root');
  if (!container) {
    throw new Error('index.html has no element with id "root"');
  }
  const isFrameless = new URLSearchParams(location.search).has(FRAMELESS_PARAMETER);
  if (isFrameless || window.innerWidth < MIN_FRAMED_WIDTH_PX) {
    const { renderApp } = await import('./renderApp');
    await renderApp(container);
  } else {
    renderPhoneFrame(container);
  }
}

void startPreview();
